import { latestArrivalOf, MAX_PINNED } from '@pet-trade/core'
import type { FeedPage, FeedTrade, ItemFilter } from '@pet-trade/core/api/feed'
import { and, desc, eq, lt, sql, type Column, type SQL } from 'drizzle-orm'
import { tradeSummaryColumns, tradeSummaryOf } from '#features/trades'
import type { Db } from '#server/db/database'
import { users } from '#server/db/schema/accounts'
import { offers, trades } from '#server/db/schema/trades'
import { PAGE_SIZE } from '#server/plumbing/paging'
import { cursorOf, readCursor } from './cursor'
import type { Rotation } from './rotation'
import { readBoostedPage, readFirstPage, readLaterPage, type FeedArguments } from './statements'

const BEFORE_ALL_BOOSTS = { until: '9999-01-01T00:00:00Z', seq: 0 }

export interface PageRequest {
  db: Db
  now: Date
  viewerId: string | null
  filter: ItemFilter
  cursor?: string
}

const argumentsOf = ({ now, viewerId, filter }: PageRequest, place?: Partial<FeedArguments>): FeedArguments => ({
  now: now.toISOString(),
  viewerId,
  give: filter.has ?? null,
  get: filter.wants ?? null,
  until: null,
  seq: null,
  pins: [],
  ...place,
})

const pageOf = <Row>(rows: Row[], tradeOf: (row: Row) => FeedTrade, cursorAfter: (last: Row) => string): FeedPage => ({
  trades: rows.slice(0, PAGE_SIZE).map(tradeOf),
  pinnedCount: 0,
  hasMoreBoosted: false,
  nextCursor: rows.length > PAGE_SIZE ? cursorAfter(rows[PAGE_SIZE - 1]!) : null,
})

/**
 * Below the pins, trades run by age alone, boosted or not, and the cursor names those that were pinned.
 * A boost that starts or ends therefore moves nothing in a list that someone is part-way down.
 */
export const openPage = async (request: PageRequest, rotation: Rotation): Promise<FeedPage> => {
  const { db, now, cursor } = request
  if (cursor !== undefined) {
    const [seq, ...pins] = readCursor('open', cursor)
    const rows = await readLaterPage(db, argumentsOf(request, { seq, pins }))
    return pageOf(
      rows,
      (row) => tradeSummaryOf(row, now),
      (last) => cursorOf('open', [last.seq, ...pins])
    )
  }

  const rows = await rotation(request, (pins) => readFirstPage(db, argumentsOf(request, { pins })))
  const pinned = rows.filter(({ found }) => found > 0)
  const hasMoreBoosted = pinned.some(({ found }) => found > MAX_PINNED)
  const page = pageOf(
    rows,
    (row) => tradeSummaryOf(row, now),
    (last) =>
      cursorOf(
        'open',
        [last, ...pinned].map(({ seq }) => seq)
      )
  )
  return { ...page, pinnedCount: pinned.length, hasMoreBoosted }
}

export const hasNewTrades = async (request: PageRequest, since: number): Promise<boolean> => {
  const rows = await readFirstPage(request.db, argumentsOf(request))
  return latestArrivalOf(rows.map((row) => tradeSummaryOf(row, request.now))) > since
}

export const boostedPage = async (request: PageRequest): Promise<FeedPage> => {
  const [until, seq = 0] = request.cursor === undefined ? [] : readCursor('boosted', request.cursor)
  const place = until === undefined ? BEFORE_ALL_BOOSTS : { until: new Date(until).toISOString(), seq }
  return pageOf(
    await readBoostedPage(request.db, argumentsOf(request, place)),
    (row) => tradeSummaryOf(row, request.now),
    (last) => cursorOf('boosted', [last.boostedUntil!.getTime(), last.seq])
  )
}

const holds = (side: Column, itemId?: string): SQL | undefined =>
  itemId ? sql`${side} @> ${JSON.stringify([{ itemId }])}::text::jsonb` : undefined

export const ownPage = async ({ db, now, filter, cursor }: PageRequest, ownerId: string): Promise<FeedPage> => {
  const waitingOffers = db.$count(offers, and(eq(offers.tradeId, trades.id), eq(offers.status, 'pending')))
  const rows = await db
    .select({ ...tradeSummaryColumns, waitingOffers })
    .from(trades)
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(
      and(
        eq(trades.ownerId, ownerId),
        cursor === undefined ? undefined : lt(trades.seq, readCursor('mine', cursor)[0]),
        holds(trades.give, filter.has),
        holds(trades.get, filter.wants)
      )
    )
    .orderBy(desc(trades.seq))
    .limit(PAGE_SIZE + 1)
  return pageOf(
    rows,
    (row) => {
      const trade = tradeSummaryOf(row, now)
      return { ...trade, waitingOffers: trade.status === 'open' ? row.waitingOffers : 0 }
    },
    (last) => cursorOf('mine', [last.seq])
  )
}
