import { MAX_UNITS } from '../values/units'

/** The round values of each power of ten. */
const LADDER = [1, 1.2, 1.4, 1.6, 1.8, 2, 2.5, 3, 3.5, 4, 4.5, 5, 6, 7, 8, 9, 10]
const [TRADES_FOR_TWO_DIGITS, TRADES_FOR_THREE_DIGITS] = [2, 50]

const onLadder = (units: number): number => {
  const power = 10 ** Math.floor(Math.log10(units))
  return power * LADDER.find((rung, index) => (units / power) ** 2 <= rung * (LADDER[index + 1] ?? Infinity))!
}

/** Whole units, with no more digits than so many trades' worth of evidence supports. */
export const roundToEvidence = (units: number, evidence: number): number => {
  const digits = evidence < TRADES_FOR_THREE_DIGITS ? 2 : 3
  const rounded = evidence < TRADES_FOR_TWO_DIGITS ? onLadder(units) : Number(units.toPrecision(digits))
  return Math.min(Math.max(Math.round(rounded), 1), MAX_UNITS)
}
