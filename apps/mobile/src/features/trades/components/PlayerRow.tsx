import { DELETED_PLAYER_ID } from '@pet-trade/core'
import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { UserLine } from '@/features/players'
import { useTimeAgo } from '@/lib/dates'
import { goTo } from '@/lib/navigation'

interface PlayerRowProps {
  user: UserSummary
  since: string
  /** The status badge. */
  children: ReactNode
}

/** Heads a trade or an offer. A tap on the player opens their page. */
export default function PlayerRow({ user, since, children }: PlayerRowProps): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="min-w-[7.5rem] flex-1">
        {user.id === DELETED_PLAYER_ID ? (
          <UserLine user={user} />
        ) : (
          <Pressable
            role="button"
            accessibilityHint={t('trades.detail.profileOf', { name: user.displayName })}
            onPress={() => goTo('Player', { userId: user.id })}
            className="min-h-11 justify-center"
          >
            <UserLine user={user} />
          </Pressable>
        )}
      </View>
      <View className="items-end gap-0.5">
        {children}
        <Text variant="caption">{timeAgo(since)}</Text>
      </View>
    </View>
  )
}
