import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { BoostedBadge, useIsBoosted } from '@/features/boosts'
import { TradeFace } from '@/features/sides'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** A trade from the viewer's side. A tap opens it. */
export default function TradeCard({ trade }: { trade: TradeSummary }): ReactElement {
  return (
    <TradeFace
      testID="trade-card"
      trade={trade}
      viewerId={useMe()?.id}
      boostBadge={useIsBoosted(trade) && <BoostedBadge />}
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
    />
  )
}
