import { CASE_STATUSES, type CaseStatus } from '@pet-trade/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { casesQuery } from './api'
import CaseCard from './components/CaseCard'
import Queue from './components/Queue'

export default function CaseQueueScreen(): ReactElement {
  const { t } = useTranslation()
  const [status, setStatus] = useState<CaseStatus>('open')
  const query = useInfiniteQuery(casesQuery(status))
  return (
    <Queue
      title={t('moderation.cases')}
      statuses={CASE_STATUSES}
      status={status}
      labelOf={(option) => t(`moderation.caseStatuses.${option}`)}
      onStatus={setStatus}
      query={query}
      rows={query.data?.pages.flatMap((page) => page.cases)}
      cardOf={(reported) => <CaseCard reported={reported} />}
    />
  )
}
