import { HOUR_MS } from '@pet-trade/core'
import { and, eq } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { savedTrades } from '#server/db/schema/tradeMarks'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { requireVisible } from './checks'
import { lockTrade } from './status'

const SAVE_RATE: Rate = { name: 'save-trade', max: 300, windowMs: HOUR_MS }

export const saveTrade = async (context: Context, viewer: Viewer, tradeId: string): Promise<void> => {
  await limitRate(context, SAVE_RATE, viewer.personId)
  const savedAt = context.clock.now()
  await context.db.transaction(async (tx) => {
    const { status, ownerId } = await lockTrade(tx, tradeId, savedAt)
    requireVisible(status, ownerId, viewer)
    await tx.insert(savedTrades).values({ userId: viewer.id, tradeId, savedAt }).onConflictDoNothing()
  })
}

export const unsaveTrade = async ({ db }: Context, viewer: Viewer, tradeId: string): Promise<void> => {
  await db.delete(savedTrades).where(and(eq(savedTrades.userId, viewer.id), eq(savedTrades.tradeId, tradeId)))
}
