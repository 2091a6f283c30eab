import { petValue, type Form } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { FormControls, ItemTile, kindText, shownItem, useCatalogue, valueText } from '@/features/items'
import { ItemPicker } from '@/features/picker'

interface SpeciesFieldProps {
  /** Empty until one is chosen, and the picker then starts open. */
  itemId: string
  form: Form
  error: string | undefined
  onChange: (itemId: string, form: Form) => void
}

export default function SpeciesField({ itemId, form, error, onChange }: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [isPicking, setIsPicking] = useState(!itemId)
  const item = shownItem(itemId, catalogue)
  return (
    <View className="gap-1">
      {itemId ? (
        <>
          <Card
            accessibilityHint={t('tracker.form.change', { name: item.name })}
            onPress={() => setIsPicking(true)}
            className="flex-row items-center gap-3"
          >
            <ItemTile item={item} form={form} />
            <View className="flex-1">
              <Text variant="heading">{item.name}</Text>
              <Text variant="figure">{valueText(petValue({ itemId, form }, catalogue))}</Text>
              <Text variant="caption">{kindText(item)}</Text>
            </View>
            <Icon name="swap-horizontal-outline" color="brand" />
          </Card>
          <FormControls form={form} onChange={(changed) => onChange(itemId, changed)} />
        </>
      ) : (
        <Button variant="soft" icon="paw-outline" label={t('tracker.form.choose')} onPress={() => setIsPicking(true)} />
      )}
      {error ? (
        <Text role="alert" variant="meta" className="text-lose">
          {error}
        </Text>
      ) : null}
      {isPicking && (
        <ItemPicker
          petsOnly
          title={t('tracker.form.choose')}
          firstForm={form}
          onClose={() => setIsPicking(false)}
          onPick={({ id }, picked) => {
            onChange(id, picked)
            setIsPicking(false)
          }}
        />
      )}
    </View>
  )
}
