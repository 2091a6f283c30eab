import { and, eq, gt, inArray, notExists, sql, type SQL } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, trades } from '#server/db/schema/trades'

const isAmong = (tradeIds: string[]): SQL => sql`${trades.id} = any(${sql.param(tradeIds)}::uuid[])`

/** The trades that deleting this account could strand. Ask before its offers go. */
export const tradesAwaiting = async (db: Db, userId: string): Promise<string[]> => {
  const isLive = and(eq(offers.fromUserId, userId), inArray(offers.status, ['pending', 'accepted']))
  return (await db.select({ id: offers.tradeId }).from(offers).where(isLive)).map(({ id }) => id)
}

/** An accepted offer goes with its maker's account. This opens the trades, of those given or of all, that were left waiting for one. */
export const reopenStrandedTrades = async ({ db, clock, live }: Context, tradeIds?: string[]): Promise<void> => {
  const accepted = db
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, trades.id), eq(offers.status, 'accepted')))
  const isStranded = and(eq(trades.status, 'pending'), gt(trades.closesAt, clock.now()), notExists(accepted))

  const reopened = await db.transaction(async (tx) => {
    const held = await tx
      .select({ id: trades.id })
      .from(trades)
      .where(and(isStranded, tradeIds && isAmong(tradeIds)))
      .orderBy(trades.id)
      .for('no key update')
    // Asked again, since another offer may have been accepted while this waited for a lock.
    return tx
      .update(trades)
      .set({ status: 'open', agreed: null })
      .where(and(isStranded, isAmong(held.map(({ id }) => id))))
      .returning({ ownerId: trades.ownerId })
  })
  live.refresh(
    reopened.map(({ ownerId }) => ownerId!),
    'trades'
  )
}
