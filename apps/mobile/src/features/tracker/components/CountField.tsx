import { MAX_PETS_AT_ONCE } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'

export default function CountField({ value, onChange }: { value: number; onChange: (count: number) => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {t('tracker.form.howMany')}
      </Text>
      <IconButton
        icon="remove"
        label={t('tracker.form.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
        className="bg-tint"
      />
      <Text variant="figure" aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('tracker.form.more')}
        disabled={value >= MAX_PETS_AT_ONCE}
        onPress={() => onChange(value + 1)}
        className="bg-tint"
      />
    </View>
  )
}
