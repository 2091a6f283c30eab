import { isDue, penTime, petEdit, petName, type Pet, type PetFields } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useCatalogue } from '@/features/items'
import { editPets, snoozeEnd, snoozePets } from '@/features/tracker/editPets'
import { setAge } from '@/features/tracker/logGrowth'
import { namesText, stageName } from '@/features/tracker/petText'
import { useIsPro } from '@/lib/session'

const answer = (label: string, onPress: () => void, isMain = false): ReactElement => (
  <Button size="sm" variant={isMain ? 'primary' : 'secondary'} label={label} onPress={onPress} className="grow" />
)

const change = (pet: Pet, fields: PetFields): void => void editPets(petEdit(pet, fields))

/** What has rung for these pets: one card for all their reminders, and a question for each whose time in the Pen is up. */
export default function DueCards({ pets, now }: { pets: Pet[]; now: number }): ReactElement | null {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  const [rung, penned] = [pets.filter((pet) => isDue(pet, now)), pets.filter((pet) => penTime(pet) <= now)]
  if (rung.length + penned.length === 0) return null

  return (
    <View className="gap-2">
      {rung.length > 0 && (
        <Notice
          tone="warn"
          icon="alarm-outline"
          message={t('tracker.reminder.due', { name: namesText(rung.map((pet) => petName(pet, catalogue))) })}
        >
          <View className="flex-row flex-wrap gap-2 pb-1">
            {canEdit && answer(t('tracker.reminder.snooze'), () => snoozePets(rung))}
            {answer(t('common.done'), () => rung.forEach((pet) => change(pet, { remindAt: null })), true)}
          </View>
        </Notice>
      )}
      {penned.map((pet) => (
        <Notice
          key={pet.id}
          tone="warn"
          icon="home-outline"
          message={t('tracker.pen.offer', { name: petName(pet, catalogue), stage: stageName(pet, pet.pen!.stage) })}
        >
          <View className="flex-row flex-wrap gap-2 pb-1">
            {answer(t('tracker.pen.takeOut'), () => change(pet, { pen: null }))}
            {canEdit && answer(t('tracker.pen.notYet'), () => change(pet, { pen: { ...pet.pen!, at: snoozeEnd() } }))}
            {canEdit && answer(t('tracker.pen.yes'), () => setAge(pet, pet.pen!.stage), true)}
          </View>
        </Notice>
      ))}
    </View>
  )
}
