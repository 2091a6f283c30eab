import { and, eq, exists, inArray, isNull, or, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '#server/context'
import { offers, trades, type TradeRow } from '#server/db/schema/trades'
import { callOff, close } from './deals'
import { endWaitingOffers, lockTrades } from './status'

const isStanding = inArray(offers.status, ['pending', 'accepted'])

const tradesWithOffer = ({ db }: Context, which: SQL | undefined) =>
  db.selectDistinct({ id: trades.id }).from(offers).innerJoin(trades, eq(trades.id, offers.tradeId)).where(which)

const lockUnfinished = ({ db, clock }: Context, ids: SQLWrapper): Promise<TradeRow[]> =>
  lockTrades(db, and(inArray(trades.id, ids), isNull(trades.completedAt)), clock.now())

/** Closes a player's trades, withdraws their offers and calls off their deals. What is completed stays as it is. */
export const leaveMarket = async (context: Context, userId: string): Promise<void> => {
  const isTheirs = eq(offers.fromUserId, userId)
  const found = context.db
    .select({ id: trades.id })
    .from(trades)
    .where(and(eq(trades.ownerId, userId), inArray(trades.status, ['open', 'pending', 'hidden'])))
    .union(tradesWithOffer(context, and(isTheirs, isStanding)))
  const held = await lockUnfinished(context, found)
  const own = held.filter(({ ownerId }) => ownerId === userId)
  await close(context, own, userId)
  await callOff(context, held, userId, isTheirs)
  await endWaitingOffers(context, held, 'withdrawn', isTheirs)
}

/** Ends the offers and deals between two players, who can no longer talk. The blocked one is not told why. */
export const partPlayers = async (context: Context, blockerId: string, blockedId: string): Promise<void> => {
  const between = (makerId: string, ownerId: string) => and(eq(offers.fromUserId, makerId), eq(trades.ownerId, ownerId))
  const isBetween = and(isStanding, or(between(blockerId, blockedId), between(blockedId, blockerId)))
  const held = await lockUnfinished(context, tradesWithOffer(context, isBetween))
  const isFromEither = inArray(offers.fromUserId, [blockerId, blockedId])
  await callOff(context, held, blockerId, isFromEither)
  await endWaitingOffers(context, held, 'declined', isFromEither)
}

/** A completed trade lasts for as long as either of its players, with nothing left in it of the one who has gone. */
export const handOverCompleted = async (context: Context, userId: string): Promise<void> => {
  const { db } = context
  const isAccepted = eq(offers.status, 'accepted')
  const deal = db
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, trades.id), isAccepted))
  await db
    .update(trades)
    .set({ ownerId: null, note: null, idempotencyKey: null })
    .where(and(eq(trades.ownerId, userId), eq(trades.status, 'completed'), exists(deal)))
  const isLastOfTwo = and(eq(offers.fromUserId, userId), isAccepted, isNull(trades.ownerId))
  await db.delete(trades).where(inArray(trades.id, tradesWithOffer(context, isLastOfTwo)))
}
