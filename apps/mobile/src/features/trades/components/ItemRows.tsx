import { lineValueOf, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import Text from '@/components/commons/Text'
import { lineText, valueText } from '@/components/item/itemText'
import LineTile from '@/components/trade/LineTile'
import { View } from '@/lib/platform/elements'
import { useCatalogue } from '@/store/catalogue'

/** Each line with its picture, whole name and today's value. */
export default function ItemRows({ lines, hasValues = true }: { lines: TradeLine[]; hasValues?: boolean }): ReactElement {
  const catalogue = useCatalogue()
  return (
    <View className="gap-2">
      {lines.map((line, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <LineTile line={line} size={44} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text className="shrink">{lineText(line, catalogue)}</Text>
            {hasValues && <Text variant="meta">{valueText(lineValueOf(line, catalogue))}</Text>}
          </View>
        </View>
      ))}
    </View>
  )
}
