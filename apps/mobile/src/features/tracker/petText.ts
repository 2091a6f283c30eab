import {
  EVERY_DAY,
  groupDigits,
  MAX_GOALS,
  MAX_PETS,
  variantOf,
  type Catalogue,
  type EditRefusal,
  type GoalKey,
  type Pet,
  type Repeat,
  type Stage,
} from '@pet-trade/core'
import { format } from 'date-fns/format'
import { shownItem } from '@/features/items'
import { clockText, whenText } from '@/lib/dates'
import { i18n } from '@/lib/i18n'

export const goalName = ({ itemId, variant }: GoalKey, catalogue: Catalogue): string =>
  i18n.t(`tracker.goal.names.${variant}`, { name: shownItem(itemId, catalogue).name })

/** A goal names the species itself. */
export const nameInGoal = ({ nickname, number }: Pet): string => nickname ?? `#${number}`

export const stageName = (pet: Pick<Pet, 'form' | 'stage'>, stage: Stage = pet.stage): string => {
  const variant = variantOf(pet)
  return variant === 'mega' ? i18n.t('item.variants.mega') : i18n.t(`tracker.stages.${variant}.${stage}`)
}

/** i18next's own number format builds a new `Intl` formatter for every count. */
export const tasksText = (count: number): string => i18n.t('tracker.tasks', { count, digits: groupDigits(String(count)) })

/** Hermes has no `Intl.ListFormat`. */
export const namesText = (names: string[]): string =>
  names.length > 1 ? i18n.t('tracker.and', { some: names.slice(0, -1).join(', '), last: names.at(-1)! }) : names[0]!

/** The player's own calendar day. */
export const localDay = (time: number | Date): string => format(time, 'yyyy-MM-dd')

/** A date that only carries a weekday or a time on the wall. No clock changed in the week from Sunday, 1 January 2017. */
export const wallDate = (weekday: number, hour = 12, minute = 0): Date => new Date(2017, 0, 1 + weekday, hour, minute)

export const weekdayText = (weekday: number): string => format(wallDate(weekday), 'EEE')

const repeatText = ({ hour, minute, weekdays }: Repeat): string => {
  const days = weekdays.length < EVERY_DAY.length ? namesText(weekdays.map(weekdayText)) : i18n.t('tracker.reminder.day')
  return i18n.t('tracker.reminder.every', { days, time: clockText(wallDate(0, hour, minute)) })
}

/** Empty when there is none. */
export const reminderText = ({ remindAt, repeat }: Partial<Pick<Pet, 'remindAt' | 'repeat'>>, now: number): string =>
  [remindAt && whenText(remindAt, now), repeat && repeatText(repeat)].filter(Boolean).join(' · ')

export const refusalText = (reason: EditRefusal | 'not_pro' | 'queue_full'): string =>
  i18n.t(`tracker.refusals.${reason}`, { pets: MAX_PETS, goals: MAX_GOALS })
