import { randomUUID } from 'node:crypto'
import { EVIDENCE_SIDE, usernameKeyOf } from '@pet-trade/core'
import type { ReportReceipt } from '@pet-trade/core/api/scams'
import { and, eq } from 'drizzle-orm'
import { lockAccount } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { scamEvidence, scamReports, scamStatements } from '#server/db/schema/safety'
import { images } from '#server/db/schema/system'
import { Refusal } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'
import { reencodeImage } from '#server/plumbing/images'
import type { SentReport } from './readReportForm'

const receiptColumns = { id: scamReports.id, status: scamReports.status }

const findSent = async (tx: Db, authorId: string, fingerprint: string): Promise<ReportReceipt | undefined> => {
  const [sent] = await tx
    .select(receiptColumns)
    .from(scamStatements)
    .innerJoin(scamReports, eq(scamReports.id, scamStatements.reportId))
    .where(and(eq(scamStatements.authorId, authorId), eq(scamStatements.fingerprint, fingerprint)))
  return sent
}

const storeEvidence = async (tx: Db, reportId: string, ownerId: string, pictures: Buffer[]): Promise<void> => {
  if (pictures.length === 0) return
  const rows = pictures.map((data) => ({ id: randomUUID(), ownerId, audience: 'restricted' as const, data }))
  await tx.insert(images).values(rows)
  await tx.insert(scamEvidence).values(rows.map(({ id }) => ({ imageId: id, reportId })))
}

/** Stores the report with all its pictures, or nothing. The same report sent again gets the first one's receipt. */
export const fileReport = async ({ db, clock }: Context, reporterId: string, sent: SentReport): Promise<ReportReceipt> => {
  const { gameUsername, description, uploads } = sent
  const usernameKey = usernameKeyOf(gameUsername)
  const fingerprint = hashOf(JSON.stringify([usernameKey, description, uploads.map(hashOf)]))
  const pictures = await Promise.all(uploads.map((upload) => reencodeImage(upload, EVIDENCE_SIDE)))

  return db.transaction(async (tx) => {
    // Holding the account makes one player's reports happen one at a time.
    await lockAccount(tx, reporterId)
    const earlier = await findSent(tx, reporterId, fingerprint)
    if (earlier) return earlier

    const [report] = await tx
      .insert(scamReports)
      .values({ reporterId, goesWithId: reporterId, gameUsername, usernameKey, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning(receiptColumns)
    if (!report)
      throw new Refusal(409, 'already_reported', `You have already reported ${gameUsername}. A moderator will look at it soon.`)
    await tx.insert(scamStatements).values({ reportId: report.id, authorId: reporterId, description, fingerprint })
    await storeEvidence(tx, report.id, reporterId, pictures)
    return report
  })
}
