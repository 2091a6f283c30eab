import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { and, desc, eq, gt, inArray } from 'drizzle-orm'
import type { Context } from '#server/context'
import { trades } from '#server/db/schema/trades'
import { findTradeSummaries } from '#server/shared/tradeSummaries'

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
export const listSendableTrades = async (context: Context, ownerIds: string[]): Promise<TradeSummary[]> => {
  const rows = await context.db
    .select({ id: trades.id })
    .from(trades)
    .where(and(inArray(trades.ownerId, ownerIds), eq(trades.status, 'open'), gt(trades.closesAt, context.clock.now())))
    .orderBy(desc(trades.seq))
    .limit(MAX_SENDABLE_TRADES)
  const ids = rows.map(({ id }) => id)
  const shown = await findShownTrades(context, ids)
  return ids.flatMap((id) => shown.get(id) ?? [])
}
