import { createPetFilter, isDue, isGrown, penTime, PET_SORTS, sortPets, type Pet, type PetSort } from '@pet-trade/core'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import { useGrowingId } from '@/features/tracker/logGrowth'
import { useTracked } from '@/features/tracker/store'
import { useDueClock } from '@/features/tracker/useDueClock'
import { goTo } from '@/lib/navigation'
import { createSavedStore } from '@/lib/storage/savedStore'
import DueCards from './DueCards'
import Overview from './Overview'
import PetRow from './PetRow'

type Row = { kind: 'pet'; id: string } | { kind: 'due' | 'overview' | 'sorts' | 'fold'; id?: never }

/** A shorter list needs no sorting. */
const SORTS_FROM = 8

const useOrder = createSavedStore<{ sort: PetSort }>('pet-order', { sort: 'reminder' })

const setSort = (sort: PetSort): void => useOrder.setState({ sort })
const openPet = ({ id }: Pet): void => goTo('Pet', { id })
const rowsOf = (pets: Pet[]): Row[] => pets.map(({ id }) => ({ kind: 'pet', id }))

export default function PetList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const list = useRef<FlashListRef<Row>>(null)
  const [isUnfolded, setIsUnfolded] = useState(false)
  const { sort } = useOrder()
  const now = useDueClock()
  const growingId = useGrowingId()
  const rules = useTracked((state) => state.rules)
  const due = useTracked(useShallow(({ pets }) => pets.filter((pet) => isDue(pet, now) || penTime(pet) <= now)))
  // The pet at the top is left out, so logging on it does not redraw the list.
  const listed = useTracked(useShallow(({ pets }) => pets.filter(({ id }) => query || id !== growingId)))

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  const sorted = sortPets(listed, sort, rules)
  const grown = sorted.filter(isGrown)
  const rows: Row[] = query
    ? rowsOf(createPetFilter(sorted, rules)(query))
    : [
        ...(due.length > 0 ? [{ kind: 'due' } as const] : []),
        { kind: 'overview' },
        ...(sorted.length >= SORTS_FROM ? [{ kind: 'sorts' } as const] : []),
        ...rowsOf(sorted.filter((pet) => !isGrown(pet))),
        ...(grown.length > 0 ? [{ kind: 'fold' } as const] : []),
        ...rowsOf(isUnfolded ? grown : []),
      ]

  const renderRow = ({ item }: { item: Row }): ReactElement => {
    switch (item.kind) {
      case 'due':
        return <DueCards pets={due} now={now} />
      case 'overview':
        return <Overview growingId={growingId} />
      case 'sorts':
        return (
          <ChipGroup
            label={t('tracker.sortBy')}
            options={PET_SORTS}
            value={sort}
            labelOf={(name) => t(`tracker.sorts.${name}`)}
            onChange={setSort}
          />
        )
      case 'pet':
        return <PetRow id={item.id} onPress={openPet} />
      case 'fold':
        return (
          <Button
            size="sm"
            variant="secondary"
            aria-expanded={isUnfolded}
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            label={t('tracker.grownPets', { count: grown.length })}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )
    }
  }

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      ListEmptyComponent={<EmptyState icon="search-outline" title={t('tracker.noMatch')} hint={t('tracker.noMatchHint')} />}
    />
  )
}
