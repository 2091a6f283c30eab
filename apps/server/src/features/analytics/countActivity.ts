import { ACTIVITY_WEEKS, DAY_MS, POST_SLOT_MS, SECOND_MS, type Verdict } from '@pet-trade/core'
import type { Activity, ItemActivity, Ranking } from '@pet-trade/core/api/analytics'
import { sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'

const RANKING_LENGTH = 5
const SLOTS = (ACTIVITY_WEEKS * 7 * DAY_MS) / POST_SLOT_MS

export interface Counts {
  overview: Activity
  items: Record<string, ItemActivity>
}

const iso = (time: number): string => new Date(time).toISOString()

/** An item counts once for each person who offers or wants it, in however many trades and offers. */
export const countItems = async (db: Db, now: number): Promise<Counts['items']> => {
  const [dayAgo, twoDaysAgo] = [iso(now - DAY_MS), iso(now - 2 * DAY_MS)]
  const { rows } = await db.execute<{ items: Counts['items'] | null }>(sql`
    with sides as (
      select owner_id as user_id, give as lines, case when created_at > ${dayAgo} then 'offered' else 'before' end as kind
      from trades where created_at > ${twoDaysAgo} and status <> 'hidden'
      union all
      select owner_id, get, 'wanted' from trades where created_at > ${dayAgo} and status <> 'hidden'
      union all
      select from_user_id, items, case when created_at > ${dayAgo} then 'offered' else 'before' end
      from offers where created_at > ${twoDaysAgo} and status <> 'withdrawn'
        and not exists (select from trades where trades.id = trade_id and trades.status = 'hidden')
    ), held as (
      select distinct line ->> 'itemId' as item_id, kind, person_id
      from sides join users on users.id = user_id, jsonb_array_elements(lines) line
    ), counted as (
      select item_id, json_build_object(
        'offered', count(*) filter (where kind = 'offered'),
        'offeredBefore', count(*) filter (where kind = 'before'),
        'wanted', count(*) filter (where kind = 'wanted')
      ) as counts
      from held group by item_id
    )
    select json_object_agg(item_id, counts) as items from counted`)
  return rows[0]!.items ?? {}
}

const countVerdicts = async (db: Db, since: number): Promise<Activity['verdicts']> => {
  const { rows } = await db.execute<{ verdict: Verdict; count: number }>(sql`
    select completed_verdict as verdict, count(*)::int from trades
    where status = 'completed' and completed_verdict is not null and completed_at >= ${iso(since)} group by 1`)
  return { win: 0, fair: 0, lose: 0, ...Object.fromEntries(rows.map(({ verdict, count }) => [verdict, count])) }
}

const countPosts = async (db: Db, start: number): Promise<Activity['posts']> => {
  const { rows } = await db.execute<{ slots: Record<number, number> | null }>(sql`
    select json_object_agg(slot, count) as slots from (
      select floor(date_part('epoch', created_at - ${iso(start)}::timestamptz) / ${POST_SLOT_MS / SECOND_MS}::int)::int as slot, count(*)
      from trades where created_at >= ${iso(start)} and status <> 'hidden' group by 1
    ) counted`)
  return { start, counts: Array.from({ length: SLOTS }, (_, slot) => rows[0]!.slots?.[slot] ?? 0) }
}

const rank = (items: Counts['items'], by: keyof ItemActivity): Ranking =>
  Object.entries(items)
    .map(([itemId, counts]) => ({ itemId, count: counts[by] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || (a.itemId < b.itemId ? -1 : 1))
    .slice(0, RANKING_LENGTH)

/** Counts what players did, straight from the trades and offers. Hidden trades count for nothing. */
export const countActivity = async (db: Db, now: number): Promise<Counts> => {
  const start = (Math.floor(now / POST_SLOT_MS) + 1 - SLOTS) * POST_SLOT_MS
  const [items, verdicts, posts] = await Promise.all([countItems(db, now), countVerdicts(db, start), countPosts(db, start)])
  const [mostOffered, mostWanted] = [rank(items, 'offered'), rank(items, 'wanted')]
  return { items, overview: { countedAt: iso(now), mostOffered, mostWanted, verdicts, posts } }
}
