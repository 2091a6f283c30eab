import { weekChangeOf, type Form, type Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { ChangeArrow, ItemTile, kindText, valueText } from '@/features/items'
import { timeAgo } from '@/lib/dates'
import { roomForText } from '@/lib/roomForText'

export default function ItemHeadline({ item, form }: { item: Item; form: Form }): ReactElement {
  const { t } = useTranslation()
  const change = weekChangeOf(item, form)
  return (
    <View className="flex-row flex-wrap items-center gap-4">
      <ItemTile item={item} form={form} size={96} />
      <View className="shrink grow" style={roomForText(140)}>
        <Text variant="heading">{item.name}</Text>
        <Text variant="meta">{kindText(item)}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text testID="item-value" variant="figure" className="text-3xl">
            {valueText(item.values[form])}
          </Text>
          {change ? <ChangeArrow change={change} /> : null}
          {change ? <Text variant="caption">{t('values.inAWeek')}</Text> : null}
        </View>
        <Text variant="caption">{t('values.updated', { when: timeAgo(item.updatedAt) })}</Text>
      </View>
    </View>
  )
}
