import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderApp } from '@/testing/renderApp'

const isOpen = () => screen.queryByText('Filter and sort') !== null

test.each([
  ['closes after a long pull', { translationY: 200, velocityY: 50, state: State.END }, false],
  ['closes after a short flick', { translationY: 40, velocityY: 1500, state: State.END }, false],
  ['stays after a short, slow pull', { translationY: 40, velocityY: 50, state: State.END }, true],
  ['stays when the system takes the touch away', { translationY: 200, velocityY: 50, state: State.CANCELLED }, true],
])('a sheet %s', async (_, ending, staysOpen) => {
  await renderApp()
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Filter' })))
  expect(isOpen()).toBe(true)
  await act(async () => fireGestureHandler(getByGestureTestId('drag'), [{ state: State.BEGAN }, { state: State.ACTIVE }, ending]))
  expect(isOpen()).toBe(staysOpen)
})
