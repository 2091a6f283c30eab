import { formOf, partsOf, VARIANTS, type Form, type FormParts } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Chip from '@/components/Chip'
import ChipGroup from '@/components/ChipGroup'

/** Normal, Neon or Mega, with the Fly and Ride toggles. */
export default function FormControls({ form, onChange }: { form: Form; onChange: (form: Form) => void }): ReactElement {
  const { t } = useTranslation()
  const parts = partsOf(form)
  const change = (changed: Partial<FormParts>): void => onChange(formOf({ ...parts, ...changed }))
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1.5">
      <ChipGroup
        label={t('item.variant')}
        options={VARIANTS}
        value={parts.variant}
        labelOf={(variant) => t(`item.variants.${variant}`)}
        onChange={(variant) => change({ variant })}
        className="max-w-full"
      />
      <View className="flex-row gap-1.5">
        <Chip role="checkbox" label={t('item.fly')} isOn={parts.fly} onPress={() => change({ fly: !parts.fly })} />
        <Chip role="checkbox" label={t('item.ride')} isOn={parts.ride} onPress={() => change({ ride: !parts.ride })} />
      </View>
    </View>
  )
}
