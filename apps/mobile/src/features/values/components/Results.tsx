import { byValue, formFor, searchOf, type Form } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Text from '@/components/Text'
import { FormStrip, ItemList, useCatalogue } from '@/features/items'
import { listingOf, type Filters, type SearchStore } from '@/features/values/listing'
import { createSavedStore } from '@/lib/storage/savedStore'
import ValueRow from './ValueRow'

const useChosenForm = createSavedStore<{ form: Form }>('values-form', { form: 'FR' })

const chooseForm = (search: SearchStore, form: Form): void => {
  useChosenForm.setState({ form })
  search.setState({ isTypedFormOverruled: true })
}

function Forms({ search, form }: { search: SearchStore; form: Form }): ReactElement {
  return (
    <View className="pt-1">
      <FormStrip form={form} onChange={(chosen) => chooseForm(search, chosen)} />
    </View>
  )
}

interface ResultsProps {
  search: SearchStore
  filters: Filters
  onClearFilters: () => void
}

/** The form controls, over the items that the search and the filters leave. */
export default function Results({ search, filters, onClearFilters }: ResultsProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { query, isTypedFormOverruled } = useStore(search)
  const chosenForm = useChosenForm((state) => state.form)

  const isSearching = query.trim() !== ''
  const found = isSearching ? searchOf(catalogue)(query) : { items: byValue(catalogue), form: null }
  const form = (!isTypedFormOverruled && found.form) || chosenForm
  const count = found.items.length

  return (
    <>
      {(filters.group === 'all' || filters.group === 'pet') && <Forms search={search} form={form} />}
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
            {count > 0 && <Button variant="secondary" label={t('values.clearFilters')} onPress={onClearFilters} />}
          </EmptyState>
        }
        footer={
          <Text variant="caption" className="px-4 pt-4 text-center">
            {t('common.notAffiliated')}
          </Text>
        }
      />
    </>
  )
}
