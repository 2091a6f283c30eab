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
import { roomForText } from '@/lib/roomForText'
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
  const isBoosted = Boolean(boostBadge)

  return (
    <Card {...card} className={cn('gap-2', isBoosted && 'border-boost-line bg-boost-soft')}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <UserLine user={trade.owner} detail={timeAgo(trade.createdAt)} />
        {/* Two badges stack beside the name, and share a line when they drop below it. */}
        <View className="shrink grow flex-row flex-wrap justify-end gap-1" style={roomForText(112)}>
          {boostBadge}
          {!isOver && status !== 'open' && <StatusBadge status={status} />}
          {(!isOver || trade.completedTotals) && <TradeVerdict trade={trade} verdict={appraisal.verdict} />}
        </View>
      </View>
      <SidesSummary sides={sidesFor(trade, viewerId)} appraisal={appraisal} finished={isOver ? status : undefined} />
      {trade.note ? (
        <Text variant="meta" numberOfLines={2} className="border-line border-t px-1 pt-2">
          {trade.note}
        </Text>
      ) : null}
    </Card>
  )
}
