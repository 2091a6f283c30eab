import type { Profile } from '@pet-trade/core/api/accounts'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import ReloadNotice from '@/components/ReloadNotice'
import Screen from '@/components/Screen'
import { SafetyMenu } from '@/features/reporting'
import { PlayerWarning } from '@/features/scams'
import { ApiError } from '@/lib/api/errors'
import { useRefetchOn } from '@/lib/api/watch'
import { whenSignedIn } from '@/lib/gates'
import { goTo, type ScreenProps } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { playerQuery } from './api'
import ProfileCard from './components/ProfileCard'

function PlayerPage({ player }: { player: Profile }): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  if (me?.id === player.id) return <ProfileCard profile={me} />
  return (
    <>
      <PlayerWarning userId={player.id} />
      <ProfileCard profile={player}>
        <Button
          icon="chatbubble-outline"
          label={t('account.profile.chat')}
          onPress={() => whenSignedIn(() => goTo('Thread', { userId: player.id }))}
        />
      </ProfileCard>
      <SafetyMenu player={player} />
    </>
  )
}

export default function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(playerQuery(route.params.userId))
  useRefetchOn(`player:${route.params.userId}`, query.refetch)
  const isGone = query.error instanceof ApiError && !query.error.isPassing
  return (
    <Screen title={t('account.profile.player')}>
      {!isGone && <ReloadNotice query={query} />}
      {isGone ? (
        <EmptyState icon="person-outline" title={t('account.profile.gone')} hint={t('account.profile.goneHint')} />
      ) : query.data ? (
        <PlayerPage player={query.data} />
      ) : (
        <QueryState query={query} rows={2} />
      )}
    </Screen>
  )
}
