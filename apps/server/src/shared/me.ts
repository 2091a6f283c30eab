import type { Me } from '@pet-trade/core/api/users'
import type { Config } from '#server/config'
import type { UserRow } from '#server/db/schema/accounts'
import { userSummaryOf } from './users'

export const meOf = (user: UserRow, config: Config, now: Date): Me => ({
  ...userSummaryOf(user, now),
  email: user.email,
  role: config.MODERATOR_EMAILS.includes(user.email) ? 'moderator' : 'user',
  hasProfile: user.displayName !== '',
  bio: user.bio,
  bannerColor: user.bannerColor,
  proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
  createdAt: user.createdAt.toISOString(),
})
