import type { ViewProps } from 'react-native'
import { create } from 'zustand'

/** The ids of the open sheets and dialogs, the topmost last. */
export const useOverlays = create<{ open: string[] }>(() => ({ open: [] }))

/** Props that take a covered view away from screen readers and the keyboard. */
export const coveredProps = (isCovered: boolean): ViewProps =>
  isCovered ? ({ 'aria-hidden': true, inert: true } as ViewProps) : {}
