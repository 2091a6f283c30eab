import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useIsBoosted } from '@/hooks/useIsBoosted'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/store/session'
import TradeFace from './TradeFace'

/** A trade from the viewer's side. A tap opens it. */
export default function TradeCard({ trade }: { trade: TradeSummary }): ReactElement {
  return (
    <TradeFace
      testID="trade-card"
      trade={trade}
      viewerId={useMe()?.id}
      isBoosted={useIsBoosted(trade)}
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
    />
  )
}
