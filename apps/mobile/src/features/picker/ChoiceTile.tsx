import { formOf, stacksOf, type Form, type Item, type TradeLine } from '@pet-trade/core'
import { createContext, use, type ReactElement } from 'react'
import { Text } from 'react-native'
import { ItemTile } from '@/features/items'

/** What has been added. As a context, an add redraws the counts and not the list. */
export const AddedLines = createContext<TradeLine[] | undefined>(undefined)

function Count({ item, form }: { item: Item; form: Form }): ReactElement | null {
  const [added] = stacksOf(use(AddedLines)?.filter((line) => line.itemId === item.id && formOf(line) === form) ?? [])
  if (!added) return null
  return (
    <Text
      allowFontScaling={false}
      className="bg-fill text-on-fill font-strong absolute -top-1 -left-1.5 min-w-5 overflow-hidden rounded-full px-1 text-center text-[12px] leading-[20px]"
    >
      {added.qty}
    </Text>
  )
}

/** An item's tile, with how many have been added on its corner. */
export default function ChoiceTile({ item, form, size }: { item: Item; form: Form; size: number }): ReactElement {
  return (
    <ItemTile item={item} form={form} size={size}>
      <Count item={item} form={form} />
    </ItemTile>
  )
}
