import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { and, desc, eq, gt } from 'drizzle-orm'
import { findTradeSummaries, tradeSummaryColumns, tradeSummaryOf, type TradeSummaryRow } from '#features/trades'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { trades } from '#server/db/schema/trades'

const MAX_SENDABLE_TRADES = 100

/** The trades that chat may show, by id: all but those a moderator has hidden. */
export const findShownTrades = async (
  { db, clock }: Context,
  ids: (string | null)[]
): Promise<Map<string | null, TradeSummary>> => {
  const found = await findTradeSummaries(
    db,
    ids.filter((id) => id !== null),
    clock.now()
  )
  return new Map([...found].filter(([, trade]) => trade.status !== 'hidden'))
}

export const findShownTrade = async (context: Context, id: string | null): Promise<TradeSummary | null> =>
  (await findShownTrades(context, [id])).get(id) ?? null

/** The open trades of these players, newest first. */
export const listSendableTrades = async ({ db, clock }: Context, ownerIds: string[]): Promise<TradeSummary[]> => {
  const now = clock.now()
  const newestOf = (ownerId: string): Promise<TradeSummaryRow[]> =>
    db
      .select(tradeSummaryColumns)
      .from(trades)
      .innerJoin(users, eq(users.id, trades.ownerId))
      .where(and(eq(trades.ownerId, ownerId), eq(trades.status, 'open'), gt(trades.closesAt, now)))
      .orderBy(desc(trades.seq))
      .limit(MAX_SENDABLE_TRADES)
  const rows = (await Promise.all(ownerIds.map(newestOf))).flat().sort((a, b) => b.seq - a.seq)
  return rows.slice(0, MAX_SENDABLE_TRADES).map((row) => tradeSummaryOf(row, now))
}
