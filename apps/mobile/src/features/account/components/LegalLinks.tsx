import { openBrowserAsync } from 'expo-web-browser'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { urlOf } from '@/lib/serverUrl'

const PAGES = ['terms', 'privacy', 'parents'] as const

export default function LegalLinks(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Button
          key={page}
          role="link"
          variant="ghost"
          size="sm"
          className="shrink px-1.5"
          label={t(`account.settings.${page}`)}
          onPress={() => openBrowserAsync(urlOf(`/api/legal/${page}`))}
        />
      ))}
    </View>
  )
}
