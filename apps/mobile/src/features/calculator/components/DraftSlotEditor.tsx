import { moveLine, otherSide, type Side, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SlotEditor from '@/components/trade/side/SlotEditor'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { editDraft } from '@/store/draft'
import { toast } from '@/store/toasts'
import RunningVerdict from './verdict/RunningVerdict'

interface DraftSlotEditorProps {
  trade: PricedTrade
  side: Side
  line: TradeLine
  onClose: () => void
}

export default function DraftSlotEditor({ trade, side, line, onClose }: DraftSlotEditorProps): ReactElement {
  const { t } = useTranslation()
  const { sides, reading } = trade

  const move = (moved: TradeLine): void => {
    const after = moveLine(sides, side, moved)
    if (typeof after === 'string')
      return toast.error(t(after === 'sideFull' ? 'calculator.side.otherFull' : 'trade.refusals.stackFull'))
    editDraft(after)
    onClose()
  }

  return (
    <SlotEditor
      lines={sides[side]}
      opened={line}
      valueSet={reading.valueSet}
      onChange={(lines) => editDraft({ ...sides, [side]: lines })}
      onClose={onClose}
      move={{ label: t('calculator.side.moveTo', { side: t(`trade.sides.${otherSide(side)}`) }), run: move }}
      summary={<RunningVerdict trade={trade} />}
    />
  )
}
