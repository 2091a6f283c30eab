import { explainTrade, type TradeExplanation, type TradeSides } from '@pet-trade/core'
import type { Reading } from './reading'

export interface PricedTrade {
  sides: TradeSides
  reading: Reading
  explanation: TradeExplanation
}

export const priceTrade = (sides: TradeSides, reading: Reading): PricedTrade => ({
  sides,
  reading,
  explanation: explainTrade(sides, reading.catalogue, reading.valueSet),
})
