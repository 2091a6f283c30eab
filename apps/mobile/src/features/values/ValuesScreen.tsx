import { byValue, formFor, searchOf, type Form } from '@pet-trade/core'
import { useIsFetching } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import UnderlineTabs from '@/components/UnderlineTabs'
import { FormStrip, GROUPS, itemKeys, ItemList, useCatalogue } from '@/features/items'
import { goTo } from '@/lib/navigation'
import { createSavedStore } from '@/lib/storage/savedStore'
import FilterButton from './components/FilterButton'
import ValueRow from './components/ValueRow'
import { listingOf, NO_FILTERS } from './listing'

const useChosenForm = createSavedStore<{ form: Form }>('values-form', { form: 'FR' })
const saveForm = (form: Form): void => void useChosenForm.setState({ form })

function HeaderActions(): ReactElement {
  const { t } = useTranslation()
  const isRefreshing = useIsFetching({ queryKey: itemKeys.all }) > 0
  return (
    <>
      {isRefreshing && <Spinner />}
      <IconButton icon="egg-outline" label={t('account.hub.Tracker.label')} onPress={() => goTo('Tracker')} />
      <IconButton icon="shield-checkmark-outline" label={t('account.hub.Scams.label')} onPress={() => goTo('Scams')} />
    </>
  )
}

export default function ValuesScreen(): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const [isTypedFormOverruled, setIsTypedFormOverruled] = useState(false)
  const chosenForm = useChosenForm((state) => state.form)

  const isSearching = query.trim() !== ''
  const found = isSearching ? searchOf(catalogue)(query) : { items: byValue(catalogue), form: null }
  const form = (!isTypedFormOverruled && found.form) || chosenForm
  const count = found.items.length

  const search = (text: string): void => {
    setQuery(text)
    setIsTypedFormOverruled(false)
  }
  const chooseForm = (chosen: Form): void => {
    saveForm(chosen)
    setIsTypedFormOverruled(true)
  }

  return (
    <Screen
      isTab
      isWordmark
      scrolls={false}
      title={t('common.appName')}
      actions={<HeaderActions />}
      search={
        <View className="-mr-2.5 flex-row items-center gap-1">
          <SearchField
            label={t('item.search')}
            placeholder={t('values.searchHint')}
            value={query}
            onChangeText={search}
            onFocus={() => searchOf(catalogue)}
            className="flex-1"
          />
          <FilterButton filters={filters} onChange={setFilters} />
        </View>
      }
      tabs={
        <UnderlineTabs
          label={t('item.category')}
          options={GROUPS}
          value={filters.group}
          labelOf={(group) => t(`item.groups.${group}`)}
          onChange={(group) => setFilters({ ...filters, group })}
        />
      }
    >
      <OfflineNotice message={t('common.savedValues')} className="mx-4 mt-2" />
      {(filters.group === 'all' || filters.group === 'pet') && (
        <View className="pt-1">
          <FormStrip form={form} onChange={chooseForm} />
        </View>
      )}
      <ItemList
        items={listingOf(found.items, filters, form, isSearching)}
        listing={JSON.stringify([query, filters])}
        renderRow={(item) => <ValueRow item={item} form={formFor(item, form)} />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('item.noMatch')}
            hint={t(count ? 'values.hidden' : 'item.noMatchHint', { count })}
          >
            {count > 0 && <Button variant="secondary" label={t('values.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />}
          </EmptyState>
        }
        footer={
          <Text variant="caption" className="px-4 pt-6 text-center">
            {t('common.notAffiliated')}
          </Text>
        }
      />
    </Screen>
  )
}
