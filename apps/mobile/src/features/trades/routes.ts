import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    CreateTrade: { from?: 'calculator' } | undefined
    TradeDetail: { tradeId: string; just?: 'posted' }
    MakeOffer: { tradeId: string }
    SavedTrades: undefined
  }
}

export const tradesRoutes: ScreenRoutes = {
  CreateTrade: 'post',
  TradeDetail: 'trades/:tradeId',
  MakeOffer: 'trades/:tradeId/offer',
  SavedTrades: 'saved',
}
