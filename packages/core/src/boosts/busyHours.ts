import { HOUR_MS } from '../time'

const HOURS = 24
const SPAN_HOURS = 3
/** How far above the mean the busiest span must be before it is worth naming. */
const MIN_LEAD = 1.5

export interface Span {
  from: Date
  to: Date
}

/** The next, or current, run of the three busiest hours, given the activity in each UTC hour. Null when no hours stand out. */
export const busiestSpanOf = (activity: number[], now: Date): Span | null => {
  const sumFrom = (first: number, length: number): number =>
    Array.from({ length }, (_, step) => activity[(first + step) % HOURS] ?? 0).reduce((sum, count) => sum + count)
  const spans = Array.from({ length: HOURS }, (_, hour) => sumFrom(hour, SPAN_HOURS))
  const busiest = Math.max(...spans)
  if (busiest <= (MIN_LEAD * SPAN_HOURS * sumFrom(0, HOURS)) / HOURS) return null

  const earliest = Math.floor(now.getTime() / HOUR_MS) - SPAN_HOURS + 1
  const first = earliest + ((spans.indexOf(busiest) - (earliest % HOURS) + HOURS) % HOURS)
  return { from: new Date(first * HOUR_MS), to: new Date((first + SPAN_HOURS) * HOUR_MS) }
}
