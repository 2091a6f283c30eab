import type { Catalogue, ValueSet } from '../catalogue/item'
import type { Holding } from '../owned/holdings'
import { stackKeyOf } from '../owned/stacks'
import { appraise, lineValueOf } from '../trades/appraisal'
import { lineKeyOf, type TradeLine, type TradeSides } from '../trades/lines'
import { countOf } from './edits'

/** A downgrade gives one item that is this much of its side, for at least so many, none worth over half of it. */
const LARGE_SHARE = 0.7
const MANY = 3
/** Low demand matters once such items are this much of what the player gets. */
const LOW_DEMAND_SHARE = 0.25

/** It never changes the verdict: in real trades, such deals earn no steady premium. */
export interface Caution {
  kind: 'downgrade' | 'lowDemand'
  itemId: string
}

/** For a trade that has a verdict. */
export const cautionOf = (sides: TradeSides, catalogue: Catalogue, valueSet: ValueSet): Caution | null => {
  const oneOf = (line: TradeLine): number => lineValueOf(line, catalogue, valueSet)! / line.qty
  const dearestOf = (lines: TradeLine[]): TradeLine => lines.reduce((a, b) => (oneOf(b) > oneOf(a) ? b : a))
  const totalOf = (give: TradeLine[]): number => appraise({ give, get: [] }, catalogue, valueSet).give

  const large = dearestOf(sides.give)
  const isForSmall = countOf(sides.get) >= MANY && oneOf(dearestOf(sides.get)) <= oneOf(large) / 2
  if (isForSmall && oneOf(large) > LARGE_SHARE * totalOf(sides.give)) return { kind: 'downgrade', itemId: large.itemId }

  const unwanted = sides.get.filter(({ itemId }) => catalogue.byId.get(itemId)!.demand === 'low')
  return totalOf(unwanted) > LOW_DEMAND_SHARE * totalOf(sides.get)
    ? { kind: 'lowDemand', itemId: dearestOf(unwanted).itemId }
    : null
}

/** Whether a text names an age that traders pay more for. No value counts age. */
export const namesAge = (text: string): boolean => /\b(fg|full?y?.?grown|post.?teen|lumi(nous)?)\b/i.test(text)

/** Whether the tracker knows of such an age among these lines. */
export const holdsAgedPet = (lines: TradeLine[], holdings: Holding[]): boolean => {
  const keys = lines.filter(({ variant }) => variant !== 'mega').map(lineKeyOf)
  return holdings.some(({ pets }) =>
    pets.some((pet) => ['post_teen', 'full_grown'].includes(pet.stage) && keys.includes(stackKeyOf(pet)))
  )
}
