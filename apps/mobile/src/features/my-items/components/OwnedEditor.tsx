import { lineOf, MAX_OWNED_QUANTITY } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Sheet from '@/components/Sheet'
import { formedName } from '@/features/items'
import { changeMyItems } from '@/features/my-items/store'
import { FormTable, type OwnedItem } from '@/features/picker'
import { LineAmount } from '@/features/sides'
import { toast } from '@/lib/toasts'

/** Closing it in any way keeps the change, as with a slot. Nothing changes sooner, since a new form may join another stack. */
export default function OwnedEditor({ owned, onClose }: { owned: OwnedItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { item, itemId, pets } = owned
  const [form, setForm] = useState(owned.form)
  const [qty, setQty] = useState(owned.qty)
  const taken = { itemId, form: owned.form, by: -owned.qty, isLocked: false }
  const isLocked = owned.isLocked || undefined

  const save = (): void => {
    if (form !== owned.form) changeMyItems([taken, { itemId, form, by: qty, isLocked }])
    else if (qty !== owned.qty) changeMyItems([{ itemId, form, atLeast: pets.length, by: qty - owned.qty }])
    onClose()
  }

  const remove = (): void => {
    changeMyItems([taken])
    const undo = { label: t('common.undo'), run: () => changeMyItems([{ ...taken, by: owned.qty, isLocked }]) }
    toast.info(t('myItems.removed', { name: formedName(item, owned.form) }), undo)
    onClose()
  }

  return (
    <Sheet
      title={item.name}
      onClose={save}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {pets.length === 0 && (
            <Button variant="danger" icon="trash-outline" label={t('trade.side.remove')} onPress={remove} className="grow" />
          )}
          <Button label={t('common.done')} onPress={save} className="grow-2" />
        </View>
      }
    >
      <LineAmount
        line={lineOf(itemId, form, qty)}
        valueSet="values"
        min={pets.length || 1}
        max={MAX_OWNED_QUANTITY}
        onChange={setQty}
      />
      {pets.length > 0 ? (
        <Notice message={t('myItems.trackedHint')} />
      ) : (
        item.category === 'pet' && <FormTable values={item.values} chosen={form} onChoose={setForm} />
      )}
    </Sheet>
  )
}
