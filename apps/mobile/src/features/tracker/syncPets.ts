import { isDismissal, MAX_EDITS_PER_SYNC, nameInEdit, withReply, type QueuedEdit } from '@pet-trade/core'
import type { PetsReply } from '@pet-trade/core/api/pets'
import { ApiError } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { i18n } from '@/lib/i18n'
import { currentMe, useToken } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { fetchPets, sendPetEdits } from './api'
import { refusalText } from './petText'
import { usePetQueue, usePetSnapshot, useTracked, useUnsaved } from './store'

const report = ({ edit, name }: QueuedEdit, reason: string): void => {
  const tracked = useTracked.getState()
  const line = i18n.t('tracker.notSaved', {
    name: name ?? nameInEdit(tracked, edit, tracked.rules) ?? i18n.t('tracker.aPet'),
    reason,
  })
  useUnsaved.setState(({ lines }) => ({ lines: [...new Set([...lines, line])] }))
  toast.error(line)
}

const dequeue = (ids: string[]): void =>
  usePetQueue.setState(({ edits }) => ({ edits: edits.filter(({ id }) => !ids.includes(id)) }))

/** The snapshot is on disk before its edits leave the queue, so that a stop in between loses nothing. */
const settle = async (reply: PetsReply, sent: QueuedEdit[]): Promise<void> => {
  const held = usePetSnapshot.getState()
  if (sent.length === 0 && reply.revision === held.revision) return
  for (const { id, reason } of reply.refused)
    report(
      sent.find((queued) => queued.id === id)!,
      refusalText(reason)
    )
  const settledIds = sent.map(({ id }) => id)
  usePetSnapshot.setState({ ...withReply(held, reply), revision: reply.revision, settledIds })
  if (sent.length === 0) return
  // On a full device the edits are still safe on the server.
  await usePetSnapshot.written().catch(() => {})
  dequeue(settledIds)
}

const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status)

/** Pets are never fetched past waiting edits: the server may hold some of those already, and they would show twice. */
const exchange = async (): Promise<void> => {
  const { token } = useToken.getState()
  let batchSize = MAX_EDITS_PER_SYNC
  do {
    const batch = usePetQueue.getState().edits.slice(0, batchSize)
    if (!token || !(currentMe()?.isPro || batch.every(isDismissal))) return
    const { revision } = usePetSnapshot.getState()
    try {
      const reply = await (batch.length > 0 ? sendPetEdits(batch, revision) : fetchPets(revision))
      if (useToken.getState().token !== token) return
      await settle(reply, batch)
    } catch (error) {
      if (hasStatus(error, 403)) void refresh('me')
      if (batch.length === 0 || !hasStatus(error, 400, 413)) throw error
      // An edit that the server cannot read spoils its batch. Sent one by one, only that edit is dropped.
      batchSize = 1
      if (batch.length > 1) continue
      report(batch[0]!, error.message)
      dequeue([batch[0]!.id])
    }
  } while (usePetQueue.getState().edits.length > 0)
}

let lastExchange = Promise.resolve()

/** Sends the waiting edits in order and brings the snapshot up to date. Calls take turns. */
export const syncPets = (): Promise<void> => (lastExchange = lastExchange.then(exchange, exchange))
