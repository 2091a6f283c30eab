import { useEffect, useState, type RefObject } from 'react'
import type { View } from 'react-native'

/** Moves keyboard focus into a dialog and back out of it, and closes it on Escape. */
export const useModalFocus = (panel: RefObject<View | null>, onClose: () => void, isOnTop: boolean): void => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null)

  useEffect(() => {
    const element = panel.current as HTMLElement | null
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true })
    // The opener stays inert until the render that follows.
    return () => void setTimeout(() => document.activeElement === document.body && opener?.focus({ preventScroll: true }))
  }, [panel, opener])

  useEffect(() => {
    if (!isOnTop) return
    const closeOnEscape = (event: KeyboardEvent): void => void (event.key === 'Escape' && onClose())
    document.addEventListener('keyup', closeOnEscape, true)
    return () => document.removeEventListener('keyup', closeOnEscape, true)
  }, [onClose, isOnTop])
}
