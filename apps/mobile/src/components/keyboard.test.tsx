import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Dimensions, Keyboard } from 'react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import { press } from '@/testing/press'
import { renderApp } from '@/testing/renderApp'

// The library's own view, over a keyboard of 300 points that came up earlier and sends no more events.
jest.mock('react-native-keyboard-controller', () => {
  require('react-native').NativeModules.KeyboardController = new Proxy({}, { get: () => () => ({}) })
  const { KeyboardAvoidingView, KeyboardContext } = jest.requireActual('react-native-keyboard-controller')
  const KeyboardProvider = ({ children }) => (
    <KeyboardContext
      value={{ setKeyboardHandlers: () => () => {}, reanimated: { height: { value: -300 }, progress: { value: 1 } } }}
    >
      {children}
    </KeyboardContext>
  )
  return { KeyboardAvoidingView, KeyboardProvider }
})

test('a sheet opened while typing ends the typing, and sits above the keyboard for as long as that stays', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  await renderApp()
  await press('Filter')
  expect(dismiss).toHaveBeenCalledTimes(1)

  const layout = { x: 0, y: 0, ...Dimensions.get('window') }
  await act(async () => fireEvent(screen.getByTestId('overlay'), 'layout', { nativeEvent: { layout } }))
  await waitFor(() => expect(getAnimatedStyle(screen.getByTestId('overlay'))).toMatchObject({ paddingBottom: 300 }))
})
