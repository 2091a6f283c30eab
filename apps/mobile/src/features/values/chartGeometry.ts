import { DAY_MS, HISTORY_RANGE_DAYS, type HistoryRange } from '@pet-trade/core'

export interface Point {
  at: number
  value: number
}

export interface Plot {
  /** Each point with its place, as shares of the width from the left and of the height from the top. */
  points: (Point & { x: number; y: number })[]
  start: number
  low: number
  high: number
}

/** Lays history out from the start of the range until now. Of the points before the range, the last sits at its left edge. */
export const plotOf = (history: Point[], range: HistoryRange, now: number): Plot => {
  const days = HISTORY_RANGE_DAYS[range]
  const first = Math.min(history[0]?.at ?? now, now - DAY_MS)
  const start = days === null ? first : Math.max(first, now - days * DAY_MS)
  const points = history.filter((_, index) => (history[index + 1]?.at ?? Infinity) > start)
  const low = points.reduce((least, { value }) => Math.min(least, value), Infinity)
  const high = points.reduce((most, { value }) => Math.max(most, value), 0)
  const place = (point: Point): Plot['points'][number] => ({
    ...point,
    x: Math.min(Math.max((point.at - start) / (now - start), 0), 1),
    y: high === low ? 0.5 : (high - point.value) / (high - low),
  })
  return { points: points.map(place), start, low, high }
}

/** The index of the point closest to `x`, the later of two equally close. */
export const nearestIndex = ({ points }: Plot, x: number): number =>
  points.reduce((best, point, index) => (Math.abs(point.x - x) <= Math.abs(points[best]!.x - x) ? index : best), 0)
