import type { Catalogue, ValueSet } from '../catalogue/item'
import { formOf } from '../values/forms'
import { verdictOf, type Verdict } from '../values/verdict'
import type { TradeLine, TradeSides } from './lines'

/** Value × quantity in units, or undefined when the form is not listed. */
export const lineValueOf = (line: TradeLine, catalogue: Catalogue, set: ValueSet = 'values'): number | undefined => {
  const value = catalogue.byId.get(line.itemId)?.[set][formOf(line)]
  return value === undefined ? undefined : value * line.qty
}

export interface Appraisal {
  /** Totals of the listed lines, in units. */
  give: number
  get: number
  unlisted: TradeLine[]
  /** Null when a side is empty or a line is not listed. */
  verdict: Verdict | null
}

/** Prices a trade for whoever gives `give`. */
export const appraise = (sides: TradeSides, catalogue: Catalogue, set: ValueSet = 'values'): Appraisal => {
  const unlisted: TradeLine[] = []
  const totalOf = (lines: TradeLine[]): number =>
    lines.reduce((total, line) => {
      const value = lineValueOf(line, catalogue, set)
      if (value === undefined) unlisted.push(line)
      return total + (value ?? 0)
    }, 0)

  const give = totalOf(sides.give)
  const get = totalOf(sides.get)
  const complete = sides.give.length > 0 && sides.get.length > 0 && unlisted.length === 0
  return { give, get, unlisted, verdict: complete ? verdictOf(give, get) : null }
}
