import { Fragment, startTransition, useEffect, useLayoutEffect, useRef, useState, type ReactElement, type UIEvent } from 'react'
import { loadArt } from './art/artInMemory'
import type { ItemListProps } from './ItemList'

const GAP = 8
/** Drawn before the list has been measured. */
const FIRST_HEIGHT = 500
/** The values, and the pictures in view, get the network first. */
const ART_DELAY_MS = 1000

/**
 * FlashList measures its rows, which in a browser forces several layouts per keystroke and shuffles their reading order.
 * This draws a screenful, and more as the player scrolls.
 */
export default function ItemList({ items, renderRow, rowHeight, listing, header, empty, footer }: ItemListProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null)
  const isAtTop = useRef(true)
  const [height, setHeight] = useState(FIRST_HEIGHT)
  const [scrolled, setScrolled] = useState({ listing, screens: 1 })
  if (scrolled.listing !== listing) setScrolled({ listing, screens: 1 })
  const count = Math.ceil(height / (rowHeight + GAP)) * scrolled.screens
  const hasMore = count < items.length

  useEffect(() => {
    // A screen that is out of view has no height, and keeps its rows.
    const observer = new ResizeObserver(([entry]) => setHeight((known) => entry!.target.clientHeight || known))
    observer.observe(scroller.current!)
    return () => observer.disconnect()
  }, [])

  useEffect(() => {
    const timer = setTimeout(loadArt, ART_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  useLayoutEffect(() => {
    if (!isAtTop.current) scroller.current?.scrollTo(0, 0)
  }, [listing])

  const drawMore = ({ currentTarget: { scrollTop, scrollHeight } }: UIEvent<HTMLDivElement>): void => {
    isAtTop.current = scrollTop === 0
    const isNearEnd = scrollTop > 0 && scrollHeight - scrollTop < 4 * height
    if (hasMore && isNearEnd) startTransition(() => setScrolled({ listing, screens: scrolled.screens + 3 }))
  }

  return (
    <div
      ref={scroller}
      onScroll={drawMore}
      className="unlayered flex flex-1 flex-col overflow-y-auto px-4 pt-2 pb-6 contain-strict"
      style={{ gap: GAP }}
    >
      {header}
      {items.length === 0
        ? empty
        : items.slice(0, count).map((item, place) => <Fragment key={place}>{renderRow(item)}</Fragment>)}
      {hasMore ? <div className="h-40 shrink-0" /> : footer}
    </div>
  )
}
