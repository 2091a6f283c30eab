import { formOf, partsOf, type Form, type FormParts } from '../values/forms'

export const MAX_LINES = 9
export const MAX_QUANTITY = 9

export interface TradeLine extends FormParts {
  itemId: string
  qty: number
}

export const SIDES = ['give', 'get'] as const
export type Side = (typeof SIDES)[number]
export type TradeSides = Record<Side, TradeLine[]>

export const otherSide = (side: Side): Side => (side === 'give' ? 'get' : 'give')

/** The same trade as the other party sees it. */
export const swapSides = ({ give, get }: TradeSides): TradeSides => ({ give: get, get: give })

export const lineOf = (itemId: string, form: Form = 'NP', qty = 1): TradeLine => ({ itemId, ...partsOf(form), qty })

/** Lines with the same key stack. */
export const lineKeyOf = (line: TradeLine): string => `${line.itemId}:${formOf(line)}`

export type AddRefusal = 'sideFull' | 'stackFull'

/** Stacks the line on its twin or takes a free slot. Returns the reason when it does not fit. */
export const addLine = (lines: TradeLine[], added: TradeLine): TradeLine[] | AddRefusal => {
  const twin = lines.find((line) => lineKeyOf(line) === lineKeyOf(added))
  const qty = added.qty + (twin?.qty ?? 0)
  if (qty > MAX_QUANTITY) return 'stackFull'
  if (twin) return lines.map((line) => (line === twin ? { ...line, qty } : line))
  return lines.length < MAX_LINES ? [...lines, added] : 'sideFull'
}
