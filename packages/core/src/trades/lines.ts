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

/** One line for each item and form, with its whole quantity, however it was split between slots. */
export const stacksOf = (lines: TradeLine[]): TradeLine[] => {
  const stacks = new Map<string, TradeLine>()
  for (const line of lines) stacks.set(lineKeyOf(line), { ...line, qty: line.qty + (stacks.get(lineKeyOf(line))?.qty ?? 0) })
  return [...stacks.values()]
}

/** Tops up the line's twins, and runs on into as many new slots as it needs. It may pass the ninth: see `addLine`. */
export const withLine = (lines: TradeLine[], added: TradeLine): TradeLine[] => {
  let left = added.qty
  const topUp = (line: TradeLine): TradeLine => {
    const taken = Math.min(left, MAX_QUANTITY - line.qty)
    left -= taken
    return taken > 0 ? { ...line, qty: line.qty + taken } : line
  }
  const slots = lines.map((line) => (lineKeyOf(line) === lineKeyOf(added) ? topUp(line) : line))
  while (left > 0) slots.push(topUp({ ...added, qty: 0 }))
  return slots
}

export type AddRefusal = 'sideFull'

/** As `withLine`, but refuses what the nine slots cannot hold. */
export const addLine = (lines: TradeLine[], added: TradeLine): TradeLine[] | AddRefusal => {
  const slots = withLine(lines, added)
  return slots.length > MAX_LINES ? 'sideFull' : slots
}
