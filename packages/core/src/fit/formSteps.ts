import { FORMS, type Form } from '../values/forms'
import { trustIn } from './balance'
import type { LeastSquares } from './leastSquares'

const FUSION = { times: 4, plus: 0.2, spread: 0.25 }
const POTION = { times: 1, plus: 0.4, spread: 0.1 }

/** Each form of a pet is made from another, and is worth about `times × other^power + plus`, give or take `spread`. */
const RULES: (typeof POTION & { madeFrom: Partial<Record<Form, Form>> })[] = [
  { ...FUSION, madeFrom: { N: 'NP' } },
  { ...FUSION, madeFrom: { M: 'N' } },
  { ...POTION, madeFrom: { F: 'NP', R: 'NP', FR: 'R' } },
  { ...POTION, madeFrom: { NF: 'N', NR: 'N', NFR: 'NR' } },
  { ...POTION, madeFrom: { MF: 'M', MR: 'M', MFR: 'MR' } },
]

/** All pets together correct each rule's `times`, `power` and `plus`, by about this much at most. */
const CORRECTION_SPREADS = RULES.flatMap(() => [0.3, 0.05, 1])

/** The corrections are the fit's first unknowns. */
export const CORRECTIONS = CORRECTION_SPREADS.length

const STEPS = RULES.flatMap(({ madeFrom, ...rule }, index) =>
  FORMS.flatMap((form, to) => {
    const places = { timesAt: index * 3, powerAt: index * 3 + 1, plusAt: index * 3 + 2 }
    return madeFrom[form] ? [{ ...rule, ...places, from: FORMS.indexOf(madeFrom[form]), to }] : []
  })
)

/** The logarithm of the value that a step leads to, and the share of that value that comes from the form before. */
const take = (step: (typeof STEPS)[number], fromLog: number, logs: Float64Array): { log: number; share: number } => {
  const carried = step.times * Math.exp(logs[step.timesAt]! + (1 + logs[step.powerAt]!) * fromLog)
  const value = carried + step.plus * Math.exp(logs[step.plusAt]!)
  return { log: Math.log(value), share: carried / value }
}

/** The logarithms of a usual pet's twelve values, from that of its first. */
export const usualFormsFrom = (firstLog: number, logs: Float64Array = new Float64Array(CORRECTIONS)): number[] => {
  const forms = FORMS.map(() => firstLog)
  for (const step of STEPS) forms[step.to] = take(step, forms[step.from]!, logs).log
  return forms
}

/** Ties together the twelve values that begin at each of `pets`, so that a form that is rarely traded follows the others. */
export const believeSteps = (system: LeastSquares, pets: readonly number[]): void => {
  const logs = system.guess
  CORRECTION_SPREADS.forEach((spread, place) => system.pull(place, 0, spread))
  for (const pet of pets) {
    for (const step of STEPS) {
      const fromLog = logs[pet + step.from]!
      const { log, share } = take(step, fromLog, logs)
      const error = logs[pet + step.to]! - log
      system.term(pet + step.to, 1).term(pet + step.from, -share * (1 + logs[step.powerAt]!))
      system.term(step.timesAt, -share).term(step.powerAt, -share * fromLog)
      system.term(step.plusAt, share - 1).close(error, trustIn(error, step.spread))
    }
  }
}
