import type { OfferStatus, TradeStatus } from '@pet-trade/core'
import { and, eq, isNotNull, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { isAmong } from '#server/db/isAmong'
import { offers, trades, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import { notFound } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { notifyAbout, publishOffers, publishTrades, type Party } from './news'
import { statusAt } from './summaries'

/**
 * Reads trades and holds them for the rest of the transaction, so that changes to each happen one at a time. All below need that.
 * They are taken in a fixed order, so that two callers cannot deadlock.
 */
export const lockTrades = async (tx: Db, which: SQL | undefined, now: Date): Promise<TradeRow[]> => {
  const held = await tx
    .select()
    .from(trades)
    .where(and(which, isNotNull(trades.ownerId)))
    .orderBy(trades.id)
    .for('no key update')
  return held.map((trade) => ({ ...trade, ownerId: trade.ownerId!, status: statusAt(trade, now) }))
}

export const lockTrade = async (tx: Db, tradeId: string, now: Date): Promise<TradeRow> => {
  const [trade] = await lockTrades(tx, eq(trades.id, tradeId), now)
  if (!trade) throw notFound('trade')
  return trade
}

export const findDeals = (tx: Db, held: TradeRow[]): Promise<OfferRow[]> =>
  tx
    .select()
    .from(offers)
    .where(and(isAmong(offers.tradeId, held), eq(offers.status, 'accepted')))

/** Returns their makers. */
export const endOffers = async (
  context: Context,
  held: TradeRow[],
  status: OfferStatus | SQL,
  which: SQL | undefined
): Promise<Party[]> => {
  if (held.length === 0) return []
  const ended = await context.db
    .update(offers)
    .set({ status })
    .where(and(isAmong(offers.tradeId, held), which))
    .returning({ tradeId: offers.tradeId, userId: offers.fromUserId })
  const byId = new Map(held.map((trade) => [trade.id, trade]))
  const makers = ended.map(({ tradeId, userId }) => ({ trade: byId.get(tradeId)!, userId }))
  publishOffers(context, makers)
  return makers
}

/** Ends the trades' waiting offers, or some of them. Declining tells each maker. */
export const endWaitingOffers = async (
  context: Context,
  held: TradeRow[],
  status: 'declined' | 'withdrawn',
  only?: SQL
): Promise<void> => {
  const makers = await endOffers(context, held, status, and(eq(offers.status, 'pending'), only))
  if (status === 'declined') await notifyAbout(context, 'offer_declined', makers)
}

/** Leaving `open` declines the offers still waiting. */
export const setStatus = async (context: Context, held: TradeRow[], status: TradeStatus): Promise<void> => {
  if (held.length === 0) return
  await context.db.update(trades).set({ status }).where(isAmong(trades.id, held))
  await announce(context, 'tradeStatusChanged', { changed: held, status })
  if (status !== 'open') await endWaitingOffers(context, held, 'declined')
  await publishTrades(context, held)
  const partnerIds = (await findDeals(context.db, held)).map(({ fromUserId }) => fromUserId)
  context.live.refresh(partnerIds, 'trades')
}
