import type { Pet } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { setReminder } from '@/features/tracker/editPets'
import { problemWith, remindAtOf, type ReminderChoice } from '@/features/tracker/reminderChoice'
import ReminderField from './ReminderField'
import ReminderNotice from './ReminderNotice'

/** A preset is set with one tap. A picked time waits for its button. */
export default function ReminderSetter({ pet, onSet }: { pet: Pet; onSet?: () => void }): ReactElement {
  const { t } = useTranslation()
  const [picked, setPicked] = useState<number | null>(null)
  const [error, setError] = useState<string>()

  const save = (choice: ReminderChoice): void => {
    const problem = problemWith(choice)
    setError(problem)
    if (problem) return
    setPicked(null)
    setReminder(pet.id, remindAtOf(choice))
    onSet?.()
  }
  const choose = (choice: ReminderChoice): void => {
    if (typeof choice !== 'number') return save(choice)
    setPicked(choice)
    setError(undefined)
  }

  return (
    <View className="gap-2">
      <ReminderField value={picked} error={error} onChange={choose} />
      {picked !== null && <Button label={t('tracker.reminder.save')} onPress={() => save(picked)} />}
      {pet.remindAt ? (
        <Button
          variant="secondary"
          icon="notifications-off-outline"
          label={t('tracker.reminder.remove')}
          onPress={() => save(null)}
        />
      ) : null}
      <ReminderNotice hasReminders={pet.remindAt !== null} isSetting />
    </View>
  )
}
