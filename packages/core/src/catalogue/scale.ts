import { FORMS } from '../values/forms'
import { MAX_UNITS } from '../values/units'
import type { FormValues } from './item'

/** Prices drift, but a whole list does not double or halve. */
const OTHER_SCALE_RATIO = 2
const AGREEING_RATIO = 1.5
const MIN_AGREEING_ITEMS = 3
/** Lists agree on what is dear, and each gives cheap items a floor of its own, so only the dearest are compared. */
const ITEMS_COMPARED = 200

export interface Scale {
  /** What a value of the first set is multiplied by to be on the scale of the second. 1 where they share nothing. */
  factor: number
  /** Whether enough items agree on a factor too large for a move of prices. */
  isOther: boolean
}

const medianOf = (numbers: number[]): number => [...numbers].sort((a, b) => a - b)[numbers.length >> 1] ?? 1
const timesApart = (a: number, b: number): number => Math.max(a / b, b / a)

/** The scale between two value sets, given each item's values in both. */
export const scaleBetween = (items: [from: FormValues, to: FormValues][]): Scale => {
  const ratios = items
    .flatMap(([from, to]) => {
      const forms = FORMS.filter((form) => from[form] && to[form])
      const ratio = medianOf(forms.map((form) => to[form]! / from[form]!))
      return forms[0] ? [{ ratio, worth: from[forms[0]]! * to[forms[0]]! }] : []
    })
    .sort((a, b) => b.worth - a.worth)
    .slice(0, ITEMS_COMPARED)
    .map(({ ratio }) => ratio)
  const factor = medianOf(ratios)
  const agreeing = ratios.filter((ratio) => timesApart(ratio, factor) <= AGREEING_RATIO).length
  const isAgreed = agreeing >= MIN_AGREEING_ITEMS && agreeing * 2 > ratios.length
  return { factor, isOther: isAgreed && timesApart(factor, 1) >= OTHER_SCALE_RATIO }
}

/** A value on another scale. What was worth something stays so. */
export const rescaled = (units: number, factor: number): number =>
  Math.min(Math.max(Math.round(units * factor), Math.sign(units)), MAX_UNITS)
