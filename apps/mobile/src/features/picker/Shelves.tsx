import { formFor, type Form, type Item, type ValueSet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalogue } from '@/features/items'
import { useHoldings } from './ownedItems'
import { usePickerMemory, type Choice } from './pickerMemory'
import Shelf from './Shelf'

interface ShelvesProps {
  /** The form in which favourites are offered. */
  form: Form
  valueSet: ValueSet | null
  petsOnly?: boolean
  isOwn?: boolean
  onPick: (item: Item, form: Form) => void
}

/** The player's own shortcuts, above the whole list. */
export default function Shelves({ form, valueSet, petsOnly, isOwn, onPick }: ShelvesProps): ReactElement {
  const { t } = useTranslation()
  const { byId } = useCatalogue()
  const owned = useHoldings()
  // Read once, so that nothing moves under a finger that is about to tap again.
  const [{ recent, favourites }] = useState(usePickerMemory.getState)

  const shelf = (name: 'recent' | 'favourites' | 'myPets', choices: Choice[]): ReactElement => {
    const shown = new Map<string, { item: Item; form: Form }>()
    for (const choice of choices) {
      const item = byId.get(choice.itemId)
      if (!item || (petsOnly && item.category !== 'pet')) continue
      const shownForm = valueSet ? formFor(item, choice.form) : 'NP'
      shown.set(`${item.id}:${shownForm}`, { item, form: shownForm })
    }
    return <Shelf title={t(`picker.${name}`)} choices={[...shown.values()]} valueSet={valueSet} onPick={onPick} />
  }

  return (
    <>
      {shelf('recent', recent)}
      {shelf(
        'favourites',
        favourites.map((itemId) => ({ itemId, form }))
      )}
      {isOwn && shelf('myPets', owned)}
    </>
  )
}
