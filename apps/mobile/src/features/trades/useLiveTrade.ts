import type { TradeState, TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useWatch } from '@/lib/api/watch'
import { useMe } from '@/lib/session'

/** A trade as it is now, however old the list that it came in. Null once it is hidden from the viewer, or gone. */
export const useLiveTrade = (trade: TradeSummary): TradeSummary | null => {
  const state = useWatch(`card:${trade.id}`)?.news as TradeState | null | undefined
  const isOwnerGone = useWatch(`player:${trade.owner.id}`)?.news === null
  const isMine = useMe()?.id === trade.owner.id
  if (state !== null && !isOwnerGone) return { ...trade, ...state }
  return isMine ? { ...trade, status: 'hidden', note: null, boostedUntil: null } : null
}
