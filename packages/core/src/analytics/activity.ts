import { MINUTE_MS } from '../time'

/** Whole weeks, so that each weekday counts equally often. */
export const ACTIVITY_WEEKS = 4
export const POST_SLOT_MS = 15 * MINUTE_MS

/** With less than this, a share or a pattern says more about chance than about the market. */
export const MIN_COMPLETED_TRADES = 5
export const MIN_POSTED_TRADES = 10

/** Posts by weekday, from Monday, and hour, on this device's clock as it was at the time of each. */
export const postsByLocalHour = ({ start, counts }: { start: number; counts: number[] }): number[][] => {
  const days = Array.from({ length: 7 }, () => Array<number>(24).fill(0))
  counts.forEach((count, slot) => {
    if (count === 0) return
    const time = new Date(start + slot * POST_SLOT_MS)
    days[(time.getDay() + 6) % 7]![time.getHours()]! += count
  })
  return days
}

/** Whole percentages that add up to 100: the largest remainders are rounded up. */
export const percentagesOf = (counts: number[]): number[] => {
  const total = counts.reduce((sum, count) => sum + count, 0)
  const shares = counts.map((count) => ({ whole: Math.floor((count * 100) / total), remainder: (count * 100) % total }))
  const missing = shares.reduce((left, { whole }) => left - whole, 100)
  for (const share of [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, missing)) share.whole++
  return shares.map(({ whole }) => whole)
}
