import type { Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { goBack, type ScreenProps } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import MissingPet from './components/MissingPet'
import PetForm from './components/PetForm'
import { askToRing, editPets } from './editPets'
import { findPet, forgetUndo } from './logGrowth'
import { changedFields, formValuesOf, type PetFormValues } from './petFormValues'
import { useTracked } from './store'

function Editor({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const [initial] = useState(() => formValuesOf(pet))

  const save = (values: PetFormValues): boolean => {
    const fields = changedFields(initial, values)
    if (!editPets({ type: 'change', petId: pet.id, fields })) return false
    if (fields.stage || fields.itemId) forgetUndo(pet.id)
    toast.success(t('tracker.form.saved'))
    if (fields.remindAt) void askToRing()
    return true
  }

  return <PetForm initial={initial} onSave={save} onSaved={goBack} />
}

export default function EditPetScreen({ route }: ScreenProps<'EditPet'>): ReactElement {
  const pet = useTracked(({ pets }) => findPet(pets, route.params.id))
  return pet ? <Editor key={pet.id} pet={pet} /> : <MissingPet />
}
