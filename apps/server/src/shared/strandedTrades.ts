import { and, eq, gt, notExists } from 'drizzle-orm'
import type { Context } from '#server/context'
import { offers, trades } from '#server/db/schema/trades'
import { setTradeStatus } from './tradeStatus'

/** An accepted offer goes with its maker's account. This opens the trades that were left waiting for one. */
export const reopenStrandedTrades = async ({ db, clock, live }: Context): Promise<void> => {
  const now = clock.now()
  const accepted = db
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, trades.id), eq(offers.status, 'accepted')))
  const isStranded = and(eq(trades.status, 'pending'), gt(trades.closesAt, now), notExists(accepted))

  for (const { id, ownerId } of await db.select({ id: trades.id, ownerId: trades.ownerId }).from(trades).where(isStranded)) {
    await db.transaction(async (tx) => {
      await tx.select({ id: trades.id }).from(trades).where(eq(trades.id, id)).for('no key update')
      if (await tx.$count(trades, and(eq(trades.id, id), isStranded))) await setTradeStatus(tx, id, 'open', now)
    })
    live.refresh([ownerId], 'trades')
  }
}
