import { BOOST_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import type { ViewBatch } from '@pet-trade/core/api/boosts'
import { between, inArray, lte, sql } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { prepared } from '#server/db/prepared'
import { boosts, viewerMarks } from '#server/db/schema/boosts'
import { invalid } from '#server/http/errors'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { settleBoosts } from './tallies'

const PLAYER_BATCHES: Rate = { name: 'view-batches', max: 30, windowMs: MINUTE_MS }
/** A guest can make up device ids, so guests are limited by address. Past this, their views go uncounted. */
const GUEST_BATCHES: Rate = { name: 'guest-view-batches', max: 600, windowMs: HOUR_MS }

const now = sql`${sql.placeholder('now')}::timestamptz`

/**
 * A boost keeps each viewer's first view. A trade not yet boosted keeps the latest, so that its rows are always
 * the people of the last 24 hours. A trade whose boost has ended keeps nobody.
 */
const markViewer = prepared((db) => {
  const isBoost = sql`excluded.expires_at = ${viewerMarks.expiresAt}`
  return db
    .insert(viewerMarks)
    .select(
      sql`
      select subject.id, sha256(convert_to(subject.id::text || ${sql.placeholder('viewer')}::text, 'utf8')), ${now},
        case when seen.id = any(${sql.placeholder('opened')}::uuid[]) then ${now} end,
        coalesce(boost.ends_at, ${sql.placeholder('expiresAt')}::timestamptz)
      from unnest((select ${sql.placeholder('seen')}::uuid[])) seen(id)
      join trades on trades.id = seen.id
      left join lateral (select id, ends_at from boosts where trade_id = seen.id order by seq desc limit 1) boost on true
      cross join lateral (select coalesce(boost.id, seen.id) as id) subject
      where status = 'open' and closes_at > ${now} and owner_id is distinct from ${sql.placeholder('userId')}::uuid
        and (boost.id is null or boost.ends_at > ${now})
      order by subject.id`
    )
    .onConflictDoUpdate({
      target: [viewerMarks.subjectId, viewerMarks.mark],
      set: {
        seenAt: sql`case when ${isBoost} then ${viewerMarks.seenAt} else excluded.seen_at end`,
        openedAt: sql`coalesce(excluded.opened_at, ${viewerMarks.openedAt})`,
        expiresAt: sql`excluded.expires_at`,
      },
      setWhere: sql`not ${isBoost} or (${viewerMarks.openedAt} is null and excluded.opened_at is not null)`,
    })
    .prepare('mark_viewer')
})

export const countViews = async (
  context: Context,
  { userId, address }: { userId: string | null; address: string },
  { deviceId, views }: ViewBatch
): Promise<void> => {
  if (!userId && !deviceId) throw invalid('deviceId', 'A guest must send one.')
  await limitRate(context, userId ? PLAYER_BATCHES : GUEST_BATCHES, userId ?? address)
  const time = context.clock.now()
  await markViewer(context.db).execute({
    now: time.toISOString(),
    expiresAt: new Date(time.getTime() + BOOST_MS).toISOString(),
    userId,
    viewer: userId ?? `device:${deviceId!.toLowerCase()}`,
    seen: [...new Set(views.map(({ tradeId }) => tradeId.toLowerCase()))],
    opened: views.filter(({ isOpened }) => isOpened).map(({ tradeId }) => tradeId),
  })
}

export const settleEndedBoosts: Job = {
  name: 'settle-ended-boosts',
  everyMs: MINUTE_MS,
  run: async ({ db, clock }) => {
    const time = clock.now()
    await settleBoosts(db, time)
    await db.delete(viewerMarks).where(lte(viewerMarks.expiresAt, time))
    // A batch that was being written as a boost ended early leaves rows behind.
    const justEnded = db
      .select({ id: boosts.id })
      .from(boosts)
      .where(between(boosts.endsAt, new Date(time.getTime() - HOUR_MS), time))
    await db.delete(viewerMarks).where(inArray(viewerMarks.subjectId, justEnded))
  },
}
