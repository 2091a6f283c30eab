import { HOUR_MS, hoursIn, SECOND_MS, type Measure, type Tally } from '@pet-trade/core'
import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { boosts, viewerMarks, type BoostRow } from '#server/db/schema/boosts'
import { offers } from '#server/db/schema/trades'

interface Stretch {
  tradeId: string
  /** Whose viewers count: the boost's, or the trade's own before any boost. */
  subjectId: string
  from: Date
  to: Date
}

/** Counts a stretch's viewers and offers by the hour. */
export const tallyOf = async (db: Db, { tradeId, subjectId, from, to }: Stretch): Promise<Tally> => {
  const ms = Math.max(0, to.getTime() - from.getTime())
  const hours = hoursIn(ms)
  const [start, end] = [from, to].map((time) => sql`${time.toISOString()}::timestamptz`) as [SQL, SQL]
  const isViewer = eq(viewerMarks.subjectId, subjectId)
  const { rows } = await db.execute<{ measure: Measure; hour: number; count: number }>(sql`
    select measure, least(floor(date_part('epoch', at - ${start}) / ${HOUR_MS / SECOND_MS}::int)::int, ${hours - 1}) as hour, count(*)::int
    from (
      select 'reached' as measure, ${viewerMarks.seenAt} as at from ${viewerMarks} where ${isViewer}
      union all select 'opens', ${viewerMarks.openedAt} from ${viewerMarks} where ${isViewer}
      union all select 'offers', ${offers.createdAt} from ${offers} where ${eq(offers.tradeId, tradeId)}
    ) events
    where at between ${start} and ${end} group by 1, 2`)

  const none = (): number[] => Array<number>(hours).fill(0)
  const tally = { ms, reached: none(), opens: none(), offers: none() }
  for (const { measure, hour, count } of rows) tally[measure][hour] = count
  return tally
}

/** What a boost has done so far, or did in all. */
export const duringOf = async (db: Db, { id, tradeId, startedAt, endsAt, during }: BoostRow, now: Date): Promise<Tally> =>
  during ?? tallyOf(db, { tradeId, subjectId: id, from: startedAt, to: endsAt < now ? endsAt : now })

export const forgetViewers = async (db: Db, subjectId: string): Promise<void> =>
  void (await db.delete(viewerMarks).where(eq(viewerMarks.subjectId, subjectId)))

/** Keeps the numbers of the boosts that have ended, of one trade or of all, and forgets who their viewers were. */
export const settleBoosts = async (db: Db, now: Date, tradeId?: string): Promise<void> => {
  const isDue = and(isNull(boosts.during), lte(boosts.endsAt, now), tradeId ? eq(boosts.tradeId, tradeId) : undefined)
  for (const boost of await db.select().from(boosts).where(isDue)) {
    const during = await duringOf(db, boost, now)
    await db
      .update(boosts)
      .set({ during })
      .where(and(eq(boosts.id, boost.id), isNull(boosts.during)))
    await forgetViewers(db, boost.id)
  }
}
