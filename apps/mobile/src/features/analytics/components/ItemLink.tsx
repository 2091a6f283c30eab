import type { Form } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { formedName, ItemTile, shownItem, useCatalogue } from '@/features/items'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

interface ItemLinkProps {
  itemId: string
  form?: Form
  hint?: string
  /** Drawn as a bar under the name. */
  share?: number
  children: ReactNode
}

export default function ItemLink({ itemId, form, hint, share, children }: ItemLinkProps): ReactElement {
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
          <Text variant="label">{formedName(item, form ?? 'NP')}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
          {share ? <ProgressBar share={share} color="brand-soft" className="mt-1 h-1.5" /> : null}
        </View>
        {children}
      </View>
    </Pressable>
  )
}
