import type { TradeState, TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { replaceEqualDeep } from '@tanstack/react-query'
import { useWatch } from '@/lib/api/watch'
import { useMe } from '@/lib/session'

/** A trade as it is now, however old the list that it came in. Null once it is hidden from the viewer, or gone. */
export const useLiveTrade = (trade: TradeSummary): TradeSummary | null => {
  const state = useWatch(`card:${trade.id}`)?.news as TradeState | null | undefined
  const isOwnerGone = useWatch(`player:${trade.owner.id}`)?.news === null
  const isMine = useMe()?.id === trade.owner.id
  // The server reports on every card that comes into view, and few have changed.
  if (state !== null && !isOwnerGone) return replaceEqualDeep(trade, { ...trade, ...state })
  return isMine ? { ...trade, status: 'hidden', note: null, boostedUntil: null } : null
}
