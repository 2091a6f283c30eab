import { byValue, formFor, searchOf, type Form } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import EmptyState from '@/components/EmptyState'
import SearchField from '@/components/SearchField'
import UnderlineTabs from '@/components/UnderlineTabs'
import { FormStrip, GROUPS, isInGroup, ItemList, useCatalogue, type Group } from '@/features/items'
import { useOwnedItems } from './ownedItems'
import PickerCell, { type Picking } from './PickerCell'
import PickerRow from './PickerRow'
import Shelves, { Shelf } from './Shelves'

const CELL_WIDTH = 88
const MAX_COLUMNS = 6
const ON_SHELF = 8

export interface PickerScope {
  petsOnly?: boolean
  /** The player is picking what they would give, so their own items come first. */
  isOwn?: boolean
}

/** The picker's search, tabs and form controls, over a grid to browse or, while searching, rows that say more. */
export default function Choices({
  onPick,
  valueSet,
  firstForm,
  petsOnly,
  isOwn,
}: Picking & PickerScope & { firstForm: Form }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const { width, fontScale } = useWindowDimensions()
  const [query, setQuery] = useState('')
  const [tab, setTab] = useState<Group | 'mine'>('all')
  const [openId, setOpenId] = useState<string | null>(null)
  const [tapped, setTapped] = useState<{ form: Form; overrules: Form | null }>({ form: firstForm, overrules: null })
  const { owned, findOwned } = useOwnedItems()

  const isSearching = query.trim() !== ''
  const { items: found, form: typed } = isSearching ? searchOf(catalogue)(query) : { items: byValue(catalogue), form: null }
  const group = petsOnly ? 'pet' : tab === 'mine' ? 'all' : tab
  const items = found.filter((item) => isInGroup(item, group))
  const mine = isOwn ? findOwned(query).map((one) => ({ item: one.item, form: one.form, owned: one })) : []
  const form = !valueSet ? 'NP' : typed && typed !== tapped.overrules ? typed : tapped.form
  const picking = { valueSet, onPick }
  const list = {
    listing: `${tab}:${query}`,
    columns: Math.min(Math.max(Math.floor(width / fontScale / CELL_WIDTH), 2), MAX_COLUMNS),
    empty: (
      <EmptyState
        icon="search-outline"
        title={t('item.noMatch')}
        hint={t(tab === 'all' ? 'item.noMatchHint' : 'picker.tryAll')}
      />
    ),
  }

  const type = (text: string): void => {
    setQuery(text)
    if (!text) setTapped({ ...tapped, overrules: null })
  }

  const pickBest = (): void => {
    const best = tab === 'mine' || !items[0] ? mine[0] : { item: items[0], form: formFor(items[0], form) }
    if (!isSearching || !best) return
    onPick(best.item, best.form)
    type('')
  }

  return (
    <>
      <SearchField
        label={t('item.search')}
        value={query}
        onChangeText={type}
        onFocus={() => searchOf(catalogue)}
        onSubmitEditing={pickBest}
        blurOnSubmit={false}
        enterKeyHint="done"
        selectTextOnFocus
        className="mx-4"
      />
      {!petsOnly && (
        <UnderlineTabs<Group | 'mine'>
          label={t('item.category')}
          options={isOwn && owned.length > 0 ? ['all', 'mine', ...GROUPS.slice(1)] : GROUPS}
          value={tab}
          labelOf={(option) => t(option === 'mine' ? 'picker.mine' : `item.groups.${option}`)}
          onChange={setTab}
          className="border-line mb-1 border-b"
        />
      )}
      {valueSet && (tab === 'all' || tab === 'pet') && (
        <FormStrip form={form} onChange={(chosen) => setTapped({ form: chosen, overrules: typed })} />
      )}
      {tab === 'mine' ? (
        <ItemList {...list} key="mine" items={mine} renderRow={(choice) => <PickerCell {...choice} {...picking} />} />
      ) : (
        <ItemList
          {...list}
          key={String(isSearching)}
          items={items}
          columns={isSearching ? 1 : list.columns}
          empty={tab === 'all' && mine.length > 0 ? null : list.empty}
          header={
            tab !== 'all' ? null : (
              <>
                <Shelf title={t('picker.mine')} choices={mine.slice(0, ON_SHELF)} {...picking} />
                {!isSearching && <Shelves form={form} group={group} {...picking} />}
              </>
            )
          }
          renderRow={(item) =>
            isSearching ? (
              <PickerRow item={item} form={formFor(item, form)} isOpen={item.id === openId} onOpen={setOpenId} {...picking} />
            ) : (
              <PickerCell item={item} form={formFor(item, form)} {...picking} />
            )
          }
        />
      )}
    </>
  )
}
