import { HOUR_MS, hoursIn, SECOND_MS, typicalOf, type Measure, type Tally } from '@pet-trade/core'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import type { BoostRow } from '#server/db/schema/boosts'

/** How many of the open trades posted just before a boosted one, and just after it, are looked at for a typical trade. */
const NEIGHBOURS = 25

interface Stretch {
  tradeId: string
  /** Whose viewers count: the boost's, or the trade's own before any boost. */
  subjectId: string
  from: Date
  to: Date
}

const timeOf = (time: Date): SQL => sql`${time.toISOString()}::timestamptz`

export const markOf = (subject: SQL, viewer: SQL): SQL => sql`sha256(convert_to(${subject}::text || ${viewer}::text, 'utf8'))`

/** Counts a stretch's viewers and offers by the hour. Whoever offered has opened the trade, whether or not their app said so. */
export const tallyOf = async (db: Db, { tradeId, subjectId, from, to }: Stretch): Promise<Tally> => {
  const ms = Math.max(0, to.getTime() - from.getTime())
  const hours = hoursIn(ms)
  const within = sql`between ${timeOf(from)} and ${timeOf(to)}`
  const { rows } = await db.execute<{ measure: Measure; hour: number; count: number }>(sql`
    with offered as (
      select ${markOf(sql`${subjectId}`, sql`person_id`)} as mark, offers.created_at as at
      from offers join users on users.id = from_user_id where trade_id = ${tradeId} and offers.created_at ${within}
    ), people as (
      select min(seen_at) filter (where seen_at ${within}) as seen_at, min(opened_at) filter (where opened_at ${within}) as opened_at
      from (
        select mark, seen_at, opened_at from viewer_marks where subject_id = ${subjectId} union all select mark, at, at from offered
      ) marks group by mark
    )
    select measure, least(floor(date_part('epoch', at - ${timeOf(from)}) / ${HOUR_MS / SECOND_MS}::int)::int, ${hours - 1}) as hour,
      count(*)::int
    from (
      select 'reached' as measure, least(seen_at, opened_at) as at from people
      union all select 'opens', opened_at from people
      union all select 'offers', at from offered
    ) events
    where at is not null group by 1, 2`)

  const none = (): number[] => Array<number>(hours).fill(0)
  const tally = { ms, reached: none(), opens: none(), offers: none() }
  for (const { measure, hour, count } of rows) tally[measure][hour] = count
  return tally
}

/** What a boost has done so far, or did in all. */
export const duringOf = async (db: Db, { id, tradeId, startedAt, endsAt, during }: BoostRow, now: Date): Promise<Tally> =>
  during ?? tallyOf(db, { tradeId, subjectId: id, from: startedAt, to: endsAt < now ? endsAt : now })

/**
 * The people that a typical trade has reached from a boost's start until now. Only trades of about the same age count, since
 * old ones that nobody scrolls to would flatter any boost. They were never boosted, were posted by then, and are still open.
 */
export const typicalSoFar = async (db: Db, { tradeId, startedAt }: BoostRow): Promise<number | null> => {
  const nearest = (side: SQL, order: SQL): SQL => sql`(
    select id, created_at, boosted_until from trades
    where status = 'open' and seq ${side} (select seq from trades where id = ${tradeId}) order by seq ${order} limit ${NEIGHBOURS})`
  const { rows } = await db.execute<{ reached: number }>(sql`
    select (select count(*)::int from viewer_marks where subject_id = near.id and seen_at >= ${timeOf(startedAt)}) as reached
    from (${nearest(sql`<`, sql`desc`)} union all ${nearest(sql`>`, sql`asc`)}) near
    where boosted_until is null and created_at <= ${timeOf(startedAt)}`)
  return typicalOf(rows.map(({ reached }) => reached))
}
