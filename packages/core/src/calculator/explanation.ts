import type { Catalogue, ValueSet } from '../catalogue/item'
import { appraise, lineValueOf, type Appraisal } from '../trades/appraisal'
import { SIDES, stacksOf, type Side, type TradeLine, type TradeSides } from '../trades/lines'
import type { Verdict } from '../values/verdict'
import { gaugePositionOf, shortfallOf, shownPercentOf, type Shortfall } from './balance'
import { cautionOf, type Caution } from './caution'

/** A line is a main item from this share of its side, and falling from this drop in seven days. */
const MAIN_SHARE = 0.25
const FALLING_PERCENT = 3

export interface FallingLine {
  side: Side
  line: TradeLine
  /** The drop in seven days: a positive number with one decimal. */
  percent: number
}

export interface TradeExplanation extends Appraisal {
  /** Why `verdict` is null. `unlisted` names the lines. */
  noVerdict: 'empty' | 'emptyGive' | 'emptyGet' | 'unlisted' | null
  /** Get less give, in units. */
  difference: number
  /** See `shownPercentOf`. Null without a verdict. */
  percent: number | null
  /** See `GAUGE_BAND`. 0 without a verdict. */
  gauge: number
  /** Null when Fair or without a verdict. */
  shortfall: Shortfall | null
  caution: Caution | null
  /** Each line's part of its side, from 0 to 1, in the order of the lines. Null for a line that is not listed. */
  shares: Record<Side, (number | null)[]>
  /** Null unless history covers every line. Like `falling`, it is left out for the external set, which has no history. */
  weekAgoVerdict: Verdict | null
  /** Main items that lost value, those that the user would get first. */
  falling: FallingLine[]
}

const noVerdictOf = ({ give, get }: TradeSides, { unlisted }: Appraisal): TradeExplanation['noVerdict'] => {
  if (unlisted.length > 0) return 'unlisted'
  if (give.length === 0) return get.length === 0 ? 'empty' : 'emptyGive'
  return get.length === 0 ? 'emptyGet' : null
}

const fallingLines = (sides: TradeSides, totals: Appraisal, catalogue: Catalogue): FallingLine[] =>
  [...SIDES].reverse().flatMap((side) => {
    const stacks = stacksOf(sides[side])
    const main = Math.min(MAIN_SHARE * totals[side], Math.max(...stacks.map((line) => lineValueOf(line, catalogue) ?? 0)))
    return stacks.flatMap((line) => {
      const now = lineValueOf(line, catalogue)
      const before = lineValueOf(line, catalogue, 'weekAgoValues')
      if (now === undefined || !before || now < main) return []
      const percent = (100 * (before - now)) / before
      return percent >= FALLING_PERCENT ? [{ side, line, percent: Number(percent.toFixed(1)) }] : []
    })
  })

/** All that the calculator shows about a trade, for whoever gives `give`. */
export const explainTrade = (sides: TradeSides, catalogue: Catalogue, set: ValueSet = 'values'): TradeExplanation => {
  const appraisal = appraise(sides, catalogue, set)
  const sharesOf = (side: Side): (number | null)[] =>
    sides[side].map((line) => {
      const value = lineValueOf(line, catalogue, set)
      return value === undefined ? null : value / Math.max(appraisal[side], 1)
    })

  return {
    ...appraisal,
    noVerdict: noVerdictOf(sides, appraisal),
    difference: appraisal.get - appraisal.give,
    percent: appraisal.verdict && shownPercentOf(appraisal),
    gauge: appraisal.verdict ? gaugePositionOf(appraisal) : 0,
    shortfall: appraisal.verdict && shortfallOf(appraisal),
    caution: appraisal.verdict && cautionOf(sides, catalogue, set),
    shares: { give: sharesOf('give'), get: sharesOf('get') },
    weekAgoVerdict: set === 'values' ? appraise(sides, catalogue, 'weekAgoValues').verdict : null,
    falling: set === 'values' ? fallingLines(sides, appraisal, catalogue) : [],
  }
}

export interface VerdictComparison {
  ours: Verdict | null
  external: Verdict | null
  /** Both sets give a verdict, and not the same one. */
  disagree: boolean
  /** The lines that the external set does not list. */
  unavailable: TradeLine[]
}

/** Compares verdicts only: the two sets are on different scales. */
export const compareVerdicts = (sides: TradeSides, catalogue: Catalogue): VerdictComparison => {
  const ours = appraise(sides, catalogue).verdict
  const { verdict: external, unlisted } = appraise(sides, catalogue, 'externalValues')
  return { ours, external, disagree: ours !== null && external !== null && ours !== external, unavailable: unlisted }
}
