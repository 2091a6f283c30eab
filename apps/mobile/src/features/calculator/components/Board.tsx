import { isEmptyTrade, swapSides, type Side, type TradeLine } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import { currentDraft, editDraft, setDraft, useDraft } from '@/features/calculator/draft'
import { usePricedDraft } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/verdictText'
import { SideCard } from '@/features/sides'
import OfferBuilder from './offers/OfferBuilder'

export interface SlotPlace {
  side: Side
  /** Undefined for a free slot. */
  line: TradeLine | undefined
}

interface BoardProps {
  onPressSlot: (place: SlotPlace) => void
}

function DraftSide({ side, onPressSlot }: BoardProps & { side: Side }): ReactElement {
  const { t } = useTranslation()
  const { sides, explanation, reading } = usePricedDraft()
  return (
    <SideCard
      title={t(`trade.sides.${side}`)}
      total={totalText(sides, side, explanation, reading)}
      lines={sides[side]}
      valueSet={reading.valueSet}
      onPressSlot={(line) => onPressSlot({ side, line })}
    >
      {side === 'give' && explanation.noVerdict === 'emptyGive' && (
        <OfferBuilder
          wanted={sides.get}
          reading={reading}
          onChoose={(give) => setDraft({ ...sides, give })}
          className="min-h-13 rounded-xl"
        />
      )}
    </SideCard>
  )
}

/** Both sides, with the button that swaps them on their seam. */
export default function Board({ onPressSlot }: BoardProps): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft(({ sides }) => isEmptyTrade(sides))
  // The cards change places with their lines, so that no picture is loaded again.
  const [keys, setKeys] = useState(['first', 'second'])
  const swap = (): void => {
    setKeys([...keys].reverse())
    editDraft(swapSides(currentDraft()))
  }
  return (
    <View>
      <DraftSide key={keys[0]} side="give" onPressSlot={onPressSlot} />
      <IconButton
        icon="swap-vertical"
        color="brand"
        label={t('calculator.swap')}
        aria-disabled={isEmpty}
        onPress={swap}
        className="border-line bg-surface z-10 -mt-1.5 -mb-7.5 self-center border"
      />
      <DraftSide key={keys[1]} side="get" onPressSlot={onPressSlot} />
    </View>
  )
}
