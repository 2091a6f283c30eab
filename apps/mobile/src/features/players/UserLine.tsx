import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import Avatar from './Avatar'
import ModeratorBadge from './ModeratorBadge'
import ProBadge from './ProBadge'
import { handleOf } from './usernames'

interface UserLineProps {
  user: UserSummary
  /** All on one line, without the username. */
  isSmall?: boolean
  className?: string
}

/** A player's avatar, name and badge, over their username and rating. */
export default function UserLine({ user, isSmall, className }: UserLineProps): ReactElement {
  const { t } = useTranslation()
  const rating = user.rating !== null && t('common.rating', { rating: user.rating.toFixed(1), total: user.ratingCount })
  return (
    <View className={cn('shrink flex-row items-center gap-2', className)}>
      <Avatar user={user} size={isSmall ? 24 : 36} />
      <View className={isSmall ? 'shrink flex-row flex-wrap items-center gap-x-1.5' : 'shrink'}>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {user.displayName}
          </Text>
          {user.isModerator && <ModeratorBadge />}
          {user.isPro && <ProBadge />}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {!isSmall && (
            <Text variant="caption" className="max-w-full">
              {handleOf(user)}
            </Text>
          )}
          {rating && <Text variant="caption">{rating}</Text>}
        </View>
      </View>
    </View>
  )
}
