import { FORMS, type Form } from '../values/forms'
import type { FormValues } from './item'

/** One value set of every item. */
export interface PackedValues {
  /** Per item, a bit for each form that is listed. */
  masks: number[]
  /** Per listed form. Potions move a value by one of a few amounts, so steps repeat far more often than values do. */
  steps: number[]
}

const FORMS_PER_VARIANT = 4
const NO_VALUES: FormValues = {}
const NO_FORMS: readonly Form[] = []

export const maskOf = (has: (form: Form) => boolean): number =>
  FORMS.reduce((mask, form, bit) => (has(form) ? mask | (1 << bit) : mask), 0)

export const formsInMask = (mask: number): readonly Form[] => (mask ? FORMS.filter((_, bit) => mask & (1 << bit)) : NO_FORMS)

/** Stores how far each value is from its `bases` twin, as a step from the same distance of the variant's form before. */
export const packValues = (sets: FormValues[], bases: FormValues[] = []): PackedValues => {
  const steps: number[] = []
  sets.forEach((values, index) => {
    let distance = 0
    FORMS.forEach((form, bit) => {
      if (bit % FORMS_PER_VARIANT === 0) distance = 0
      const value = values[form]
      if (value === undefined) return
      const step = value - (bases[index]?.[form] ?? 0) - distance
      steps.push(step)
      distance += step
    })
  })
  return { masks: sets.map((values) => maskOf((form) => values[form] !== undefined)), steps }
}

/** Each call returns the values of the next item. */
export const valueReader = ({ masks, steps }: PackedValues): ((base?: FormValues) => FormValues) => {
  let item = 0
  let step = 0
  return (base = NO_VALUES) => {
    const values: FormValues = {}
    let distance = 0
    for (let mask = masks[item++]!, bit = 0; mask; mask >>= 1, bit++) {
      if (bit % FORMS_PER_VARIANT === 0) distance = 0
      if (!(mask & 1)) continue
      const form = FORMS[bit]!
      distance += steps[step++]!
      values[form] = (base[form] ?? 0) + distance
    }
    return values
  }
}
