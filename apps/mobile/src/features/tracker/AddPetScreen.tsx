import { useState, type ReactElement } from 'react'
import { i18n } from '@/lib/i18n'
import { useIsPro } from '@/lib/session'
import { toast } from '@/lib/toasts'
import PetForm from './components/PetForm'
import TrackerPreview from './components/TrackerPreview'
import { askToRing, editPets } from './editPets'
import { formValuesOf, newPets, type PetFormValues } from './petFormValues'
import { showAllPets } from './showAllPets'

const add = (values: PetFormValues): boolean => {
  if (!editPets({ type: 'add', pets: newPets(values) })) return false
  toast.success(i18n.t('tracker.form.added', { count: values.count }))
  if (values.reminder !== null) void askToRing()
  return true
}

export default function AddPetScreen(): ReactElement {
  const isPro = useIsPro()
  // The form keeps what was typed if Pro ends while it is open.
  const [wasPro] = useState(isPro)
  return isPro || wasPro ? <PetForm initial={formValuesOf()} onSave={add} onSaved={showAllPets} /> : <TrackerPreview />
}
