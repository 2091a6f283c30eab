import { isEmptyTrade, swapSides, type Side, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import { currentDraft, editDraft } from '@/features/calculator/draft'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/verdictText'
import { SideCard } from '@/features/sides'

export interface SlotPlace {
  side: Side
  /** Undefined for a free slot. */
  line: TradeLine | undefined
}

interface BoardProps {
  trade: PricedTrade
  onPressSlot: (place: SlotPlace) => void
}

function DraftSide({ side, trade: { sides, explanation, reading }, onPressSlot }: BoardProps & { side: Side }): ReactElement {
  const { t } = useTranslation()
  return (
    <SideCard
      title={t(`trade.sides.${side}`)}
      total={totalText(sides, side, explanation, reading)}
      lines={sides[side]}
      valueSet={reading.valueSet}
      onPressSlot={(line) => onPressSlot({ side, line })}
    />
  )
}

/** Both sides, with the button that swaps them on their seam. */
export default function Board(props: BoardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      <DraftSide side="give" {...props} />
      <IconButton
        icon="swap-vertical"
        color="brand"
        label={t('calculator.swap')}
        aria-disabled={isEmptyTrade(props.trade.sides)}
        onPress={() => editDraft(swapSides(currentDraft()))}
        className="border-line bg-surface z-10 -mt-1.5 -mb-7.5 self-center border"
      />
      <DraftSide side="get" {...props} />
    </View>
  )
}
