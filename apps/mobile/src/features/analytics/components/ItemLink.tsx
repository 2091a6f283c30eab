import type { Form } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { formedName, ItemTile, shownItem, useCatalogue } from '@/features/items'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

interface ItemLinkProps {
  itemId: string
  form?: Form
  hint?: string
  children: ReactNode
}

export default function ItemLink({ itemId, form, hint, children }: ItemLinkProps): ReactElement {
  const item = shownItem(itemId, useCatalogue())
  return (
    <Pressable
      role="button"
      onPress={() => goTo('ItemDetail', { itemId, form })}
      className="min-h-11 flex-row items-center gap-3"
    >
      <ItemTile item={item} form={form} size={44} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink grow" style={roomForText(96)}>
          <Text>{formedName(item, form ?? 'NP')}</Text>
          {hint ? <Text variant="meta">{hint}</Text> : null}
        </View>
        {children}
      </View>
    </Pressable>
  )
}
