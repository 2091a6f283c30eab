import type { ScamReportPage } from '@pet-trade/core/api/scams'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { scamEvidence, scamReports, scamStatements } from '#server/db/schema/safety'
import { pageOf, pagingBy } from '#server/plumbing/paging'
import { evidenceUrlOf } from './evidence'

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
