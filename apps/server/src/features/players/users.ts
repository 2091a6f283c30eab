import { isChildAt } from '@pet-trade/core'
import type { Profile } from '@pet-trade/core/api/accounts'
import type { UserSummary } from '@pet-trade/core/api/users'
import { eq } from 'drizzle-orm'
import type { Config } from '#server/config'
import type { Db } from '#server/db/database'
import { users, type UserRow } from '#server/db/schema/accounts'
import { notFound } from '#server/http/errors'
import { imageUrlOf } from '#server/plumbing/images'

export const isProAt = ({ proExpiresAt }: Pick<UserRow, 'proExpiresAt'>, now: Date): boolean =>
  proExpiresAt !== null && proExpiresAt > now

export const isModerator = ({ email }: Pick<UserRow, 'email'>, config: Config): boolean => config.MODERATOR_EMAILS.includes(email)

export const hasProfile = ({ displayName }: Pick<UserRow, 'displayName'>): boolean => displayName !== ''

/** Undefined also for an account that has not chosen its names, which nobody else can see yet. */
export const findPlayer = async (db: Db, userId: string): Promise<UserRow | undefined> =>
  (await db.select().from(users).where(eq(users.id, userId))).find(hasProfile)

export const requirePlayer = async (db: Db, userId: string): Promise<UserRow> => {
  const user = await findPlayer(db, userId)
  if (!user) throw notFound('player')
  return user
}

const { id, displayName, gameUsername, avatarId, childUntil, hasModeratorMark, proExpiresAt, ratingSum, ratingCount } = users

/** The columns to select for `userSummaryOf`. */
export const userSummaryColumns = {
  id,
  displayName,
  gameUsername,
  avatarId,
  childUntil,
  hasModeratorMark,
  proExpiresAt,
  ratingSum,
  ratingCount,
}
export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>

export const userSummaryOf = (user: UserSummaryRow, now: Date): UserSummary => ({
  id: user.id,
  displayName: user.displayName,
  gameUsername: user.gameUsername,
  avatarUrl: isChildAt(user, now) ? null : imageUrlOf(user.avatarId),
  isPro: isProAt(user, now),
  isModerator: user.hasModeratorMark,
  rating: user.ratingCount > 0 ? user.ratingSum / user.ratingCount : null,
  ratingCount: user.ratingCount,
})

/** The bio and banner stay stored when Pro ends, and show again when it is renewed. */
export const profileOf = (user: UserRow, now: Date): Profile => {
  const summary = userSummaryOf(user, now)
  return {
    ...summary,
    bio: summary.isPro && !isChildAt(user, now) ? user.bio : null,
    bannerColor: summary.isPro ? user.bannerColor : null,
    completedTrades: user.completedTrades,
    createdAt: user.createdAt.toISOString(),
  }
}
