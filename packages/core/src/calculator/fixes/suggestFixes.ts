import type { Catalogue } from '../../catalogue/item'
import { appraise, lineValueOf } from '../../trades/appraisal'
import { otherSide, stacksOf, type Side, type TradeLine, type TradeSides } from '../../trades/lines'
import { fairRangeOf, shortfallOf, type Totals } from '../balance'
import { buildOffers, type OfferRequest } from '../offers/buildOffers'
import { addsFor } from './adds'
import { offCentre, type Fix, type RatedFix } from './fix'

const MAX_FIXES = 5
const MAX_REMOVALS = 2
const MAX_NEW_SLOTS = 2

/** What it costs to name an item that an earlier fix has named. */
const REPEAT_COST = 4

const removalsFor = (sides: TradeSides, side: Side, totals: Totals, valueOf: (line: TradeLine) => number): Fix[] => {
  const range = fairRangeOf(totals, side)
  const gap = { min: totals[side] - range.max, max: totals[side] - range.min }
  return stacksOf(sides[side])
    .flatMap((line, _, stacks): Fix[] => {
      const value = valueOf({ ...line, qty: 1 })
      const qty = Math.ceil(gap.min / value)
      const removable = stacks.length > 1 ? line.qty : line.qty - 1
      if (qty > removable || qty * value > gap.max) return []
      return [{ action: 'remove', side, lines: [{ ...line, qty }], units: qty * value }]
    })
    .sort((a, b) => offCentre(a.units, gap) - offCentre(b.units, gap))
    .slice(0, MAX_REMOVALS)
}

const itemsKeyOf = ({ lines }: Fix): string => JSON.stringify(lines.map(({ itemId }) => itemId).sort())

/** The best fixes that differ in their items, not only in a form or a count. */
const pickVaried = (rated: RatedFix[], count: number): Fix[] => {
  const picked = new Map<string, Fix>()
  const named = new Set<string>()
  const costNow = ({ fix, cost }: RatedFix): number =>
    fix.lines.reduce((total, { itemId }) => total + (named.has(itemId) ? REPEAT_COST : 0), cost)

  for (let left = rated; picked.size < count && left.length > 0;) {
    const best = left.reduce((a, b) => (costNow(b) < costNow(a) ? b : a))
    left = left.filter((other) => other !== best)
    if (!picked.has(itemsKeyOf(best.fix))) picked.set(itemsKeyOf(best.fix), best.fix)
    for (const { itemId } of best.fix.lines) named.add(itemId)
  }
  return [...picked.values()]
}

/**
 * Up to five different ways to make the trade Fair: adds to the lighter side, best first, then removals from the heavier.
 * The player's side gets only what they own. With nothing on the get side yet, these are what the give side could fairly get.
 */
export const suggestFixes = (sides: TradeSides, catalogue: Catalogue, options: Partial<OfferRequest> = {}): Fix[] => {
  const { owned = [], valueSet = 'values' } = options
  const totals = appraise(sides, catalogue, valueSet)
  const shortfall = sides.give.length > 0 && totals.unlisted.length === 0 && shortfallOf(totals)
  if (!shortfall) return []

  const { side, units } = shortfall
  const valueOf = (line: TradeLine): number => lineValueOf(line, catalogue, valueSet)!
  const removals = totals.verdict ? removalsFor(sides, otherSide(side), totals, valueOf) : []
  if (side === 'give')
    return [...buildOffers(sides, catalogue, { owned, valueSet, maxNewSlots: MAX_NEW_SLOTS }).offers, ...removals]
  const adds = addsFor(sides, catalogue, valueSet, { min: units, max: fairRangeOf(totals, side).max - totals.get })
  return [...pickVaried(adds, MAX_FIXES - removals.length), ...removals]
}
