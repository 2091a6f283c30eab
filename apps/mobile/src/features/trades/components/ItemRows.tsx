import { lineValueOf, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Text from '@/components/Text'
import { lineText, useCatalogue, valueText } from '@/features/items'
import { LineTile } from '@/features/sides'

/** Each line with its picture, whole name and today's value. */
export default function ItemRows({ lines, hasValues = true }: { lines: TradeLine[]; hasValues?: boolean }): ReactElement {
  const catalogue = useCatalogue()
  return (
    <View className="gap-3">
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
