import { formOf, type TradeLine } from '@pet-trade/core'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'
import { ItemTile, shownItem, useCatalogue } from '@/features/items'

/** A line's tile, with its quantity in the corner. A caption under it is read between the two: "FR Owl ×2". */
export default function LineTile({
  line,
  size,
  children,
}: {
  line: TradeLine
  size: number
  children?: ReactNode
}): ReactElement {
  return (
    <View aria-hidden className="max-w-full items-center gap-1.5">
      <ItemTile item={shownItem(line.itemId, useCatalogue())} form={formOf(line)} size={size} />
      {children}
      {line.qty > 1 && (
        <View className="absolute -top-1 items-end" style={{ width: size + 8 }}>
          <Text
            allowFontScaling={false}
            className="bg-inverse text-on-inverse font-strong overflow-hidden rounded-full px-1 text-[11px] leading-[16px]"
          >
            {`×${line.qty}`}
          </Text>
        </View>
      )}
    </View>
  )
}
