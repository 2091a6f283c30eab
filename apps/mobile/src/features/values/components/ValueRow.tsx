import { weekChangeOf, type Form, type Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { ChangeArrow, ItemTile, kindText, valueText } from '@/features/items'
import { i18n } from '@/lib/i18n'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

export default function ValueRow({ item, form }: { item: Item; form: Form }): ReactElement {
  const value = item.values[form]
  const change = weekChangeOf(item, form)
  const estimate = <Text variant="caption">{i18n.t('item.estimate')}</Text>
  return (
    <Card
      testID="value-row"
      picture={<ItemTile isFlush item={item} form={form} />}
      onPress={() => goTo('ItemDetail', { itemId: item.id, form })}
      className="flex-row flex-wrap content-center items-center justify-start gap-x-3 gap-y-0 py-1"
    >
      <View className="shrink grow gap-0.5" style={roomForText(96)}>
        <Text variant="heading" className="leading-tight">
          {item.name}
        </Text>
        <Text variant="caption">{kindText(item)}</Text>
      </View>
      <View className="max-w-full items-end">
        <Text variant={value === undefined ? 'meta' : 'figure'} className="leading-tight">
          {valueText(value)}
        </Text>
        {item.estimatedForms.includes(form) && estimate}
        {change ? <ChangeArrow change={change} /> : null}
      </View>
    </Card>
  )
}
