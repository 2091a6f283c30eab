import { MINUTE_MS } from '@pet-trade/core'
import type { ViewBatch } from '@pet-trade/core/api/boosts'
import { inArray, sql, type SQL } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { boosts } from '#server/db/schema/boosts'
import { invalid } from '#server/http/errors'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { COUNTING_MS } from './endBoost'
import { recountEnded } from './endNotice'
import { admitGuest } from './guests'
import { markOf } from './tallies'

const BATCHES: Rate = { name: 'view-batches', max: 30, windowMs: MINUTE_MS }

const argument = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`

/** A row for each subject in the batch: the boost that was running at the time of the view, or a trade never boosted. */
const VIEWED = sql`
  select coalesce(boost.id, trades.id) as subject_id, boost.id is not null as is_boost, boost.is_announced,
    (select person_id from users where id = trades.owner_id) = ${argument('personId', 'uuid')} as is_own,
    coalesce(boost.started_at, ${argument('now', 'timestamptz')}) + ${sql.raw(`interval '${COUNTING_MS} ms'`)} as expires_at,
    min(at) as seen_at, min(at) filter (where is_opened) as opened_at
  from json_to_recordset(${argument('views', 'text')}::json) views (id uuid, at timestamptz, is_opened boolean)
  join trades using (id)
  left join lateral (select * from boosts where trade_id = trades.id order by seq desc limit 1) boost on true
  where coalesce(at between boost.started_at and boost.ends_at, status = 'open')
  group by trades.id, boost.id, boost.is_announced, boost.started_at`

/** What a player's device saw before they signed in becomes theirs. */
const AS_GUEST = sql`
  delete from viewer_marks marks using viewed
  where ${argument('personId', 'uuid')} is not null and marks.subject_id = viewed.subject_id
    and mark = ${markOf(sql`viewed.subject_id`, argument('device', 'text'))}
  returning marks.*`

/**
 * A boost keeps each viewer's first view, and its marks never change their expiry. A trade not yet boosted keeps the latest, so
 * that the people since any moment of the last 24 hours can be counted.
 */
const kept = (column: string): SQL =>
  sql.raw(`${column} = case when excluded.expires_at = marks.expires_at
    then least(marks.${column}, excluded.${column}) else greatest(marks.${column}, excluded.${column}) end`)

const MARKED = sql`
  insert into viewer_marks as marks (subject_id, mark, seen_at, opened_at, expires_at)
  select subject_id, ${markOf(sql`subject_id`, argument('who', 'text'))},
    least(viewed.seen_at, case when is_boost then as_guest.seen_at end), least(viewed.opened_at, as_guest.opened_at), viewed.expires_at
  from viewed left join as_guest using (subject_id) where is_own is not true order by subject_id
  on conflict (subject_id, mark) do update set ${kept('seen_at')}, ${kept('opened_at')}, expires_at = excluded.expires_at`

/** Returns the boosts among those viewed whose end has already been announced. */
const markViewer = prepared((db) =>
  db
    .with(
      ...Object.entries({ viewed: VIEWED, as_guest: AS_GUEST, marked: MARKED }).map(([name, part]) => db.$with(name, {}).as(part))
    )
    .select({ id: sql<string>`subject_id` })
    .from(sql`viewed`)
    .where(sql`is_announced`)
    .prepare('mark_viewer')
)

export const countViews = async (context: Context, viewer: Viewer | null, address: string, batch: ViewBatch): Promise<void> => {
  const { db, clock } = context
  const device = batch.deviceId ? `device:${batch.deviceId.toLowerCase()}` : null
  const who = viewer?.personId ?? device
  if (!who) throw invalid('deviceId', 'A guest must send one.')
  if (!viewer) await admitGuest(context, address, who)
  await limitRate(context, BATCHES, who)

  const now = clock.now()
  const views = batch.views.map(({ tradeId, isOpened, agoMs = 0 }) => ({
    id: tradeId,
    at: new Date(now.getTime() - agoMs),
    is_opened: isOpened,
  }))
  const personId = viewer?.personId ?? null
  const ended = await markViewer(db).execute({ now: now.toISOString(), views: JSON.stringify(views), personId, device, who })
  if (ended.length === 0) return
  const endedIds = ended.map(({ id }) => id)
  for (const boost of await db.select().from(boosts).where(inArray(boosts.id, endedIds))) await recountEnded(context, boost)
}
