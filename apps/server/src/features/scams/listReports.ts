import { DAY_MS, type ReportStatus } from '@pet-trade/core'
import type { QueuedReport, ReportQueue, ScamReportPage } from '@pet-trade/core/api/scams'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import { hasProfile, userSummaryOf } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { usernameHistory, users } from '#server/db/schema/accounts'
import type { PersonId } from '#server/db/schema/people'
import { scamEvidence, scamReports, scamStatements } from '#server/db/schema/safety'
import { pageOf, pagingBy } from '#server/plumbing/paging'
import { evidenceUrlOf } from './evidence'

const MAX_NAMED = 10

const { id, seq, gameUsername, status, createdAt } = scamReports

const imageIds = sql<string[]>`array(
  select ${scamEvidence.imageId}::text from ${scamEvidence} where ${scamEvidence.reportId} = ${id} order by ${scamEvidence.seq})`

export const listReports = async (db: Db, which: SQL, first: 'oldest' | 'newest', cursor?: number): Promise<ScamReportPage> => {
  const { after, order, limit } = pagingBy(seq, first, cursor)
  const { rows, nextCursor } = pageOf(
    await db
      .select({ id, seq, gameUsername, status, createdAt, description: scamStatements.description, imageIds })
      .from(scamReports)
      .leftJoin(scamStatements, eq(scamStatements.reportId, id))
      .where(and(which, after))
      .orderBy(order)
      .limit(limit)
  )
  const reports = rows.map((row) => ({
    ...row,
    imageUrls: row.imageIds.map(evidenceUrlOf),
    createdAt: row.createdAt.toISOString(),
  }))
  return { reports, nextCursor }
}

const record = sql<Partial<Record<ReportStatus, number>> | null>`(
  select json_object_agg(status, count) from (
    select other.status, count(*) from ${scamReports} other
    where other.person_id = ${scamReports.personId} and other.id <> ${id} group by 1) tally)`

const namedIds = sql<PersonId[]>`array(
  select had.person_id::text from ${usernameHistory} had where had.username_key = ${scamReports.usernameKey}
  order by 1 limit ${MAX_NAMED})`

/** The reports with what helps to weigh them. Even here, nothing says who a reporter is. */
export const listReportQueue = async ({ db, clock }: Context, wanted: ReportStatus, cursor?: number): Promise<ReportQueue> => {
  const { reports, nextCursor } = await listReports(db, eq(status, wanted), wanted === 'pending' ? 'oldest' : 'newest', cursor)
  const reportIds = reports.map((report) => report.id)
  const backgrounds = await db
    .select({ id, isRepeat: scamReports.isRepeat, joinedAt: users.createdAt, record, namedIds })
    .from(scamReports)
    .leftJoin(users, eq(users.id, scamReports.reporterId))
    .where(inArray(id, reportIds))
  const personIds = backgrounds.flatMap((background) => background.namedIds)
  const accounts = (await db.select().from(users).where(inArray(users.personId, personIds))).filter(hasProfile)

  const namedOf = (personId: PersonId): QueuedReport['named'][number] => {
    const account = accounts.find((found) => found.personId === personId)
    return { personId, player: account ? userSummaryOf(account, clock.now()) : null }
  }
  const queued = reports.flatMap((report) =>
    backgrounds
      .filter((background) => background.id === report.id)
      .map(({ isRepeat, joinedAt, record, namedIds }) => ({
        ...report,
        isRepeat,
        reporter: {
          accountDays: joinedAt && Math.floor((clock.now().getTime() - joinedAt.getTime()) / DAY_MS),
          pending: 0,
          confirmed: 0,
          rejected: 0,
          ...record,
        },
        named: namedIds.map(namedOf),
      }))
  )
  return { reports: queued, nextCursor }
}
