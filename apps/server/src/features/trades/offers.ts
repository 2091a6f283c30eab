import { HOUR_MS, itemsKeyOf, MAX_OFFERS_PER_VISITOR } from '@pet-trade/core'
import type { Created, NewOffer } from '@pet-trade/core/api/trades'
import { and, eq } from 'drizzle-orm'
import { isBlockedBetween, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, type OfferRow } from '#server/db/schema/trades'
import { notFound, Refusal } from '#server/http/errors'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { changeTrade, type TradeChange } from './changeTrade'
import { keyReused, requireOwner, requireRealItems, requireStatus } from './checks'
import { callOff, makeDeal } from './deals'
import { notifyAbout, ownerOf, publishOffers } from './news'
import { endWaitingOffers } from './status'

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
  await limitRate(context, OFFER_RATE, viewer.personId)

  return changeTrade(context, viewer, tradeId, async ({ context, tx, trade, now }) => {
    const earlier = await tx
      .select()
      .from(offers)
      .where(and(eq(offers.tradeId, tradeId), eq(offers.fromUserId, viewer.id)))
    const twins = earlier.filter((offer) => itemsKeyOf(offer.items) === itemsKeyOf(items))
    const first = twins.find((offer) => offer.idempotencyKey === idempotencyKey)
    if (first) return { id: first.id }

    if (trade.ownerId === viewer.id) throw new Refusal(403, 'own_trade', 'You cannot offer on your own trade.')
    requireStatus(trade, 'open')
    await requireNoBlock(tx, viewer.id, trade.ownerId)
    if (twins.some(({ status }) => status === 'pending'))
      throw new Refusal(409, 'offer_waiting', 'You have already made this offer. It is waiting for an answer.')
    if (earlier.length >= MAX_OFFERS_PER_VISITOR)
      throw new Refusal(429, 'offer_limit', `You can make at most ${MAX_OFFERS_PER_VISITOR} offers on one trade.`)

    const [inserted] = await tx
      .insert(offers)
      .values({ tradeId, fromUserId: viewer.id, items, idempotencyKey, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: offers.id })
    if (!inserted) throw keyReused()
    publishOffers(context, [{ trade, userId: viewer.id }])
    await notifyAbout(context, 'offer_received', [ownerOf(trade)])
    return inserted
  })
}

const findOffer = async (db: Db, offerId: string): Promise<OfferRow> => {
  const [offer] = await db.select().from(offers).where(eq(offers.id, offerId))
  if (!offer) throw notFound('offer')
  return offer
}

const isOver = ({ status }: OfferRow): boolean => status === 'declined' || status === 'withdrawn'

const answered = ({ status }: OfferRow): Refusal => new Refusal(409, `offer_${status}`, `That offer was already ${status}.`)

/** Giving the same answer again changes nothing. */
const answering =
  (answer: (change: TradeChange, offer: OfferRow, viewer: Viewer) => Promise<void>) =>
  async (context: Context, viewer: Viewer, offerId: string): Promise<void> => {
    const { tradeId } = await findOffer(context.db, offerId)
    await changeTrade(context, viewer, tradeId, async (change) => answer(change, await findOffer(change.tx, offerId), viewer))
  }

export const acceptOffer = answering(async ({ context, tx, trade }, offer, viewer) => {
  requireOwner(trade, viewer)
  if (offer.status === 'accepted' && trade.status !== 'closed') return
  if (isOver(offer)) throw answered(offer)
  requireStatus(trade, 'open')
  await requireNoBlock(tx, trade.ownerId, offer.fromUserId)
  await makeDeal(context, trade, offer)
})

/** An owner who declines the offer that they have accepted calls the deal off. */
export const declineOffer = answering(async ({ context, trade }, offer, viewer) => {
  requireOwner(trade, viewer)
  if (offer.status === 'declined') return
  if (isOver(offer)) throw answered(offer)
  requireStatus(trade, 'open', 'pending')
  if (offer.status === 'accepted') await callOff(context, [trade], viewer.id)
  else await endWaitingOffers(context, [trade], 'declined', eq(offers.id, offer.id))
})

/** Refused once the offer is accepted, which its maker may not have seen yet. */
export const withdrawOffer = answering(async ({ context, trade }, offer, viewer) => {
  if (offer.fromUserId !== viewer.id) throw new Refusal(403, 'not_yours', 'You can withdraw only your own offers.')
  if (offer.status === 'withdrawn') return
  requireStatus(trade, 'open', 'pending')
  if (offer.status !== 'pending') throw answered(offer)
  await endWaitingOffers(context, [trade], 'withdrawn', eq(offers.id, offer.id))
})

/** Either party may back out of a deal until the trade is completed, which opens the trade again. */
export const callOffOffer = answering(async ({ context, trade }, offer, viewer) => {
  if (offer.fromUserId !== viewer.id) requireOwner(trade, viewer)
  if (offer.wasAccepted && isOver(offer)) return
  requireStatus(trade, 'pending')
  if (isOver(offer)) throw answered(offer)
  await callOff(context, [trade], viewer.id)
})
