import { weekChangeOf, type Form, type Item } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { ChangeArrow, ItemTile, kindText, valueText } from '@/features/items'
import { i18n } from '@/lib/i18n'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

const NAME_ROOM = roomForText(96)

function ValueRow({ item, form }: { item: Item; form: Form }): ReactElement {
  const value = item.values[form]
  const change = weekChangeOf(item, form)
  return (
    <Card
      testID="value-row"
      onPress={() => goTo('ItemDetail', { itemId: item.id, form })}
      className="flex-row items-center gap-3 py-2.5"
    >
      <ItemTile item={item} form={form} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={NAME_ROOM}>
          <Text variant="heading">{item.name}</Text>
          <Text variant="meta">{kindText(item)}</Text>
        </View>
        <View className="max-w-full items-end">
          <Text variant={value === undefined ? 'meta' : 'figure'}>{valueText(value)}</Text>
          {item.estimatedForms.includes(form) && <Text variant="caption">{i18n.t('item.estimate')}</Text>}
          {change ? <ChangeArrow change={change} /> : null}
        </View>
      </View>
    </Card>
  )
}

export default memo(ValueRow)
