import { addLine, lineKeyOf, MAX_QUANTITY, type Side, type TradeLine, type TradeSides } from '../../trades/lines'

export interface Fix {
  action: 'add' | 'remove'
  side: Side
  /** Lines to add, or one to take away. `qty` is how many are added or taken, which may be part of a stack. */
  lines: TradeLine[]
  /** What those lines are worth. */
  units: number
}

/** A fix with what it costs to suggest. Lower is better. */
export interface RatedFix {
  fix: Fix
  cost: number
}

/** How much a side may change by, both ends included, for the trade to be Fair. */
export interface Gap {
  min: number
  max: number
}

/** From 0 in the middle of the gap to 1 at its ends, where the trade is only just Fair. */
export const offCentre = (units: number, { min, max }: Gap): number => Math.abs(2 * units - min - max) / Math.max(max - min, 1)

/** For each item and form on a side, by `lineKeyOf`: how many there are, and how many more their slots can take. */
export const placedIn = (lines: TradeLine[]): Map<string, { qty: number; topUp: number }> => {
  const placed = new Map<string, { qty: number; topUp: number }>()
  for (const line of lines) {
    const { qty = 0, topUp = 0 } = placed.get(lineKeyOf(line)) ?? {}
    placed.set(lineKeyOf(line), { qty: qty + line.qty, topUp: topUp + MAX_QUANTITY - line.qty })
  }
  return placed
}

const removeLine = (lines: TradeLine[], removed: TradeLine): TradeLine[] | null => {
  const kept = [...lines]
  let left = removed.qty
  for (let at = lines.length - 1; at >= 0; at--) {
    const line = lines[at]!
    if (lineKeyOf(line) !== lineKeyOf(removed)) continue
    kept[at] = { ...line, qty: line.qty - left }
    left = Math.max(left - line.qty, 0)
  }
  return left > 0 ? null : kept.filter(({ qty }) => qty > 0)
}

/** The trade after the fix. A fix that no longer fits, because the trade has changed since, returns `sides` itself. */
export const applyFix = (sides: TradeSides, { action, side, lines }: Fix): TradeSides => {
  let changed = sides[side]
  for (const line of lines) {
    const next = action === 'add' ? addLine(changed, line) : removeLine(changed, line)
    if (!Array.isArray(next)) return sides
    changed = next
  }
  return { ...sides, [side]: changed }
}
