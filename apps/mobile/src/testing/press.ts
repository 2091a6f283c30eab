import { act, fireEvent, screen } from '@testing-library/react-native'

/** Presses the topmost button of that name. It does not wait for the handler, which may itself be waiting for a dialog. */
export const press = async (name) => {
  const button = (await screen.findAllByRole('button', { name })).at(-1)
  await act(async () => void fireEvent.press(button))
}
