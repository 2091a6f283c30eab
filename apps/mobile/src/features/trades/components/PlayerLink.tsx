import { DELETED_PLAYER_ID } from '@pet-trade/core'
import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Pressable from '@/components/Pressable'
import { UserLine } from '@/features/players'
import { useTimeAgo } from '@/lib/dates'
import { goTo } from '@/lib/navigation'

export default function PlayerLink({ user, since }: { user: UserSummary; since: string }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  if (user.id === DELETED_PLAYER_ID) return <UserLine user={user} detail={timeAgo(since)} />
  return (
    <Pressable
      role="button"
      accessibilityHint={t('trades.detail.profileOf', { name: user.displayName })}
      onPress={() => goTo('Player', { userId: user.id })}
      className="min-h-11 shrink justify-center"
    >
      <UserLine user={user} detail={`@${user.gameUsername} · ${timeAgo(since)}`} />
    </Pressable>
  )
}
