import type { TextInputProps } from 'react-native'

/** react-native-web has no `submitBehavior`. Shift+Enter starts a new line. */
export const messageInputProps = (send: () => void): TextInputProps => ({
  multiline: true,
  numberOfLines: 1,
  enterKeyHint: 'send',
  onKeyPress: (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent
    if (key !== 'Enter' || shiftKey || isComposing) return
    event.preventDefault()
    send()
  },
})
