import type { FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react'
import List from '@/components/List'

/** Every row that is drawn beyond the screen is drawn again on each keystroke, so few are until the list moves. */
const DRAW_DISTANCE = 100
/** Past the gap between rows, so that Tab and screen readers always have a next one to scroll to. */
const DRAW_DISTANCE_AT_TOP = 8

interface ItemListProps<Item> {
  items: Item[]
  renderRow: (item: Item) => ReactElement
  /** The list returns to its top when this changes: the search text and the filters. */
  listing: string
  header?: ReactElement | null
  empty: ReactElement | null
  columns?: number
  footer?: ReactElement
}

/** Search results, which change on every keystroke. Rows have no keys, so that each is reused in its place. */
export default function ItemList<Item>(props: ItemListProps<Item>): ReactElement {
  const { items, renderRow, listing, header, empty, footer, columns } = props
  const [isAtTop, setIsAtTop] = useState(true)
  const list = useRef<FlashListRef<Item>>(null)
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing])
  return (
    <List
      ref={list}
      data={items}
      numColumns={columns}
      drawDistance={isAtTop ? DRAW_DISTANCE_AT_TOP : DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      renderItem={({ item }) => renderRow(item)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  )
}
