import { BOOST_MS, boostEndOf, MAX_VIEW_AGE_MS, MINUTE_MS } from '@pet-trade/core'
import { and, eq, gt, inArray, isNull, lte, type SQLWrapper } from 'drizzle-orm'
import { lockTrades, publishTrades } from '#features/trades'
import type { Context, Job } from '#server/context'
import { isAmong } from '#server/db/isAmong'
import { usernameHistory, users } from '#server/db/schema/accounts'
import { admittedGuests, boosts, viewerMarks, type BoostRow } from '#server/db/schema/boosts'
import { trades, type TradeRow } from '#server/db/schema/trades'
import { inTransaction } from '#server/plumbing/transaction'
import { announceEnd, recountEnded, takeBackEnd } from './endNotice'

/** Ends the boosts of trades that have stopped being open. A trade keeps its `boostedUntil`, in case it opens again. */
export const stopBoosts = async (context: Context, held: TradeRow[]): Promise<void> => {
  const now = context.clock.now()
  const stopped = await context.db
    .update(boosts)
    .set({ endsAt: now })
    .where(and(isAmong(boosts.tradeId, held), gt(boosts.endsAt, now)))
    .returning()
  for (const boost of stopped) await announceEnd(context, boost)
}

/** The end that a stopped boost would run on to if its trade opened again now, or null if it is over for good. */
export const resumedEndOf = (boost: BoostRow, trade: Pick<TradeRow, 'boostedUntil' | 'closesAt'>, now: Date): Date | null => {
  const end = new Date(boostEndOf(boost.startedAt.getTime(), trade.closesAt.getTime()))
  const isKept = trade.boostedUntil?.getTime() === boost.startedAt.getTime() + BOOST_MS
  return isKept && end > now ? end : null
}

export const resumeBoosts = async (context: Context, held: TradeRow[]): Promise<void> => {
  const { db, clock } = context
  for (const boost of await db.select().from(boosts).where(isAmong(boosts.tradeId, held))) {
    const trade = held.find(({ id }) => id === boost.tradeId)!
    const endsAt = resumedEndOf(boost, trade, clock.now())
    if (!endsAt) continue
    await db.update(boosts).set({ endsAt, isAnnounced: false }).where(eq(boosts.id, boost.id))
    await takeBackEnd(context, boost)
  }
}

/** Ends these players' boosts for good, running or stopped. */
export const cancelBoosts = async (context: Context, ownerIds: string[] | SQLWrapper): Promise<void> => {
  const now = context.clock.now()
  const boosted = await lockTrades(context.db, and(inArray(trades.ownerId, ownerIds), gt(trades.boostedUntil, now)), now)
  await context.db.update(trades).set({ boostedUntil: now }).where(isAmong(trades.id, boosted))
  await stopBoosts(context, boosted)
  await publishTrades(context, boosted)
}

/** The accounts of everyone who has had this game username. */
export const holdersOf = ({ db }: Context, usernameKey: string): SQLWrapper =>
  db
    .select({ id: users.id })
    .from(usernameHistory)
    .innerJoin(users, eq(users.personId, usernameHistory.personId))
    .where(eq(usernameHistory.usernameKey, usernameKey))

/** This long after its start, a boost can neither run again nor gain a view. */
export const COUNTING_MS = BOOST_MS + MAX_VIEW_AGE_MS

/** Announces the boosts whose time is up, keeps the numbers that are final, and forgets who the viewers were. */
export const settleEndedBoosts: Job = {
  name: 'settle-ended-boosts',
  everyMs: MINUTE_MS,
  run: async (context) => {
    const { db, clock } = context
    const now = clock.now()
    for (const boost of await db
      .select()
      .from(boosts)
      .where(and(isNull(boosts.during), lte(boosts.endsAt, now)))) {
      if (!boost.isAnnounced) await inTransaction(context, (inside) => announceEnd(inside, boost))
      if (now.getTime() - boost.startedAt.getTime() >= COUNTING_MS)
        await db
          .update(boosts)
          .set({ during: await recountEnded(context, boost) })
          .where(eq(boosts.id, boost.id))
    }
    for (const table of [viewerMarks, admittedGuests]) await db.delete(table).where(lte(table.expiresAt, now))
  },
}
