import type { TradeStatus } from '@pet-trade/core'

declare module '#server/plumbing/events' {
  interface Events {
    tradeStatusChanged: { tradeId: string; status: TradeStatus; at: Date }
  }
}
