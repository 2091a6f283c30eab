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
  CreateTrade: { path: 'post', load: () => require('./CreateTradeScreen').default },
  TradeDetail: { path: 'trades/:tradeId', load: () => require('./TradeDetailScreen').default },
  MakeOffer: { path: 'trades/:tradeId/offer', load: () => require('./MakeOfferScreen').default },
  SavedTrades: { path: 'saved', load: () => require('./SavedTradesScreen').default },
}
