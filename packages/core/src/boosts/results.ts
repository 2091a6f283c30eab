import { HOUR_MS } from '../time'

export const MEASURES = ['reached', 'opens', 'offers'] as const
export type Measure = (typeof MEASURES)[number]

/** A stretch of a trade's life: its length, and for each measure a count per hour, oldest first. */
export interface Tally extends Record<Measure, number[]> {
  ms: number
}

export const totalOf = (tally: Tally, measure: Measure): number => tally[measure].reduce((total, count) => total + count, 0)

/** The hours that a stretch is counted in. Its last may be a part of one. */
export const hoursIn = (ms: number): number => Math.max(1, Math.ceil(ms / HOUR_MS))
