import { CASE_ACTIONS, CASE_STEPS, caseNumberOf, sidesFor } from '@pet-trade/core'
import type { Case, CaseLine } from '@pet-trade/core/api/moderation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { settleCase } from '@/features/reporting'
import { SidesSummary } from '@/features/sides'
import { cn } from '@/lib/cn'
import { useTimeAgo } from '@/lib/dates'
import ActionButton from './ActionButton'
import CaseList from './CaseList'
import RecordLink from './RecordLink'

function Line({ line: { text, role } }: { line: CaseLine }): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      className={cn('rounded-lg px-3 py-2', { reported: 'bg-lose-soft', author: 'bg-sunken mr-8', other: 'bg-tint ml-8' }[role])}
    >
      <Text variant="caption" className="text-muted">
        {t(`moderation.speakers.${role}`)}
      </Text>
      <Text variant={text && role === 'reported' ? 'body' : 'meta'}>{text ?? t('moderation.noText')}</Text>
    </View>
  )
}

export default function CaseCard({ reported }: { reported: Case }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const { id, kind, status, author, personId, isSuspended, lines, trade, reasons, earlierCases, openedAt } = reported
  const hideTrade = { ...t('moderation.hideTrade', { returnObjects: true }), isDestructive: true }

  return (
    <Card className="gap-2">
      <RecordLink player={author} personId={personId} />
      <View className="flex-row flex-wrap items-center gap-1">
        <Badge tone="brand" label={t(`moderation.kinds.${kind}`)} />
        {reasons.map(({ reason, count }) => (
          <Badge
            key={reason}
            tone="warn"
            label={t('moderation.reason', { reason: t(`reporting.reasons.${reason}`), total: count })}
          />
        ))}
        {isSuspended && <Badge tone="lose" label={t('moderation.suspension.badge')} />}
      </View>
      {trade && <SidesSummary sides={sidesFor(trade, undefined)} />}
      <View className="gap-1">
        {lines.map((line, index) => (
          <Line key={index} line={line} />
        ))}
      </View>
      <Text variant="caption">{t('moderation.caseLine', { time: timeAgo(openedAt), id: caseNumberOf(id) })}</Text>
      {earlierCases.length > 0 && <Text variant="label">{t('moderation.earlierCases')}</Text>}
      <CaseList cases={earlierCases} />
      <View className="flex-row flex-wrap gap-2">
        {CASE_ACTIONS.filter((action) => CASE_STEPS[kind][action]?.from.includes(status)).map((action) => (
          <ActionButton
            key={action}
            label={t(`moderation.actions.${action}`)}
            isSevere={action === 'hide' || action === 'uphold'}
            question={action === 'hide' && kind === 'trade' ? hideTrade : undefined}
            act={() => settleCase(id, action)}
            done={t(`moderation.settled.${action}`)}
          />
        ))}
      </View>
    </Card>
  )
}
