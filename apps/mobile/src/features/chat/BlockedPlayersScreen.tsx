import type { UserSummary } from '@pet-trade/core/api/users'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import { UserLine } from '@/features/players'
import { blockedPlayersQuery } from './api'
import UnblockButton from './components/UnblockButton'

function BlockedCard({ player }: { player: UserSummary }): ReactElement {
  return (
    <Card className="flex-row flex-wrap items-center gap-2">
      <UserLine user={player} className="grow-[99]" />
      <UnblockButton key={player.id} player={player} />
    </Card>
  )
}

function BlockedList(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(blockedPlayersQuery)
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.players)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BlockedCard player={item} />}
      empty={<EmptyState icon="ban-outline" title={t('chat.noBlockedTitle')} hint={t('chat.noBlockedHint')} />}
    />
  )
}

export default function BlockedPlayersScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('chat.blockedPlayers')} scrolls={false}>
      <BlockedList />
    </Screen>
  )
}
