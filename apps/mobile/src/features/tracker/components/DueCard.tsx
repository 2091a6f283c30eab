import { isDue, penTime, petEdit, petName, type PetFields } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useCatalogue } from '@/features/items'
import { editPets, snoozeEnd, snoozePets } from '@/features/tracker/editPets'
import { setAge } from '@/features/tracker/logGrowth'
import { stageName } from '@/features/tracker/petText'
import { usePet } from '@/features/tracker/store'
import { useIsPro } from '@/lib/session'

const answer = (label: string, onPress: () => void, isMain = false): ReactElement => (
  <Button size="sm" variant={isMain ? 'primary' : 'secondary'} label={label} onPress={onPress} className="grow" />
)

/** A pet whose time in the Pen is up, or whose reminder has rung. */
export default function DueCard({ id, now }: { id: string; now: number }): ReactElement | null {
  const { t } = useTranslation()
  const pet = usePet(id)
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  const stay = pet && penTime(pet) <= now ? pet.pen : null
  if (!pet || !(stay || isDue(pet, now))) return null

  const words = { name: petName(pet, catalogue), stage: stageName(pet, stay?.stage) }
  const change = (fields: PetFields): void => void editPets(petEdit(pet, fields))
  return (
    <Notice
      tone="warn"
      icon={stay ? 'home-outline' : 'alarm-outline'}
      message={t(stay ? 'tracker.pen.offer' : 'tracker.reminder.due', words)}
    >
      {stay ? (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {answer(t('tracker.pen.takeOut'), () => change({ pen: null }))}
          {canEdit && answer(t('tracker.pen.notYet'), () => change({ pen: { ...stay, at: snoozeEnd() } }))}
          {canEdit && answer(t('tracker.pen.yes'), () => setAge(pet, stay.stage), true)}
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {canEdit && answer(t('tracker.reminder.snooze'), () => snoozePets([pet]))}
          {answer(t('common.done'), () => change({ remindAt: null }), true)}
        </View>
      )}
    </Notice>
  )
}
