import type { Form, Item, ValueSet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { formedName, ItemTile, valueText } from '@/features/items'
import AddedCount from './AddedCount'

interface ShelfProps {
  title: string
  choices: { item: Item; form: Form }[]
  valueSet: ValueSet | null
  onPick: (item: Item, form: Form) => void
}

/** A row of one-tap choices that scrolls sideways. */
export default function Shelf({ title, choices, valueSet, onPick }: ShelfProps): ReactElement | null {
  if (choices.length === 0) return null
  return (
    <View role="group" aria-label={title} className="-mx-4 pb-2">
      <Text variant="label" className="text-muted px-4">
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2"
      >
        {choices.map(({ item, form }) => {
          const value = valueSet && valueText(item[valueSet][form])
          return (
            <Pressable
              repeats
              key={`${item.id}:${form}`}
              role="button"
              aria-label={value ? `${formedName(item, form)}, ${value}` : item.name}
              onPress={() => onPick(item, form)}
              className="w-[4.25rem] items-center px-0.5 pt-1.5"
            >
              <View className="relative mb-1.5">
                <ItemTile item={item} form={form} size={52} />
                <AddedCount itemId={item.id} form={form} />
              </View>
              {value && (
                <Text variant="figure" className="text-xs">
                  {value}
                </Text>
              )}
              <Text variant="caption" numberOfLines={2} className="text-ink text-center">
                {item.name}
              </Text>
            </Pressable>
          )
        })}
      </ScrollView>
    </View>
  )
}
