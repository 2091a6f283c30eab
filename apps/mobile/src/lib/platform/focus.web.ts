import { useEffect, useState, type RefObject } from 'react'
import type { View } from 'react-native'

declare const CloseWatcher: (new () => { onclose: () => void; destroy: () => void }) | undefined

/** Hears Escape and Android's Back, and returns the way to stop. Safari has neither the watcher nor that button. */
const onCloseRequest = (close: () => void): (() => void) => {
  if (typeof CloseWatcher !== 'undefined') {
    const watcher = new CloseWatcher()
    watcher.onclose = () => close()
    return () => watcher.destroy()
  }
  const closeOnEscape = (event: KeyboardEvent): void => void (event.key === 'Escape' && close())
  document.addEventListener('keyup', closeOnEscape, true)
  return () => document.removeEventListener('keyup', closeOnEscape, true)
}

/** Moves keyboard focus into a dialog and back out of it, and closes it on Escape or Back. */
export const useModalFocus = (panel: RefObject<View | null>, onClose: () => void, isOnTop: boolean): void => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null)

  useEffect(() => {
    const element = panel.current as HTMLElement | null
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true })
    // The opener stays inert until the render that follows.
    return () => void setTimeout(() => document.activeElement === document.body && opener?.focus({ preventScroll: true }))
  }, [panel, opener])

  useEffect(() => (isOnTop ? onCloseRequest(onClose) : undefined), [onClose, isOnTop])
}

const isBefore = (one: Node, other: Node): boolean =>
  Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING)

/**
 * A list reuses a cell for another row and leaves it in place in the page, whose order Tab and screen readers follow.
 * The sorting works outwards from one cell that stays put, since moving a cell takes the focus out of it.
 */
export const putInReadingOrder = (cell: View): void => {
  const cells = [...(cell as unknown as HTMLElement).parentElement!.children] as HTMLElement[]
  cells.sort((one, other) => parseFloat(one.style.top) - parseFloat(other.style.top))
  const focused = cells.findIndex((other) => other.contains(document.activeElement))
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused
  for (let at = fixed + 1; at < cells.length; at++) if (!isBefore(cells[at - 1]!, cells[at]!)) cells[at - 1]!.after(cells[at]!)
  for (let at = fixed - 1; at >= 0; at--) if (!isBefore(cells[at]!, cells[at + 1]!)) cells[at + 1]!.before(cells[at]!)
}
