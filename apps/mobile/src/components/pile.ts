import { useEffect, useId } from 'react'
import type { ViewProps } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'

/** The ids of things that lie on each other, the topmost last. */
export const createPile = (): StoreApi<string[]> => createStore<string[]>(() => [])

/** Puts the component on the pile while it is mounted. */
export const useIsOnTop = (pile: StoreApi<string[]>): boolean => {
  const id = useId()
  useEffect(() => {
    pile.setState((ids) => [...ids, id], true)
    return () => pile.setState((ids) => ids.filter((other) => other !== id), true)
  }, [pile, id])
  return useStore(pile, (ids) => !ids.includes(id) || ids.at(-1) === id)
}

/** The open sheets and dialogs. */
export const overlays = createPile()

/** Props that take a covered view away from screen readers and the keyboard. */
export const coveredProps = (isCovered: boolean): ViewProps =>
  isCovered ? ({ 'aria-hidden': true, inert: true } as ViewProps) : {}
