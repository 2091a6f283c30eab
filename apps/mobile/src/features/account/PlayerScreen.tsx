import type { Profile } from '@pet-trade/core/api/accounts'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { PlayerWarning } from '@/features/scams'
import { ApiError } from '@/lib/api/errors'
import { confirm } from '@/lib/confirm'
import { whenSignedIn } from '@/lib/gates'
import { goTo, type ScreenProps } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { clearPlayerPage, playerQuery } from './api'
import ProfileCard from './components/ProfileCard'

function ClearButton({ player }: { player: Profile }): ReactElement {
  const { t } = useTranslation()
  const clearing = useMutation({ mutationFn: clearPlayerPage, onSuccess: () => toast.success(t('account.profile.cleared')) })
  const ask = async (): Promise<void> => {
    const title = t('account.profile.clearTitle', { name: player.displayName })
    if (await confirm({ title, action: t('account.profile.clearAction'), isDestructive: true })) clearing.mutate(player.id)
  }
  return <Button variant="danger" size="sm" label={t('account.profile.clear')} isBusy={clearing.isPending} onPress={ask} />
}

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
      <Button
        variant="ghost"
        size="sm"
        icon="flag-outline"
        label={t('account.profile.report')}
        onPress={() => whenSignedIn(() => goTo('ReportScam', { username: player.gameUsername }))}
      />
      {me?.role === 'moderator' && Boolean(player.avatarUrl ?? player.bio) && <ClearButton player={player} />}
    </>
  )
}

export default function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(playerQuery(route.params.userId))
  const isGone = query.error instanceof ApiError && !query.error.isPassing
  return (
    <Screen title={t('account.profile.player')}>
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
