import type { TradeLine } from '@pet-trade/core'
import { create } from 'zustand'

const useOwned = create<{ tracked: TradeLine[] }>(() => ({ tracked: [] }))

/** The tracker reports its pets here. Logging a task changes no line, so it must not redraw the calculator. */
export const setTrackedItems = (tracked: TradeLine[]): void => {
  if (JSON.stringify(tracked) !== JSON.stringify(useOwned.getState().tracked)) useOwned.setState({ tracked })
}

/** What the player owns, one line per item and form. */
export const useOwnedItems = (): TradeLine[] => useOwned(({ tracked }) => tracked)
