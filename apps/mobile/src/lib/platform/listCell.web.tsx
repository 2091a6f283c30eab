import { useLayoutEffect, type ReactElement, type RefObject } from 'react'
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native'
import { useStableCallback } from '@/lib/hooks/useStableCallback'

const indexOf = (cell: HTMLElement): number => Number(cell.dataset.index)

/** Works outwards from one cell that stays put, since moving a cell takes the focus out of it. */
const sortCells = (list: HTMLElement): void => {
  const cells = ([...list.children] as HTMLElement[]).sort((one, other) => indexOf(one) - indexOf(other))
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement))
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused
  const isBefore = (one: Node, other: Node): boolean =>
    Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING)
  for (let at = fixed + 1; at < cells.length; at++) if (!isBefore(cells[at - 1]!, cells[at]!)) cells[at - 1]!.after(cells[at]!)
  for (let at = fixed - 1; at >= 0; at--) if (!isBefore(cells[at]!, cells[at + 1]!)) cells[at + 1]!.before(cells[at]!)
}

/** FlashList reuses a cell for another row and leaves it in place in the page, whose order Tab and screen readers follow. */
export function ListCell({
  index,
  ref,
  onLayout,
  ...view
}: ViewProps & { index: number; ref: RefObject<View | null> }): ReactElement {
  useLayoutEffect(() => sortCells((ref.current as unknown as HTMLElement).parentElement!), [index, ref])
  // A browser reports a size late, when the row may be gone. FlashList throws if it hears of such a row.
  const reportLayout = useStableCallback((event: LayoutChangeEvent) => ref.current && onLayout?.(event))
  return <View ref={ref} onLayout={reportLayout} {...view} {...{ dataSet: { index } }} />
}
