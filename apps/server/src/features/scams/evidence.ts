import { eq } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Db } from '#server/db/database'
import { scamEvidence, scamReports } from '#server/db/schema/safety'
import { images } from '#server/db/schema/system'
import { notFound } from '#server/http/errors'

export const evidenceUrlOf = (imageId: string): string => `/api/evidence/${imageId}`

/** Anyone sees a confirmed report's pictures. Any other's are for its reporter and the moderators. */
export const readEvidence = async (db: Db, imageId: string, viewer: Viewer | null): Promise<Buffer> => {
  const [found] = await db
    .select({ data: images.data, status: scamReports.status, reporterId: scamReports.reporterId })
    .from(scamEvidence)
    .innerJoin(scamReports, eq(scamReports.id, scamEvidence.reportId))
    .innerJoin(images, eq(images.id, scamEvidence.imageId))
    .where(eq(scamEvidence.imageId, imageId))
  if (found && (found.status === 'confirmed' || viewer?.isModerator || viewer?.id === found.reporterId)) return found.data
  throw notFound('picture')
}
