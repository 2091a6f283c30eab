import { searchOf } from '@pet-trade/core'
import { useIsFetching } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createStore, useStore } from 'zustand'
import IconButton from '@/components/IconButton'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import Spinner from '@/components/Spinner'
import UnderlineTabs from '@/components/UnderlineTabs'
import { currentCatalogue, GROUPS, itemKeys } from '@/features/items'
import { goTo } from '@/lib/navigation'
import FilterButton from './components/FilterButton'
import Results from './components/Results'
import { NO_FILTERS, type SearchStore } from './listing'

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

function Field({ search }: { search: SearchStore }): ReactElement {
  const { t } = useTranslation()
  return (
    <SearchField
      label={t('item.search')}
      placeholder={t('values.searchHint')}
      value={useStore(search).query}
      onChangeText={(query) => search.setState({ query, isTypedFormOverruled: false })}
      onFocus={() => searchOf(currentCatalogue())}
      className="flex-1"
    />
  )
}

export default function ValuesScreen(): ReactElement {
  const { t } = useTranslation()
  const [search] = useState<SearchStore>(() => createStore(() => ({ query: '', isTypedFormOverruled: false })))
  const [filters, setFilters] = useState(NO_FILTERS)

  return (
    <Screen
      isTab
      isWordmark
      scrolls={false}
      title={t('common.appName')}
      actions={<HeaderActions />}
      search={
        <View className="-mr-2.5 flex-row items-center gap-1">
          <Field search={search} />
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
      <Results search={search} filters={filters} onClearFilters={() => setFilters(NO_FILTERS)} />
    </Screen>
  )
}
