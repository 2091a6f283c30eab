import { appraise, MINUTE_MS, type TradeStatus } from '@pet-trade/core'
import { and, eq, lte, sql } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context, Job } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { trades } from '#server/db/schema/trades'
import { inTransaction } from '#server/plumbing/transaction'
import { changeTrade } from './changeTrade'
import { requireOwner, requireStatus, wrongStatus } from './checks'
import { close } from './deals'
import { notifyAbout } from './news'
import { findAcceptedOffer, lockTrade, setTradeStatus } from './status'

const CLOSED_PER_TURN = 2000

export const completeTrade = async (context: Context, viewer: Viewer, tradeId: string): Promise<void> => {
  const catalogue = await context.catalogue.current()
  await changeTrade(context, viewer, tradeId, async ({ context, tx, trade, now }) => {
    requireOwner(trade, viewer)
    if (trade.status === 'completed') return
    requireStatus(trade, 'pending')
    const offer = await findAcceptedOffer(tx, tradeId)
    if (!offer) throw wrongStatus('open')

    const { give, get, verdict } = appraise({ give: trade.give, get: offer.items }, catalogue)
    await tx
      .update(trades)
      .set({ completedAt: now, ...(verdict && { completedGive: give, completedGet: get, completedVerdict: verdict }) })
      .where(eq(trades.id, tradeId))
    await setTradeStatus(context, tradeId, 'completed', now)
    // In a fixed order, so that two players completing trades with each other cannot deadlock.
    for (const userId of [trade.ownerId, offer.fromUserId].sort())
      await tx
        .update(users)
        .set({ completedTrades: sql`${users.completedTrades} + 1` })
        .where(eq(users.id, userId))
    await notifyAbout(context, trade, 'deal_completed', [offer.fromUserId])
  })
}

export const closeTrade = (context: Context, viewer: Viewer, tradeId: string): Promise<void> =>
  changeTrade(context, viewer, tradeId, async ({ context, trade, now }) => {
    requireOwner(trade, viewer)
    if (trade.status === 'closed') return
    requireStatus(trade, 'open', 'pending')
    await close(context, trade, viewer.id, now)
  })

/** Says whether one was due. */
const closeNextDue = async (context: Context, status: TradeStatus, now: Date): Promise<boolean> => {
  const [due] = await context.db
    .select({ id: trades.id, closesAt: trades.closesAt })
    .from(trades)
    .where(and(eq(trades.status, status), lte(trades.closesAt, now)))
    .orderBy(trades.closesAt)
    .limit(1)
    .for('no key update', { skipLocked: true })
  if (due) await close(context, await lockTrade(context.db, due.id, now), null, due.closesAt)
  return Boolean(due)
}

/** A trade reads as closed from its closing time. This records it, and tells the players. */
export const closeOldTrades: Job = {
  name: 'close-old-trades',
  everyMs: MINUTE_MS,
  run: async (context) => {
    // One status at a time: asked for both, the database walks the whole index to find that none is due.
    for (const status of ['open', 'pending'] as const) {
      for (let closed = 0; closed < CLOSED_PER_TURN; closed++)
        if (!(await inTransaction(context, (inside) => closeNextDue(inside, status, context.clock.now())))) break
    }
  },
}
