import { formFor, searchOf, type Form, type Item, type ValueSet } from '@pet-trade/core'
import { memo, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import SearchField from '@/components/SearchField'
import { FormStrip, ItemList, useCatalogue } from '@/features/items'
import PickerRow from './PickerRow'
import Shelves from './Shelves'

interface ChoicesProps {
  onPick: (item: Item, form: Form) => void
  /** Null when only the item matters. */
  valueSet: ValueSet | null
  firstForm: Form
  petsOnly?: boolean
  isOwn?: boolean
}

/** The picker's search, form controls and list. */
function Choices({ onPick, valueSet, firstForm, petsOnly, isOwn }: ChoicesProps): ReactElement {
  const { t } = useTranslation()
  const search = searchOf(useCatalogue())
  const [query, setQuery] = useState('')
  const [openId, setOpenId] = useState<string | null>(null)
  const [tapped, setTapped] = useState<{ form: Form; overrules: Form | null }>({ form: firstForm, overrules: null })

  const { items, form: typed } = useMemo(() => {
    const found = search(query)
    return petsOnly ? { ...found, items: found.items.filter((item) => item.category === 'pet') } : found
  }, [search, query, petsOnly])
  const form = typed && typed !== tapped.overrules ? typed : tapped.form

  const type = (text: string): void => {
    setQuery(text)
    if (!text) setTapped({ ...tapped, overrules: null })
  }

  const pickBest = (): void => {
    if (!query.trim() || !items[0]) return
    onPick(items[0], formFor(items[0], form))
    type('')
  }

  return (
    <>
      <View className="px-4">
        <SearchField
          label={t('item.search')}
          value={query}
          onChangeText={type}
          onSubmitEditing={pickBest}
          blurOnSubmit={false}
          enterKeyHint="done"
          selectTextOnFocus
        />
      </View>
      {valueSet && <FormStrip form={form} onChange={(chosen) => setTapped({ form: chosen, overrules: typed })} />}
      <ItemList
        items={items}
        listing={query}
        header={query ? null : <Shelves {...{ form, valueSet, petsOnly, isOwn, onPick }} />}
        empty={<EmptyState icon="search-outline" title={t('item.noMatch')} hint={t('item.noMatchHint')} />}
        renderRow={(item) => (
          <PickerRow
            item={item}
            form={formFor(item, form)}
            valueSet={valueSet}
            isOpen={item.id === openId}
            onOpen={setOpenId}
            onPick={onPick}
          />
        )}
      />
    </>
  )
}

export default memo(Choices)
