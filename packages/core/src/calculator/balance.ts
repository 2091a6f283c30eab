import type { Side } from '../trades/lines'
import { FAIR_DIVISOR, verdictOf } from '../values/verdict'

/** Both totals, in units. */
export type Totals = Record<Side, number>

export const FAIR_PERCENT = 100 / FAIR_DIVISOR

/** The totals of `side`, both ends included, that make the trade Fair while the other side stays as it is. */
export const fairRangeOf = ({ give, get }: Totals, side: Side): { min: number; max: number } => {
  if (side === 'get') return { min: give - Math.floor(give / FAIR_DIVISOR), max: give + Math.floor(give / FAIR_DIVISOR) }
  return { min: get - Math.floor(get / (FAIR_DIVISOR + 1)), max: get + Math.floor(get / (FAIR_DIVISOR - 1)) }
}

export interface Shortfall {
  /** The side that is too light. */
  side: Side
  /** The least that it must gain to reach Fair. */
  units: number
}

/** Null when the trade is Fair. */
export const shortfallOf = (totals: Totals): Shortfall | null => {
  const verdict = verdictOf(totals.give, totals.get)
  if (verdict === 'fair') return null
  const side = verdict === 'win' ? 'give' : 'get'
  return { side, units: fairRangeOf(totals, side).min - totals[side] }
}

/** A shortfall to three digits, for reading. It is rounded up, so that adding that much is enough. */
export const roundedUp = (units: number): number => {
  const step = 10 ** Math.max(String(units).length - 3, 0)
  return Math.ceil(units / step) * step
}

const MAX_DECIMALS = 3

/**
 * The gain (or loss, below 0) as a percentage of what is given, ready to print as it is: do not round it again.
 * It has one decimal, and more only where one would mislead: a Win by 5.004% is not "5", nor a loss of 99.97% "100".
 * Null when what is given is worth nothing.
 */
export const shownPercentOf = ({ give, get }: Totals): number | null => {
  if (give === 0) return null
  const exact = (100 * Math.abs(get - give)) / give
  const fair = verdictOf(give, get) === 'fair'
  const misleads = (shown: number): boolean => (!fair && shown === FAIR_PERCENT) || (shown === 100 && get > 0 && get < give)

  let shown = Number(exact.toFixed(1))
  for (let decimals = 2; misleads(shown) && decimals <= MAX_DECIMALS; decimals++) shown = Number(exact.toFixed(decimals))
  if (misleads(shown)) shown = Number((shown + (shown === 100 ? -1 : 1) / 10 ** MAX_DECIMALS).toFixed(MAX_DECIMALS))
  return get < give && shown > 0 ? -shown : shown
}

/** The gauge runs from -1 (Lose) to 1 (Win), and its Fair band from -GAUGE_BAND to GAUGE_BAND. */
export const GAUGE_BAND = 0.2

/** Keeps the needle visibly outside the band when the verdict is. */
const GAUGE_CLEARANCE = 0.03

/** Even within the band, and ever slower beyond it, so that a 10% and a 50% Win both show. It ends at double or nothing. */
export const gaugePositionOf = ({ give, get }: Totals): number => {
  const percent = (100 * Math.abs(get - give)) / Math.max(give, 1)
  if (verdictOf(give, get) === 'fair') return Math.sign(get - give) * GAUGE_BAND * Math.min(percent / FAIR_PERCENT, 1)
  const beyond = Math.log(percent / FAIR_PERCENT) / Math.log(100 / FAIR_PERCENT)
  const start = GAUGE_BAND + GAUGE_CLEARANCE
  return Math.sign(get - give) * Math.min(start + (1 - start) * beyond, 1)
}
