import { SIDES, type Side, type TradeLine } from '@pet-trade/core'
import { memo, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import SideCard from '@/components/trade/side/SideCard'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/wording'

export interface SlotPlace {
  side: Side
  /** Undefined for a free slot. */
  line: TradeLine | undefined
}

/** Both grids, side by side. */
function Board({ trade, onPressSlot }: { trade: PricedTrade; onPressSlot: (place: SlotPlace) => void }): ReactElement {
  const { t } = useTranslation()
  const { sides, explanation, reading } = trade
  const presses = useMemo(() => SIDES.map((side) => (line?: TradeLine) => onPressSlot({ side, line })), [onPressSlot])

  return (
    <View className="flex-row gap-2">
      {SIDES.map((side, at) => (
        <View key={side} className="flex-1">
          <SideCard
            isSquare
            title={t(`trade.sides.${side}`)}
            total={totalText(sides, side, explanation, reading)}
            lines={sides[side]}
            valueSet={reading.valueSet}
            onPressSlot={presses[at]!}
          />
        </View>
      ))}
    </View>
  )
}

export default memo(Board)
