import { nextReminderTime, nextStage, reminderTime, SECOND_MS, type Catalogue, type Pet } from '@pet-trade/core'
import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway, usePushPermission, type Reminder } from '@/lib/platform/pushGateway'
import { currentMe, useMe } from '@/lib/session'
import { petName, stageName } from './petText'
import { useTracked } from './store'

const RETRY_MS = 30 * SECOND_MS
const LONGEST_TIMER_MS = 2 ** 31 - 1

const reminders = new WeakMap<Pet, { catalogue: Catalogue; reminder: Reminder }>()

const reminderOf = (pet: Pet, catalogue: Catalogue): Reminder => {
  const next = nextStage(pet.stage)
  return {
    id: pet.id,
    at: reminderTime(pet),
    title: i18n.t('tracker.reminder.pushTitle', { name: petName(pet, catalogue) }),
    body: i18n.t(next ? 'tracker.reminder.pushNext' : 'tracker.reminder.pushGrown', { stage: stageName(pet, next ?? pet.stage) }),
    path: `/pets/${pet.id}`,
  }
}

/** Only the pets that changed have their text written again. */
const cachedReminderOf = (pet: Pet, catalogue: Catalogue): Reminder => {
  if (reminders.get(pet)?.catalogue !== catalogue) reminders.set(pet, { catalogue, reminder: reminderOf(pet, catalogue) })
  return reminders.get(pet)!.reminder
}

/** Makes the device's schedule match the pets, and says whether that worked. */
export const reconcileReminders = async (rearm = false): Promise<boolean> => {
  const me = currentMe()
  const { pets, rules } = useTracked.getState()
  const wanted = pets.filter(({ remindAt }) => remindAt).map((pet) => cachedReminderOf(pet, rules.catalogue))
  return !me || pushGateway.setReminders(me.id, wanted, rearm)
}

/** What a schedule is made from. Logging a task leaves it as it is, unless the stage changes. */
const isSameSchedule = (a: Pet[], b: Pet[]): boolean =>
  a.length === b.length && a.every((pet, index) => pet === b[index] || scheduleKeyOf(pet) === scheduleKeyOf(b[index]!))

const scheduleKeyOf = ({ tasks, ...rest }: Pet): string => (rest.remindAt ? JSON.stringify(rest) : '')

const watchReminders = (): (() => void) => {
  let timer: ReturnType<typeof setTimeout>
  let isWatching = true
  // A force stop, or taking the exact-alarm permission away, drops Android's alarms but not the library's list of them.
  let rearm = Platform.OS === 'android'

  const runIn = (ms: number): void => {
    clearTimeout(timer)
    if (isWatching && ms < Infinity) timer = setTimeout(run, Math.min(ms, LONGEST_TIMER_MS))
  }
  const run = async (): Promise<void> => {
    // Each reminder that rings frees a place for the next one past the limit.
    runIn(nextReminderTime(useTracked.getState().pets, Date.now()) - Date.now() + SECOND_MS)
    const isRearming = rearm
    rearm = false
    if (await reconcileReminders(isRearming)) return
    rearm ||= isRearming
    runIn(RETRY_MS)
  }

  const appState = AppState.addEventListener('change', (state) => state === 'active' && void run())
  const stops = [
    useTracked.subscribe((now, before) => (now.rules !== before.rules || !isSameSchedule(now.pets, before.pets)) && void run()),
    useNotificationSettings.subscribe(run),
    usePushPermission.subscribe(run),
  ]
  void run()
  return () => {
    isWatching = false
    clearTimeout(timer)
    appState.remove()
    stops.forEach((stop) => stop())
  }
}

/** Reconciles at launch and sign-in, after each change, on return to the app, and when a reminder has rung. */
export const useReminderSchedule = (): void => {
  const userId = useMe()?.id
  useEffect(() => (userId ? watchReminders() : undefined), [userId])
}
