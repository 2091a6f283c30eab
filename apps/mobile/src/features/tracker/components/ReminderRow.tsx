import { MINUTE_MS, type PetEdit } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import MenuRow from '@/components/MenuRow'
import Sheet from '@/components/Sheet'
import { confirmReminder, editPets } from '@/features/tracker/editPets'
import { reminderText } from '@/features/tracker/petText'
import {
  FIRST_REPEAT,
  problemWith,
  reminderFields,
  type ReminderChoice,
  type ReminderFields,
} from '@/features/tracker/reminderChoice'
import { useNow } from '@/lib/hooks/useNow'
import { useIsPro } from '@/lib/session'
import ReminderField from './ReminderField'
import ReminderNotice from './ReminderNotice'
import TrackerNotices from './TrackerNotices'

interface ReminderRowProps {
  subject: Partial<ReminderFields>
  name: string
  onlyRepeats?: boolean
  editFor: (fields: ReminderFields) => PetEdit
}

/** A preset is set with one tap. Anything else waits for its button. */
function ReminderForm({ subject, onlyRepeats, editFor, onDone }: ReminderRowProps & { onDone: () => void }): ReactElement {
  const { t } = useTranslation()
  const canSet = useIsPro()
  const [choice, setChoice] = useState<ReminderChoice>(subject.repeat ?? (onlyRepeats ? FIRST_REPEAT : null))
  const [error, setError] = useState<string>()

  const save = (chosen: ReminderChoice): void => {
    const problem = problemWith(chosen)
    if (problem) return setError(problem)
    const fields = reminderFields(chosen)
    if (editPets(editFor(fields)) && chosen !== null) confirmReminder(reminderText(fields, Date.now()))
    onDone()
  }
  const choose = (chosen: ReminderChoice): void => {
    if (typeof chosen === 'string') return save(chosen)
    setChoice(chosen)
    setError(undefined)
  }

  return (
    <>
      {canSet && <ReminderField onlyRepeats={onlyRepeats} value={choice} error={error} onChange={choose} />}
      {canSet && choice !== null && <Button label={t('tracker.reminder.save')} onPress={() => save(choice)} />}
      {(subject.remindAt ?? subject.repeat) && (
        <Button
          variant="secondary"
          icon="notifications-off-outline"
          label={t('tracker.reminder.remove')}
          onPress={() => save(null)}
        />
      )}
      {canSet ? <ReminderNotice isSetting /> : <TrackerNotices />}
    </>
  )
}

export default function ReminderRow(props: ReminderRowProps): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)
  const hint = reminderText(props.subject, useNow(MINUTE_MS)) || t('tracker.reminder.none')
  return (
    <>
      <MenuRow icon="notifications-outline" label={t('tracker.reminder.title')} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('tracker.reminder.for', { name: props.name })} onClose={close}>
          <ReminderForm {...props} onDone={close} />
        </Sheet>
      )}
    </>
  )
}
