import { inArray } from 'drizzle-orm'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'

/** Tells the moderators' open apps that a queue has changed. */
export const refreshModerators = async ({ db, config, live }: Context): Promise<void> => {
  const moderators = await db.select({ id: users.id }).from(users).where(inArray(users.email, config.MODERATOR_EMAILS))
  live.refresh(
    moderators.map(({ id }) => id),
    'moderation'
  )
}
