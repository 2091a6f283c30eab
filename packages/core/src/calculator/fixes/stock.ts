import type { Catalogue, ValueSet } from '../../catalogue/item'
import { MAX_LINES, MAX_QUANTITY, type TradeSides } from '../../trades/lines'
import { candidatesOf, type Candidate } from './candidates'
import { placedIn } from './fix'

/** A candidate, as it stands in one trade. */
export interface Stock extends Candidate {
  /** How many may be asked for, and how many of those need no new slot. */
  room: number
  topUp: number
}

/** Handing back what the other side offers evens a trade, but nobody does it. */
const MIRROR_ODDITY = 12

/** Gives a look-up of up to `limit` items that the get side can take and whose value passes a test. */
export const stockOf = ({ give, get }: TradeSides, catalogue: Catalogue, valueSet: ValueSet) => {
  const placed = placedIn(get)
  const [givenIds, placedIds] = [give, get].map((lines) => new Set(lines.map(({ itemId }) => itemId)))
  const isFull = get.length >= MAX_LINES

  return (suits: (value: number) => boolean, limit: number): Stock[] => {
    const found: Stock[] = []
    for (const candidate of candidatesOf(catalogue, valueSet)) {
      if (!suits(candidate.value) || (isFull && !placedIds!.has(candidate.itemId))) continue
      const { itemId, form, value } = candidate
      const topUp = placed.get(`${itemId}:${form}`)?.topUp ?? 0
      const oddity = candidate.oddity + (givenIds!.has(itemId) ? MIRROR_ODDITY : 0)
      const room = isFull ? topUp : MAX_QUANTITY
      if (room > 0 && found.push({ itemId, form, value, oddity, room, topUp }) === limit) break
    }
    return found
  }
}
