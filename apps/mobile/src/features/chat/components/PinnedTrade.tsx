import { appraisalFor, sidesFor, type Side } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'
import { LineTile, sideText, StatusBadge, TradeVerdict } from '@/features/sides'
import { useLiveTrade } from '@/features/trades'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** The trade under discussion, slim enough to leave room for messages above a keyboard. */
export default function PinnedTrade({ trade: pinned }: { trade: TradeSummary }): ReactElement | null {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const myId = useMe()?.id
  const trade = useLiveTrade(pinned)
  if (!trade) return null
  const sides = sidesFor(trade, myId)

  const sideLine = (side: Side): ReactElement => (
    <Text variant="meta" numberOfLines={1}>
      {`${t(`trade.sides.${side}`)} `}
      <Text variant="label" className="web:whitespace-nowrap">
        {sideText(sides[side], catalogue, trade.status)}
      </Text>
    </Text>
  )

  return (
    <Card
      testID="pinned-trade"
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2"
    >
      <LineTile line={trade.give[0]!} size={44} />
      <View className="min-w-[7rem] flex-1">
        {sideLine('give')}
        {sideLine('get')}
      </View>
      {trade.status === 'open' ? (
        <TradeVerdict trade={trade} verdict={appraisalFor(trade, myId, catalogue).verdict} />
      ) : (
        <StatusBadge status={trade.status} />
      )}
    </Card>
  )
}
