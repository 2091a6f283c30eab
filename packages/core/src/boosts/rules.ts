import { DAY_MS, MINUTE_MS } from '../time'

export const BOOST_MS = DAY_MS
export const DAILY_BOOSTS = 1

/** The feed pins the newest boost and four others, so that ordinary trades are never buried. */
export const MAX_PINNED = 5

/** The most boosts that one player is told of in a UTC day. */
export const DAILY_WISH_NOTICES = 3

export const MAX_VIEWS_IN_BATCH = 100
/** A view counts for when it happened, if it reaches the server within this time. */
export const MAX_VIEW_AGE_MS = 10 * MINUTE_MS

/** When a boost started at `start` will end: after 24 hours, or when its trade closes itself. */
export const boostEndOf = (start: number, closesAt: number): number => Math.min(start + BOOST_MS, closesAt)

/** When the last of these trades came to the top of the feed, by being posted or boosted. */
export const latestArrivalOf = (trades: { createdAt: string; boostedUntil: string | null }[]): number =>
  Math.max(
    0,
    ...trades.map(({ createdAt, boostedUntil }) =>
      Math.max(Date.parse(createdAt), boostedUntil ? Date.parse(boostedUntil) - BOOST_MS : 0)
    )
  )
