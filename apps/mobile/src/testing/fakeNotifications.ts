import type * as Library from 'expo-notifications'
import type { Notification, NotificationChannel, NotificationPermissionsStatus, NotificationResponse } from 'expo-notifications'

type Request = Library.NotificationRequestInput & { identifier: string }
type Api = typeof Library

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'

const IOS_LIMIT = 64
const TAP = 'expo.modules.notifications.actions.DEFAULT'

const freshPhone = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the player will answer to the prompt. */
  answer: 'granted' as 'granted' | 'denied',
  prompts: 0,
  /** How many of the coming schedule and cancel calls fail. */
  failures: 0,
  /** Expo Go on Android rejects the channel calls. */
  isExpoGo: false,
  scheduleCalls: [] as Request[],
  scheduled: new Map<string, Request>(),
  shown: new Map<string, Request>(),
  channels: new Map<string, Library.NotificationChannelInput>(),
  lastResponse: null as NotificationResponse | null,
})

/** The system's side of expo-notifications. It outlives an app restart, and is reset before each test. */
export const phone = freshPhone()

export const resetPhone = (): void => void Object.assign(phone, freshPhone(), { channels: phone.channels })

const listeners = new Set<(response: NotificationResponse) => void>()

const timeOf = ({ trigger }: Request): number | null => (trigger && 'date' in trigger ? Number(trigger.date) : null)

const notificationOf = (request: Request): Notification => ({ date: Date.now(), request: JSON.parse(JSON.stringify(request)) })

const failIfAsked = (): void => {
  if (phone.failures === 0) return
  phone.failures--
  throw new Error('The system refused.')
}

/** Both systems match a repeating trigger against the local calendar, where Sunday is weekday 1. */
const repeatsAt = ({ trigger }: Request, time: Date): boolean =>
  Boolean(trigger && 'hour' in trigger && trigger.hour === time.getHours() && trigger.minute === time.getMinutes()) &&
  (!('weekday' in trigger!) || trigger.weekday === time.getDay() + 1)

/** Shows what is due by `now`, and what repeats in that minute. */
export const deliverDue = (now = Date.now()): void => {
  for (const [id, request] of phone.scheduled) {
    if (repeatsAt(request, new Date(now))) phone.shown.set(id, request)
    if ((timeOf(request) ?? Infinity) > now) continue
    phone.scheduled.delete(id)
    phone.shown.set(id, request)
  }
}

/** Taps a shown notification or one of its buttons. With the app closed, the next launch hears of it. */
export const tapNotification = (id: string, actionIdentifier = TAP): void => {
  const response = { actionIdentifier, notification: notificationOf(phone.shown.get(id)!) }
  phone.shown.delete(id)
  phone.lastResponse = response
  listeners.forEach((listener) => listener(response))
}

export const getPermissionsAsync: Api['getPermissionsAsync'] = async () => ({
  status: phone.permission as NotificationPermissionsStatus['status'],
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
  expires: 'never',
})

export const requestPermissionsAsync: Api['requestPermissionsAsync'] = () => {
  phone.prompts++
  if (phone.permission === 'undetermined') phone.permission = phone.answer
  return getPermissionsAsync()
}

export const scheduleNotificationAsync: Api['scheduleNotificationAsync'] = async (input) => {
  failIfAsked()
  const request = { identifier: String(phone.scheduleCalls.length), ...input }
  const time = timeOf(request)
  phone.scheduleCalls.push(request)
  if (time !== null && time <= Date.now()) throw new Error('The time interval must be greater than 0.')
  if (!(request.trigger && 'type' in request.trigger)) phone.shown.set(request.identifier, request)
  else if (phone.scheduled.size < IOS_LIMIT || phone.scheduled.has(request.identifier))
    phone.scheduled.set(request.identifier, request)
  return request.identifier
}

export const cancelScheduledNotificationAsync: Api['cancelScheduledNotificationAsync'] = async (id) => {
  failIfAsked()
  phone.scheduled.delete(id)
}

export const getAllScheduledNotificationsAsync: Api['getAllScheduledNotificationsAsync'] = async () =>
  [...phone.scheduled.values()].map((request) => notificationOf(request).request)

export const getPresentedNotificationsAsync: Api['getPresentedNotificationsAsync'] = async () =>
  [...phone.shown.values()].map(notificationOf)

export const dismissNotificationAsync: Api['dismissNotificationAsync'] = async (id) => void phone.shown.delete(id)

export const getNotificationChannelAsync: Api['getNotificationChannelAsync'] = async (id) => {
  if (phone.isExpoGo) throw new Error('The call has been rejected.')
  return (phone.channels.get(id) as NotificationChannel | undefined) ?? null
}

export const setNotificationChannelAsync: Api['setNotificationChannelAsync'] = (id, channel) => {
  if (!phone.isExpoGo) phone.channels.set(id, channel)
  return getNotificationChannelAsync(id)
}

export const setNotificationCategoryAsync: Api['setNotificationCategoryAsync'] = async (identifier, actions) => ({
  identifier,
  actions,
})

export const setNotificationHandler: Api['setNotificationHandler'] = () => {}

export const getLastNotificationResponse: Api['getLastNotificationResponse'] = () => phone.lastResponse

export const clearLastNotificationResponse: Api['clearLastNotificationResponse'] = () => void (phone.lastResponse = null)

export const addNotificationResponseReceivedListener: Api['addNotificationResponseReceivedListener'] = (listener) => {
  listeners.add(listener)
  return { remove: () => void listeners.delete(listener) }
}
