import { PET_SORTS } from '@pet-trade/core'
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import ChipGroup from '@/components/ChipGroup'
import { useDueClock, usePetIds, type PetOrder } from '@/features/tracker/usePetList'
import { goTo } from '@/lib/navigation'
import { createSavedStore } from '@/lib/storage/savedStore'
import CollectionSummary from './CollectionSummary'
import PetCard from './PetCard'
import ReminderSheet from './ReminderSheet'

const useOrder = createSavedStore<PetOrder>('pet-order', { sort: 'reminder' })

const openPet = (id: string): void => goTo('Pet', { id })
const keyOf = (id: string): string => id

export default function PetList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const list = useRef<FlashListRef<string>>(null)
  const [remindedId, setRemindedId] = useState<string | null>(null)
  const order = useOrder()
  const now = useDueClock()
  const ids = usePetIds(order, query, now)

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  const renderCard: ListRenderItem<string> = useCallback(
    ({ item }) => <PetCard id={item} now={now} onOpen={openPet} onRemind={setRemindedId} />,
    [now]
  )

  return (
    <>
      <List
        ref={list}
        data={ids}
        keyExtractor={keyOf}
        renderItem={renderCard}
        ListHeaderComponent={
          <View className="gap-1 pb-1">
            <CollectionSummary isSearching={query !== ''} />
            <ChipGroup
              label={t('tracker.sortBy')}
              options={PET_SORTS}
              value={order.sort}
              labelOf={(sort) => t(`tracker.sorts.${sort}`)}
              onChange={(sort) => useOrder.setState({ sort })}
            />
          </View>
        }
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('tracker.noMatch')} hint={t('tracker.noMatchHint')} />}
      />
      {remindedId && <ReminderSheet id={remindedId} onClose={() => setRemindedId(null)} />}
    </>
  )
}
