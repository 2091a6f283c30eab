import { appraise, countOf, displayValue, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'

export default function Worth({ lines }: { lines: TradeLine[] }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { give, unlisted } = appraise({ give: lines, get: [] }, catalogue)
  return (
    <View role="status" className="flex-row flex-wrap items-end justify-between gap-x-3">
      <View className="shrink">
        <Text variant="meta">{t('myItems.worth')}</Text>
        <Text testID="worth" variant="figure" className="text-brand text-3xl">
          {displayValue(give)}
        </Text>
      </View>
      <View className="items-end pb-1">
        <Text variant="label">{t('myItems.count', { count: countOf(lines) })}</Text>
        {unlisted.length > 0 && <Text variant="caption">{t('myItems.unlisted', { unlisted: countOf(unlisted) })}</Text>}
      </View>
    </View>
  )
}
