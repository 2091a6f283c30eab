import { lineValueOf, type TradeLine, type ValueSet } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { Text, View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import { lineText, shownItem, useCatalogue, valueText } from '@/features/items'
import LineTile from '@/features/sides/LineTile'

const MARGIN = 2.5
/** Many pets share a picture, so each slot names its own. */
const NAME_HEIGHT = 16

interface SlotProps {
  line: TradeLine | undefined
  /** Names the first free slot. The other free ones do the same, so screen readers skip them. */
  addLabel: string | undefined
  valueSet: ValueSet
  /** The width that takes the tap. */
  size: number
  onPress: (line: TradeLine | undefined) => void
}

function Slot({ line, addLabel, valueSet, size, onPress }: SlotProps): ReactElement {
  const catalogue = useCatalogue()
  const value = line && lineValueOf(line, catalogue, valueSet)
  const label = line ? `${lineText(line, catalogue)}, ${valueText(value)}` : addLabel

  return (
    <Pressable
      {...(label ? { role: 'button', 'aria-label': label } : { 'aria-hidden': true, tabIndex: -1 })}
      onPress={() => onPress(line)}
      style={{ width: size, height: size + NAME_HEIGHT, padding: MARGIN }}
    >
      {line ? (
        <View className="bg-surface flex-1 justify-between rounded-t-xl rounded-b-lg">
          <LineTile line={line} size={size - 2 * MARGIN} />
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            className="text-ink font-strong px-px text-center text-[10px] leading-[13px]"
          >
            {shownItem(line.itemId, catalogue).name}
          </Text>
        </View>
      ) : addLabel ? (
        <View className="bg-fill flex-1 items-center justify-center rounded-xl">
          <Icon name="add" size={26} color="on-fill" />
        </View>
      ) : (
        <View className="border-tint-strong bg-surface flex-1 rounded-xl border border-dashed" />
      )}
      {line && value === undefined && (
        <View className="bg-warn-soft absolute top-0 left-0 rounded-full">
          <Icon name="help-circle" size={18} color="warn" />
        </View>
      )}
    </Pressable>
  )
}

export default memo(Slot)
