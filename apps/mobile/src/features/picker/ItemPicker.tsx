import type { AddRefusal, Form, Item, TradeLine, ValueSet } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import Sheet from '@/components/Sheet'
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp'
import { toast } from '@/lib/toasts'
import Choices, { type PickerScope } from './Choices'
import { AddedLines } from './ChoiceTile'
import { rememberChoice } from './pickerMemory'

export interface ItemPickerProps extends PickerScope {
  title: string
  /** It may refuse. The picker stays open until its owner unmounts it. */
  onPick: (item: Item, form: Form) => AddRefusal | null | void
  onClose: () => void
  /** False when only the item matters: no form controls and no values. */
  withForm?: boolean
  firstForm?: Form
  valueSet?: ValueSet
  /** What has been added so far, to count on the tiles. */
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
  petsOnly,
  isOwn,
}: ItemPickerProps): ReactElement {
  const { t } = useTranslation()
  // On a small phone, the keyboard and the footer together would leave no room for results.
  const isKeyboardUp = useIsKeyboardUp()

  const pick = (item: Item, form: Form): void => {
    if (isKeyboardUp) Keyboard.dismiss()
    const refusal = onPick(item, form)
    if (refusal) toast.error(t(`trade.refusals.${refusal}`))
    else if (withForm) rememberChoice({ itemId: item.id, form })
  }

  return (
    <Sheet title={title} onClose={onClose} scrolls={false} footer={isKeyboardUp ? null : footer}>
      <AddedLines value={lines}>
        <Choices onPick={pick} valueSet={withForm ? valueSet : null} firstForm={firstForm} petsOnly={petsOnly} isOwn={isOwn} />
      </AddedLines>
    </Sheet>
  )
}
