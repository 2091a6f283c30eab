import { MAX_LINES, type TradeLine, type ValueSet } from '@pet-trade/core'
import { memo, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import Slot from './Slot'

const SMALLEST_SLOT = 44
const LARGEST_SLOT = 84
/** From this width, a card that has its row to itself sets five slots in a line. */
const WIDE = 270
/** A longer total is set smaller, to stay on the title's line. */
const LONG_TOTAL = { narrow: 5, wide: 7 }
const NARROW = 150

interface SideCardProps {
  title: string
  total: string
  lines: TradeLine[]
  valueSet?: ValueSet
  /** Three by three at any width, as the game's trade window is. */
  isSquare?: boolean
  /** Undefined for a free slot. */
  onPressSlot: (line: TradeLine | undefined) => void
}

/** Measures the card's width. It stands beside the slots, so that a change to them leaves it alone. */
const Ruler = memo(function Ruler({ onWidth }: { onWidth: (width: number) => void }): ReactElement {
  return <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)} className="w-full" />
})

/** A side's title, total and nine slots. */
function SideCard({ title, total, lines, valueSet = 'values', isSquare, onPressSlot }: SideCardProps): ReactElement {
  const { t } = useTranslation()
  const [width, setWidth] = useState(3 * SMALLEST_SLOT)
  const addLabel = useMemo(() => t('trade.side.add', { side: title }), [t, title])
  const columns = width >= WIDE && !isSquare ? 5 : 3
  const size = Math.min(Math.floor(width / columns), LARGEST_SLOT)

  return (
    <View role="group" aria-label={title} className="bg-tint shrink grow rounded-2xl p-1">
      <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-1.5 px-1.5">
        <Text variant="label">{title}</Text>
        <Text
          variant="figure"
          className={cn('shrink', total.length > LONG_TOTAL[width < NARROW ? 'narrow' : 'wide'] && 'text-sm')}
        >
          {total}
        </Text>
      </View>
      <View className="items-center">
        <Ruler onWidth={setWidth} />
        <View className="max-w-full flex-row flex-wrap" style={{ width: size * columns }}>
          {Array.from({ length: MAX_LINES }, (_, at) => (
            <Slot
              key={at}
              line={lines[at]}
              addLabel={at === lines.length ? addLabel : undefined}
              valueSet={valueSet}
              size={size}
              onPress={onPressSlot}
            />
          ))}
        </View>
      </View>
      {lines.length === MAX_LINES && (
        <Text variant="caption" className="px-1.5 py-0.5 text-center">
          {t('trade.side.full', { max: MAX_LINES })}
        </Text>
      )}
    </View>
  )
}

export default memo(SideCard)
