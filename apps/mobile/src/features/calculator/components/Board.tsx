import { SIDES, type Side, type TradeLine } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/verdictText'
import { SideCard } from '@/features/sides'
import { useStableCallback } from '@/lib/hooks/useStableCallback'

export interface SlotPlace {
  side: Side
  /** Undefined for a free slot. */
  line: TradeLine | undefined
}

interface BoardProps {
  trade: PricedTrade
  onPressSlot: (place: SlotPlace) => void
}

function Column({ side, trade: { sides, explanation, reading }, onPressSlot }: BoardProps & { side: Side }): ReactElement {
  const { t } = useTranslation()
  const press = useStableCallback((line: TradeLine | undefined) => onPressSlot({ side, line }))
  return (
    <View className="flex-1">
      <SideCard
        isSquare
        title={t(`trade.sides.${side}`)}
        total={totalText(sides, side, explanation, reading)}
        lines={sides[side]}
        valueSet={reading.valueSet}
        onPressSlot={press}
      />
    </View>
  )
}

/** Both grids, side by side. */
function Board(props: BoardProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {SIDES.map((side) => (
        <Column key={side} side={side} {...props} />
      ))}
    </View>
  )
}

export default memo(Board)
