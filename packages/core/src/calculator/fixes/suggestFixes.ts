import type { Catalogue, ValueSet } from '../../catalogue/item'
import { appraise, lineValueOf } from '../../trades/appraisal'
import { otherSide, type Side, type TradeLine, type TradeSides } from '../../trades/lines'
import { fairRangeOf, shortfallOf, type Totals } from '../balance'
import { addsFor } from './adds'
import { offCentre, type Fix, type RatedFix } from './fix'

const MAX_FIXES = 5
const MAX_REMOVALS = 2

/** What it costs to name an item that an earlier fix has named. */
const REPEAT_COST = 4

export interface FixOptions {
  /** The user's pets. They come first among adds to the give side, and never beyond their count, less those in the trade. */
  owned?: TradeLine[]
  set?: ValueSet
}

const removalsFor = (sides: TradeSides, side: Side, totals: Totals, valueOf: (line: TradeLine) => number): Fix[] => {
  const range = fairRangeOf(totals, side)
  const gap = { min: totals[side] - range.max, max: totals[side] - range.min }
  return sides[side]
    .flatMap((line): Fix[] => {
      const value = valueOf({ ...line, qty: 1 })
      const qty = Math.ceil(gap.min / value)
      const removable = sides[side].length > 1 ? line.qty : line.qty - 1
      if (qty > removable || qty * value > gap.max) return []
      return [{ action: 'remove', side, lines: [{ ...line, qty }], units: qty * value, owned: false }]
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
 * Empty when the trade is Fair, has no verdict, or cannot be evened in one such step.
 */
export const suggestFixes = (sides: TradeSides, catalogue: Catalogue, options: FixOptions = {}): Fix[] => {
  // Not destructured: Hermes cannot parse a default for a property named `set`.
  const [owned, set] = [options.owned ?? [], options.set ?? 'values']
  const totals = appraise(sides, catalogue, set)
  const shortfall = totals.verdict && shortfallOf(totals)
  if (!shortfall) return []

  const { side } = shortfall
  const gap = { min: shortfall.units, max: fairRangeOf(totals, side).max - totals[side] }
  const adds = addsFor({ sides, side, catalogue, set, owned: side === 'give' ? owned : [] }, gap)
  const removals = removalsFor(sides, otherSide(side), totals, (line) => lineValueOf(line, catalogue, set)!)
  return [...pickVaried(adds, MAX_FIXES - removals.length), ...removals]
}
