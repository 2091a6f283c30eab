import type { Catalogue, ValueSet } from '../../catalogue/item'
import {
  lineKeyOf,
  MAX_LINES,
  MAX_QUANTITY,
  otherSide,
  stacksOf,
  type Side,
  type TradeLine,
  type TradeSides,
} from '../../trades/lines'
import { formOf } from '../../values/forms'
import { candidatesOf, type Candidate } from './candidates'

/** A candidate, as it stands in one trade. */
export interface Stock extends Candidate {
  /** How many more fit, and are owned if it is. */
  room: number
  needsSlot: boolean
  owned: boolean
}

export interface StockRequest {
  sides: TradeSides
  side: Side
  catalogue: Catalogue
  set: ValueSet
  owned: TradeLine[]
}

/** Handing back what the other side offers evens a trade, but nobody does it. */
const MIRROR_ODDITY = 12

const countsOf = (lines: TradeLine[]): Map<string, TradeLine> => new Map(stacksOf(lines).map((line) => [lineKeyOf(line), line]))

/** Gives a look-up of what the side can take: all such owned pets whose value passes a test, then up to `limit` other items. */
export const stockOf = ({ sides, side, catalogue, set, owned }: StockRequest) => {
  const placed = countsOf(sides[side])
  const ownedCounts = countsOf(owned)
  const opposite = new Set(sides[otherSide(side)].map(({ itemId }) => itemId))
  const full = sides[side].length >= MAX_LINES

  const place = ({ itemId, form, value, oddity }: Candidate, fromOwned: boolean): Stock | null => {
    const key = `${itemId}:${form}`
    const ownedCount = ownedCounts.get(key)?.qty
    const placedCount = placed.get(key)?.qty ?? 0
    const room = Math.min(ownedCount ?? MAX_QUANTITY, MAX_QUANTITY) - placedCount
    if (room <= 0 || (full && placedCount === 0) || fromOwned !== (ownedCount !== undefined)) return null
    const mirror = opposite.has(itemId) ? MIRROR_ODDITY : 0
    return { itemId, form, value, oddity: oddity + mirror, room, needsSlot: placedCount === 0, owned: fromOwned }
  }

  const ownedStock = [...ownedCounts.values()].flatMap((line) => {
    const value = catalogue.byId.get(line.itemId)?.[set][formOf(line)]
    return (value && place({ itemId: line.itemId, form: formOf(line), value, oddity: 0 }, true)) || []
  })
  const placedIds = new Set(sides[side].map(({ itemId }) => itemId))

  return (suits: (value: number) => boolean, limit: number): Stock[] => {
    const found: Stock[] = []
    for (const candidate of candidatesOf(catalogue, set)) {
      if (!suits(candidate.value) || (full && !placedIds.has(candidate.itemId))) continue
      const stock = place(candidate, false)
      if (stock && found.push(stock) === limit) break
    }
    return ownedStock.filter(({ value }) => suits(value)).concat(found)
  }
}
