import { DAY_MS } from '../time'

export const BOOST_MS = DAY_MS
export const DAILY_BOOSTS = 1

/** The feed pins the newest boost and four others, so that ordinary trades are never buried. */
export const MAX_PINNED = 5

/** The most boosts that one player is told of in a UTC day. */
export const DAILY_WISH_NOTICES = 3

export const MAX_VIEWS_IN_BATCH = 100

/** When a boost started at `start` will end: after 24 hours, or when its trade closes itself. */
export const boostEndOf = (start: number, closesAt: number): number => Math.min(start + BOOST_MS, closesAt)
