import type { ReportStatus } from '@pet-trade/core'
import type { ScamReport } from '@pet-trade/core/api/scams'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import type { Tone } from '@/components/tones'
import { useTimeAgo } from '@/lib/dates'
import EvidenceStrip from './EvidenceStrip'

const STATUS_TONES: Record<ReportStatus, Tone> = { pending: 'warn', confirmed: 'brand', rejected: 'neutral' }

/** A report as its reporter or a moderator sees it. The children go at the bottom. */
export default function ScamReportCard({ report, children }: { report: ScamReport; children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <View className="max-w-full">
          <Text variant="heading">{report.gameUsername}</Text>
          <Text variant="caption">{timeAgo(report.createdAt)}</Text>
        </View>
        <Badge tone={STATUS_TONES[report.status]} label={t(`scams.reportStatuses.${report.status}`)} />
      </View>
      <Text variant={report.description ? 'body' : 'meta'}>{report.description ?? t('scams.reporterGone')}</Text>
      <EvidenceStrip urls={report.imageUrls} />
      {children}
    </Card>
  )
}
