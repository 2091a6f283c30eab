import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useEffect } from 'react'
import { noteView } from './tradeViews'

/** Counts an open of the trade on screen, for its owner's boost results. */
export const useTradeOpened = (trade: TradeSummary | undefined): void => {
  useEffect(() => {
    if (trade) noteView(trade, true)
  }, [trade])
}
