import { busiestSpanOf, DAY_MS, HOUR_MS } from '@pet-trade/core'
import type { BusyHours } from '@pet-trade/core/api/boosts'
import { sql } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { hourlyActivity } from '#server/db/schema/boosts'

const PERIOD_MS = 7 * DAY_MS
/** Below these, the busiest hours would be one group's habit or one day's chance. */
const ENOUGH = { visits: 100, traders: 20, days: 3 }

/** Counts who posted or offered in each hour of the day. A trader counts once an hour, however much they did in it. */
export const countActivity: Job = {
  name: 'count-hourly-activity',
  everyMs: HOUR_MS,
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const since = sql`${new Date(clock.now().getTime() - PERIOD_MS).toISOString()}::timestamptz`
      const hour = sql`date_trunc('hour', created_at at time zone 'UTC')`
      await tx.delete(hourlyActivity)
      await tx.execute(sql`
        with visits as (
          select owner_id as trader, ${hour} as at from trades where created_at > ${since} and status <> 'hidden'
          union select from_user_id, ${hour} from offers where created_at > ${since}
        )
        insert into ${hourlyActivity} select extract(hour from at), count(*) from visits
        where (
          select count(*) >= ${ENOUGH.visits} and count(distinct trader) >= ${ENOUGH.traders}
            and count(distinct at::date) >= ${ENOUGH.days}
          from visits
        ) group by 1`)
    }),
}

export const busyHours = async ({ db, clock }: Context): Promise<BusyHours> => {
  const activity: number[] = []
  for (const { hour, traders } of await db.select().from(hourlyActivity)) activity[hour] = traders
  const span = busiestSpanOf(activity, clock.now())
  return { busiest: span && { from: span.from.toISOString(), to: span.to.toISOString() } }
}
