import type { TradeStatus } from '@pet-trade/core'
import type { TradeRow } from '#server/db/schema/trades'

declare module '#server/plumbing/events' {
  interface Events {
    /** The trades are locked, and given as they were before. */
    tradeStatusChanged: { changed: TradeRow[]; status: TradeStatus }
  }
}
