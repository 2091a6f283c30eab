import { addLine, type AddRefusal, type Side, type TradeLine, type TradeSides } from '@pet-trade/core'
import { createSavedStore } from '@/lib/storage/savedStore'

// PENDING: calculator
/** The trade in the calculator. */
export const useDraft = createSavedStore<{ sides: TradeSides }>('draft', { sides: { give: [], get: [] } })

export const setDraft = (sides: TradeSides): void => useDraft.setState({ sides })

export const addToDraft = (side: Side, line: TradeLine): AddRefusal | null => {
  const { sides } = useDraft.getState()
  const lines = addLine(sides[side], line)
  if (typeof lines === 'string') return lines
  setDraft({ ...sides, [side]: lines })
  return null
}
