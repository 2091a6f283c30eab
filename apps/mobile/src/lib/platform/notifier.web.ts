import { nextRing, SECOND_MS } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'
import { toast, useToast } from '@/lib/toasts'
import type { Notifier, Push, PushResponse } from './pushTypes'

/** Timers stand still while a computer sleeps and overflow after 24 days, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 30 * SECOND_MS

const waiting = new Map<string, { push: Push; timer: ReturnType<typeof setTimeout> }>()
const showing = new Map<string, { push: Push; notification: Notification }>()
const listeners = new Set<(response: PushResponse) => void>()

const show = (push: Push): void => {
  const open = (): void => listeners.forEach((listener) => listener({ push, isSnooze: false }))
  try {
    const notification = new Notification(push.title, { body: push.body, tag: push.id })
    notification.onclick = () => {
      window.focus()
      notification.close()
      open()
    }
    showing.set(push.id, { push, notification })
  } catch {
    // Browsers on phones grant the permission, yet let no page show a notification by itself.
    // A toast replaces the one before it, so it repeats any notification that is still up.
    const [label, { current }] = [i18n.t('tracker.open'), useToast.getState()]
    const earlier = current?.action?.label === label ? `${current.message}\n` : ''
    toast.info(`${earlier}${push.title}. ${push.body}`, { label, run: open })
  }
}

const unschedule = (id: string): void => {
  clearTimeout(waiting.get(id)?.timer)
  waiting.delete(id)
}

const showWhenDue = (push: Push): void => {
  unschedule(push.id)
  const wait = push.at - Date.now()
  if (wait > 0)
    return void waiting.set(push.id, { push, timer: setTimeout(() => showWhenDue(push), Math.min(wait, LONGEST_WAIT_MS)) })
  show(push)
  if (push.repeat) showWhenDue({ ...push, at: nextRing(push.repeat, Date.now()) })
}

/** Browser notifications, which last only as long as the page is open. */
export const notifier: Notifier = {
  permission: async () => {
    if (typeof Notification === 'undefined') return 'unsupported'
    return Notification.permission === 'default' ? 'askable' : Notification.permission
  },
  ask: async () => void (await Notification.requestPermission()),
  scheduled: async () => [...waiting.values()].map(({ push }) => push),
  shown: async () => [...showing.values()].map(({ push }) => push),
  post: async (push) => showWhenDue(push),
  unschedule: async (id) => unschedule(id),
  dismiss: async (id) => {
    showing.get(id)?.notification.close()
    showing.delete(id)
  },
  listen: (onResponse) => {
    listeners.add(onResponse)
    return () => void listeners.delete(onResponse)
  },
}
