import { formFor, type Form } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Text from '@/components/Text'
import { isInGroup, useCatalogue, type Group } from '@/features/items'
import { wishedItemIds } from '@/features/wishes'
import PickerCell, { type Picking, type ShownChoice } from './PickerCell'
import { usePickerMemory, type Choice } from './pickerMemory'

/** A row of one-tap choices that scrolls sideways. */
export function Shelf({ title, choices, ...picking }: Picking & { title: string; choices: ShownChoice[] }): ReactElement | null {
  if (choices.length === 0) return null
  return (
    <View role="group" aria-label={title} className="border-line -mx-4 mb-2 gap-1 border-b pb-2">
      <Text variant="label" className="text-muted px-4">
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2"
      >
        {choices.map((choice) => (
          <View key={`${choice.item.id}:${choice.form}`} className="w-[5.25rem]">
            <PickerCell {...choice} {...picking} />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}

/** The player's own shortcuts, above the whole list. Wishes are offered in `form`. */
export default function Shelves({ form, group, ...picking }: Picking & { form: Form; group: Group }): ReactElement {
  const { t } = useTranslation()
  const { byId } = useCatalogue()
  // Read once, so that nothing moves under a finger that is about to tap again.
  const [{ recent }] = useState(usePickerMemory.getState)
  const [wished] = useState(wishedItemIds)

  const shownOf = (choices: Choice[]): ShownChoice[] => {
    const shown = new Map<string, ShownChoice>()
    for (const choice of choices) {
      const item = byId.get(choice.itemId)
      if (!item || !isInGroup(item, group)) continue
      const shownForm = picking.valueSet ? formFor(item, choice.form) : 'NP'
      shown.set(`${item.id}:${shownForm}`, { item, form: shownForm })
    }
    return [...shown.values()]
  }

  return (
    <>
      <Shelf title={t('picker.recent')} choices={shownOf(recent)} {...picking} />
      <Shelf title={t('wishes.title')} choices={shownOf(wished.map((itemId) => ({ itemId, form })))} {...picking} />
    </>
  )
}
