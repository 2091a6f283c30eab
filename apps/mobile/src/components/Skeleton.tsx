import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from './Card'

export default function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3">
          <View className="bg-neutral-soft size-14 rounded-xl" />
          <View className="flex-1 gap-2">
            <View className="bg-neutral-soft h-4 w-2/3 rounded-md" />
            <View className="bg-neutral-soft h-3 w-1/3 rounded-md" />
          </View>
        </Card>
      ))}
    </View>
  )
}
