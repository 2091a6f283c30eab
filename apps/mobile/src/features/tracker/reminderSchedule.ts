import { hasReminder, SECOND_MS, type Pet } from '@pet-trade/core'
import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway, usePushPermission } from '@/lib/platform/pushGateway'
import { currentMe, useMe } from '@/lib/session'
import { currentReminders } from './currentReminders'
import { useTracked } from './store'

const RETRY_MS = 30 * SECOND_MS
const LONGEST_TIMER_MS = 2 ** 31 - 1

/** Makes the device's schedule match the pets and goals, and says whether that worked. */
export const reconcileReminders = async (rearm = false, reminders = currentReminders()): Promise<boolean> => {
  const me = currentMe()
  return !me || pushGateway.setReminders(me.id, reminders, rearm)
}

/** What a schedule is made from. Logging a task leaves it as it is, unless the stage changes. */
const isSameSchedule = (a: Pet[], b: Pet[]): boolean =>
  a.length === b.length && a.every((pet, index) => pet === b[index] || scheduleKeyOf(pet) === scheduleKeyOf(b[index]!))

const scheduleKeyOf = (pet: Pet): string => (hasReminder(pet) ? JSON.stringify({ ...pet, tasks: 0 }) : '')

const watchReminders = (): (() => void) => {
  let timer: ReturnType<typeof setTimeout>
  let isWatching = true
  // Alarms are set again on a change of time zone, which Android does not follow. It also drops them on a force stop, or
  // when the exact-alarm permission is taken away, while the library still lists them: so there they are set at each launch.
  let armedOffset = Platform.OS === 'android' ? null : new Date().getTimezoneOffset()

  const runIn = (ms: number): void => {
    clearTimeout(timer)
    if (isWatching && ms < Infinity) timer = setTimeout(run, Math.min(ms, LONGEST_TIMER_MS))
  }
  const run = async (): Promise<void> => {
    const [reminders, offset] = [currentReminders(), new Date().getTimezoneOffset()]
    // Each reminder that rings frees a place for the next one past the limit.
    runIn(Math.min(...reminders.map(({ at }) => at - Date.now()).filter((wait) => wait > 0)) + SECOND_MS)
    const offsetBefore = armedOffset
    armedOffset = offset
    if (await reconcileReminders(offset !== offsetBefore, reminders)) return
    armedOffset = offsetBefore
    runIn(RETRY_MS)
  }

  const appState = AppState.addEventListener('change', (state) => state === 'active' && void run())
  const stops = [
    useTracked.subscribe(
      (now, before) =>
        (now.rules !== before.rules || now.goals !== before.goals || !isSameSchedule(now.pets, before.pets)) && void run()
    ),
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
