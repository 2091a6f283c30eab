import { appraise } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/commons/Badge'
import Card from '@/components/commons/Card'
import Text from '@/components/commons/Text'
import UserLine from '@/components/user/UserLine'
import { cn } from '@/lib/cn'
import { timeAgo } from '@/lib/dates'
import { goTo } from '@/lib/navigation'
import { useCatalogue } from '@/store/catalogue'
import { useMe } from '@/store/session'
import SidesSummary from './SidesSummary'
import StatusBadge from './StatusBadge'
import VerdictBadge from './VerdictBadge'
import { sidesFor } from './viewerSides'

/** A trade from the viewer's side. A tap opens it. */
export default function TradeCard({ trade }: { trade: TradeSummary }): ReactElement {
  const { t } = useTranslation()
  const sides = sidesFor(trade, useMe()?.id)
  const { verdict } = appraise(sides, useCatalogue())
  const isOver = trade.status !== 'open' && trade.status !== 'pending'

  return (
    <Card
      testID="trade-card"
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
      className={cn('gap-2', trade.boostedUntil && 'border-cream-line bg-cream', isOver && 'bg-neutral-soft')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <UserLine user={trade.owner} detail={timeAgo(trade.createdAt)} />
        <View className="flex-row gap-1">
          {trade.boostedUntil && <Badge tone="cream" icon="rocket" label={t('trade.boosted')} />}
          {trade.status === 'open' ? <VerdictBadge verdict={verdict} /> : <StatusBadge status={trade.status} />}
        </View>
      </View>
      <SidesSummary sides={sides} />
      {trade.note ? (
        <Text variant="meta" numberOfLines={2}>
          {trade.note}
        </Text>
      ) : null}
    </Card>
  )
}
