import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

/** Whether a phone's keyboard is on screen. Always false in a browser. */
export const useIsKeyboardUp = (): boolean => {
  const [isUp, setIsUp] = useState(false)
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setIsUp(true))
    const hidden = Keyboard.addListener('keyboardDidHide', () => setIsUp(false))
    return () => [shown, hidden].forEach((listener) => listener.remove())
  }, [])
  return isUp
}
