import { moveLine, otherSide, type Side, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { currentDraft, editDraft } from '@/features/calculator/draft'
import { usePricedDraft } from '@/features/calculator/pricedTrade'
import { SlotEditor } from '@/features/sides'
import { toast } from '@/lib/toasts'
import RunningVerdict from './verdict/RunningVerdict'

interface DraftSlotEditorProps {
  side: Side
  line: TradeLine
  onClose: () => void
}

export default function DraftSlotEditor({ side, line, onClose }: DraftSlotEditorProps): ReactElement {
  const { t } = useTranslation()
  const trade = usePricedDraft()

  const move = (slot: number): void => {
    const after = moveLine(currentDraft(), side, slot)
    if (after === 'sideFull') return toast.error(t('trade.side.otherFull'))
    editDraft(after)
    onClose()
  }

  return (
    <SlotEditor
      lines={trade.sides[side]}
      opened={line}
      valueSet={trade.reading.valueSet}
      onEdit={(edit) => editDraft({ ...currentDraft(), [side]: edit(currentDraft()[side]) })}
      onClose={onClose}
      move={{ label: t('trade.side.moveTo', { side: t(`trade.sides.${otherSide(side)}`) }), run: move }}
      summary={<RunningVerdict trade={trade} />}
    />
  )
}
