import { byValue, formFor, searchOf, type Form } from '@pet-trade/core'
import { useIsFetching } from '@tanstack/react-query'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import Spinner from '@/components/Spinner'
import { itemKeys, ItemList, useCatalogue } from '@/features/items'
import { goTo } from '@/lib/navigation'
import { createSavedStore } from '@/lib/storage/savedStore'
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
      {isRefreshing && <Spinner />}
      <IconButton icon="shield-checkmark-outline" label={t('values.scamDatabase')} onPress={() => goTo('Scams')} />
    </>
  )
}

const HEADER_ACTIONS = <HeaderActions />
const FOOTER = <ListFooter />

export default function ValuesScreen(): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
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

  const search = (text: string): void => {
    setQuery(text)
    setIsTypedFormOverruled(false)
  }
  const chooseForm = useCallback((chosen: Form): void => {
    useChosenForm.setState({ form: chosen })
    setIsTypedFormOverruled(true)
  }, [])

  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common.appName')}
      actions={HEADER_ACTIONS}
      search={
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
      <ItemList
        items={items}
        rowHeight={78}
        listing={JSON.stringify([query, filters])}
        renderRow={(item) => <ValueRow item={item} form={formFor(item, form)} />}
        empty={<NoMatch hiddenCount={found.items.length} onShowHidden={() => setFilters(NO_FILTERS)} />}
        footer={FOOTER}
      />
    </Screen>
  )
}
