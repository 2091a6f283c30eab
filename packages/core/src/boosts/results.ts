import { HOUR_MS, MINUTE_MS } from '../time'

export const MEASURES = ['reached', 'opens', 'offers'] as const
export type Measure = (typeof MEASURES)[number]

/** A stretch of a trade's life: its length, and for each measure a count per hour, oldest first. */
export interface Tally extends Record<Measure, number[]> {
  ms: number
}

export const totalOf = (tally: Tally, measure: Measure): number => tally[measure].reduce((total, count) => total + count, 0)

/** The hours that a stretch is counted in. Its last may be a part of one. */
export const hoursIn = (ms: number): number => Math.max(1, Math.ceil(ms / HOUR_MS))

/** With fewer trades to set it beside, less time or fewer people on both sides together, a difference would be chance. */
const ENOUGH = { trades: 5, ms: 15 * MINUTE_MS, people: 10 }

/** The middle of the numbers of people that some trades reached, or the higher of two middles. Null for too few trades. */
export const typicalOf = (reaches: number[]): number | null =>
  reaches.length < ENOUGH.trades ? null : [...reaches].sort((one, other) => one - other)[Math.floor(reaches.length / 2)]!

/** The people that a boost and a typical trade reached, or null when there is too little to tell. */
export const comparisonOf = (during: Tally, typical: number | null): { boosted: number; typical: number } | null => {
  const boosted = totalOf(during, 'reached')
  return typical === null || during.ms < ENOUGH.ms || boosted + typical < ENOUGH.people ? null : { boosted, typical }
}
