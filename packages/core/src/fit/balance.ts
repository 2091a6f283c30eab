import { DAY_MS } from '../time'
import type { Side } from '../trades/lines'
import type { Form } from '../values/forms'
import { LeastSquares } from './leastSquares'

export type FitLine = readonly [quantity: number, form: Form, item: string]

/** Neither side is empty. */
export interface FitTrade extends Record<Side, readonly FitLine[]> {
  /** When it was completed, in epoch milliseconds. */
  at: number
}

export const linesOf = ({ give, get }: FitTrade): FitLine[] => [...give, ...get]

const ROUNDS = 40
/** How far apart the sides of an honest trade are, in logarithms. Early rounds allow far more, while the values are still wrong. */
const TRADE_SPREAD = 0.07
const spreadIn = (round: number): number => Math.max(TRADE_SPREAD, 2 * 0.85 ** round)
/**
 * Beyond this gap a trade's weight falls faster still: gifts all lean one way, so even their slight pulls add up.
 * Any sooner, and a rarely traded item that is still far from its value would have its honest trades taken for gifts.
 */
const giftGapIn = (round: number): number => (round < ROUNDS - 6 ? Infinity : 0.5)
const HALF_WEIGHT_DAYS = 7
/** Each item's price may have drifted by about this much, most of it within these days. The fit gives where it ended. */
const [DRIFT_SPREAD, DRIFT_DAYS] = [0.2, 20]

/** How much an equation counts when it is off by `error` and honest ones are off by about `spread`: Cauchy's weight. */
export const trustIn = (error: number, spread: number): number => 2 / (spread ** 2 + error ** 2)

/** Days before the newest trades. One mistyped year does not make all the others old. */
const agesOf = (trades: readonly FitTrade[]): number[] => {
  const newest = Float64Array.from(trades, ({ at }) => at).sort()[Math.floor((trades.length - 1) * 0.99)]!
  return trades.map(({ at }) => Math.max(0, newest - at) / DAY_MS)
}

interface Market {
  trades: readonly FitTrade[]
  /** Where the fit starts: the logarithm of each value, then any unknowns of `believe`. */
  start: readonly number[]
  /** Which of those is a line's value. */
  placeOf: (line: FitLine) => number
  /** Adds the equations for what is believed before any trade is seen. */
  believe: (system: LeastSquares) => void
}

interface Balance {
  logs: Float64Array
  /** For each value, how many even one-for-one trades its evidence is worth. A small add in a large trade says little. */
  evidence: Float64Array
}

/** Finds the values that best balance the trades. A gift or a joke is far from balance, and so counts for next to nothing. */
export const balanceTrades = ({ trades, start, placeOf, believe }: Market): Balance => {
  const lines = trades.flatMap(linesOf)
  const driftPlaces = new Map([...new Set(lines.map(([, , item]) => item))].map((item, index) => [item, start.length + index]))
  const places = Int32Array.from(lines, placeOf)
  const drifts = Int32Array.from(lines, ([, , item]) => driftPlaces.get(item)!)
  const quantities = Float64Array.from(lines, ([quantity]) => quantity)
  const ages = agesOf(trades)
  const weights = ages.map((age) => 1 / (1 + (age / HALF_WEIGHT_DAYS) ** 2))

  const logs = new Float64Array(start.length + driftPlaces.size)
  logs.set(start)
  const system = new LeastSquares(logs)
  const worths = new Float64Array(lines.length)
  const evidence = new Float64Array(start.length)

  const addTrades = (spread: number, giftGap: number): void => {
    let end = 0
    trades.forEach(({ give, get }, index) => {
      const first = end
      const middle = first + give.length
      end = middle + get.length
      const drifted = 1 - Math.exp(-ages[index]! / DRIFT_DAYS)
      let given = 0
      let got = 0
      for (let line = first; line < end; line++) {
        worths[line] = quantities[line]! * Math.exp(logs[places[line]!]! + drifted * logs[drifts[line]!]!)
        if (line < middle) given += worths[line]!
        else got += worths[line]!
      }
      const gap = Math.log(got / given)
      const trust = trustIn(gap, spread) / (1 + (gap / giftGap) ** 2)
      for (let line = first; line < end; line++) {
        const share = worths[line]! / (line < middle ? -given : got)
        system.term(places[line]!, share).term(drifts[line]!, share * drifted)
        evidence[places[line]!]! += (share ** 2 * trust) / trustIn(0, spread)
      }
      system.close(gap, weights[index]! * trust)
    })
  }

  for (let round = 0; round < ROUNDS; round++) {
    evidence.fill(0)
    addTrades(spreadIn(round), giftGapIn(round))
    for (const drift of driftPlaces.values()) system.pull(drift, 0, DRIFT_SPREAD)
    believe(system)
    system.step()
  }
  return { logs, evidence }
}
