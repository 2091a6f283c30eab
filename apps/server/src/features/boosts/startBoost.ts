import { BOOST_MS, boostEndOf, DAILY_BOOSTS, nextUtcMidnight, type Tally } from '@pet-trade/core'
import { and, eq } from 'drizzle-orm'
import { isProAt, spendToday, type Viewer } from '#features/players'
import { scamStatusOfUser } from '#features/scams'
import { lockTrade, publishTrades } from '#features/trades'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { boosts, viewerMarks, type BoostRow } from '#server/db/schema/boosts'
import { trades, type TradeRow } from '#server/db/schema/trades'
import { Refusal } from '#server/http/errors'
import { inTransaction } from '#server/plumbing/transaction'
import { tallyOf } from './tallies'
import { tellWishers } from './wishers'

export const isBarred = async (db: Db, userId: string): Promise<boolean> => (await scamStatusOfUser(db, userId)) === 'confirmed'

const findRetried = async (tx: Db, trade: TradeRow, idempotencyKey?: string): Promise<BoostRow | undefined> => {
  if (!idempotencyKey) return undefined
  const [boost] = await tx
    .select()
    .from(boosts)
    .where(and(eq(boosts.ownerId, trade.ownerId), eq(boosts.idempotencyKey, idempotencyKey)))
  if (boost && boost.tradeId !== trade.id) throw new Refusal(409, 'key_reused', 'That Idempotency-Key boosted another trade.')
  return boost
}

const spendBoost = async (tx: Db, owner: Viewer, trade: TradeRow, now: Date): Promise<void> => {
  if (trade.status !== 'open') throw new Refusal(409, 'not_open', 'Only open trades can be boosted.')
  if (trade.boostedUntil && trade.boostedUntil > now) throw new Refusal(409, 'already_boosted', 'This trade is already boosted.')
  if (await isBarred(tx, trade.ownerId))
    throw new Refusal(403, 'confirmed_scammer', 'Your game username is listed as a confirmed scammer, so you cannot boost.')
  if (await spendToday(tx, trade.ownerId, 'boostsUsed', DAILY_BOOSTS, now)) return
  const next = isProAt(owner, nextUtcMidnight(now)) ? ' The next is ready at 00:00 UTC.' : ''
  throw new Refusal(429, 'boost_used', `You have used today's boost.${next}`)
}

/** Viewers are not counted again once a trade's boost has ended, so a later boost is set beside the same time as the first. */
const takeBefore = async (tx: Db, trade: TradeRow, now: Date): Promise<{ isFirst: boolean; before: Tally }> => {
  const [earlier] = await tx.select({ before: boosts.before }).from(boosts).where(eq(boosts.tradeId, trade.id)).limit(1)
  if (earlier) return { isFirst: false, before: earlier.before }
  const from = new Date(Math.max(trade.createdAt.getTime(), now.getTime() - BOOST_MS))
  const before = await tallyOf(tx, { tradeId: trade.id, subjectId: trade.id, from, to: new Date(now.getTime() - 1) })
  await tx.delete(viewerMarks).where(eq(viewerMarks.subjectId, trade.id))
  return { isFirst: true, before: { ...before, ms: now.getTime() - from.getTime() } }
}

/** Boosts a Pro player's trade in one transaction, so that a refusal spends nothing. */
export const startBoost = (outer: Context, owner: Viewer, id: string, idempotencyKey?: string): Promise<BoostRow> =>
  inTransaction(outer, async (context) => {
    const { db: tx, clock, live } = context
    const now = clock.now()
    const trade = await lockTrade(tx, id, now)
    const { id: tradeId, ownerId } = trade
    if (ownerId !== owner.id) throw new Refusal(403, 'not_yours', 'You can only boost your own trades.')
    const retried = await findRetried(tx, trade, idempotencyKey)
    if (retried) return retried

    await spendBoost(tx, owner, trade, now)
    // The feed ranks boosts by this, so it is the full 24 hours even when the trade closes first.
    await tx
      .update(trades)
      .set({ boostedUntil: new Date(now.getTime() + BOOST_MS) })
      .where(eq(trades.id, tradeId))
    const endsAt = new Date(boostEndOf(now.getTime(), trade.closesAt.getTime()))
    const [boost] = await tx
      .insert(boosts)
      .values({ tradeId, ownerId, idempotencyKey, startedAt: now, endsAt, ...(await takeBefore(tx, trade, now)) })
      .returning()
    await publishTrades(context, [trade])
    live.refresh([ownerId], 'feed')
    await tellWishers(context, owner, trade)
    return boost!
  })
