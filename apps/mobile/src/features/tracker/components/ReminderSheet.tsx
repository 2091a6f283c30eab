import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Sheet from '@/components/Sheet'
import { useCatalogue } from '@/features/items'
import { findPet } from '@/features/tracker/logGrowth'
import { petName } from '@/features/tracker/petText'
import { useTracked } from '@/features/tracker/store'
import ReminderSetter from './ReminderSetter'

export default function ReminderSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const pet = useTracked(({ pets }) => findPet(pets, id))
  const catalogue = useCatalogue()
  if (!pet) return null
  return (
    <Sheet title={t('tracker.reminder.for', { name: petName(pet, catalogue) })} onClose={onClose}>
      <ReminderSetter pet={pet} onSet={onClose} />
    </Sheet>
  )
}
