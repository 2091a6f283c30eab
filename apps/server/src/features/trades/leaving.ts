import { and, eq, exists, inArray, isNull, or, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import { offers, trades, type TradeRow } from '#server/db/schema/trades'
import { callOff, close } from './deals'
import { endWaitingOffers, findAcceptedOffer, lockTrade } from './status'

const isStanding = inArray(offers.status, ['pending', 'accepted'])

const tradesWithOffer = ({ db }: Context, which: SQL | undefined) =>
  db.selectDistinct({ id: trades.id }).from(offers).innerJoin(trades, eq(trades.id, offers.tradeId)).where(which)

/** In a fixed order, so that two players leaving at once cannot deadlock. One that is deleted meanwhile is left out. */
const lockAll = async ({ db, clock }: Context, found: { id: string }[]): Promise<TradeRow[]> => {
  const ids = found.map(({ id }) => id)
  const held = await db
    .select({ id: trades.id })
    .from(trades)
    .where(and(inArray(trades.id, ids), isNull(trades.completedAt)))
    .orderBy(trades.id)
    .for('no key update')
  const locked: TradeRow[] = []
  for (const { id } of held) locked.push(await lockTrade(db, id, clock.now()))
  return locked
}

/** Closes a player's trades, withdraws their offers and calls off their deals. What is completed stays as it is. */
export const leaveMarket = async (context: Context, userId: string): Promise<void> => {
  const { db, clock } = context
  const isTheirs = eq(offers.fromUserId, userId)
  const found = await db
    .select({ id: trades.id })
    .from(trades)
    .where(and(eq(trades.ownerId, userId), inArray(trades.status, ['open', 'pending', 'hidden'])))
    .union(tradesWithOffer(context, and(isTheirs, isStanding)))

  for (const trade of await lockAll(context, found)) {
    const isOwner = trade.ownerId === userId
    const isPartner = (await findAcceptedOffer(db, trade.id))?.fromUserId === userId
    if (isOwner && trade.status !== 'hidden') await close(context, trade, userId, clock.now())
    else if (isOwner || isPartner) await callOff(context, trade, userId, clock.now())
    else await endWaitingOffers(context, trade, 'withdrawn', isTheirs)
  }
}

/** Ends the offers and deals between two players, who can no longer talk. The blocked one is not told why. */
export const partPlayers = async (context: Context, blockerId: string, blockedId: string): Promise<void> => {
  const between = (makerId: string, ownerId: string) => and(eq(offers.fromUserId, makerId), eq(trades.ownerId, ownerId))
  const isBetween = and(isStanding, or(between(blockerId, blockedId), between(blockedId, blockerId)))
  const pair = [blockerId, blockedId]
  for (const trade of await lockAll(context, await tradesWithOffer(context, isBetween))) {
    const deal = await findAcceptedOffer(context.db, trade.id)
    if (deal && pair.includes(deal.fromUserId)) await callOff(context, trade, blockerId, context.clock.now())
    else await endWaitingOffers(context, trade, 'declined', inArray(offers.fromUserId, pair))
  }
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
