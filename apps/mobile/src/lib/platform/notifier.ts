import { SECOND_MS } from '@pet-trade/core'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '@/lib/i18n'
import { NOTIFICATION_KINDS, type Notifier, type Push } from './pushTypes'

const SNOOZE = 'snooze'
/** iOS rounds a time down to the second and throws if that has passed. Android drops such a notification. */
const SHORTEST_WAIT_MS = 1.5 * SECOND_MS

const isAndroid = Platform.OS === 'android'

Notifications.setNotificationHandler({
  // Android shows no banner for a notification without sound.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Each kind has its Android channel, and reminders have a snooze button. Doing this again changes nothing. */
const declareKinds = async (): Promise<void> => {
  for (const kind of isAndroid ? NOTIFICATION_KINDS : []) {
    const importance = Notifications.AndroidImportance.HIGH
    await Notifications.setNotificationChannelAsync(kind, { name: i18n.t(`tracker.channels.${kind}`), importance })
  }
  // An action that leaves a closed app closed never reaches JavaScript.
  await Notifications.setNotificationCategoryAsync('reminders', [
    { identifier: SNOOZE, buttonTitle: i18n.t('tracker.reminder.snooze'), options: { opensAppToForeground: true } },
  ])
}

let declaring: Promise<void> | undefined

/** Expo Go on Android rejects the channel calls. A notification whose channel is missing shows on the library's own. */
const prepare = (): Promise<void> => (declaring ??= declareKinds().catch(() => (declaring = undefined)))

/** The whole push travels in `data`, because iOS hands a date trigger back as an interval. */
const pushOf = ({ identifier, content }: Notifications.NotificationRequest): Push => ({ ...content.data, id: identifier }) as Push

/** The system repeats by its own calendar, so the time on the wall holds across a clock change with the app closed. */
const triggerOf = ({ at, repeat, kind: channelId }: Push): Notifications.NotificationTriggerInput => {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes
  if (repeat) {
    const { weekdays, ...time } = repeat
    return { ...time, channelId, ...(weekdays.length > 1 ? { type: DAILY } : { type: WEEKLY, weekday: weekdays[0]! + 1 }) }
  }
  if (at <= Date.now()) return isAndroid ? { channelId } : null
  return { type: DATE, date: Math.max(at, Date.now() + SHORTEST_WAIT_MS), channelId }
}

export const notifier: Notifier = {
  permission: async (kind) => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (!granted) return canAskAgain ? 'askable' : 'denied'
    const channel = isAndroid ? await Notifications.getNotificationChannelAsync(kind).catch(() => null) : null
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted'
  },
  ask: async () => {
    // Android shows its prompt only once a channel exists.
    await prepare()
    await Notifications.requestPermissionsAsync()
  },
  scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(pushOf),
  shown: async () => (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => pushOf(request)),
  post: async (push) => {
    await prepare()
    const { id, kind, title, body, path, canSnooze } = push
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { ...push, path: path ?? '' },
        ...(canSnooze && { categoryIdentifier: kind }),
      },
      trigger: triggerOf(push),
    })
  },
  unschedule: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  listen: (onResponse) => {
    const respond = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      onResponse({ push: pushOf(response.notification.request), isSnooze: response.actionIdentifier === SNOOZE })
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(respond)
    respond(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
