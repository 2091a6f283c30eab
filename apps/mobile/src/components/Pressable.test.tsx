import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import Pressable from './Pressable'

let start = 0

test.each([
  ['a double tap is one press', false, 200, 3, 1],
  ['a slow second tap counts', false, 400, 0, 2],
  ['a quick tap elsewhere counts', false, 100, 44, 2],
  ['a stepper takes both', true, 60, 0, 2],
])('%s, even if a busy phone hands both over at once', (_, repeats, gap, distance, presses) => {
  const onPress = jest.fn()
  render(<Pressable repeats={repeats} onPress={onPress} />)
  start += 10_000
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 100, timestamp: start } })
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 100 + distance, timestamp: start + gap } })
  expect(onPress).toHaveBeenCalledTimes(presses)
})

test('a control that repeats, but goes away when tapped, does not let the second tap through', () => {
  const [onPick, onBeneath] = [jest.fn(), jest.fn()]
  const tapAt = (timestamp) => fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 9, pageY: 9, timestamp } })
  render(<Pressable key="row" repeats onPress={onPick} />, { wrapper: View })
  tapAt(100_000)
  screen.rerender(<Pressable key="beneath" onPress={onBeneath} />)
  tapAt(100_150)
  expect(onPick).toHaveBeenCalledTimes(1)
  expect(onBeneath).not.toHaveBeenCalled()
})
