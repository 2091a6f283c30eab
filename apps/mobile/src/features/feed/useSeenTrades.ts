import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import type { ListProps } from '@/components/List'
import { noteView } from '@/features/boosts'

/** A card is seen once half of it has stayed on screen for a moment. */
const SEEN = { itemVisiblePercentThreshold: 50, minimumViewTime: 400 }

type ViewProps = Pick<ListProps<TradeSummary>, 'viewabilityConfig' | 'onViewableItemsChanged'>

/** The list props that count the player as a viewer of the cards in view. */
export const useSeenTrades = (trades: TradeSummary[] | undefined): ViewProps => {
  const isFocused = useIsFocused()
  const inView = useRef<(number | null)[]>([])

  const note = (): void => {
    if (!isFocused) return
    for (const index of inView.current) {
      const trade = trades?.[index ?? -1]
      if (trade) noteView(trade, false)
    }
  }
  // The list reports places, and says nothing when a refresh puts other trades in them.
  useEffect(note, [trades, isFocused])

  const onViewableItemsChanged: ViewProps['onViewableItemsChanged'] = ({ viewableItems }) => {
    inView.current = viewableItems.map(({ index }) => index)
    note()
  }
  return { viewabilityConfig: SEEN, onViewableItemsChanged }
}
