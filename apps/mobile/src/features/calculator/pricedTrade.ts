import { explainTrade, type TradeExplanation, type TradeSides } from '@pet-trade/core'
import { useDraft } from './draft'
import { useReading, type Reading } from './reading'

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

export const usePricedDraft = (): PricedTrade => priceTrade(useDraft().sides, useReading())
