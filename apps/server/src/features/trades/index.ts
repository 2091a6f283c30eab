export { notifyAbout, publishTrade } from './news'
export { tradesFeature } from './routes'
export { lockTrade, setTradeStatus } from './status'
export { findTradeSummaries, tradeSummaryColumns, tradeSummaryOf, type TradeSummaryRow } from './summaries'
