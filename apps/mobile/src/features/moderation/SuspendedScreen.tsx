import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { suspensionText } from '@/features/players'
import { suspendedQuery } from './api'
import RecordLink from './components/RecordLink'

export default function SuspendedScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(suspendedQuery)
  return (
    <Screen title={t('moderation.suspended')} scrolls={false}>
      <QueryList
        query={query}
        rows={query.data?.pages.flatMap((page) => page.players)}
        keyExtractor={({ personId }) => personId}
        renderItem={({ item: { personId, accounts, suspension } }) => (
          <Card className="gap-2">
            <RecordLink player={accounts[0]} personId={personId} />
            <Text variant="meta">{suspensionText(suspension)}</Text>
          </Card>
        )}
        empty={<EmptyState icon="ban-outline" title={t('moderation.noneSuspended')} />}
      />
    </Screen>
  )
}
