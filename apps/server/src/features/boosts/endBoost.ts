import { and, eq, gt, inArray } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { usernameHistory, users } from '#server/db/schema/accounts'
import { boosts } from '#server/db/schema/boosts'
import { trades } from '#server/db/schema/trades'
import { forgetViewers, settleBoosts } from './tallies'

export const endBoost = async (tx: Db, tradeId: string, now: Date): Promise<void> => {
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

/** Ends the running boosts of everyone who has had this game username. Returns their accounts. */
export const endBoostsOfUsername = async (tx: Db, usernameKey: string, now: Date): Promise<string[]> => {
  const holders = tx
    .select({ id: users.id })
    .from(usernameHistory)
    .innerJoin(users, eq(users.personId, usernameHistory.personId))
    .where(eq(usernameHistory.usernameKey, usernameKey))
  const boosted = await tx
    .select({ id: trades.id, ownerId: trades.ownerId })
    .from(trades)
    .where(and(inArray(trades.ownerId, holders), gt(trades.boostedUntil, now)))
    .orderBy(trades.id)
    .for('no key update')
  for (const { id } of boosted) await endBoost(tx, id, now)
  return boosted.map(({ ownerId }) => ownerId!)
}
