import { appraise, type Side } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { linesText, useCatalogue } from '@/features/items'
import { LineTile, sidesFor, StatusBadge, VerdictBadge } from '@/features/sides'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** The trade under discussion, slim enough to leave room for messages above a keyboard. */
export default function PinnedTrade({ trade }: { trade: TradeSummary }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const sides = sidesFor(trade, useMe()?.id)

  const sideLine = (side: Side): ReactElement => (
    <Text variant="meta" numberOfLines={1}>
      {`${t(`trade.sides.${side}`)} `}
      <Text variant="label" className="web:whitespace-nowrap">
        {linesText(sides[side], catalogue)}
      </Text>
    </Text>
  )

  return (
    <Card
      testID="pinned-trade"
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
      className="bg-tint flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2"
    >
      <LineTile line={trade.give[0]!} size={44} />
      <View className="min-w-[7rem] flex-1">
        {sideLine('give')}
        {sideLine('get')}
      </View>
      {trade.status === 'open' ? (
        <VerdictBadge verdict={appraise(sides, catalogue).verdict} />
      ) : (
        <StatusBadge status={trade.status} />
      )}
    </Card>
  )
}
