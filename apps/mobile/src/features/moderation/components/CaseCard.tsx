import { CASE_ACTIONS, CASE_STEPS, caseNumberOf } from '@pet-trade/core'
import type { Case } from '@pet-trade/core/api/moderation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { UserLine } from '@/features/players'
import { settleCase } from '@/features/reporting'
import { sidesFor, SidesSummary } from '@/features/sides'
import { useTimeAgo } from '@/lib/dates'
import ActionButton from './ActionButton'

export default function CaseCard({ reported }: { reported: Case }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const { id, kind, status, author, text, trade, reasons, openedAt } = reported
  const hideTrade = {
    title: t('moderation.hideTrade.title'),
    message: t('moderation.hideTrade.message'),
    action: t('moderation.hideTrade.action'),
    isDestructive: true,
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {author ? (
          <UserLine user={author} detail={`@${author.gameUsername}`} />
        ) : (
          <Text variant="label">{t('moderation.deletedUser')}</Text>
        )}
        <Badge tone="brand" label={t(`moderation.kinds.${kind}`)} />
      </View>
      {trade && <SidesSummary sides={sidesFor(trade, undefined)} />}
      <View className="bg-sunken rounded-lg px-3 py-2">
        <Text variant={text ? 'body' : 'meta'}>{text || t('moderation.noText')}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-1">
        {reasons.map(({ reason, count }) => (
          <Badge
            key={reason}
            tone="warn"
            label={t('moderation.reason', { reason: t(`scams.flag.reasons.${reason}`), total: count })}
          />
        ))}
      </View>
      <Text variant="caption">{t('moderation.caseLine', { time: timeAgo(openedAt), id: caseNumberOf(id) })}</Text>
      <View className="flex-row flex-wrap gap-2">
        {CASE_ACTIONS.filter((action) => CASE_STEPS[kind][action]?.from.includes(status)).map((action) => (
          <ActionButton
            key={action}
            label={t(`moderation.actions.${action}`)}
            isSevere={action === 'hide'}
            question={action === 'hide' && kind === 'trade' ? hideTrade : undefined}
            act={() => settleCase(id, action)}
            done={t(`moderation.settled.${action}`)}
          />
        ))}
      </View>
    </Card>
  )
}
