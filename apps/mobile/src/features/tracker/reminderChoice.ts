import { DAY_MS, presetTime, type ReminderPreset } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'

/** A preset stays a preset until it is saved, so that "15 minutes" counts from then. A number is epoch milliseconds. */
export type ReminderChoice = ReminderPreset | number | null

const FURTHEST_MS = 366 * DAY_MS

export const timeOfChoice = (choice: NonNullable<ReminderChoice>): Date =>
  typeof choice === 'number' ? new Date(choice) : presetTime(choice, new Date())

export const remindAtOf = (choice: ReminderChoice): string | null => (choice === null ? null : timeOfChoice(choice).toISOString())

export const problemWith = (choice: ReminderChoice): string | undefined => {
  if (choice === null) return undefined
  const wait = timeOfChoice(choice).getTime() - Date.now()
  if (Number.isNaN(wait)) return i18n.t('tracker.reminder.incomplete')
  if (wait <= 0) return i18n.t('tracker.reminder.past')
  return wait > FURTHEST_MS ? i18n.t('tracker.reminder.tooFar') : undefined
}
