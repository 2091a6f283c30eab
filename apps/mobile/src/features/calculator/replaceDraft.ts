import { isEmptyTrade, type TradeSides } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'
import { currentDraft, editDraft, setDraft } from './draft'

/** Puts another trade in the calculator, and offers the one that was there back. */
export const replaceDraft = (sides: TradeSides): void => {
  const before = currentDraft()
  setDraft(sides)
  if (isEmptyTrade(before) || currentDraft() === before) return
  const undo = { label: i18n.t('common.undo'), run: () => editDraft(before) }
  toast.info(i18n.t(isEmptyTrade(sides) ? 'calculator.cleared' : 'calculator.replaced'), undo)
}
