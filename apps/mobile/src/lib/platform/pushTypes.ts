import type { Repeat } from '@pet-trade/core'

export const NOTIFICATION_KINDS = ['inbox', 'reminders', 'boosts', 'chat'] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

/** `askable` is not granted, but the system would still show its prompt. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported'

export interface Push {
  id: string
  kind: NotificationKind
  userId: string
  title: string
  body: string
  /** When it shows, in epoch milliseconds on the device's clock. */
  at: number
  /** Every day, or on one weekday. `at` is then its next time. */
  repeat?: Repeat
  canSnooze?: boolean
  path: string | undefined
}

export interface PushResponse {
  push: Push
  isSnooze: boolean
}

/** The system's notifications, with none of the app's rules. */
export interface Notifier {
  permission: (kind: NotificationKind) => Promise<PushPermission>
  ask: () => Promise<void>
  scheduled: () => Promise<Push[]>
  shown: () => Promise<Push[]>
  /** Replaces a notification with the same id. A time that has come shows it at once. */
  post: (push: Push) => Promise<void>
  unschedule: (id: string) => Promise<void>
  dismiss: (id: string) => Promise<void>
  /** Reports taps, starting with the one that launched the app. Returns a function that stops it. */
  listen: (onResponse: (response: PushResponse) => void) => () => void
}
