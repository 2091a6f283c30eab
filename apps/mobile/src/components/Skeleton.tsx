import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from './Card'

export default function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} picture={<View className="bg-line size-20" />} className="gap-2">
          <View className="bg-line h-3 w-2/3 rounded-full" />
          <View className="bg-line h-4 w-1/4 rounded-full" />
        </Card>
      ))}
    </View>
  )
}
