import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { use, useLayoutEffect, useRef, useState, type ReactElement, type Ref, type RefObject } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStore, useStore } from 'zustand'
import { putInReadingOrder } from '@/lib/platform/focus'
import { HasFloatingButton } from './FloatingButton'

/** FlashList otherwise holds the first visible row in place, which scrolls new rows at the top out of view. */
const FOLLOW_TOP = { disabled: true }
/** What phones get by default. In a browser it is twice as far, and the rows out of view delay those in it. */
const DRAW_DISTANCE = 250

function Cell({ index, ref, onLayout, ...view }: ViewProps & { index: number; ref: RefObject<View> }): ReactElement {
  const shownIndex = useRef<number>(null)
  useLayoutEffect(() => {
    shownIndex.current = index
    putInReadingOrder(ref.current)
    return () => void (shownIndex.current = null)
  }, [index, ref])
  // A size is reported late, when its row may be gone. FlashList throws if it hears of such a row.
  return <View ref={ref} className="pb-2" onLayout={(event) => shownIndex.current === index && onLayout?.(event)} {...view} />
}

/**
 * Passes a value on once its render has been committed. FlashList resizes its table of layouts while it renders, so rows from
 * a deferred render that React then drops would leave that table shorter than the rows on screen, and it would throw.
 */
const useCommitted = <Value,>(value: Value): Value => {
  const [store] = useState(() => createStore(() => value))
  useLayoutEffect(() => store.setState(value, true), [store, value])
  return useStore(store)
}

export interface ListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>
}

/** A long list of cards, with the page's padding. */
export default function List<Row>(props: ListProps<Row>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: use(HasFloatingButton) ? 80 : 16 }}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      tabIndex={0}
      {...useCommitted(props)}
    />
  )
}
