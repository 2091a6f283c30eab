import {
  createPetFilter,
  holdingsOf,
  type Catalogue,
  type Holding,
  type Item,
  type OwnedStack,
  type TrackedItem,
} from '@pet-trade/core'
import { create } from 'zustand'
import { useCatalogue } from '@/features/items'

/** The tracker and My items use the picker, so they report to it here. */
const useOwned = create<{ listed: OwnedStack[]; tracked: TrackedItem[] }>(() => ({ listed: [], tracked: [] }))

/** Logging a task changes none of these fields, so it does not redraw the calculator. */
const isSame = (a: TrackedItem, b: TrackedItem): boolean =>
  a.itemId === b.itemId && a.form === b.form && a.nickname === b.nickname && a.stage === b.stage && a.isHeld === b.isHeld

export const setTrackedItems = (tracked: TrackedItem[]): void => {
  const before = useOwned.getState().tracked
  if (tracked.length !== before.length || !tracked.every((pet, at) => isSame(pet, before[at]!))) useOwned.setState({ tracked })
}

export const setListedItems = (listed: OwnedStack[]): void => useOwned.setState({ listed })

export const useHoldings = (): Holding[] => {
  const { listed, tracked } = useOwned()
  return holdingsOf(listed, tracked)
}

export interface OwnedItem extends Holding {
  item: Item
}

const ownedItemsOf = (holdings: Holding[], { byId }: Catalogue): OwnedItem[] =>
  holdings
    .flatMap((holding) => (holding.qty > 0 && byId.has(holding.itemId) ? { ...holding, item: byId.get(holding.itemId)! } : []))
    .sort((a, b) => (b.item.values[b.form] ?? -1) - (a.item.values[a.form] ?? -1))

/** What the player has, most valuable first, with a search of it by name or nickname. */
export const useOwnedItems = (): { owned: OwnedItem[]; findOwned: (query: string) => OwnedItem[] } => {
  const catalogue = useCatalogue()
  const holdings = useHoldings()
  const owned = ownedItemsOf(holdings, catalogue)
  return { owned, findOwned: createPetFilter(owned, { catalogue }) }
}
