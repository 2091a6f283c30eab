import type { TextInputProps } from 'react-native'

/** A field that grows with its text, and whose Enter key sends and leaves the keyboard open. */
export const messageInputProps = (send: () => void): TextInputProps => ({
  multiline: true,
  enterKeyHint: 'send',
  submitBehavior: 'submit',
  onSubmitEditing: send,
})
