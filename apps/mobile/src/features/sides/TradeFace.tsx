import { appraisalFor, isUnderWay, sidesFor } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'
import { UserLine } from '@/features/players'
import { cn } from '@/lib/cn'
import { useTimeAgo } from '@/lib/dates'
import SidesSummary from './SidesSummary'
import StatusBadge, { type Status } from './StatusBadge'
import TradeVerdict from './TradeVerdict'

interface TradeFaceProps {
  trade: TradeSummary
  /** Undefined for any visitor. */
  viewerId: string | undefined
  /** Shown in place of the trade's own. */
  status?: Status
  /** Marks the card as boosted. */
  boostBadge?: ReactNode
  testID: string
  onPress?: () => void
}

/** A trade's card as a given viewer sees it. */
export default function TradeFace({ trade, viewerId, status: given, boostBadge, ...card }: TradeFaceProps): ReactElement {
  const timeAgo = useTimeAgo()
  const appraisal = appraisalFor(trade, viewerId, useCatalogue())
  const status = given ?? trade.status
  const isOver = !isUnderWay(trade.status)

  return (
    <Card {...card} className={cn('gap-2', boostBadge && 'border-boost-line bg-boost-soft')}>
      <View className="flex-row flex-wrap items-center gap-1">
        {(!isOver || trade.completedTotals) && <TradeVerdict trade={trade} verdict={appraisal.verdict} />}
        {!isOver && status !== 'open' && <StatusBadge status={status} />}
        {boostBadge}
        <Text variant="caption" className="ml-auto">
          {timeAgo(trade.createdAt)}
        </Text>
      </View>
      <SidesSummary sides={sidesFor(trade, viewerId)} appraisal={appraisal} finished={isOver ? status : undefined} />
      <View className={cn('gap-1 border-t pt-2', boostBadge ? 'border-boost-line' : 'border-line')}>
        <UserLine user={trade.owner} isSmall />
        {trade.note ? (
          <Text variant="meta" numberOfLines={2}>
            {trade.note}
          </Text>
        ) : null}
      </View>
    </Card>
  )
}
