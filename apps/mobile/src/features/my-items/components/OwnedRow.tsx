import { lineOf, lineValueOf } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { formedName, ItemTile, lineText, useCatalogue, valueText } from '@/features/items'
import { changeMyItems } from '@/features/my-items/store'
import type { OwnedItem } from '@/features/picker'

export default function OwnedRow({ owned, onOpen }: { owned: OwnedItem; onOpen: (owned: OwnedItem) => void }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { item, itemId, form, qty, isLocked, pets, nickname } = owned
  const line = lineOf(itemId, form, qty)
  const value = lineValueOf(line, catalogue)
  const notes = [value && qty > 1 && t('myItems.each', { value: valueText(value / qty) }), nickname]

  return (
    <Card className="flex-row items-center overflow-hidden p-0 pr-1">
      <Pressable onPress={() => onOpen(owned)} className="flex-1 flex-row gap-3">
        <ItemTile isFlush item={item} form={form} size={68} />
        <View className="flex-1 justify-center py-1.5">
          <View className="flex-row flex-wrap gap-1">
            {isLocked && <Badge tone="brand" label={t('picker.locked')} />}
            {pets.length > 0 && <Badge label={t(pets.some(({ isHeld }) => isHeld) ? 'myItems.held' : 'myItems.tracked')} />}
          </View>
          <Text variant="label">{lineText(line, catalogue)}</Text>
          <Text variant="caption" numberOfLines={2}>
            <Text variant="figure">{`${valueText(value)}  `}</Text>
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Pressable>
      <IconButton
        role="checkbox"
        aria-checked={isLocked}
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        color={isLocked ? 'brand' : 'subtle'}
        label={t('myItems.lockOne', { name: formedName(item, form) })}
        onPress={() => changeMyItems([{ itemId, form, isLocked: !isLocked }])}
      />
    </Card>
  )
}
