import type { CaseStatus } from '@pet-trade/core'
import type { Case, CasePage } from '@pet-trade/core/api/moderation'
import { and, eq, sql } from 'drizzle-orm'
import { userSummaryColumns, userSummaryOf } from '#features/players'
import { findTradeSummaries } from '#features/trades'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { messages } from '#server/db/schema/chat'
import { cases, flags } from '#server/db/schema/safety'
import { trades } from '#server/db/schema/trades'
import { pageOf, pagingBy } from '#server/plumbing/paging'

const reasons = sql<Case['reasons']>`(
  select coalesce(json_agg(tally order by count desc, reason), '[]')
  from (select reason, count(*) as count from ${flags} where ${flags.caseId} = ${cases.id} group by reason) tally)`

const text = sql<string | null>`coalesce(${messages.text}, ${trades.note})`

/** Moderators see a reported message alone, never the rest of its conversation. */
export const listCases = async ({ db, clock }: Context, status: CaseStatus, cursor?: number): Promise<CasePage> => {
  const { after, order, limit } = pagingBy(cases.seq, status === 'open' ? 'oldest' : 'newest', cursor)
  const { id, seq, messageId, openedAt } = cases
  const { rows, nextCursor } = pageOf(
    await db
      .select({ id, seq, messageId, tradeId: trades.id, openedAt, text, reasons, author: userSummaryColumns })
      .from(cases)
      .leftJoin(messages, eq(messages.id, messageId))
      .leftJoin(trades, eq(trades.id, sql`coalesce(${cases.tradeId}, ${messages.tradeId})`))
      .leftJoin(users, eq(users.id, sql`case when ${messageId} is null then ${trades.ownerId} else ${messages.senderId} end`))
      .where(and(eq(cases.status, status), after))
      .orderBy(order)
      .limit(limit)
  )
  const now = clock.now()
  const tradeIds = rows.flatMap((row) => row.tradeId ?? [])
  const summaries = await findTradeSummaries(db, tradeIds, now)
  const caseOf = (row: (typeof rows)[number]): Case => ({
    ...row,
    status,
    kind: row.messageId ? 'message' : 'trade',
    author: row.author && userSummaryOf(row.author, now),
    trade: (row.tradeId && summaries.get(row.tradeId)) || null,
    openedAt: row.openedAt.toISOString(),
  })
  return { cases: rows.map(caseOf), nextCursor }
}
