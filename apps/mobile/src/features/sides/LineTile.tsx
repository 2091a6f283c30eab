import { formOf, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import { ItemTile, shownItem, useCatalogue } from '@/features/items'

/** A line's tile, with its quantity in the corner. */
export default function LineTile({ line, size }: { line: TradeLine; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <ItemTile item={shownItem(line.itemId, useCatalogue())} form={formOf(line)} size={size} />
      {line.qty > 1 && (
        <Text
          allowFontScaling={false}
          className="bg-inverse text-on-inverse font-strong absolute -top-1 -right-1 overflow-hidden rounded-full px-1 text-[11px] leading-[16px]"
        >
          {`×${line.qty}`}
        </Text>
      )}
    </View>
  )
}
