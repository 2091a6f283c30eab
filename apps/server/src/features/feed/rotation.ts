import { randomInt } from 'node:crypto'
import { MAX_PINNED, MINUTE_MS } from '@pet-trade/core'
import { and, desc, eq, gt } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { trades } from '#server/db/schema/trades'
import type { FeedRow } from './statements'

const UNFILTERED = ''
const TURN_SIZE = MAX_PINNED - 1

/** A boost's place in the order of boosts. */
export interface Place {
  until: string
  seq: number
}

interface Queues {
  /** The running boosts of each filter, newest first. */
  byItem: Map<string, Place[]>
  endOf: Map<number, number>
}

const loadQueues = async (db: Db, now: Date): Promise<Queues> => {
  const running = await db
    .select({ seq: trades.seq, boostedUntil: trades.boostedUntil, get: trades.get })
    .from(trades)
    .where(and(eq(trades.status, 'open'), gt(trades.boostedUntil, now), gt(trades.closesAt, now)))
    .orderBy(desc(trades.boostedUntil), desc(trades.seq))
  const queues: Queues = { byItem: new Map(), endOf: new Map() }
  for (const { seq, boostedUntil, get } of running) {
    const place = { until: boostedUntil!.toISOString(), seq }
    queues.endOf.set(seq, boostedUntil!.getTime())
    for (const itemId of new Set([UNFILTERED, ...get.map((line) => line.itemId)])) {
      if (!queues.byItem.has(itemId)) queues.byItem.set(itemId, [])
      queues.byItem.get(itemId)!.push(place)
    }
  }
  return queues
}

export interface Rotation {
  /** Where the next viewer's four rotating boosts start. Undefined while all fit. */
  nextTurn: (wants: string | null, now: Date) => Promise<Place | undefined>
  /** Reads the queues again if a page pinned a boost that they lack. */
  notice: (pinned: FeedRow[]) => void
}

/**
 * Deals out the pinned places in strict turns, since a random draw leaves some boosts with half the showings of others.
 * It only chooses where a turn starts. The page's own query decides what is running, so old queues never show a wrong trade.
 */
export const createRotation = (db: Db): Rotation => {
  const positions = new Map<string, number>()
  let loaded: { at: number; queues: Promise<Queues> } | undefined
  let known: Queues | undefined

  const queuesAt = async (now: Date): Promise<Queues> => {
    if (!loaded || now.getTime() - loaded.at > MINUTE_MS) {
      known = undefined
      loaded = { at: now.getTime(), queues: loadQueues(db, now) }
      loaded.queues.catch(() => (loaded = undefined))
    }
    return (known = await loaded.queues)
  }

  return {
    nextTurn: async (wants, now) => {
      const filter = wants ?? UNFILTERED
      const queue = (await queuesAt(now)).byItem.get(filter) ?? []
      if (queue.length <= MAX_PINNED) return undefined
      // The newest is always pinned, and so takes no turn.
      const waiting = queue.length - 1
      const position = (positions.get(filter) ?? randomInt(waiting)) % waiting
      positions.set(filter, (position + TURN_SIZE) % waiting)
      return queue[1 + position]
    },
    notice: (pinned) => {
      if (known && pinned.some(({ seq, boostedUntil }) => known!.endOf.get(seq) !== boostedUntil!.getTime())) loaded = undefined
    },
  }
}
