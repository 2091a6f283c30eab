import { formFor, weekChangeOf, type Form, type Item, type Rarity } from '@pet-trade/core'
import type { StoreApi } from 'zustand'
import { isInGroup, type Group } from '@/features/items'

/** What is typed. It is in a store, so that a keystroke redraws the field and the results and not the screen around them. */
export type SearchStore = StoreApi<{ query: string; isTypedFormOverruled: boolean }>

export const SORTS = ['best', 'cheapest', 'name', 'rising', 'falling'] as const
export type Sort = (typeof SORTS)[number]

export interface Filters {
  group: Group
  rarity: Rarity | 'all'
  sort: Sort
}

export const NO_FILTERS: Filters = { group: 'all', rarity: 'all', sort: 'best' }

type Rank = (item: Item, form: Form) => number | string | undefined

const negated = (amount: number | undefined): number | undefined => amount && -amount

/** Lowest first. An item with no rank goes last in every order. */
const RANKS: Record<Sort, Rank> = {
  best: (item, form) => negated(item.values[form]),
  cheapest: (item, form) => item.values[form],
  name: (item) => item.name.toLowerCase(),
  rising: (item, form) => negated(weekChangeOf(item, form)),
  falling: weekChangeOf,
}

/** Filters and sorts search results. While searching, `best` keeps the search's own order. */
export const listingOf = (found: Item[], { group, rarity, sort }: Filters, form: Form, isSearching: boolean): Item[] => {
  const kept = found.filter((item) => isInGroup(item, group) && (rarity === 'all' || item.rarity === rarity))
  if (isSearching && sort === 'best') return kept
  return kept
    .map((item) => ({ item, rank: RANKS[sort](item, formFor(item, form)) ?? Infinity }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ item }) => item)
}
