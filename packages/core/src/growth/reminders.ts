import { HOUR_MS, MINUTE_MS } from '../time'
import { isInPen } from './pen'
import type { Pet, Repeat } from './pet'

const REMINDER_PRESETS = ['quarterHour', 'hour', 'evening', 'tomorrow'] as const
export type ReminderPreset = (typeof REMINDER_PRESETS)[number]

export const SNOOZE_MS = 15 * MINUTE_MS

const EVENING_HOUR = 19
const MORNING_HOUR = 9

/** Built from the calendar, since a day is 23 or 25 hours long when the clocks change. */
const localTime = (now: Date, daysAhead: number, hour: number, minute = 0): Date =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + daysAhead, hour, minute)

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

export const hasReminder = (pet: Pet): boolean => pet.remindAt !== null || pet.repeat !== null || isInPen(pet)

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]

/** The first time after `now` that a repeat rings, in the device's time zone. */
export const nextRing = ({ hour, minute, weekdays }: Repeat, now: number): number =>
  [...EVERY_DAY, 7]
    .map((daysAhead) => localTime(new Date(now), daysAhead, hour, minute))
    .find((time) => time.getTime() > now && weekdays.includes(time.getDay()))
    ?.getTime() ?? Infinity

const groupsBy = <Member>(members: Member[], keyOf: (member: Member) => number): Member[][] => {
  const groups = new Map<number, Member[]>()
  for (const member of members) groups.set(keyOf(member), [...(groups.get(keyOf(member)) ?? []), member])
  return [...groups.values()]
}

/** What falls in one minute rings once, when the last of it is due. Soonest first. */
export const ringsOf = (pets: Pet[], timeOf: (pet: Pet) => number): { at: number; pets: Pet[] }[] =>
  groupsBy(
    pets.filter((pet) => timeOf(pet) < Infinity),
    (pet) => Math.floor(timeOf(pet) / MINUTE_MS)
  )
    .map((group) => ({ at: Math.max(...group.map(timeOf)), pets: group }))
    .sort((a, b) => a.at - b.at)

/** Repeats that share a time ring together. Each ring is daily or on one weekday, as a phone can repeat by itself. */
export const repeatingRingsOf = <Subject extends { repeat: Repeat }>(all: Subject[]): { repeat: Repeat; subjects: Subject[] }[] =>
  groupsBy(all, ({ repeat }) => repeat.hour * 60 + repeat.minute).flatMap((group) => {
    const isDaily = group.every(({ repeat }) => repeat.weekdays.length === EVERY_DAY.length)
    return (isDaily ? [EVERY_DAY] : EVERY_DAY.map((day) => [day]))
      .map((weekdays) => ({
        repeat: { ...group[0]!.repeat, weekdays },
        subjects: group.filter(({ repeat }) => repeat.weekdays.includes(weekdays[0]!)),
      }))
      .filter(({ subjects }) => subjects.length > 0)
  })
