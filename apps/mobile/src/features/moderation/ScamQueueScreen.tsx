import { REPORT_STATUSES, type ReportStatus } from '@pet-trade/core'
import type { QueuedReport } from '@pet-trade/core/api/scams'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { ScamReportCard } from '@/features/scams'
import { decideReport, reportQueueQuery } from './api'
import ActionButton from './components/ActionButton'
import Queue from './components/Queue'
import RecordLink from './components/RecordLink'

const DECISIONS = ['rejected', 'confirmed'] as const

function Background({ report: { reporter, isRepeat, named } }: { report: QueuedReport }): ReactElement {
  const { t } = useTranslation()
  const { accountDays, ...record } = reporter
  return (
    <View className="border-line gap-2 border-t pt-2">
      <Text variant="meta">
        {accountDays === null ? t('moderation.reporter.gone') : t('moderation.reporter.age', { count: accountDays })}{' '}
        {Object.values(record).some(Boolean) ? t('moderation.reporter.record', record) : t('moderation.reporter.noRecord')}{' '}
        {isRepeat && t('moderation.reporter.repeat')}
      </Text>
      {named.length > 0 && <Text variant="label">{t('moderation.named')}</Text>}
      {named.map((one) => (
        <RecordLink key={one.personId} {...one} />
      ))}
    </View>
  )
}

function Decisions({ report: { id, status, gameUsername } }: { report: QueuedReport }): ReactElement {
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

export default function ScamQueueScreen(): ReactElement {
  const { t } = useTranslation()
  const [status, setStatus] = useState<ReportStatus>('pending')
  const query = useInfiniteQuery(reportQueueQuery(status))
  return (
    <Queue
      title={t('moderation.scamReports')}
      statuses={REPORT_STATUSES}
      status={status}
      labelOf={(option) => t(`scams.reportStatuses.${option}`)}
      onStatus={setStatus}
      query={query}
      rows={query.data?.pages.flatMap((page) => page.reports)}
      cardOf={(report) => (
        <ScamReportCard report={report}>
          <Background report={report} />
          <Decisions report={report} />
        </ScamReportCard>
      )}
    />
  )
}
