import { petEdit, stackKeyOf, type Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { changeMyItems } from '@/features/my-items'
import { useHoldings } from '@/features/picker'
import { goBack, type ScreenProps } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import Missing from './components/Missing'
import PetForm from './components/PetForm'
import { editPets } from './editPets'
import { changedFields, formValuesOf, type PetFormValues } from './petFormValues'
import { usePet } from './store'

function Editor({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const [opened] = useState(pet)
  const initial = formValuesOf(opened)
  const isLocked = useHoldings().find((holding) => stackKeyOf(holding) === stackKeyOf(pet))?.isLocked

  const save = (values: PetFormValues): boolean => {
    if (!editPets(petEdit(pet, changedFields(initial, values)))) return false
    // A lock is on an item and form, so a pet that was given a potion would be offered again.
    if (isLocked) changeMyItems([{ itemId: values.itemId, form: values.form, isLocked }])
    toast.success(t('tracker.form.saved'))
    return true
  }

  return <PetForm initial={initial} onSave={save} onSaved={goBack} />
}

export default function EditPetScreen({ route }: ScreenProps<'EditPet'>): ReactElement {
  const pet = usePet(route.params.id)
  return pet ? <Editor key={pet.id} pet={pet} /> : <Missing what="pet" />
}
