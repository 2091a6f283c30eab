import { holdingsOf, type Holding, type OwnedStack, type TrackedItem } from '@pet-trade/core'
import { create } from 'zustand'

/** The tracker and My items use the picker, so they report to it here. */
const useOwned = create<{ listed: OwnedStack[]; tracked: TrackedItem[] }>(() => ({ listed: [], tracked: [] }))

/** Logging a task changes none of these fields, so it does not redraw the calculator. */
export const setTrackedItems = (pets: TrackedItem[]): void => {
  const tracked = pets.map(({ itemId, form, nickname, stage, isHeld }) => ({ itemId, form, nickname, stage, isHeld }))
  if (JSON.stringify(tracked) !== JSON.stringify(useOwned.getState().tracked)) useOwned.setState({ tracked })
}

export const setListedItems = (listed: OwnedStack[]): void => useOwned.setState({ listed })

export const useHoldings = (): Holding[] => {
  const { listed, tracked } = useOwned()
  return holdingsOf(listed, tracked)
}
