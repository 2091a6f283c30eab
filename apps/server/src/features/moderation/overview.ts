import type { LogPage, WaitingCounts } from '@pet-trade/core/api/moderation'
import { eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Db } from '#server/db/database'
import { users } from '#server/db/schema/accounts'
import { cases, moderationLog, scamReports } from '#server/db/schema/safety'
import { pageOf, pagingBy } from '#server/plumbing/paging'

export const countWaiting = async (db: Db): Promise<WaitingCounts> => ({
  scamReports: await db.$count(scamReports, eq(scamReports.status, 'pending')),
  cases: await db.$count(cases, eq(cases.status, 'open')),
})

const player = alias(users, 'player')

export const readLog = async (db: Db, cursor?: number): Promise<LogPage> => {
  const { seq, action, detail, at, moderatorId } = moderationLog
  const { after, order, limit } = pagingBy(seq, 'newest', cursor)
  const { rows, nextCursor } = pageOf(
    await db
      .select({
        seq,
        action,
        detail,
        at,
        moderator: users.displayName,
        player: { id: player.id, displayName: player.displayName },
      })
      .from(moderationLog)
      .leftJoin(users, eq(users.id, moderatorId))
      .leftJoin(player, eq(player.id, moderationLog.playerId))
      .where(after)
      .orderBy(order)
      .limit(limit)
  )
  return { entries: rows.map((row) => ({ ...row, at: row.at.toISOString() })), nextCursor }
}
