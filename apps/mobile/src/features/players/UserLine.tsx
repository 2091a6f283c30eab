import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import Avatar from './Avatar'
import ModeratorBadge from './ModeratorBadge'
import ProBadge from './ProBadge'

interface UserLineProps {
  user: UserSummary
  detail?: string
  /** All on one line. */
  isSmall?: boolean
}

/** A player's avatar, name and badge, over their rating and a `detail` such as a time. */
export default function UserLine({ user, detail, isSmall }: UserLineProps): ReactElement {
  const { t } = useTranslation()
  const rating = user.rating !== null && t('common.rating', { rating: user.rating.toFixed(1), total: user.ratingCount })
  return (
    <View className="shrink flex-row items-center gap-2">
      <Avatar user={user} size={isSmall ? 24 : 36} />
      <View className={isSmall ? 'shrink flex-row flex-wrap items-center gap-x-1.5' : 'shrink'}>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {user.displayName}
          </Text>
          {user.isModerator && <ModeratorBadge />}
          {user.isPro && <ProBadge />}
        </View>
        <Text variant="caption">{[rating, detail].filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  )
}
