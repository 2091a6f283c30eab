import { addLine, lineKeyOf, otherSide, type AddRefusal, type Side, type TradeLine, type TradeSides } from '../trades/lines'

export const withoutLine = (lines: TradeLine[], removed: TradeLine): TradeLine[] =>
  lines.filter((line) => lineKeyOf(line) !== lineKeyOf(removed))

/** Changes a line in its slot. One that becomes the twin of another line stacks on it. */
export const replaceLine = (lines: TradeLine[], old: TradeLine, changed: TradeLine): TradeLine[] | AddRefusal => {
  const others = withoutLine(lines, old)
  const added = addLine(others, changed)
  if (typeof added === 'string' || added.length === others.length) return added
  return lines.map((line) => (lineKeyOf(line) === lineKeyOf(old) ? changed : line))
}

/** Moves a whole line from `side` to the other. */
export const moveLine = (sides: TradeSides, side: Side, line: TradeLine): TradeSides | AddRefusal => {
  const across = addLine(sides[otherSide(side)], line)
  return typeof across === 'string' ? across : { ...sides, [side]: withoutLine(sides[side], line), [otherSide(side)]: across }
}

export const hasBothSides = ({ give, get }: TradeSides): boolean => give.length > 0 && get.length > 0

export const isEmptyTrade = ({ give, get }: TradeSides): boolean => give.length + get.length === 0
