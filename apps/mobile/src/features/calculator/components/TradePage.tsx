import { memo, useCallback, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import OfflineNotice from '@/components/commons/OfflineNotice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { useSettled } from '@/features/calculator/useSettled'
import { useReducedMotion } from '@/lib/platform/motion'
import Board, { type SlotPlace } from './Board'
import Details from './details/Details'
import ReadingControls from './ReadingControls'
import RepricedNotice from './RepricedNotice'
import Toolbar from './Toolbar'
import VerdictCard from './verdict/VerdictCard'

interface TradePageProps {
  trade: PricedTrade
  onPressSlot: (place: SlotPlace) => void
  onType: () => void
}

/** The verdict and the grids come first, on the page and in time: the details follow once they are drawn. */
function TradePage({ trade, onPressSlot, onType }: TradePageProps): ReactElement {
  const { t } = useTranslation()
  const page = useRef<ScrollView>(null)
  const fixesTop = useRef(0)
  const isStill = useReducedMotion()
  const settled = useSettled(trade)
  const showVerdict = useCallback(() => page.current?.scrollTo({ y: 0, animated: false }), [])
  const showFixes = useCallback(() => page.current?.scrollTo({ y: fixesTop.current, animated: !isStill }), [isStill])

  return (
    <ScrollView ref={page} tabIndex={0} contentContainerClassName="gap-2 px-3 pt-2 pb-6">
      <OfflineNotice message={t('common.savedValues')} />
      <RepricedNotice trade={trade} />
      <VerdictCard trade={trade} />
      <Board trade={trade} onPressSlot={onPressSlot} />
      <View className="gap-0.5">
        <Toolbar onType={onType} onShowFixes={trade.explanation.shortfall ? showFixes : undefined} />
        <ReadingControls reading={trade.reading} />
      </View>
      <View onLayout={({ nativeEvent: { layout } }) => (fixesTop.current = layout.y - 8)}>
        <Details trade={settled} onFixed={showVerdict} />
      </View>
    </ScrollView>
  )
}

export default memo(TradePage)
