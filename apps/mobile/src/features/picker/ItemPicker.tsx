import { addLine, lineOf, type Form, type Item, type TradeLine, type ValueSet } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import Sheet from '@/components/Sheet'
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp'
import { useStableCallback } from '@/lib/hooks/useStableCallback'
import { toast } from '@/lib/toasts'
import { AddedLines } from './AddedCount'
import Choices from './Choices'
import { rememberChoice } from './pickerMemory'

export interface ItemPickerProps {
  title: string
  /** The picker stays open until its owner unmounts it. */
  onPick: (item: Item, form: Form) => void
  onClose: () => void
  petsOnly?: boolean
  /** False when only the item matters: no form controls and no values. */
  withForm?: boolean
  firstForm?: Form
  valueSet?: ValueSet
  /** The player is picking what they would give, so their tracked pets are offered. */
  isOwn?: boolean
  /** The side that is being filled. The picker counts what it holds, and refuses what does not fit with the reason. */
  lines?: TradeLine[]
  footer?: ReactNode
}

export default function ItemPicker({
  title,
  onPick,
  onClose,
  withForm = true,
  firstForm = 'FR',
  valueSet = 'values',
  lines,
  footer,
  ...scope
}: ItemPickerProps): ReactElement {
  const { t } = useTranslation()
  // On a small phone, the keyboard and the footer together would leave no room for results.
  const isKeyboardUp = useIsKeyboardUp()

  const pick = useStableCallback((item: Item, form: Form): void => {
    if (isKeyboardUp) Keyboard.dismiss()
    const added = lines && addLine(lines, lineOf(item.id, form))
    if (typeof added === 'string') return toast.error(t(`trade.refusals.${added}`))
    if (withForm) rememberChoice({ itemId: item.id, form })
    onPick(item, form)
  })

  return (
    <Sheet title={title} onClose={onClose} scrolls={false} footer={isKeyboardUp ? null : footer}>
      <AddedLines value={lines}>
        <Choices onPick={pick} valueSet={withForm ? valueSet : null} firstForm={firstForm} {...scope} />
      </AddedLines>
    </Sheet>
  )
}
