import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { use, type ReactElement, type Ref } from 'react'
import { View } from 'react-native'
import { ListCell } from '@/lib/platform/listCell'
import { HasFloatingButton } from './FloatingButton'

/** FlashList otherwise holds the first visible row in place, which scrolls new rows at the top out of view. */
const FOLLOW_TOP = { disabled: true }
/** What phones get by default. In a browser it is twice as far, and the rows out of view delay those in it. */
const DRAW_DISTANCE = 250

function Gap(): ReactElement {
  return <View className="h-2" />
}

export interface ListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>
}

/** A long list of cards, with the page's padding. */
export default function List<Row>(props: ListProps<Row>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: use(HasFloatingButton) ? 88 : 24 }}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      {...props}
    />
  )
}
