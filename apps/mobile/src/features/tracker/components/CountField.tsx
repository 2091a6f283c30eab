import { MAX_PETS_AT_ONCE } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Stepper from '@/components/Stepper'
import Text from '@/components/Text'

export default function CountField({ value, onChange }: { value: number; onChange: (count: number) => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {t('tracker.form.howMany')}
      </Text>
      <Stepper
        label={t('tracker.form.howMany')}
        fewerLabel={t('tracker.form.fewer')}
        moreLabel={t('tracker.form.more')}
        value={value}
        max={MAX_PETS_AT_ONCE}
        onChange={onChange}
      />
    </View>
  )
}
