import { byValue, formFor, searchOf, type Form, type Item } from '@pet-trade/core'
import type { FlashListRef } from '@shopify/flash-list'
import { useIsFetching } from '@tanstack/react-query'
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/commons/IconButton'
import List from '@/components/commons/List'
import Screen from '@/components/commons/Screen'
import SearchField from '@/components/commons/SearchField'
import Spinner from '@/components/commons/Spinner'
import { itemKeys } from '@/lib/api/items'
import { goTo } from '@/lib/navigation'
import { createSavedStore } from '@/lib/storage/savedStore'
import { useCatalogue } from '@/store/catalogue'
import FilterBar from './components/FilterBar'
import ListFooter from './components/ListFooter'
import NoMatch from './components/NoMatch'
import ValueRow from './components/ValueRow'
import { listingOf, NO_FILTERS } from './listing'

const useChosenForm = createSavedStore<{ form: Form }>('values-form', { form: 'FR' })

function HeaderActions(): ReactElement {
  const { t } = useTranslation()
  const isRefreshing = useIsFetching({ queryKey: itemKeys.all }) > 0
  return (
    <>
      {isRefreshing && <Spinner color="on-band" />}
      <IconButton
        icon="shield-checkmark-outline"
        color="on-band"
        label={t('values.scamDatabase')}
        onPress={() => goTo('Scams')}
      />
    </>
  )
}

const HEADER_ACTIONS = <HeaderActions />

export default function ValuesScreen(): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const list = useRef<FlashListRef<Item>>(null)
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const [isTypedFormOverruled, setIsTypedFormOverruled] = useState(false)
  const chosenForm = useChosenForm((state) => state.form)

  const isSearching = query.trim() !== ''
  const found = useMemo(
    () => (isSearching ? searchOf(catalogue)(query) : { items: byValue(catalogue), form: null }),
    [catalogue, query, isSearching]
  )
  const form = (!isTypedFormOverruled && found.form) || chosenForm
  const items = useMemo(() => listingOf(found.items, filters, form, isSearching), [found, filters, form, isSearching])

  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  const search = (text: string): void => {
    setQuery(text)
    setIsTypedFormOverruled(false)
  }
  const chooseForm = useCallback((chosen: Form): void => {
    useChosenForm.setState({ form: chosen })
    setIsTypedFormOverruled(true)
  }, [])
  const renderRow = useCallback(({ item }: { item: Item }) => <ValueRow item={item} form={formFor(item, form)} />, [form])

  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common.appName')}
      actions={HEADER_ACTIONS}
      bandContent={
        <SearchField
          label={t('item.search')}
          placeholder={t('values.searchHint')}
          value={query}
          onChangeText={search}
          onFocus={() => searchOf(catalogue)}
        />
      }
    >
      <FilterBar filters={filters} onFilter={setFilters} form={form} onForm={chooseForm} />
      <View className="flex-1">
        <List
          ref={list}
          data={items}
          renderItem={renderRow}
          drawDistance={120}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={<NoMatch hiddenCount={found.items.length} onShowHidden={() => setFilters(NO_FILTERS)} />}
          ListFooterComponent={ListFooter}
        />
      </View>
    </Screen>
  )
}
