import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import QueryState from '@/components/QueryState'
import { boostsQuery } from '@/features/boosts/api'
import { useIsBoosted } from '@/features/boosts/useIsBoosted'
import BoostInvite from './BoostInvite'
import BoostResults from './BoostResults'
import BoostSheet from './BoostSheet'

/** For the owner of a trade: the way to boost it, or how its boost is doing. */
export default function BoostPanel({ trade, isJustPosted }: { trade: TradeSummary; isJustPosted?: boolean }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isBoosted = useIsBoosted(trade)
  const query = useInfiniteQuery({ ...boostsQuery(trade.id), subscribed: useIsFocused() })
  const latest = query.data?.pages[0]?.boosts[0]

  return (
    <>
      {trade.status === 'open' && !isBoosted && (
        <BoostInvite isProminent={isJustPosted && !latest} isRepeat={Boolean(latest)} onPress={() => setIsSheetOpen(true)} />
      )}
      {latest && <BoostResults boost={latest} />}
      {isBoosted && !query.data && <QueryState query={query} rows={1} />}
      {isSheetOpen && <BoostSheet trade={trade} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
