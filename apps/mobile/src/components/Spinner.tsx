import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { usePalette, type ColorToken } from '@/styles/palette'

/** The system's own. Paper's is a dozen animated views, which a browser renders again on every frame. */
export default function Spinner({ color = 'brand' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation()
  return <ActivityIndicator color={usePalette()[color]} aria-label={t('common.loading')} />
}
