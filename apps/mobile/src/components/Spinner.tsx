import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { usePalette, type ColorToken } from '@/styles/palette'

export default function Spinner({ color = 'brand' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation()
  return <ActivityIndicator size={20} color={usePalette()[color]} aria-label={t('common.loading')} />
}
