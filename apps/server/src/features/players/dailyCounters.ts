import { utcDayOf } from '@pet-trade/core'
import { and, eq, lt, sql, type SQL } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { users } from '#server/db/schema/accounts'
import { dailyCounters } from '#server/db/schema/trades'

type Counter = 'tradesPosted' | 'boostsUsed'

/** A person's accounts share one allowance, so a new account does not start it again. */
const personOfUser = (userId: string): SQL => sql`(select person_id from ${users} where id = ${userId})`

export const usedToday = async (db: Db, userId: string, counter: Counter, now: Date): Promise<number> => {
  const [row] = await db
    .select({ used: dailyCounters[counter] })
    .from(dailyCounters)
    .where(and(eq(dailyCounters.personId, personOfUser(userId)), eq(dailyCounters.day, utcDayOf(now))))
  return row?.used ?? 0
}

/** Takes one from the UTC day's allowance in a single statement. Returns false when none is left. */
export const spendToday = async (tx: Db, userId: string, counter: Counter, limit: number, now: Date): Promise<boolean> => {
  const spent = await tx
    .insert(dailyCounters)
    .values({ personId: personOfUser(userId), day: utcDayOf(now), [counter]: 1 })
    .onConflictDoUpdate({
      target: [dailyCounters.personId, dailyCounters.day],
      set: { [counter]: sql`${dailyCounters[counter]} + 1` },
      setWhere: lt(dailyCounters[counter], limit),
    })
    .returning({ day: dailyCounters.day })
  return spent.length > 0
}
