import { lineOf, stackKeyOf, type Form, type Item } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import FloatingButton from '@/components/FloatingButton'
import List from '@/components/List'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import Text from '@/components/Text'
import { ItemPicker, useOwnedItems, type OwnedItem } from '@/features/picker'
import { useIsOffline } from '@/lib/connection'
import { useMe } from '@/lib/session'
import OwnedEditor from './components/OwnedEditor'
import OwnedRow from './components/OwnedRow'
import PasteSheet from './components/PasteSheet'
import Worth from './components/Worth'
import { changeMyItems } from './store'
import { syncQuery } from './sync'

export default function MyItemsScreen(): ReactElement {
  const { t } = useTranslation()
  const { owned, findOwned } = useOwnedItems()
  const [isGuest, isOffline] = [useMe() === null, useIsOffline()]
  const syncing = useQuery({ ...syncQuery, enabled: !isGuest })
  const [query, setQuery] = useState('')
  const [open, setOpen] = useState<OwnedItem | 'picker' | 'paste'>()
  const close = (): void => setOpen(undefined)
  const lines = owned.map(({ itemId, form, qty }) => lineOf(itemId, form, qty))
  const hasAny = owned.length > 0
  const adding = { icon: 'add', label: t('myItems.add'), onPress: () => setOpen('picker') } as const

  const addOne = ({ id }: Item, form: Form): void => {
    const atLeast = owned.find((one) => one.itemId === id && one.form === form)?.pets.length
    changeMyItems([{ itemId: id, form, atLeast, by: 1 }])
  }

  return (
    <Screen
      title={t('picker.mine')}
      scrolls={false}
      actions={
        <Button
          variant="ghost"
          size="sm"
          label={t('myItems.paste.open')}
          onPress={() => setOpen('paste')}
          className="max-w-[55%]"
        />
      }
      search={hasAny && <SearchField label={t('myItems.search')} value={query} onChangeText={setQuery} />}
      floating={(hasAny || syncing.isLoadingError) && <FloatingButton {...adding} />}
    >
      <List
        data={findOwned(query)}
        keyExtractor={stackKeyOf}
        renderItem={({ item }) => <OwnedRow owned={item} onOpen={setOpen} />}
        ListHeaderComponent={
          hasAny && !query ? (
            <Card className="bg-tint border-tint-strong mb-2 gap-1">
              <Worth lines={lines} />
              <Text variant="caption">{t(`myItems.${isGuest ? 'onDevice' : isOffline ? 'unsent' : 'inAccount'}`)}</Text>
            </Card>
          ) : null
        }
        ListEmptyComponent={
          hasAny ? (
            <EmptyState icon="search-outline" title={t('item.noMatch')} hint={t('item.noMatchHint')} />
          ) : !isGuest && syncing.data === undefined ? (
            <QueryState query={syncing} />
          ) : (
            <EmptyState icon="bag-handle-outline" title={t('myItems.empty')} hint={t('myItems.emptyHint')}>
              <Button {...adding} />
            </EmptyState>
          )
        }
      />
      {open === 'picker' && (
        <ItemPicker
          title={t('myItems.add')}
          lines={lines}
          onPick={addOne}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        />
      )}
      {open === 'paste' && <PasteSheet onClose={close} />}
      {typeof open === 'object' && <OwnedEditor owned={open} onClose={close} />}
    </Screen>
  )
}
