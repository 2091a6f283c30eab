import { appraise } from '@pet-trade/core'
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
import StatusBadge from './StatusBadge'
import VerdictBadge from './VerdictBadge'
import { sidesFor } from './viewerSides'

interface TradeFaceProps {
  trade: TradeSummary
  /** Undefined for any visitor. */
  viewerId: string | undefined
  /** Marks the card as boosted. */
  boostBadge?: ReactNode
  testID: string
  onPress?: () => void
}

/** A trade's card as a given viewer sees it: the feed's cards, and the preview of a boost. */
export default function TradeFace({ trade, viewerId, boostBadge, ...card }: TradeFaceProps): ReactElement {
  const timeAgo = useTimeAgo()
  const sides = sidesFor(trade, viewerId)
  const { verdict } = appraise(sides, useCatalogue())
  const isBoosted = Boolean(boostBadge)
  const isOver = trade.status !== 'open' && trade.status !== 'pending'

  return (
    <Card {...card} className={cn('gap-2', isBoosted && 'border-boost-line bg-boost-soft', isOver && 'bg-sunken')}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <UserLine user={trade.owner} detail={timeAgo(trade.createdAt)} />
        {/* Two badges stack beside the name, and share a line when they drop below it. */}
        <View className="shrink grow flex-row flex-wrap justify-end gap-1" style={isBoosted && roomForText(88)}>
          {boostBadge}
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
