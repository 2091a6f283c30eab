export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** The UTC day, as YYYY-MM-DD. Daily limits count by it. */
export const utcDayOf = (time: Date): string => time.toISOString().slice(0, 10)

/** The next 00:00 UTC, when daily limits reset. */
export const nextUtcMidnight = (time: Date): Date => new Date((Math.floor(time.getTime() / DAY_MS) + 1) * DAY_MS)
