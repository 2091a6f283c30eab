import {
  applyEdit,
  isDismissal,
  MINUTE_MS,
  nameInEdit,
  petEdit,
  reminderTime,
  SECOND_MS,
  SNOOZE_MS,
  undoOf,
  type Pet,
  type PetEdit,
  type QueuedEdit,
} from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { refresh } from '@/lib/api/queries'
import { whenText } from '@/lib/dates'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { serverNow } from '@/lib/serverClock'
import { currentMe, useToken } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { localDay, refusalText } from './petText'
import { usePetQueue, useTracked } from './store'

const MAX_WAITING_EDITS = 5000
/** A run of taps travels as one request, once the thumb rests. */
const SEND_AFTER_MS = 0.7 * SECOND_MS

let sendTimer: ReturnType<typeof setTimeout> | undefined
let lastSeries: QueuedEdit['series']
// Signing out drops the waiting edits, which would leave a gap.
useToken.subscribe(() => (lastSeries = undefined))

const refusalOf = (queued: QueuedEdit): Parameters<typeof refusalText>[0] | null => {
  if (!currentMe()?.isPro && !isDismissal(queued)) return 'not_pro'
  if (usePetQueue.getState().edits.length >= MAX_WAITING_EDITS) return 'queue_full'
  const tracked = useTracked.getState()
  return applyEdit(tracked, queued, tracked.rules).refusal
}

const enqueue = (given: Omit<QueuedEdit, 'id'>): QueuedEdit | null => {
  const series = { id: lastSeries?.id ?? randomUUID(), number: (lastSeries?.number ?? 0) + 1 }
  const queued = { ...given, id: randomUUID(), series, day: localDay(serverNow()) }
  const refusal = refusalOf(queued)
  if (refusal) {
    toast.error(refusalText(refusal))
    return null
  }
  lastSeries = series
  usePetQueue.setState(({ edits }) => ({ edits: [...edits, queued] }))
  clearTimeout(sendTimer)
  sendTimer = setTimeout(() => void refresh('pets'), SEND_AFTER_MS)
  return queued
}

/** Takes an edit back, and says whether it could. */
export type Undo = () => boolean

/** Shows the edit at once and queues it on disk for the server. Returns its undo or, having said why it is refused, null. */
export const editPets = (edit: PetEdit): Undo | null => {
  const before = useTracked.getState()
  const queued = enqueue({ edit, name: nameInEdit(before, edit, before.rules) })
  return queued && (() => enqueue(undoOf(before, queued, before.rules)) !== null)
}

export const editWithUndo = (edit: PetEdit, message: string): boolean => {
  const undo = editPets(edit)
  if (undo) toast.success(message, { label: i18n.t('common.undo'), run: undo })
  return undo !== null
}

/** Call it when the player has set a reminder. The first one asks for permission, and any is kept without it. */
export const askToRing = async (): Promise<void> => {
  const me = currentMe()
  const willRing = me && useNotificationSettings.getState().reminders && (await pushGateway.register(me.id))
  if (!willRing) toast.info(i18n.t('tracker.reminder.keptSilent'))
}

export const confirmReminder = (time: string): void => {
  toast.success(i18n.t('tracker.reminder.saved', { time }))
  void askToRing()
}

export const snoozeEnd = (): string => new Date(Date.now() + SNOOZE_MS).toISOString()

export const snoozePets = (pets: Pet[]): void => {
  const remindAt = snoozeEnd()
  if (pets.length > 0 && pets.every((pet) => editPets(petEdit(pet, { remindAt }))))
    confirmReminder(whenText(remindAt, Date.now()))
}

/** Snoozes all that rang together at this time. */
export const snoozeRing = (at: number): void =>
  snoozePets(useTracked.getState().pets.filter((pet) => Math.floor(reminderTime(pet) / MINUTE_MS) === Math.floor(at / MINUTE_MS)))
