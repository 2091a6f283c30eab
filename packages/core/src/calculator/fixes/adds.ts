import type { Catalogue, ValueSet } from '../../catalogue/item'
import { lineOf, MAX_LINES, MAX_QUANTITY, type TradeSides } from '../../trades/lines'
import { offCentre, type Gap, type RatedFix } from './fix'
import { stockOf, type Stock } from './stock'

/** How many of the most traded items are tried alone, and in pairs. They bound the work at any size of catalogue. */
const SINGLES_TRIED = 150
const PAIRS_TRIED = 150

const EXTRA_COPY_COST = 1.5
const SECOND_LINE_COST = 2

/** The fewest copies that close the gap, or 0 when they overshoot it or do not fit. */
const copiesFor = (value: number, min: number, max: number, room: number): number => {
  const copies = Math.ceil(min / value)
  return copies <= room && copies * value <= max ? copies : 0
}

const costOf = (stock: Stock, copies: number): number => stock.oddity + (copies - 1) * EXTRA_COPY_COST

/** Every good way to close the gap with one or two lines added to the get side. */
export const addsFor = (sides: TradeSides, catalogue: Catalogue, valueSet: ValueSet, gap: Gap): RatedFix[] => {
  const findStock = stockOf(sides, catalogue, valueSet)
  const oneSlotLeft = MAX_LINES - sides.get.length < 2

  const rate = (...parts: [Stock, number][]): RatedFix => {
    const units = parts.reduce((total, [{ value }, copies]) => total + value * copies, 0)
    const lines = parts.map(([{ itemId, form }, copies]) => lineOf(itemId, form, copies))
    const cost = parts.reduce((total, part) => total + costOf(...part), (parts.length - 1) * SECOND_LINE_COST)
    return { fix: { action: 'add', side: 'get', lines, units }, cost: cost + offCentre(units, gap) }
  }

  const singles = findStock((value) => copiesFor(value, gap.min, gap.max, MAX_QUANTITY) > 0, SINGLES_TRIED).flatMap((stock) => {
    const copies = copiesFor(stock.value, gap.min, gap.max, stock.room)
    return copies > 0 ? [rate([stock, copies])] : []
  })

  // A pair is as many of a main item as stay short of the gap, topped up with the best smaller one.
  const parts = findStock((value) => value < gap.min, PAIRS_TRIED)
  const pairs = parts.flatMap((main) => {
    const mainCopies = Math.min(Math.ceil(gap.min / main.value) - 1, main.room)
    const filled = mainCopies * main.value
    let best: [Stock, number] | null = null
    let bestCost = Infinity
    for (const top of parts) {
      const copies = top.value <= main.value ? copiesFor(top.value, gap.min - filled, gap.max - filled, top.room) : 0
      if (copies === 0 || top === main || (oneSlotLeft && mainCopies > main.topUp && copies > top.topUp)) continue
      const cost = costOf(top, copies) + offCentre(filled + copies * top.value, gap)
      if (cost >= bestCost) continue
      best = [top, copies]
      bestCost = cost
    }
    return best ? [rate([main, mainCopies], best)] : []
  })

  return singles.concat(pairs)
}
