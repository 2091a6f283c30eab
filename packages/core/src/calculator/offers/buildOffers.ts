import type { Catalogue, ValueSet } from '../../catalogue/item'
import { appraise } from '../../trades/appraisal'
import { lineKeyOf, MAX_LINES, type TradeLine, type TradeSides } from '../../trades/lines'
import { formOf } from '../../values/forms'
import { fairRangeOf } from '../balance'
import { placedIn, type Fix } from '../fixes/fix'
import { mixerOf, type Mix, type Pile } from './closestMix'

/** An offer takes more items only to come nearer its aim by this part of the trade: half a percent. */
const STEPS = 200

export type OfferAim = 'cheapest' | 'even' | 'most'

export interface BuiltOffer extends Fix {
  /** More than one where the same offer is the best for each. */
  aims: OfferAim[]
}

export interface BuiltOffers {
  /** Up to three, cheapest first. Each makes the trade Fair. */
  offers: BuiltOffer[]
  /** How far the best that fits the slots is from Fair. 0 when the player has enough, though no mix of it may be Fair. */
  short: number
}

export interface OfferRequest {
  /** What the player may offer, one line for each item and form, with those already on their side. */
  owned: TradeLine[]
  valueSet?: ValueSet
  maxNewSlots?: number
}

type OwnedPile = Pile & { line: TradeLine }

/** Nobody offers the very thing that they are asking for. */
const pilesOf = ({ give, get }: TradeSides, { byId }: Catalogue, owned: TradeLine[], valueSet: ValueSet): OwnedPile[] => {
  const [placed, wanted] = [placedIn(give), placedIn(get)]
  return owned.flatMap((line) => {
    const key = lineKeyOf(line)
    const value = byId.get(line.itemId)?.[valueSet][formOf(line)]
    const { qty = 0, topUp = 0 } = placed.get(key) ?? {}
    return value && line.qty > qty && !wanted.has(key) ? { line, value, qty: line.qty - qty, topUp } : []
  })
}

/** What the player can add to their side to make the trade Fair. Nothing when they get nothing, or a value is not listed. */
export const buildOffers = (sides: TradeSides, catalogue: Catalogue, request: OfferRequest): BuiltOffers => {
  const { owned, valueSet = 'values', maxNewSlots = MAX_LINES } = request
  const totals = appraise(sides, catalogue, valueSet)
  const fair = fairRangeOf(totals, 'give')
  const [min, max] = [fair.min - totals.give, fair.max - totals.give]
  if (min <= 0 || totals.unlisted.length > 0) return { offers: [], short: 0 }

  const mixer = mixerOf(pilesOf(sides, catalogue, owned, valueSet), Math.min(MAX_LINES - sides.give.length, maxNewSlots))
  const step = Math.ceil(totals.get / STEPS)
  const aims: [OfferAim, number][] = [
    ['cheapest', min],
    ['even', totals.get - totals.give],
    ['most', max],
  ]
  const offerOf = ({ parts, units }: Mix<OwnedPile>): BuiltOffer => {
    const lines = parts.map(({ pile, qty }) => ({ ...pile.line, qty }))
    return { action: 'add', side: 'give', lines, units, aims: [] }
  }

  const offers = new Map<number, BuiltOffer>()
  for (const [name, aim] of aims) {
    const mix = mixer.closestTo({ min, max, aim, step })
    if (!mix) break
    if (!offers.has(mix.units)) offers.set(mix.units, offerOf(mix))
    offers.get(mix.units)!.aims.push(name)
  }
  return { offers: [...offers.values()], short: Math.max(min - mixer.most, 0) }
}
