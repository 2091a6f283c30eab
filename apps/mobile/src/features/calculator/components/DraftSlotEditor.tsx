import { moveLine, otherSide, type Side, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { editDraft } from '@/features/calculator/draft'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { SlotEditor } from '@/features/sides'
import { toast } from '@/lib/toasts'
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

  const move = (slot: number): void => {
    const after = moveLine(sides, side, slot)
    if (after === 'sideFull') return toast.error(t('trade.side.otherFull'))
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
      move={{ label: t('trade.side.moveTo', { side: t(`trade.sides.${otherSide(side)}`) }), run: move }}
      summary={<RunningVerdict trade={trade} />}
    />
  )
}
