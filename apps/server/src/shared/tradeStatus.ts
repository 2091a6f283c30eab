import type { TradeStatus } from '@pet-trade/core'
import { and, eq, gt, inArray } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { usernameHistory } from '#server/db/schema/accounts'
import { boosts } from '#server/db/schema/boosts'
import { offers, trades, type TradeRow } from '#server/db/schema/trades'
import { notFound } from '#server/http/errors'
import { forgetViewers, settleBoosts } from './boostTallies'
import { statusAt } from './tradeSummaries'

/** Reads a trade and holds it for the rest of the transaction, so that changes to it happen one at a time. */
export const lockTrade = async (tx: Db, tradeId: string, now: Date): Promise<TradeRow> => {
  const [trade] = await tx.select().from(trades).where(eq(trades.id, tradeId)).for('no key update')
  if (!trade) throw notFound('trade')
  return { ...trade, status: statusAt(trade, now) }
}

const endBoost = async (tx: Db, tradeId: string, now: Date): Promise<void> => {
  await tx
    .update(trades)
    .set({ boostedUntil: now })
    .where(and(eq(trades.id, tradeId), gt(trades.boostedUntil, now)))
  await tx
    .update(boosts)
    .set({ endsAt: now })
    .where(and(eq(boosts.tradeId, tradeId), gt(boosts.endsAt, now)))
  await settleBoosts(tx, now, tradeId)
  await forgetViewers(tx, tradeId)
}

/** Ends the running boosts of every account that has had this game username. Returns those accounts. */
export const endBoostsOfUsername = async (tx: Db, usernameKey: string, now: Date): Promise<string[]> => {
  const holders = tx
    .select({ id: usernameHistory.userId })
    .from(usernameHistory)
    .where(eq(usernameHistory.usernameKey, usernameKey))
  const boosted = await tx
    .select({ id: trades.id, ownerId: trades.ownerId })
    .from(trades)
    .where(and(inArray(trades.ownerId, holders), gt(trades.boostedUntil, now)))
    .orderBy(trades.id)
    .for('no key update')
  for (const { id } of boosted) await endBoost(tx, id, now)
  return boosted.map(({ ownerId }) => ownerId)
}

/**
 * Changes a trade's status, inside the transaction that locked it. Leaving `open` ends its boost
 * and declines the offers still waiting. Returns the players whose offers were declined.
 */
export const setTradeStatus = async (tx: Db, tradeId: string, status: TradeStatus, now: Date): Promise<string[]> => {
  await tx.update(trades).set({ status }).where(eq(trades.id, tradeId))
  if (status === 'open') return []
  await endBoost(tx, tradeId, now)
  const declined = await tx
    .update(offers)
    .set({ status: 'declined' })
    .where(and(eq(offers.tradeId, tradeId), eq(offers.status, 'pending')))
    .returning({ userId: offers.fromUserId })
  return declined.map(({ userId }) => userId)
}
