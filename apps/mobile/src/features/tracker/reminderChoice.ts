import { DAY_MS, EVERY_DAY, presetTime, type Pet, type ReminderPreset, type Repeat } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'

/** A preset stays a preset until it is saved, so that "15 minutes" counts from then. A number is epoch milliseconds. */
export type ReminderChoice = ReminderPreset | number | Repeat | null

export type ReminderFields = Pick<Pet, 'remindAt' | 'repeat'>

export const FIRST_REPEAT: Repeat = { hour: 17, minute: 0, weekdays: EVERY_DAY }

const FURTHEST_MS = 366 * DAY_MS

const timeOf = (choice: ReminderPreset | number): Date =>
  typeof choice === 'number' ? new Date(choice) : presetTime(choice, new Date())

export const reminderFields = (choice: ReminderChoice): ReminderFields =>
  typeof choice === 'object' ? { remindAt: null, repeat: choice } : { remindAt: timeOf(choice).toISOString(), repeat: null }

export const problemWith = (choice: ReminderChoice): string | undefined => {
  if (choice === null) return undefined
  if (typeof choice === 'object')
    return choice.weekdays.length > 0 && choice.hour >= 0 ? undefined : i18n.t('tracker.reminder.noDays')
  const wait = timeOf(choice).getTime() - Date.now()
  if (Number.isNaN(wait)) return i18n.t('tracker.reminder.incomplete')
  if (wait <= 0) return i18n.t('tracker.reminder.past')
  return wait > FURTHEST_MS ? i18n.t('tracker.reminder.tooFar') : undefined
}
