import { REMOVED_USERNAME } from '@pet-trade/core'
import type { UserSummary } from '@pet-trade/core/api/users'
import { i18n } from '@/lib/i18n'

/** Null from when a moderator removes it until the player enters another. */
export const usernameOf = ({ gameUsername }: UserSummary): string | null =>
  gameUsername === REMOVED_USERNAME ? null : gameUsername

export const handleOf = (user: UserSummary): string =>
  usernameOf(user) ? `@${user.gameUsername}` : i18n.t('account.profile.noUsername')
