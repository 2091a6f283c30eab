import { setImmediate } from 'node:timers/promises'
import { sql, type SQL } from 'drizzle-orm'

const TURN_MS = 20
const BATCH_ROWS = 4000
export const ITEMS_PER_READ = 400

/** A loop that lets the server answer other requests while it works through a large sheet. */
export const inTurns = async <Entry>(entries: Iterable<Entry>, work: (entry: Entry) => void): Promise<void> => {
  let turnEnds = performance.now() + TURN_MS
  for (const entry of entries) {
    work(entry)
    if (performance.now() < turnEnds) continue
    await setImmediate()
    turnEnds = performance.now() + TURN_MS
  }
}

/** Hands `work` the records as JSON arrays. The embedded database runs on the server's own thread, so each statement is kept short. */
export const inBatches = async (records: unknown[], work: (json: SQL) => Promise<unknown>, size = BATCH_ROWS): Promise<void> => {
  for (let start = 0; start < records.length; start += size) {
    await work(sql`${JSON.stringify(records.slice(start, start + size))}::text::json`)
    await setImmediate()
  }
}
