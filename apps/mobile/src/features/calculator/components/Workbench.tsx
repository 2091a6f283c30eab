import { useCallback, useState, type ReactElement } from 'react'
import { useDraft } from '@/features/calculator/draft'
import { usePricedTrade } from '@/features/calculator/pricedTrade'
import { useReading } from '@/features/calculator/reading'
import { useVerdictFeedback } from '@/features/calculator/useVerdictFeedback'
import type { SlotPlace } from './Board'
import DraftPicker from './DraftPicker'
import DraftSlotEditor from './DraftSlotEditor'
import TradePage, { TradeOnPage } from './TradePage'
import TypedTradeSheet from './typed/TypedTradeSheet'

/** The draft on its page, and the sheets that change it. */
export default function Workbench(): ReactElement {
  const sides = useDraft((draft) => draft.sides)
  const trade = usePricedTrade(sides, useReading())
  const [slot, setSlot] = useState<SlotPlace | null>(null)
  const [isTyping, setIsTyping] = useState(false)
  useVerdictFeedback(trade)

  // Under a sheet the page keeps the trade that it had, so that a tap waits only for what is in view.
  const [onPage, setOnPage] = useState(trade)
  if (!slot && onPage !== trade) setOnPage(trade)

  const startTyping = useCallback(() => setIsTyping(true), [])
  const closeSlot = useCallback(() => setSlot(null), [])

  return (
    <>
      <TradeOnPage value={onPage}>
        <TradePage onPressSlot={setSlot} onType={startTyping} />
      </TradeOnPage>
      {slot?.line && <DraftSlotEditor trade={trade} side={slot.side} line={slot.line} onClose={closeSlot} />}
      {slot && !slot.line && <DraftPicker trade={trade} firstSide={slot.side} onClose={closeSlot} />}
      {isTyping && <TypedTradeSheet onClose={() => setIsTyping(false)} />}
    </>
  )
}
