import { HOUR_MS, itemsKeyOf, MAX_OFFERS_PER_VISITOR, type OfferStatus } from '@pet-trade/core'
import type { Created, NewOffer } from '@pet-trade/core/api/trades'
import { and, eq } from 'drizzle-orm'
import { isBlockedBetween, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, trades, type OfferRow } from '#server/db/schema/trades'
import { notFound, Refusal } from '#server/http/errors'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { changeTrade, type TradeChange } from './changeTrade'
import { keyReused, requireOwner, requireRealItems, requireStatus } from './checks'
import { setTradeStatus } from './status'

const OFFER_RATE: Rate = { name: 'offer', max: 120, windowMs: HOUR_MS }

const requireNoBlock = async (tx: Db, one: string, other: string): Promise<void> => {
  if (await isBlockedBetween(tx, one, other)) throw new Refusal(403, 'blocked', 'You cannot trade with this player.')
}

export const makeOffer = async (
  context: Context,
  viewer: Viewer,
  tradeId: string,
  { items }: NewOffer,
  idempotencyKey?: string
): Promise<Created> => {
  requireRealItems('items', items, await context.catalogue.current())
  await limitRate(context, OFFER_RATE, viewer.id)

  return changeTrade(context, viewer, tradeId, async ({ tx, trade, now }) => {
    const earlier = await tx
      .select()
      .from(offers)
      .where(and(eq(offers.tradeId, tradeId), eq(offers.fromUserId, viewer.id)))
    const first = earlier.find((offer) => offer.idempotencyKey === idempotencyKey)
    if (first && itemsKeyOf(first.items) === itemsKeyOf(items)) return { id: first.id }

    if (trade.ownerId === viewer.id) throw new Refusal(403, 'own_trade', 'You cannot offer on your own trade.')
    requireStatus(trade, 'open')
    await requireNoBlock(tx, viewer.id, trade.ownerId)
    if (earlier.length >= MAX_OFFERS_PER_VISITOR)
      throw new Refusal(429, 'offer_limit', `You can make at most ${MAX_OFFERS_PER_VISITOR} offers on one trade.`)

    const [inserted] = await tx
      .insert(offers)
      .values({ tradeId, fromUserId: viewer.id, items, idempotencyKey, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: offers.id })
    if (!inserted) throw keyReused()
    return inserted
  })
}

const findOffer = async (db: Db, offerId: string): Promise<OfferRow> => {
  const [offer] = await db.select().from(offers).where(eq(offers.id, offerId))
  if (!offer) throw notFound('offer')
  return offer
}

type Answer = Exclude<OfferStatus, 'pending'>

const accept = async ({ context, tx, trade, now, tell }: TradeChange, offer: OfferRow): Promise<void> => {
  requireStatus(trade, 'open')
  await requireNoBlock(tx, trade.ownerId, offer.fromUserId)
  await tx.update(trades).set({ agreed: offer.items }).where(eq(trades.id, trade.id))
  tell(...(await setTradeStatus(context, trade.id, 'pending', now)))
}

/** Either party may back out of an accepted offer until the trade is completed, which opens the trade again. */
const drop = async ({ context, trade, now }: TradeChange, offer: OfferRow): Promise<void> => {
  requireStatus(trade, 'open', 'pending')
  if (offer.status === 'accepted') await setTradeStatus(context, trade.id, 'open', now)
}

/** The owner accepts or declines an offer, or its maker withdraws it. Giving the same answer again changes nothing. */
export const answerOffer = async (context: Context, viewer: Viewer, offerId: string, answer: Answer): Promise<void> => {
  const { tradeId } = await findOffer(context.db, offerId)
  await changeTrade(context, viewer, tradeId, async (change) => {
    const offer = await findOffer(change.tx, offerId)
    if (answer !== 'withdrawn') requireOwner(change.trade, viewer)
    else if (offer.fromUserId !== viewer.id) throw new Refusal(403, 'not_yours', 'You can withdraw only your own offers.')

    if (offer.status === answer) return
    if (offer.status === 'declined' || offer.status === 'withdrawn')
      throw new Refusal(409, `offer_${offer.status}`, `That offer was already ${offer.status}.`)

    const [answered] = await change.tx
      .update(offers)
      .set({ status: answer })
      .where(eq(offers.id, offerId))
      .returning({ id: offers.id })
    // Its maker has just deleted their account.
    if (!answered) throw notFound('offer')
    await (answer === 'accepted' ? accept : drop)(change, offer)
    change.tell(offer.fromUserId)
  })
}
