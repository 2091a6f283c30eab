export { default as MyOffersList } from './components/MyOffersList'
export { default as TradeCard } from './components/TradeCard'
export { useLiveTrade } from './useLiveTrade'
