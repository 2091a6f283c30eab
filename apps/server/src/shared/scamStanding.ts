import { scamStatusOf, type ScamStatus } from '@pet-trade/core'
import { eq, sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { usernameHistory } from '#server/db/schema/accounts'
import { scamReports } from '#server/db/schema/safety'

export const reportCounts = {
  pending: sql<number>`count(*) filter (where ${scamReports.status} = 'pending')::int`,
  confirmed: sql<number>`count(*) filter (where ${scamReports.status} = 'confirmed')::int`,
}

/** The worst standing among all the game usernames that an account has had. */
export const scamStatusOfUser = async (db: Db, userId: string): Promise<ScamStatus | null> => {
  const names = await db
    .select(reportCounts)
    .from(usernameHistory)
    .innerJoin(scamReports, eq(scamReports.usernameKey, usernameHistory.usernameKey))
    .where(eq(usernameHistory.userId, userId))
    .groupBy(usernameHistory.usernameKey)
  const statuses = names.map(scamStatusOf)
  return statuses.includes('confirmed') ? 'confirmed' : (statuses.find(Boolean) ?? null)
}
