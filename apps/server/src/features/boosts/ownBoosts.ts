import { BOOST_MS, DAILY_BOOSTS, nextUtcMidnight } from '@pet-trade/core'
import type { BoostAllowance, BoostList, BoostTimes } from '@pet-trade/core/api/boosts'
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm'
import { usedToday } from '#features/players'
import { findTradeSummaries } from '#features/trades'
import type { Context } from '#server/context'
import { boosts, type BoostRow } from '#server/db/schema/boosts'
import { trades } from '#server/db/schema/trades'
import { pageOf, pagingBy } from '#server/plumbing/paging'
import { resumedEndOf } from './endBoost'
import { isBarred } from './startBoost'
import { duringOf, typicalSoFar } from './tallies'

export const timesOf = ({ id, tradeId, startedAt, endsAt }: BoostRow): BoostTimes => ({
  id,
  tradeId,
  startedAt: startedAt.toISOString(),
  endsAt: endsAt.toISOString(),
})

export const allowanceOf = async ({ db, clock }: Context, userId: string): Promise<BoostAllowance> => {
  const now = clock.now()
  const recent = await db
    .select()
    .from(boosts)
    .where(and(eq(boosts.ownerId, userId), gt(boosts.startedAt, new Date(now.getTime() - BOOST_MS))))
    .orderBy(desc(boosts.seq))
  return {
    left: DAILY_BOOSTS - (await usedToday(db, userId, 'boostsUsed', now)),
    resetsAt: nextUtcMidnight(now).toISOString(),
    isBarred: await isBarred(db, userId),
    recent: recent.map(timesOf),
  }
}

export const listBoosts = async (
  { db, clock }: Context,
  userId: string,
  { tradeId, cursor }: { tradeId?: string; cursor?: number }
): Promise<BoostList> => {
  const now = clock.now()
  const { after, order, limit } = pagingBy(boosts.seq, 'newest', cursor)
  const isAsked = and(eq(boosts.ownerId, userId), tradeId ? eq(boosts.tradeId, tradeId) : undefined, after)
  const columns = { ...getTableColumns(boosts), times: { boostedUntil: trades.boostedUntil, closesAt: trades.closesAt } }
  const { rows, nextCursor } = pageOf(
    await db
      .select(columns)
      .from(boosts)
      .innerJoin(trades, eq(trades.id, boosts.tradeId))
      .where(isAsked)
      .orderBy(order)
      .limit(limit)
  )
  const cards = await findTradeSummaries(
    db,
    rows.map((boost) => boost.tradeId),
    now
  )
  const withResults = rows.map(async (boost) => {
    const trade = cards.get(boost.tradeId)!
    const resumesUntil = trade.status === 'pending' || trade.status === 'hidden' ? resumedEndOf(boost, boost.times, now) : null
    return {
      ...timesOf(boost),
      trade,
      isFirst: boost.isFirst,
      before: boost.before,
      during: await duringOf(db, boost, now),
      typical: boost.isAnnounced ? boost.typical : await typicalSoFar(db, boost),
      resumesUntil: resumesUntil?.toISOString() ?? null,
    }
  })
  return { boosts: await Promise.all(withResults), nextCursor: nextCursor?.toString() ?? null }
}
