import { HOUR_MS, MINUTE_MS } from '../time'
import type { Pet } from './pet'

const REMINDER_PRESETS = ['quarterHour', 'hour', 'evening', 'tomorrow'] as const
export type ReminderPreset = (typeof REMINDER_PRESETS)[number]

export const SNOOZE_MS = 15 * MINUTE_MS

const EVENING_HOUR = 19
const MORNING_HOUR = 9

/** Built from the calendar, since a day is 23 or 25 hours long when the clocks change. */
const localTime = (now: Date, daysAhead: number, hour: number): Date =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + daysAhead, hour)

const PRESET_TIMES: Record<ReminderPreset, (now: Date) => Date> = {
  quarterHour: (now) => new Date(now.getTime() + 15 * MINUTE_MS),
  hour: (now) => new Date(now.getTime() + HOUR_MS),
  evening: (now) => localTime(now, 0, EVENING_HOUR),
  tomorrow: (now) => localTime(now, 1, MORNING_HOUR),
}

export const presetTime = (preset: ReminderPreset, now: Date): Date => PRESET_TIMES[preset](now)

/** The presets that are still ahead. */
export const presetsAt = (now: Date): ReminderPreset[] => REMINDER_PRESETS.filter((preset) => presetTime(preset, now) > now)

/** In epoch milliseconds. A pet with no reminder is due never. */
export const reminderTime = ({ remindAt }: Pick<Pet, 'remindAt'>): number => (remindAt ? Date.parse(remindAt) : Infinity)

export const isDue = (pet: Pick<Pet, 'remindAt'>, now: number): boolean => reminderTime(pet) <= now

export const nextReminderTime = (pets: Pet[], now: number): number =>
  Math.min(...pets.map(reminderTime).filter((time) => time > now))
