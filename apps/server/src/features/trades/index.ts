export { tradesFeature } from './routes'
export { lockTrade, setTradeStatus } from './status'
export { reopenStrandedTrades, tradesAwaiting } from './stranded'
export { findTradeSummaries, tradeSummaryColumns, tradeSummaryOf, type TradeSummaryRow } from './summaries'
