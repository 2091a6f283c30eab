import { holdsAgedPet, itemIdsIn, type TradeSides } from '@pet-trade/core'
import { useFocusEffect } from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import OfflineNotice from '@/components/OfflineNotice'
import { editDraft, isDraftUnseen, useDraft } from '@/features/calculator/draft'
import { usePricedDraft } from '@/features/calculator/pricedTrade'
import { useVerdictFeedback } from '@/features/calculator/useVerdictFeedback'
import { useHoldings } from '@/features/picker'
import Board, { type SlotPlace } from './Board'
import Details from './details/Details'
import DraftPicker from './DraftPicker'
import DraftSlotEditor from './DraftSlotEditor'
import ReadingControls from './ReadingControls'
import RepricedNotice from './RepricedNotice'
import Toolbar from './Toolbar'
import CautionLine from './verdict/CautionLine'
import VerdictCard from './verdict/VerdictCard'

function DraftVerdict(): ReactElement {
  const trade = usePricedDraft()
  const { agedIds } = useDraft()
  const hasAge = agedIds.length > 0 && agedIds.every((id) => itemIdsIn(trade.sides).includes(id))
  const holdings = useHoldings()
  useVerdictFeedback(trade)
  return (
    <>
      <RepricedNotice trade={trade} />
      <VerdictCard trade={trade} />
      <CautionLine trade={trade} hasAge={hasAge || holdsAgedPet(trade.sides.give, holdings)} />
    </>
  )
}

/** The draft on its page, and the sheets that change it. */
export default function Workbench(): ReactElement {
  const { t } = useTranslation()
  const page = useRef<ScrollView>(null)
  const [slot, setSlot] = useState<SlotPlace | null>(null)
  const closeSlot = (): void => setSlot(null)

  const showVerdict = (): void => page.current?.scrollTo({ y: 0, animated: false })
  const changeAndShow = (changed: TradeSides): void => {
    editDraft(changed)
    showVerdict()
  }
  const showIfUnseen = (): void => {
    if (isDraftUnseen.getState()) showVerdict()
    isDraftUnseen.setState(false)
  }
  useFocusEffect(() => {
    showIfUnseen()
    return isDraftUnseen.subscribe(showIfUnseen)
  })

  return (
    <>
      <ScrollView ref={page} tabIndex={0} contentContainerClassName="gap-2 px-3 pt-2 pb-6">
        <OfflineNotice message={t('common.savedValues')} />
        <DraftVerdict />
        <Board onPressSlot={setSlot} />
        <Toolbar />
        <ReadingControls />
        {/* A sheet covers the details, and each tap in it would work them out again. */}
        {!slot && <Details onChange={changeAndShow} />}
      </ScrollView>
      {slot?.line && <DraftSlotEditor side={slot.side} line={slot.line} onClose={closeSlot} />}
      {slot && !slot.line && <DraftPicker firstSide={slot.side} onClose={closeSlot} />}
    </>
  )
}
