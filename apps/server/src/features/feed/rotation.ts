import { randomInt } from 'node:crypto'
import { MAX_PINNED, SECOND_MS, type TradeLine } from '@pet-trade/core'
import type { ItemFilter } from '@pet-trade/core/api/feed'
import { and, desc, eq, gt } from 'drizzle-orm'
import { wishedItemIds } from '#features/wishes'
import type { Db } from '#server/db/database'
import { trades } from '#server/db/schema/trades'
import type { FeedRow } from './statements'

const PLACES = MAX_PINNED - 1
const KEPT_MS = 15 * SECOND_MS

interface Running {
  /** For each filter, the `seq` of its boosted trades, newest boost first. */
  queues: Map<string, number[]>
  endOf: Map<number, number>
}

const keyOf = ({ has = '', wants = '' }: ItemFilter): string => `${has} ${wants}`

const choicesOf = (lines: TradeLine[]): Set<string> => new Set(['', ...lines.map(({ itemId }) => itemId)])

const loadRunning = async (db: Db, now: Date): Promise<Running> => {
  const rows = await db
    .select({ seq: trades.seq, boostedUntil: trades.boostedUntil, give: trades.give, get: trades.get })
    .from(trades)
    .where(and(eq(trades.status, 'open'), gt(trades.boostedUntil, now), gt(trades.closesAt, now)))
    .orderBy(desc(trades.boostedUntil), desc(trades.seq))
  const queues = new Map<string, number[]>()
  for (const { seq, give, get } of rows)
    for (const has of choicesOf(give))
      for (const wants of choicesOf(get)) {
        const key = keyOf({ has, wants })
        if (!queues.has(key)) queues.set(key, [])
        queues.get(key)!.push(seq)
      }
  return { queues, endOf: new Map(rows.map(({ seq, boostedUntil }) => [seq, boostedUntil!.getTime()])) }
}

const commonFactorOf = (one: number, other: number): number => (other === 0 ? one : commonFactorOf(other, one % other))

/**
 * Each turn starts where the last one ended, and one further on whenever that comes round to where it began. So in as many
 * turns as there are boosts waiting, each has every place once.
 */
const startOf = (turn: number, waiting: number): number =>
  turn * PLACES + Math.floor((turn * commonFactorOf(PLACES, waiting)) / waiting)

const takeFrom = (ring: number[], start: number): number[] =>
  Array.from({ length: Math.min(PLACES, ring.length) }, (_, place) => ring[(start + place) % ring.length]!)

interface Reader {
  now: Date
  viewerId: string | null
  filter: ItemFilter
}

/** Reads a first page, giving `read` the trades that should follow the newest boost, best claim first. */
export type Rotation = (reader: Reader, read: (turn: number[]) => Promise<FeedRow[]>) => Promise<FeedRow[]>

/**
 * Deals out the pinned places in strict turns, since a random draw leaves some boosts with half the showings of others.
 * It only proposes. The page's own query decides what is running and may be seen, so old queues never show a wrong trade.
 */
export const createRotation = (db: Db): Rotation => {
  const turns = new Map<string, number>()
  let loaded: { at: number; running: Promise<Running> } | undefined

  const runningAt = (now: Date, outdated?: Promise<Running>): Promise<Running> => {
    if (!loaded || loaded.running === outdated || now.getTime() - loaded.at > KEPT_MS) {
      loaded = { at: now.getTime(), running: loadRunning(db, now) }
      loaded.running.catch(() => (loaded = undefined))
    }
    return loaded.running
  }

  const nextTurn = async ({ queues }: Running, { viewerId, filter }: Reader): Promise<number[]> => {
    const key = keyOf(filter)
    const queue = queues.get(key) ?? []
    if (queue.length <= MAX_PINNED) return []
    const [newest, waiting] = [queue[0], queue.slice(1)]
    const turn = (turns.get(key) ?? randomInt(waiting.length)) % waiting.length
    turns.set(key, turn + 1)

    const wished = new Set<number>()
    for (const has of viewerId ? await wishedItemIds(db, viewerId) : [])
      for (const seq of queues.get(keyOf({ ...filter, has })) ?? []) if (seq !== newest) wished.add(seq)
    const theirs = filter.has ? waiting.filter((seq) => wished.has(seq)) : [...wished]
    return [...takeFrom(theirs, randomInt(theirs.length || 1)), ...takeFrom(waiting, startOf(turn, waiting.length))]
  }

  return async (reader, read) => {
    const loading = runningAt(reader.now)
    const running = await loading
    const rows = await read(await nextTurn(running, reader))
    const isUnknown = ({ seq, boostedUntil }: FeedRow): boolean =>
      boostedUntil !== null && boostedUntil > reader.now && running.endOf.get(seq) !== boostedUntil.getTime()
    const isOutdated = rows.some(({ found }) => found > MAX_PINNED) && rows.some(isUnknown)
    return isOutdated ? read(await nextTurn(await runningAt(reader.now, loading), reader)) : rows
  }
}
