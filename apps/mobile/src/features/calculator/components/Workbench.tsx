import { useCallback, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import OfflineNotice from '@/components/commons/OfflineNotice'
import { usePricedTrade } from '@/features/calculator/pricedTrade'
import { useReading } from '@/features/calculator/reading'
import { useAfterPaint } from '@/features/calculator/useAfterPaint'
import { useVerdictFeedback } from '@/features/calculator/useVerdictFeedback'
import { useDraft } from '@/store/draft'
import Board, { type SlotPlace } from './Board'
import Details from './details/Details'
import DraftPicker from './DraftPicker'
import DraftSlotEditor from './DraftSlotEditor'
import ReadingControls from './ReadingControls'
import RepricedNotice from './RepricedNotice'
import Toolbar from './Toolbar'
import TypedTradeSheet from './typed/TypedTradeSheet'
import VerdictCard from './verdict/VerdictCard'

export default function Workbench(): ReactElement {
  const { t } = useTranslation()
  const sides = useDraft((draft) => draft.sides)
  const trade = usePricedTrade(sides, useReading())
  const page = useRef<ScrollView>(null)
  const [slot, setSlot] = useState<SlotPlace | null>(null)
  const [isTyping, setIsTyping] = useState(false)
  useVerdictFeedback(trade)

  // A tap waits only for what is in view: the page under a sheet keeps the trade it had, and the details follow the verdict.
  const [onPage, setOnPage] = useState(trade)
  if (!slot && onPage !== trade) setOnPage(trade)
  const inDetails = useAfterPaint(onPage)

  const startTyping = useCallback(() => setIsTyping(true), [])
  const showVerdict = useCallback(() => page.current?.scrollTo({ y: 0, animated: false }), [])
  const closeSlot = (): void => setSlot(null)

  return (
    <>
      <ScrollView ref={page} tabIndex={0} contentContainerClassName="gap-2 px-3 pt-2 pb-6">
        <OfflineNotice message={t('common.savedValues')} />
        <RepricedNotice trade={onPage} />
        <VerdictCard trade={onPage} />
        <Board trade={onPage} onPressSlot={setSlot} />
        <View className="gap-0.5">
          <Toolbar onType={startTyping} />
          <ReadingControls reading={trade.reading} />
        </View>
        <Details trade={inDetails} onFixed={showVerdict} />
      </ScrollView>
      {slot?.line && <DraftSlotEditor trade={trade} side={slot.side} line={slot.line} onClose={closeSlot} />}
      {slot && !slot.line && <DraftPicker trade={trade} firstSide={slot.side} onClose={closeSlot} />}
      {isTyping && <TypedTradeSheet onClose={() => setIsTyping(false)} />}
    </>
  )
}
