import { setImmediate } from 'node:timers/promises'

const TURN_MS = 20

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
