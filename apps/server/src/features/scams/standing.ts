import { scamStatusOf, type ScamStatus } from '@pet-trade/core'
import type { PlayerWarnings } from '@pet-trade/core/api/scams'
import { eq, sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { usernameHistory, users } from '#server/db/schema/accounts'
import { scamReports } from '#server/db/schema/safety'

/** To select from the reports of one username. */
export const standingColumns = {
  gameUsername: sql<string>`min(${scamReports.gameUsername})`,
  pending: sql<number>`count(*) filter (where ${scamReports.status} = 'pending' and not ${scamReports.isRepeat})::int`,
  confirmed: sql<number>`count(*) filter (where ${scamReports.status} = 'confirmed')::int`,
}

/** The worst listing among all the game usernames that an account's owner has had. */
export const scamListingOfUser = async (db: Db, userId: string): Promise<PlayerWarnings['listing']> => {
  const names = await db
    .select(standingColumns)
    .from(users)
    .innerJoin(usernameHistory, eq(usernameHistory.personId, users.personId))
    .innerJoin(scamReports, eq(scamReports.usernameKey, usernameHistory.usernameKey))
    .where(eq(users.id, userId))
    .groupBy(usernameHistory.usernameKey)
  const [worst] = names.toSorted((one, other) => other.confirmed - one.confirmed || other.pending - one.pending)
  const status = worst && scamStatusOf(worst)
  return status ? { gameUsername: worst.gameUsername, status } : null
}

export const scamStatusOfUser = async (db: Db, userId: string): Promise<ScamStatus | null> =>
  (await scamListingOfUser(db, userId))?.status ?? null
