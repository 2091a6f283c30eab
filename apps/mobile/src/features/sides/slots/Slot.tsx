import { lineValueOf, type TradeLine, type ValueSet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { lineText, shownItem, useCatalogue, valueText } from '@/features/items'
import LineTile from '@/features/sides/LineTile'

const LONG_WORD = /\s*([^\s-]{9,})\s*/

/** A word that may be wider than its slot gets a line of its own, and ends in "…" rather than break in the middle. */
function SlotName({ name }: { name: string }): ReactElement {
  const parts = name.split(LONG_WORD).filter(Boolean)
  return (
    <View className="max-w-full">
      {parts.map((part, at) => (
        <Text
          key={at}
          numberOfLines={LONG_WORD.test(part) ? 1 : undefined}
          maxFontSizeMultiplier={1.2}
          className="text-center text-[12px] leading-[14px] tracking-tight"
        >
          {part}
        </Text>
      ))}
    </View>
  )
}

interface SlotProps {
  line: TradeLine
  valueSet: ValueSet
  onPress: (line: TradeLine) => void
}

export default function Slot({ line, valueSet, onPress }: SlotProps): ReactElement {
  const catalogue = useCatalogue()
  const value = lineValueOf(line, catalogue, valueSet)
  return (
    <Pressable
      aria-label={`${lineText(line, catalogue)}, ${valueText(value)}`}
      onPress={() => onPress(line)}
      className="w-1/5 items-center pt-1 pb-1.5"
    >
      <LineTile line={line} size={52}>
        <SlotName name={shownItem(line.itemId, catalogue).name} />
      </LineTile>
      {value === undefined && (
        <View className="bg-warn-soft absolute top-0 left-1/2 -ml-8 rounded-full">
          <Icon name="help-circle" size={18} color="warn" />
        </View>
      )}
    </Pressable>
  )
}
