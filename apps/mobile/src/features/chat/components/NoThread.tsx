import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState, { type QueryStatus } from '@/components/QueryState'
import { ApiError } from '@/lib/api/errors'
import { goToTab } from '@/lib/navigation'

/** Stands in for a conversation that is still loading, was refused, or has a link that leads nowhere. */
export default function NoThread({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation()
  const isGone = query.error instanceof ApiError && [400, 404].includes(query.error.status)
  if (!isGone) return <QueryState query={query} rows={3} />
  return (
    <EmptyState icon="chatbubbles-outline" title={t('chat.gone')} hint={t('chat.goneHint')}>
      <Button variant="secondary" label={t('chat.seeChats')} onPress={() => goToTab('Chat')} />
    </EmptyState>
  )
}
