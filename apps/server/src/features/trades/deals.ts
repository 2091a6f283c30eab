import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import { isAmong } from '#server/db/isAmong'
import { offers, trades, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import { notifyAbout, ownerOf } from './news'
import { endOffers, setStatus } from './status'

/** From here on the trade is the agreed items. */
export const makeDeal = async (context: Context, trade: TradeRow, offer: OfferRow): Promise<void> => {
  const tx = context.db
  // The partner's other offers go without a notice: the one that was accepted is their news.
  const isPartners = and(eq(offers.tradeId, trade.id), eq(offers.fromUserId, offer.fromUserId), eq(offers.status, 'pending'))
  await tx.update(offers).set({ status: 'declined' }).where(isPartners)
  await tx.update(offers).set({ status: 'accepted', wasAccepted: true }).where(eq(offers.id, offer.id))
  await tx.update(trades).set({ agreed: offer.items }).where(eq(trades.id, trade.id))
  await setStatus(context, [trade], 'pending')
  await notifyAbout(context, 'offer_accepted', [{ trade, userId: offer.fromUserId }])
}

/**
 * Undoes the trades' deals, or some of them, and tells whoever did not ask for that. `byId` is null when time ran out.
 * Returns the trades that had one.
 */
const dropDeals = async (context: Context, held: TradeRow[], byId: string | null, only?: SQL): Promise<TradeRow[]> => {
  const status = sql`case when ${offers.fromUserId} = ${byId} then 'withdrawn' else 'declined' end`
  const partners = await endOffers(context, held, status, and(eq(offers.status, 'accepted'), only))
  if (partners.length === 0) return []
  const undone = partners.map(({ trade }) => trade)
  await context.db.update(trades).set({ agreed: null }).where(isAmong(trades.id, undone))
  const told = [...undone.map(ownerOf), ...partners].filter(({ userId }) => userId !== byId)
  await notifyAbout(context, byId ? 'deal_called_off' : 'deal_expired', told)
  return undone
}

/** A hidden trade stays hidden. */
export const callOff = async (context: Context, held: TradeRow[], byId: string, only?: SQL): Promise<void> => {
  const reopened = (await dropDeals(context, held, byId, only)).filter(({ status }) => status === 'pending')
  await setStatus(context, reopened, 'open')
}

/** A hidden trade stays hidden. */
export const close = async (context: Context, held: TradeRow[], byId: string | null): Promise<void> => {
  await dropDeals(context, held, byId)
  const shown = held.filter(({ status }) => status !== 'hidden')
  await setStatus(context, shown, 'closed')
}
