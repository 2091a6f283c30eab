import { addLine, encodeTrade, hasBothSides, type AddRefusal, type Side, type TradeLine, type TradeSides } from '@pet-trade/core'
import { createStore } from 'zustand'
import { createSavedStore } from '@/lib/storage/savedStore'
import { hideToast, useToast } from '@/lib/toasts'
import { rememberCheck } from './checks'

const MAX_UNDOS = 30

export const NO_SIDES: TradeSides = { give: [], get: [] }

interface Draft {
  sides: TradeSides
  /** What it was before each change, the latest last. */
  past: TradeSides[]
  /** The pets of the last typed trade, if its words gave an age, which lines do not keep. */
  agedIds: string[]
}

export const useDraft = createSavedStore<Draft>('draft', { sides: NO_SIDES, past: [], agedIds: [] })

/** True from when another trade is put in the calculator until its verdict has been brought into view. */
export const isDraftUnseen = createStore(() => false)

export const currentDraft = (): TradeSides => useDraft.getState().sides

/** Changes the trade that is being checked. It can be undone. */
export const editDraft = (sides: TradeSides): void => {
  const { sides: before, past } = useDraft.getState()
  if (encodeTrade(sides) === encodeTrade(before)) return
  if (!hasBothSides(sides)) rememberCheck(before)
  // An earlier Undo would now read as the way to take this change back.
  if (useToast.getState().current?.action) hideToast()
  useDraft.setState({ sides, past: [...past, before].slice(-MAX_UNDOS) })
}

/** Puts another trade in the calculator. It can be undone, and both trades are kept among the recent checks. */
export const setDraft = ({ give, get }: TradeSides): void => {
  rememberCheck(currentDraft())
  rememberCheck({ give, get })
  editDraft({ give, get })
  isDraftUnseen.setState(true)
}

export const addToDraft = (side: Side, line: TradeLine): AddRefusal | null => {
  const lines = addLine(currentDraft()[side], line)
  if (typeof lines === 'string') return lines
  editDraft({ ...currentDraft(), [side]: lines })
  return null
}

export const undoDraft = (): void =>
  useDraft.setState(({ sides, past }) => ({ sides: past.at(-1) ?? sides, past: past.slice(0, -1) }))
