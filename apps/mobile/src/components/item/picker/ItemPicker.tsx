import { formFor, searchOf, type Form, type Item } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/commons/Card'
import List from '@/components/commons/List'
import SearchField from '@/components/commons/SearchField'
import Sheet from '@/components/commons/Sheet'
import Text from '@/components/commons/Text'
import FormControls from '@/components/item/FormControls'
import ItemTile from '@/components/item/ItemTile'
import { useCatalogue } from '@/store/catalogue'

export interface ItemPickerProps {
  title: string
  /** The picker stays open until its owner unmounts it. */
  onPick: (item: Item, form: Form) => void
  onClose: () => void
  petsOnly?: boolean
  /** False when only the item matters: no form controls. */
  withForm?: boolean
}

// PENDING: calculator
function Choices({ onPick, petsOnly, withForm = true }: ItemPickerProps): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [chosen, setChosen] = useState<Form>('FR')
  const { items, form } = searchOf(useCatalogue())(query)
  return (
    <>
      <View className="px-4">
        <SearchField label={t('item.search')} value={query} onChangeText={setQuery} />
        {withForm && <FormControls form={form ?? chosen} onChange={setChosen} />}
      </View>
      <List
        data={petsOnly ? items.filter((item) => item.category === 'pet') : items}
        extraData={form ?? chosen}
        renderItem={({ item }) => (
          <Card
            aria-label={item.name}
            onPress={() => onPick(item, formFor(item, form ?? chosen))}
            className="flex-row items-center gap-3"
          >
            <ItemTile item={item} size={44} />
            <Text>{item.name}</Text>
          </Card>
        )}
      />
    </>
  )
}

export default function ItemPicker(props: ItemPickerProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose} scrolls={false}>
      <Choices {...props} />
    </Sheet>
  )
}
