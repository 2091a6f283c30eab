export { default as MarketMovement } from './components/MarketMovement'
