import { DAY_MS } from '@pet-trade/core'
import type { Inbox, InboxMark } from '@pet-trade/core/api/inbox'
import { and, count, desc, eq, isNotNull, isNull, lte, max, sql } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import { prepared } from '#server/db/prepared'
import { notices } from '#server/db/schema/inbox'

const MAX_ROWS = 100
const KEPT_MS = 30 * DAY_MS

const rowsQuery = prepared((db) => {
  const alike = {
    kind: notices.kind,
    tradeId: notices.tradeId,
    facts: notices.facts,
    isRead: isNotNull(notices.readAt).mapWith(Boolean),
  }
  return db
    .select({ ...alike, id: max(notices.seq), count: count(), createdAt: max(notices.createdAt) })
    .from(notices)
    .where(eq(notices.userId, sql.placeholder('userId')))
    .groupBy(...Object.values(alike))
    .orderBy(desc(max(notices.seq)))
    .limit(MAX_ROWS)
    .prepare('inbox_rows')
})

export const inboxOf = async ({ db }: Context, userId: string): Promise<Inbox> => ({
  notifications: (await rowsQuery(db).execute({ userId })).map((row) => ({
    ...row,
    id: row.id!,
    tradeId: row.tradeId ?? undefined,
    createdAt: row.createdAt!.toISOString(),
  })),
})

export const markRead = async ({ db, clock, live }: Context, userId: string, { id, andAllBefore }: InboxMark): Promise<void> => {
  const isInRow = sql`exists (
    select from notices newest where newest.user_id = notices.user_id and newest.seq = ${id}
      and (newest.kind, newest.trade_id, newest.facts) is not distinct from (notices.kind, notices.trade_id, notices.facts))`
  await db
    .update(notices)
    .set({ readAt: clock.now() })
    .where(and(eq(notices.userId, userId), lte(notices.seq, id), isNull(notices.readAt), andAllBefore ? undefined : isInRow))
  live.refresh([userId], 'inbox')
}

export const emptyInbox = async ({ db }: Context, userId: string): Promise<void> =>
  void (await db.delete(notices).where(eq(notices.userId, userId)))

export const dropOldNotices: Job = {
  name: 'drop-old-notices',
  everyMs: DAY_MS,
  run: async ({ db, clock }) => {
    await db.delete(notices).where(lte(notices.createdAt, new Date(clock.now().getTime() - KEPT_MS)))
  },
}
