import type { FormValues } from '../catalogue/item'
import { FORMS, partsOf } from '../values/forms'
import { UNITS_PER_POINT } from '../values/units'
import { balanceTrades, linesOf, type FitTrade } from './balance'
import { believeSteps, CORRECTIONS, usualFormsFrom } from './formSteps'
import { roundToEvidence } from './rounding'

/** How far items' values lie from the middling one, in logarithms. */
const ITEM_SPREAD = 2

interface FitOptions {
  /** The item whose first form is worth one point. Where no trade holds it, a middling item is. */
  unit: string
  /** Items that have twelve forms even if every trade shows them as NP. */
  pets?: Iterable<string>
}

export interface Fit {
  /** Every form of every item that was traded, and how many even one-for-one trades the item's evidence is worth. */
  items: Map<string, { values: FormValues; evidence: number }>
  /** Coarse values for a pet that was never traded, from a guess at its first form. */
  petValuesFrom: (units: number) => FormValues
}

const sumOf = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0)

/** A variant's forms are rounded alike, so that rounding never changes their order. */
const valuesOf = (logs: number[], evidence: number[] = []): FormValues =>
  Object.fromEntries(
    logs.map((log, index) => {
      const alike = evidence.filter((_, other) => partsOf(FORMS[other]!).variant === partsOf(FORMS[index]!).variant)
      return [FORMS[index], roundToEvidence(Math.exp(log), sumOf(alike))]
    })
  )

/** Values from trades alone. */
export const fitValues = (trades: readonly FitTrade[], options: FitOptions): Fit => {
  const lines = trades.flatMap(linesOf)
  const pets = new Set(options.pets)
  for (const [, form, item] of lines) if (form !== 'NP') pets.add(item)

  const start = new Array<number>(CORRECTIONS).fill(0)
  const firsts = new Map<string, number>()
  for (const item of new Set(lines.map(([, , item]) => item))) {
    firsts.set(item, start.length)
    start.push(...(pets.has(item) ? usualFormsFrom(0) : [0]))
  }
  const petFirsts = [...pets].flatMap((pet) => firsts.get(pet) ?? [])

  const { logs, evidence } = balanceTrades({
    trades,
    start,
    placeOf: ([, form, item]) => firsts.get(item)! + FORMS.indexOf(form),
    believe: (system) => {
      for (const first of firsts.values()) system.pull(first, 0, ITEM_SPREAD)
      believeSteps(system, petFirsts)
    },
  })

  const toUnits = Math.log(UNITS_PER_POINT) - (firsts.has(options.unit) ? logs[firsts.get(options.unit)!]! : 0)
  const inUnits = (log: number): number => log + toUnits
  const items: Fit['items'] = new Map()
  for (const [item, first] of firsts) {
    const end = first + (pets.has(item) ? FORMS.length : 1)
    const byForm = [...evidence.subarray(first, end)]
    items.set(item, { values: valuesOf([...logs.subarray(first, end)].map(inUnits), byForm), evidence: sumOf(byForm) })
  }
  return { items, petValuesFrom: (units) => valuesOf(usualFormsFrom(Math.log(units) - toUnits, logs).map(inUnits)) }
}
