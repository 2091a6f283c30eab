import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import { BoostedBadge, useIsBoosted } from '@/features/boosts'
import { TradeFace } from '@/features/sides'
import { useLiveTrade } from '@/features/trades/useLiveTrade'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** A trade from the viewer's side, which keeps itself up to date in its place. A tap opens it. */
export default function TradeCard({ trade: listed }: { trade: TradeSummary }): ReactElement {
  const { t } = useTranslation()
  const viewerId = useMe()?.id
  const trade = useLiveTrade(listed)
  const isBoosted = useIsBoosted(trade ?? listed)
  if (!trade) return <Notice tone="neutral" icon="eye-off-outline" message={t('trades.detail.gone')} />
  return (
    <TradeFace
      testID="trade-card"
      trade={trade}
      viewerId={viewerId}
      boostBadge={isBoosted && <BoostedBadge />}
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
    />
  )
}
