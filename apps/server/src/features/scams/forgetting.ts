import { DAY_MS } from '@pet-trade/core'
import { and, eq, isNotNull, lte, ne, notExists } from 'drizzle-orm'
import { hasLeft } from '#features/players'
import type { Context } from '#server/context'
import { usernameHistory } from '#server/db/schema/accounts'
import { scamReports } from '#server/db/schema/safety'
import type { Events } from '#server/plumbing/events'

const RECORD_KEPT_MS = 365 * DAY_MS

/** Their words and pictures go with the account, which leaves nothing to judge these by. */
export const dropPendingReports = async ({ db }: Context, { userId }: Events['accountDeleting']): Promise<void> => {
  await db.delete(scamReports).where(and(eq(scamReports.reporterId, userId), eq(scamReports.status, 'pending')))
}

/** Of someone who has left, a username is kept while a report on it stands, and their record as a reporter for a year. */
export const forgetNamesAndReporters = async ({ db, clock }: Context, { personId }: Events['forgetting']): Promise<void> => {
  const standing = db
    .select()
    .from(scamReports)
    .where(and(eq(scamReports.usernameKey, usernameHistory.usernameKey), ne(scamReports.status, 'rejected')))
  await db.delete(usernameHistory).where(and(hasLeft(usernameHistory.personId, personId), notExists(standing)))

  const isOld = and(
    isNotNull(scamReports.personId),
    lte(scamReports.createdAt, new Date(clock.now().getTime() - RECORD_KEPT_MS)),
    hasLeft(scamReports.personId, personId)
  )
  await db.delete(scamReports).where(and(isOld, eq(scamReports.status, 'rejected')))
  await db.update(scamReports).set({ personId: null }).where(isOld)
}
