import { addLine, otherSide, type AddRefusal, type Side, type TradeLine, type TradeSides } from '../trades/lines'

export const withoutLine = (lines: TradeLine[], slot: number): TradeLine[] => lines.filter((_, at) => at !== slot)

/** Changes one slot and no other, even where the two now hold the same item and form. */
export const replaceLine = (lines: TradeLine[], slot: number, changed: TradeLine): TradeLine[] =>
  lines.map((line, at) => (at === slot ? changed : line))

/** Moves a whole slot from `side` to the other. */
export const moveLine = (sides: TradeSides, side: Side, slot: number): TradeSides | AddRefusal => {
  const across = addLine(sides[otherSide(side)], sides[side][slot]!)
  return typeof across === 'string' ? across : { ...sides, [side]: withoutLine(sides[side], slot), [otherSide(side)]: across }
}

export const countOf = (lines: TradeLine[]): number => lines.reduce((count, { qty }) => count + qty, 0)

export const hasBothSides = ({ give, get }: TradeSides): boolean => give.length > 0 && get.length > 0

export const isEmptyTrade = ({ give, get }: TradeSides): boolean => give.length + get.length === 0

export const itemIdsIn = ({ give, get }: TradeSides): string[] => [...give, ...get].map(({ itemId }) => itemId)
