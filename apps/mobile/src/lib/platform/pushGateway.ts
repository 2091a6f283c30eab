import { create } from 'zustand'
import { currentMe } from '@/lib/session'
import { useNotificationSettings } from './notificationSettings'
import { notifier } from './notifier'
import type { NotificationKind, Push, PushPermission } from './pushTypes'

export type { NotificationKind }

/** iOS keeps this many waiting notifications, of all kinds. A repeating one counts once. */
const MAX_SCHEDULED = 64
/** Reminders leave these for whatever the other kinds schedule next. */
const SPARE_PLACES = 4

export interface PushOptions {
  kind: NotificationKind
  /** Sending the same id again replaces the earlier notification. */
  id: string
  /** The link that a tap opens, such as /trades/ID. */
  path?: string
}

export type Reminder = Omit<Push, 'kind' | 'userId'>

/** No call rejects: a notification that the system refuses must not fail the action that caused it. */
export interface PushGateway {
  /** Asks for permission, if it has not been asked, and says whether notifications will show. */
  register: (userId: string) => Promise<boolean>
  /** Shows a notification now or at `at`. Does nothing without permission, or when Settings has that kind off. */
  send: (userId: string, title: string, body: string, at?: Date, options?: PushOptions) => Promise<void>
  /** Takes a notification away, whether it is waiting or shown. */
  cancel: (id: string) => Promise<void>
  /**
   * Makes the device's schedule the soonest of these reminders, and says whether that worked. Pass the due ones too, or
   * they are taken off the screen. `rearm` sets again even those that the system lists as set.
   */
  setReminders: (userId: string, reminders: Reminder[], rearm?: boolean) => Promise<boolean>
  /** Takes away all that is not for the signed-in player or is of a kind that is off, and reads the permission again. */
  tidy: () => Promise<void>
}

/** Whether the system lets reminders through. Null until it has been read. */
export const usePushPermission = create<{ permission: PushPermission | null }>(() => ({ permission: null }))

let lastTurn = Promise.resolve(true)

/** Runs changes one at a time, so that a slow one cannot undo a later one. Resolves to whether it worked. */
const inTurn = (change: () => Promise<void>): Promise<boolean> =>
  (lastTurn = lastTurn.then(change).then(
    () => true,
    () => false
  ))

const isWanted = ({ userId, kind }: Pick<Push, 'userId' | 'kind'>): boolean =>
  userId === currentMe()?.id && useNotificationSettings.getState()[kind]

const mayPost = async (push: Pick<Push, 'userId' | 'kind'>): Promise<boolean> =>
  isWanted(push) && (await notifier.permission(push.kind)) === 'granted'

const readPermission = async (): Promise<PushPermission> => {
  const permission = await notifier.permission('reminders')
  if (permission !== usePushPermission.getState().permission) usePushPermission.setState({ permission })
  return permission
}

const askOnce = async (): Promise<boolean> => {
  if ((await readPermission()) === 'askable') await notifier.ask()
  return (await readPermission()) === 'granted'
}

const isSameTime = (a: Reminder, b: Reminder | undefined): b is Reminder =>
  b !== undefined && (Boolean(a.repeat) || a.at === b.at)

const isSame = (a: Reminder, b: Reminder | undefined): boolean =>
  isSameTime(a, b) && a.title === b.title && a.body === b.body && a.path === b.path

const reconcile = async (userId: string, reminders: Reminder[], rearm: boolean): Promise<void> => {
  const owner = { userId, kind: 'reminders' } as const
  const all = (await mayPost(owner)) ? reminders : []
  const wanted = new Map(all.map((reminder) => [reminder.id, reminder]))
  const isReminder = ({ kind }: Push): boolean => kind === owner.kind

  const waiting = await notifier.scheduled()
  const scheduled = new Map(waiting.filter(isReminder).map((push) => [push.id, push]))
  const now = Date.now()
  const soonest = all
    .filter(({ at, repeat }) => repeat || at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
    .slice(0, Math.max(0, MAX_SCHEDULED - SPARE_PLACES - (waiting.length - scheduled.size)))

  const kept = new Set(soonest.map(({ id }) => id))
  // One that is due and still waiting is about to ring: Android may deliver late.
  const isDue = (push: Push): boolean => !push.repeat && push.at <= now && isSameTime(push, wanted.get(push.id))
  for (const push of scheduled.values()) if (!kept.has(push.id) && !isDue(push)) await notifier.unschedule(push.id)
  for (const reminder of soonest)
    if (rearm || !isSame(reminder, scheduled.get(reminder.id))) await notifier.post({ ...reminder, ...owner })
  for (const push of (await notifier.shown()).filter(isReminder))
    if (!isSameTime(push, wanted.get(push.id))) await notifier.dismiss(push.id)
}

export const pushGateway: PushGateway = {
  register: () => askOnce().catch(() => false),

  send: async (userId, title, body, at = new Date(), { kind, id, path } = { kind: 'chat', id: title }) => {
    await inTurn(async () => {
      if (!(await mayPost({ userId, kind }))) return
      // One shown at once does not replace one that is waiting.
      await notifier.unschedule(id)
      await notifier.post({ id, kind, userId, title, body, at: at.getTime(), path })
    })
  },

  cancel: async (id) => {
    await inTurn(async () => {
      await notifier.unschedule(id)
      await notifier.dismiss(id)
    })
  },

  setReminders: (userId, reminders, rearm = false) => inTurn(() => reconcile(userId, reminders, rearm)),

  tidy: async () => {
    await inTurn(async () => {
      for (const push of await notifier.scheduled()) if (!isWanted(push)) await notifier.unschedule(push.id)
      for (const push of await notifier.shown()) if (!isWanted(push)) await notifier.dismiss(push.id)
      await readPermission()
    })
  },
}
