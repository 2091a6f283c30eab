import { and, eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import { offers, trades, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import { notifyAbout, publishOffers } from './news'
import { findAcceptedOffer, setTradeStatus } from './status'

/** From here on the trade is the agreed items. */
export const makeDeal = async (context: Context, trade: TradeRow, offer: OfferRow, now: Date): Promise<void> => {
  const tx = context.db
  // The partner's other offers go without a notice: the one that was accepted is their news.
  const isPartners = and(eq(offers.tradeId, trade.id), eq(offers.fromUserId, offer.fromUserId), eq(offers.status, 'pending'))
  await tx.update(offers).set({ status: 'declined' }).where(isPartners)
  await tx.update(offers).set({ status: 'accepted', wasAccepted: true }).where(eq(offers.id, offer.id))
  await tx.update(trades).set({ agreed: offer.items }).where(eq(trades.id, trade.id))
  await setTradeStatus(context, trade.id, 'pending', now)
  await notifyAbout(context, trade, 'offer_accepted', [offer.fromUserId])
}

/** Undoes the trade's deal, if it has one, and tells whoever did not ask for that. `byId` is null when time ran out. */
const dropDeal = async (context: Context, trade: TradeRow, byId: string | null): Promise<void> => {
  const tx = context.db
  const deal = await findAcceptedOffer(tx, trade.id)
  if (!deal) return
  const status = byId === deal.fromUserId ? 'withdrawn' : 'declined'
  await tx.update(offers).set({ status }).where(eq(offers.id, deal.id))
  await tx.update(trades).set({ agreed: null }).where(eq(trades.id, trade.id))
  publishOffers(context, trade, [deal.fromUserId])
  const told = [trade.ownerId, deal.fromUserId].filter((id) => id !== byId)
  await notifyAbout(context, trade, byId ? 'deal_called_off' : 'deal_expired', told)
}

/** A hidden trade stays hidden. */
export const callOff = async (context: Context, trade: TradeRow, byId: string, now: Date): Promise<void> => {
  await dropDeal(context, trade, byId)
  if (trade.status === 'pending') await setTradeStatus(context, trade.id, 'open', now)
}

export const close = async (context: Context, trade: TradeRow, byId: string | null, at: Date): Promise<void> => {
  await dropDeal(context, trade, byId)
  await setTradeStatus(context, trade.id, 'closed', at)
}
