import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import { conversationsQuery } from '@/features/chat/api'
import { inboxEntriesOf } from '@/features/chat/inboxEntries'
import { useOutbox } from '@/features/chat/outbox'
import { goToTab } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import ConversationCard from './ConversationCard'

export default function ConversationList(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(conversationsQuery)
  const conversations = query.data?.pages.flatMap((page) => page.conversations)
  const entries = inboxEntriesOf(conversations ?? [], useOutbox().unsent, useMe()?.id)

  return (
    <QueryList
      query={query}
      offline={t('chat.offline')}
      rows={conversations || entries.length > 0 ? entries : undefined}
      keyExtractor={({ conversationId }) => conversationId}
      renderItem={({ item }) => <ConversationCard entry={item} />}
      empty={
        <EmptyState icon="chatbubbles-outline" title={t('chat.emptyTitle')} hint={t('chat.emptyHint')}>
          <Button variant="secondary" label={t('chat.browseTrades')} onPress={() => goToTab('Trades')} />
        </EmptyState>
      }
    />
  )
}
