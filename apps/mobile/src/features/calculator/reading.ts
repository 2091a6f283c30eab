import { tradeUnitsOf, type Catalogue, type TradeUnit, type ValueSet } from '@pet-trade/core'
import { createContext, use } from 'react'
import { useCatalogue } from '@/features/items'
import { useIsPro } from '@/lib/session'
import { createSavedStore } from '@/lib/storage/savedStore'

/** How a trade is read: from which values, and counted in what. */
export interface Reading {
  catalogue: Catalogue
  valueSet: ValueSet
  unit: TradeUnit
}

export const useReadingChoice = createSavedStore<{ unit: TradeUnit; isExternal: boolean }>('calculator-reading', {
  unit: 'points',
  isExternal: false,
})

/** Set where the calculator's parts serve another screen, which knows nothing of its switches. */
export const PlainReading = createContext(false)

/** The player's choice, as far as their plan and the listed values allow it. */
export const useReading = (): Reading => {
  const catalogue = useCatalogue()
  const isPro = useIsPro()
  const { unit, isExternal } = useReadingChoice()
  if (use(PlainReading)) return plainReading(catalogue)
  const valueSet = isPro && isExternal ? 'externalValues' : 'values'
  return { catalogue, valueSet, unit: tradeUnitsOf(catalogue, valueSet).includes(unit) ? unit : 'points' }
}

/** What is shared is read as everyone can read it: in points of our own values. */
export const plainReading = (catalogue: Catalogue): Reading => ({ catalogue, valueSet: 'values', unit: 'points' })
