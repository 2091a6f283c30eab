import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from '@/lib/api/errors'
import Button from './Button'
import EmptyState from './EmptyState'
import Skeleton from './Skeleton'

export interface QueryStatus {
  error: unknown
  isFetching: boolean
  refetch: () => unknown
}

/** Stands in for data that is not there yet: a skeleton, or the error with a way to try again. */
export default function QueryState({ query, rows }: { query: QueryStatus; rows?: number }): ReactElement {
  const { t } = useTranslation()
  if (!query.error) return <Skeleton rows={rows} />
  return (
    <EmptyState icon="alert-circle-outline" title={t('common.notLoaded')} hint={messageOf(query.error)}>
      <Button variant="secondary" label={t('common.tryAgain')} isBusy={query.isFetching} onPress={() => query.refetch()} />
    </EmptyState>
  )
}
