import { createContext, memo, use, useCallback, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import OfflineNotice from '@/components/OfflineNotice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { useSettled } from '@/features/calculator/useSettled'
import { useReducedMotion } from '@/lib/platform/motion'
import Board, { type SlotPlace } from './Board'
import Details from './details/Details'
import ReadingControls from './ReadingControls'
import RepricedNotice from './RepricedNotice'
import Toolbar from './Toolbar'
import VerdictCard from './verdict/VerdictCard'

const DETAILS_WAIT_MS = 120

/** The page takes its trade from here, so that a new one does not redraw the scroll view around it. */
export const TradeOnPage = createContext({} as PricedTrade)

interface TradePageProps {
  onPressSlot: (place: SlotPlace) => void
  onType: () => void
}

function Summary({ onPressSlot, onType, onShowFixes }: TradePageProps & { onShowFixes: () => void }): ReactElement {
  const trade = use(TradeOnPage)
  const inGrids = useSettled(trade, 0)
  return (
    <>
      <RepricedNotice trade={trade} />
      <VerdictCard trade={trade} />
      <Board trade={inGrids} onPressSlot={onPressSlot} />
      <View className="gap-0.5">
        <Toolbar onType={onType} onShowFixes={inGrids.explanation.shortfall ? onShowFixes : undefined} />
        <ReadingControls reading={trade.reading} />
      </View>
    </>
  )
}

function SettledDetails({ onFixed }: { onFixed: () => void }): ReactElement {
  return <Details trade={useSettled(use(TradeOnPage), DETAILS_WAIT_MS)} onFixed={onFixed} />
}

/** In time as on the page, the verdict comes first, the grids a frame later, and the details once the taps have stopped. */
function TradePage(props: TradePageProps): ReactElement {
  const { t } = useTranslation()
  const page = useRef<ScrollView>(null)
  const fixesTop = useRef(0)
  const isStill = useReducedMotion()
  const showVerdict = useCallback(() => page.current?.scrollTo({ y: 0, animated: false }), [])
  const showFixes = useCallback(() => page.current?.scrollTo({ y: fixesTop.current, animated: !isStill }), [isStill])

  return (
    <ScrollView ref={page} tabIndex={0} contentContainerClassName="gap-2 px-3 pt-2 pb-6">
      <OfflineNotice message={t('common.savedValues')} />
      <Summary {...props} onShowFixes={showFixes} />
      <View onLayout={({ nativeEvent: { layout } }) => (fixesTop.current = layout.y - 8)}>
        <SettledDetails onFixed={showVerdict} />
      </View>
    </ScrollView>
  )
}

export default memo(TradePage)
