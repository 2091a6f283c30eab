import { isChildAt } from '@pet-trade/core'
import type { Me, Suspension } from '@pet-trade/core/api/users'
import { eq } from 'drizzle-orm'
import type { Config } from '#server/config'
import type { Db } from '#server/db/database'
import { users, type UserRow } from '#server/db/schema/accounts'
import { signInFirst } from '#server/http/errors'
import { profileOf, hasProfile, isModerator } from './users'

export const meOf = (user: UserRow, config: Config, now: Date, suspension: Suspension | null = null): Me => ({
  ...profileOf(user, now),
  email: user.email,
  role: isModerator(user, config) ? 'moderator' : 'user',
  hasProfile: hasProfile(user),
  hasAge: user.childUntil !== null,
  isChild: isChildAt(user, now),
  suspension,
  proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
})

/** Makes changes to one account take turns, and refuses if it has just been deleted. */
export const lockAccount = async (tx: Db, userId: string): Promise<UserRow> => {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
  if (!user) throw signInFirst()
  return user
}

export const updateAccount = async (tx: Db, userId: string, columns: Partial<UserRow>): Promise<UserRow> => {
  const [user] = await tx.update(users).set(columns).where(eq(users.id, userId)).returning()
  if (!user) throw signInFirst()
  return user
}
