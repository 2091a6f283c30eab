import type { TradeStatus } from '@pet-trade/core'
import { and, eq, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, trades, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import { notFound } from '#server/http/errors'
import { announce } from '#server/plumbing/events'
import { notifyAbout, publishOffers, publishTrade } from './news'
import { statusAt } from './summaries'

/** Reads a trade and holds it for the rest of the transaction, so that changes to it happen one at a time. All below need that. */
export const lockTrade = async (tx: Db, tradeId: string, now: Date): Promise<TradeRow> => {
  const [trade] = await tx.select().from(trades).where(eq(trades.id, tradeId)).for('no key update')
  if (!trade?.ownerId) throw notFound('trade')
  return { ...trade, ownerId: trade.ownerId, status: statusAt(trade, now) }
}

export const findAcceptedOffer = async (tx: Db, tradeId: string): Promise<OfferRow | undefined> => {
  const [offer] = await tx
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, tradeId), eq(offers.status, 'accepted')))
  return offer
}

/** Ends a trade's waiting offers, or some of them. Declining tells each maker once. */
export const endWaitingOffers = async (
  context: Context,
  trade: TradeRow,
  status: 'declined' | 'withdrawn',
  only?: SQL
): Promise<void> => {
  const ended = await context.db
    .update(offers)
    .set({ status })
    .where(and(eq(offers.tradeId, trade.id), eq(offers.status, 'pending'), only))
    .returning({ makerId: offers.fromUserId })
  const makerIds = ended.map(({ makerId }) => makerId)
  if (makerIds.length > 0) publishOffers(context, trade, makerIds)
  if (status === 'declined') await notifyAbout(context, trade, 'offer_declined', makerIds)
}

/** Leaving `open` declines the offers still waiting. */
export const setTradeStatus = async (context: Context, tradeId: string, wanted: TradeStatus, at: Date): Promise<void> => {
  const tx = context.db
  const trade = await lockTrade(tx, tradeId, at)
  const partnerIds = [(await findAcceptedOffer(tx, tradeId))?.fromUserId ?? []].flat()
  const wasHidden = trade.status === 'hidden'
  // A deal can fall through while its trade is hidden.
  const status = wasHidden && wanted === 'pending' && !trade.agreed ? 'open' : wanted

  await tx.update(trades).set({ status }).where(eq(trades.id, tradeId))
  await announce(context, 'tradeStatusChanged', { tradeId: trade.id, status, at })
  if (status !== 'open') await endWaitingOffers(context, trade, 'declined')
  if (wasHidden !== (status === 'hidden'))
    await notifyAbout(context, trade, wasHidden ? 'trade_unhidden' : 'trade_hidden', [trade.ownerId, ...partnerIds])
  await publishTrade(context, trade, partnerIds)
}
