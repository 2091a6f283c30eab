import { appraise, MINUTE_MS, type TradeStatus } from '@pet-trade/core'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context, Job } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { trades } from '#server/db/schema/trades'
import { inTransaction } from '#server/plumbing/transaction'
import { changeTrade } from './changeTrade'
import { requireOwner, requireStatus, wrongStatus } from './checks'
import { close } from './deals'
import { notifyAbout } from './news'
import { findDeals, lockTrades, setStatus } from './status'

/** Few enough that the embedded database's other requests do not wait long. */
const CLOSED_AT_ONCE = 200
const CLOSED_PER_TURN = 10_000

export const completeTrade = async (context: Context, viewer: Viewer, tradeId: string): Promise<void> => {
  const catalogue = await context.catalogue.current()
  await changeTrade(context, viewer, tradeId, async ({ context, tx, trade, now }) => {
    requireOwner(trade, viewer)
    if (trade.status === 'completed') return
    requireStatus(trade, 'pending')
    const [offer] = await findDeals(tx, [trade])
    if (!offer) throw wrongStatus('open')

    const { give, get, verdict } = appraise({ give: trade.give, get: offer.items }, catalogue)
    await tx
      .update(trades)
      .set({ completedAt: now, ...(verdict && { completedGive: give, completedGet: get, completedVerdict: verdict }) })
      .where(eq(trades.id, tradeId))
    await setStatus(context, [trade], 'completed')
    // In a fixed order, so that two players completing trades with each other cannot deadlock.
    for (const userId of [trade.ownerId, offer.fromUserId].sort())
      await tx
        .update(users)
        .set({ completedTrades: sql`${users.completedTrades} + 1` })
        .where(eq(users.id, userId))
    await notifyAbout(context, 'deal_completed', [{ trade, userId: offer.fromUserId }])
  })
}

export const closeTrade = (context: Context, viewer: Viewer, tradeId: string): Promise<void> =>
  changeTrade(context, viewer, tradeId, async ({ context, trade }) => {
    requireOwner(trade, viewer)
    if (trade.status === 'closed') return
    requireStatus(trade, 'open', 'pending')
    await close(context, [trade], viewer.id)
  })

/** Says whether more may be due. */
const closeNextDue = async (context: Context, status: TradeStatus): Promise<boolean> => {
  const { db, clock } = context
  const isDue = and(eq(trades.status, status), lte(trades.closesAt, clock.now()))
  const next = db.select({ id: trades.id }).from(trades).where(isDue).orderBy(trades.closesAt).limit(CLOSED_AT_ONCE)
  const due = await lockTrades(db, and(inArray(trades.id, next), isDue), clock.now())
  await close(context, due, null)
  return due.length === CLOSED_AT_ONCE
}

/** A trade reads as closed from its closing time. This records it, and tells the players. */
export const closeOldTrades: Job = {
  name: 'close-old-trades',
  everyMs: MINUTE_MS,
  run: async (context) => {
    // One status at a time: asked for both, the database walks the whole index to find that none is due.
    for (const status of ['open', 'pending'] as const) {
      for (let closed = 0; closed < CLOSED_PER_TURN; closed += CLOSED_AT_ONCE)
        if (!(await inTransaction(context, (inside) => closeNextDue(inside, status)))) break
    }
  },
}
