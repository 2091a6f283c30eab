import { eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import { usernameHistory, users } from '#server/db/schema/accounts'

/** Brings up to date the warnings on screen about everyone who has had this username. */
export const publishListing = async ({ db, live }: Context, usernameKey: string): Promise<void> => {
  const holders = await db
    .select({ userId: users.id })
    .from(usernameHistory)
    .innerJoin(users, eq(users.personId, usernameHistory.personId))
    .where(eq(usernameHistory.usernameKey, usernameKey))
  for (const { userId } of holders) live.publish(`player:${userId}`)
}
