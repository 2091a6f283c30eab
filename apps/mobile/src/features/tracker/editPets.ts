import { applyEdit, SECOND_MS, SNOOZE_MS, type PetEdit } from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { refresh } from '@/lib/api/queries'
import { dayAndClockText } from '@/lib/dates'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { currentMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { refusalText } from './petText'
import { usePetQueue, useTracked } from './store'

/** Keeps the queue's row well inside what Android can read back. */
const MAX_WAITING_EDITS = 5000
/** A run of taps travels as one request, once the thumb rests. */
const SEND_AFTER_MS = 0.7 * SECOND_MS

let sendTimer: ReturnType<typeof setTimeout> | undefined

const refusalOf = (edit: PetEdit): string | null => {
  if (!currentMe()?.isPro) return refusalText('not_pro')
  if (usePetQueue.getState().edits.length >= MAX_WAITING_EDITS) return refusalText('queue_full')
  const tracked = useTracked.getState()
  const after = applyEdit(tracked, edit, tracked.rules)
  return typeof after === 'string' ? refusalText(after) : null
}

/** Shows the edit at once and queues it on disk for the server. Returns false, having said why, if it is refused. */
export const editPets = (edit: PetEdit): boolean => {
  const refusal = refusalOf(edit)
  if (refusal) {
    toast.error(refusal)
    return false
  }
  usePetQueue.setState(({ edits }) => ({ edits: [...edits, { id: randomUUID(), edit }] }))
  clearTimeout(sendTimer)
  sendTimer = setTimeout(() => void refresh('pets'), SEND_AFTER_MS)
  return true
}

/** Call it when the player has set a reminder. The first one asks for permission, and any is kept without it. */
export const askToRing = async (): Promise<void> => {
  const me = currentMe()
  const willRing = me && useNotificationSettings.getState().reminders && (await pushGateway.register(me.id))
  if (!willRing) toast.info(i18n.t('tracker.reminder.keptSilent'))
}

export const setReminder = (petId: string, remindAt: string | null): void => {
  if (!editPets({ type: 'change', petId, fields: { remindAt } }) || !remindAt) return
  toast.success(i18n.t('tracker.reminder.saved', { time: dayAndClockText(remindAt) }))
  void askToRing()
}

export const snoozePet = (petId: string): void => setReminder(petId, new Date(Date.now() + SNOOZE_MS).toISOString())
