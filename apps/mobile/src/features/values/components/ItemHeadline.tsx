import { weekChangeOf, type Form, type Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { ChangeArrow, formedName, ItemTile, kindText, valueText } from '@/features/items'
import { useTimeAgo } from '@/lib/dates'
import { roomForText } from '@/lib/roomForText'

export default function ItemHeadline({ item, form }: { item: Item; form: Form }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const change = weekChangeOf(item, form)
  return (
    <Card className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      <ItemTile item={item} form={form} size={96} />
      <View className="shrink grow" style={roomForText(140)}>
        <View className="flex-row flex-wrap gap-1 pb-1">
          <Badge tone="brand" label={kindText(item)} />
          {item.demand && <Badge label={t('values.demand', { level: t(`item.demands.${item.demand}`) })} />}
        </View>
        <Text variant="heading">{formedName(item, form)}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text testID="item-value" variant="figure" className="max-w-full text-3xl">
            {valueText(item.values[form])}
          </Text>
          {change ? (
            <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
              <ChangeArrow change={change} />
              <Text variant="caption">{t('values.inAWeek')}</Text>
            </View>
          ) : null}
        </View>
        <Text variant="caption">{t('values.updated', { when: timeAgo(item.updatedAt) })}</Text>
      </View>
    </Card>
  )
}
