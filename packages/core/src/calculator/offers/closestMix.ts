import { MAX_LINES, MAX_QUANTITY } from '../../trades/lines'

/** Copies of one item that could be added. */
export interface Pile {
  value: number
  qty: number
  /** How many fit in slots that hold the item already. */
  topUp: number
}

export interface Mix<P extends Pile> {
  parts: { pile: P; qty: number }[]
  units: number
}

export interface Target {
  min: number
  max: number
  aim: number
  /** The distance from the aim is counted in steps of this size, and more items are used only to save a whole step. */
  step: number
}

/** Mixes are tried by size, one item more each time, up to the 18 of the game's trade window and then all at once. */
const SIZES = [...Array.from({ length: 18 }, (_, at) => at + 1), MAX_LINES * MAX_QUANTITY]

/** For each size. That is every mix of a dozen items; a large collection has so many good mixes that a few tries find one. */
const triesFor = (piles: number): number => Math.max(300, 50_000 / piles)

const slotsFor = (qty: number, { topUp }: Pile): number => Math.ceil(Math.max(qty - topUp, 0) / MAX_QUANTITY)

const mostIn = (slots: number, { qty, topUp }: Pile): number => Math.min(qty, topUp + slots * MAX_QUANTITY)

/** `[slots][at]` is the most that the piles from `at` on are worth in that many slots. */
const reachOf = (piles: Pile[], freeSlots: number): number[][] => {
  const reach = Array.from({ length: freeSlots + 1 }, () => Array<number>(piles.length + 1).fill(0))
  for (let at = piles.length - 1; at >= 0; at--) {
    const pile = piles[at]!
    for (let used = Math.min(slotsFor(pile.qty, pile), freeSlots); used >= 0; used--) {
      const worth = mostIn(used, pile) * pile.value
      for (let slots = used; slots <= freeSlots; slots++) {
        const total = worth + reach[slots - used]![at + 1]!
        if (total > reach[slots]![at]!) reach[slots]![at] = total
      }
    }
  }
  return reach
}

export interface Mixer<P extends Pile> {
  /** The most that fits the slots. */
  most: number
  /** The mix that is fewest steps from the aim, then of fewest items, then nearest. Null when none is within the target. */
  closestTo: (target: Target) => Mix<P> | null
}

/** A branch-and-bound search, dearest piles first, of the mixes that fit the free slots. */
export const mixerOf = <P extends Pile>(unsorted: P[], freeSlots: number): Mixer<P> => {
  const piles = [...unsorted].sort((a, b) => b.value - a.value)
  const reach = reachOf(piles, freeSlots)

  const firstWorthAtMost = (units: number, from: number): number => {
    for (let to = piles.length; from < to;) {
      const middle = (from + to) >> 1
      if (piles[middle]!.value > units) from = middle + 1
      else to = middle
    }
    return from
  }

  const closestTo = ({ min, max, aim, step }: Target): Mix<P> | null => {
    const parts: Mix<P>['parts'] = []
    let best = null as Mix<P> | null
    let tries = 0
    const narrowTo = (distance: number): void => {
      min = Math.max(min, aim - distance + 1)
      max = Math.min(max, aim + distance - 1)
    }

    const extend = (from: number, sum: number, slots: number, items: number): void => {
      for (let at = firstWorthAtMost(max - sum, from); at < piles.length && tries > 0 && min <= max; at++) {
        const pile = piles[at]!
        if (sum + Math.min(items * pile.value, reach[slots]![at]!) < min) return
        for (let qty = Math.min(mostIn(slots, pile), items, Math.floor((max - sum) / pile.value)); qty > 0; qty--, tries--) {
          const units = sum + qty * pile.value
          parts.push({ pile, qty })
          if (units >= min && units <= max) {
            best = { parts: [...parts], units }
            narrowTo(Math.abs(units - aim))
          }
          if (qty < items) extend(at + 1, units, slots - slotsFor(qty, pile), items - qty)
          parts.pop()
        }
      }
    }

    for (const size of SIZES) {
      tries = triesFor(piles.length)
      extend(0, 0, freeSlots, size)
      if (best) narrowTo(step * Math.floor(Math.abs(best.units - aim) / step))
    }
    return best
  }

  return { most: reach[freeSlots]![0]!, closestTo }
}
