import { REPORT_STATUSES, type ReportStatus } from '@pet-trade/core'
import type { ScamReport } from '@pet-trade/core/api/scams'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Screen from '@/components/Screen'
import { decideReport, ScamReportCard, reportQueueQuery } from '@/features/scams'
import ActionButton from './components/ActionButton'
import Queue from './components/Queue'

const DECISIONS = ['rejected', 'confirmed'] as const

function Decisions({ report: { id, status, gameUsername } }: { report: ScamReport }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2">
      {DECISIONS.filter((to) => to !== status).map((to) => (
        <ActionButton
          key={to}
          label={t(status === 'pending' ? `moderation.decide.${to}` : 'moderation.reverse')}
          isSevere={to === 'confirmed'}
          question={{
            title: t(`moderation.questions.${to}.title`, { username: gameUsername }),
            message: t(`moderation.questions.${to}.message`),
            action: t(`moderation.questions.${to}.action`),
          }}
          act={() => decideReport(id, { from: status, to })}
          done={t(`moderation.decided.${to}`)}
        />
      ))}
    </View>
  )
}

function ScamQueue(): ReactElement {
  const { t } = useTranslation()
  const [status, setStatus] = useState<ReportStatus>('pending')
  const query = useInfiniteQuery(reportQueueQuery(status))
  return (
    <Queue
      statuses={REPORT_STATUSES}
      status={status}
      labelOf={(option) => t(`scams.reportStatuses.${option}`)}
      onStatus={setStatus}
      query={query}
      rows={query.data?.pages.flatMap((page) => page.reports)}
      cardOf={(report) => (
        <ScamReportCard report={report}>
          <Decisions report={report} />
        </ScamReportCard>
      )}
    />
  )
}

export default function ScamQueueScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.scamReports')} scrolls={false}>
      <ScamQueue />
    </Screen>
  )
}
