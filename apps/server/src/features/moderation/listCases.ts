import type { CaseStatus } from '@pet-trade/core'
import type { Case, CaseBrief, CasePage } from '@pet-trade/core/api/moderation'
import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import { isSuspensionOf, userSummaryColumns, userSummaryOf } from '#features/players'
import { findTradeSummaries } from '#features/trades'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { messages } from '#server/db/schema/chat'
import { suspensions } from '#server/db/schema/people'
import { cases, flags, type CaseRow } from '#server/db/schema/safety'
import { pageOf, pagingBy } from '#server/plumbing/paging'

const EARLIER_CASES = 5

const reasons = sql<Case['reasons']>`(
  select coalesce(json_agg(tally order by count desc, reason), '[]')
  from (select reason, count(*) as count from ${flags} where ${flags.caseId} = ${cases.id} group by reason) tally)`

const earlierIds = sql<string[]>`array(
  select earlier.id::text from ${cases} earlier where earlier.person_id = ${cases.personId} and earlier.seq < ${cases.seq}
  order by earlier.seq desc limit ${EARLIER_CASES})`

/** The reported trade, or the one on a reported card. */
const tradeId = sql<string | null>`coalesce(${cases.tradeId}, ${messages.tradeId})`

export const caseBriefOf = ({ id, kind, status, lines, openedAt }: CaseRow): CaseBrief => ({
  id,
  kind,
  status,
  text: lines.find(({ role }) => role === 'reported')!.text,
  openedAt: openedAt.toISOString(),
})

export const listCases = async ({ db, clock }: Context, status: CaseStatus, cursor?: number): Promise<CasePage> => {
  const now = clock.now()
  const { after, order, limit } = pagingBy(cases.seq, status === 'open' ? 'oldest' : 'newest', cursor)
  const { rows, nextCursor } = pageOf(
    await db
      .select({
        seq: cases.seq,
        found: cases,
        tradeId,
        reasons,
        earlierIds,
        author: userSummaryColumns,
        suspended: suspensions.seq,
      })
      .from(cases)
      .leftJoin(messages, eq(messages.id, cases.messageId))
      .leftJoin(users, eq(users.id, cases.authorId))
      .leftJoin(suspensions, isSuspensionOf(cases.personId, now))
      .where(and(eq(cases.status, status), after))
      .orderBy(order)
      .limit(limit)
  )
  const [tradeIds, caseIds] = [rows.flatMap((row) => row.tradeId ?? []), rows.flatMap((row) => row.earlierIds)]
  const summaries = await findTradeSummaries(db, tradeIds, now)
  const earlier = await db.select().from(cases).where(inArray(cases.id, caseIds)).orderBy(desc(cases.seq))
  const caseOf = ({ found, ...row }: (typeof rows)[number]): Case => ({
    ...caseBriefOf(found),
    author: row.author && userSummaryOf(row.author, now),
    personId: found.personId,
    isSuspended: row.suspended !== null,
    lines: found.lines,
    trade: (row.tradeId && summaries.get(row.tradeId)) || null,
    reasons: row.reasons,
    earlierCases: earlier.filter(({ id }) => row.earlierIds.includes(id)).map(caseBriefOf),
  })
  return { cases: rows.map(caseOf), nextCursor }
}
