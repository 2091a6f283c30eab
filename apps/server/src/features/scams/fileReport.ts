import { randomUUID } from 'node:crypto'
import { EVIDENCE_SIDE, usernameKeyOf } from '@pet-trade/core'
import type { ReportReceipt } from '@pet-trade/core/api/scams'
import { and, eq } from 'drizzle-orm'
import { lockAccount, lockPerson, refreshModerators, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { scamEvidence, scamReports, scamStatements } from '#server/db/schema/safety'
import { images } from '#server/db/schema/system'
import { Refusal } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'
import { reencodeImage } from '#server/plumbing/images'
import { inTransaction } from '#server/plumbing/transaction'
import { publishListing } from './publishListing'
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

/** Stores the report with all its pictures, or nothing. The same report sent again gets the first one's receipt, unless that was rejected. */
export const fileReport = async (outer: Context, reporter: Viewer, sent: SentReport): Promise<ReportReceipt> => {
  const { id: reporterId, personId } = reporter
  const { gameUsername, description, uploads } = sent
  const usernameKey = usernameKeyOf(gameUsername)
  const fingerprint = hashOf(JSON.stringify([usernameKey, description, uploads.map(hashOf)]))
  const pictures = await Promise.all(uploads.map((upload) => reencodeImage(upload, EVIDENCE_SIDE)))

  return inTransaction(outer, async (context) => {
    const { db: tx, clock } = context
    await lockPerson(tx, personId)
    await lockAccount(tx, reporterId)
    const same = await findSent(tx, reporterId, fingerprint)
    if (same?.status === 'rejected')
      throw new Refusal(
        409,
        'already_rejected',
        'A moderator has read this report and could not confirm it. Add new details or pictures.'
      )
    if (same) return same

    const earlier = await tx
      .select(receiptColumns)
      .from(scamReports)
      .where(and(eq(scamReports.personId, personId), eq(scamReports.usernameKey, usernameKey)))
    if (earlier.some(({ status }) => status === 'pending'))
      throw new Refusal(409, 'already_reported', `You have already reported ${gameUsername}. A moderator will look at it soon.`)
    const [report] = await tx
      .insert(scamReports)
      .values({ reporterId, personId, gameUsername, usernameKey, isRepeat: earlier.length > 0, createdAt: clock.now() })
      .returning(receiptColumns)
    await tx.insert(scamStatements).values({ reportId: report!.id, authorId: reporterId, description, fingerprint })
    await storeEvidence(tx, report!.id, reporterId, pictures)
    await publishListing(context, usernameKey)
    await refreshModerators(context)
    return report!
  })
}
