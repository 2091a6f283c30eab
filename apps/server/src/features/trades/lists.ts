import type { MyOffersPage, SavedTradesPage } from '@pet-trade/core/api/trades'
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { users } from '#server/db/schema/accounts'
import { savedTrades } from '#server/db/schema/tradeMarks'
import { offers, trades } from '#server/db/schema/trades'
import { NEWEST, PAGE_SIZE, pageOf } from '#server/plumbing/paging'
import { offerColumns, offerOf } from './detail'
import { tradeSummaryColumns, tradeSummaryOf } from './summaries'

const userId = sql.placeholder('userId')
const cursor = sql.placeholder('cursor')

const myOffersQuery = prepared((db) =>
  db
    .select({ ...tradeSummaryColumns, offer: offerColumns, seq: offers.seq })
    .from(offers)
    .innerJoin(trades, eq(trades.id, offers.tradeId))
    .leftJoin(users, eq(users.id, trades.ownerId))
    .where(and(eq(offers.fromUserId, userId), lt(offers.seq, cursor), ne(trades.status, 'hidden')))
    .orderBy(desc(offers.seq))
    .limit(PAGE_SIZE + 1)
    .prepare('my_offers')
)

export const myOffersOf = async ({ db, clock }: Context, viewerId: string, before = NEWEST): Promise<MyOffersPage> => {
  const { rows, nextCursor } = pageOf(await myOffersQuery(db).execute({ userId: viewerId, cursor: before }))
  const withTrades = rows.map((row) => {
    const trade = tradeSummaryOf(row, clock.now())
    return { ...offerOf(row.offer, trade.status), trade }
  })
  return { offers: withTrades, nextCursor: nextCursor?.toString() ?? null }
}

const savedQuery = prepared((db) =>
  db
    .select({ ...tradeSummaryColumns, seq: savedTrades.seq })
    .from(savedTrades)
    .innerJoin(trades, eq(trades.id, savedTrades.tradeId))
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(and(eq(savedTrades.userId, userId), lt(savedTrades.seq, cursor), ne(trades.status, 'hidden')))
    .orderBy(desc(savedTrades.seq))
    .limit(PAGE_SIZE + 1)
    .prepare('saved_trades_page')
)

export const savedTradesOf = async ({ db, clock }: Context, viewerId: string, before = NEWEST): Promise<SavedTradesPage> => {
  const { rows, nextCursor } = pageOf(await savedQuery(db).execute({ userId: viewerId, cursor: before }))
  return { trades: rows.map((row) => tradeSummaryOf(row, clock.now())), nextCursor: nextCursor?.toString() ?? null }
}
