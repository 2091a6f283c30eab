import type { TradeStatus } from '@pet-trade/core'
import { and, eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, trades, type TradeRow } from '#server/db/schema/trades'
import { notFound } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { statusAt } from './summaries'

/** Reads a trade and holds it for the rest of the transaction, so that changes to it happen one at a time. */
export const lockTrade = async (tx: Db, tradeId: string, now: Date): Promise<TradeRow> => {
  const [trade] = await tx.select().from(trades).where(eq(trades.id, tradeId)).for('no key update')
  if (!trade?.ownerId) throw notFound('trade')
  return { ...trade, ownerId: trade.ownerId, status: statusAt(trade, now) }
}

/**
 * Changes a trade's status, inside the transaction that locked it. Leaving `open`
 * declines the offers still waiting. Returns the players whose offers were declined.
 */
export const setTradeStatus = async (context: Context, tradeId: string, status: TradeStatus, at: Date): Promise<string[]> => {
  const tx = context.db
  await tx
    .update(trades)
    .set({ status, agreed: status === 'open' || status === 'closed' ? null : undefined })
    .where(eq(trades.id, tradeId))
  await announce(context, 'tradeStatusChanged', { tradeId, status, at })
  if (status === 'open') return []
  const declined = await tx
    .update(offers)
    .set({ status: 'declined' })
    .where(and(eq(offers.tradeId, tradeId), eq(offers.status, 'pending')))
    .returning({ userId: offers.fromUserId })
  return declined.map(({ userId }) => userId)
}
