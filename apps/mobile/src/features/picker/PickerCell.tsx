import type { Form, Item, ValueSet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { formedName, valueText } from '@/features/items'
import ChoiceTile from './ChoiceTile'
import type { OwnedItem } from './ownedItems'

export interface Picking {
  /** Null when only the item matters: no value and no forms. */
  valueSet: ValueSet | null
  onPick: (item: Item, form: Form) => void
}

export interface ShownChoice {
  item: Item
  form: Form
  owned?: OwnedItem
}

/** A choice in the grid or on a shelf. */
export default function PickerCell({ item, form, owned, valueSet, onPick }: ShownChoice & Picking): ReactElement {
  return (
    <Pressable repeats onPress={() => onPick(item, form)} className="items-center px-0.5 pt-1">
      <ChoiceTile item={item} form={form} size={56} />
      <Text variant="caption" numberOfLines={3} className="text-ink mt-1.5 max-w-full text-center leading-[0.875rem]">
        {formedName(item, form)}
      </Text>
      {valueSet && (
        <Text variant="figure" className="text-sm">
          {valueText(item[valueSet][form])}
        </Text>
      )}
      {owned && <OwnedNote {...owned} />}
    </Pressable>
  )
}

function OwnedNote({ isLocked, nickname, qty }: OwnedItem): ReactElement {
  const { t } = useTranslation()
  return (
    <Text variant="caption" numberOfLines={1} className={isLocked ? 'text-lose' : 'max-w-full'}>
      {isLocked ? t('picker.locked') : (nickname ?? t('picker.have', { qty }))}
    </Text>
  )
}
