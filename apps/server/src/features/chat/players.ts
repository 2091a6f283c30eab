import type { UserSummary } from '@pet-trade/core/api/users'
import { and, eq, ne } from 'drizzle-orm'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { userSummaryColumns, userSummaryOf } from '#server/shared/users'

/** Null also for an account that has not chosen its names, which nobody else can see yet. */
export const findPlayer = async ({ db, clock }: Context, id: string): Promise<UserSummary | null> => {
  const [user] = await db
    .select(userSummaryColumns)
    .from(users)
    .where(and(eq(users.id, id), ne(users.displayName, '')))
  return user ? userSummaryOf(user, clock.now()) : null
}
