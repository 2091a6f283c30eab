import { MAX_EDITS_PER_SYNC, type Pet } from '@pet-trade/core'
import type { PetsReply, QueuedEdit } from '@pet-trade/core/api/pets'
import { ApiError } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { i18n } from '@/lib/i18n'
import { currentMe, useToken } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { fetchPets, sendPetEdits } from './api'
import { refusalText } from './petText'
import { usePetQueue, usePetSnapshot } from './store'

const report = (reason: string): void => toast.error(i18n.t('tracker.notSaved', { reason }))

const merged = (pets: Pet[], reply: PetsReply): Pet[] => {
  const byId = new Map([...(reply.isWhole ? [] : pets), ...reply.pets].map((pet) => [pet.id, pet]))
  for (const id of reply.removedIds) byId.delete(id)
  return [...byId.values()]
}

const dequeue = (ids: string[]): void =>
  usePetQueue.setState(({ edits }) => ({ edits: edits.filter(({ id }) => !ids.includes(id)) }))

/** The snapshot is on disk before its edits leave the queue, so that a stop in between loses nothing. */
const settle = async (reply: PetsReply, sent: QueuedEdit[]): Promise<void> => {
  const { pets, revision } = usePetSnapshot.getState()
  if (sent.length === 0 && reply.revision === revision) return
  const settledIds = sent.map(({ id }) => id)
  usePetSnapshot.setState({ pets: merged(pets, reply), taskDays: reply.taskDays, revision: reply.revision, settledIds })
  if (reply.refused[0]) report(refusalText(reply.refused[0].reason))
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
    if (!token || (batch.length > 0 && !currentMe()?.isPro)) return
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
      dequeue([batch[0]!.id])
      report(error.message)
    }
  } while (usePetQueue.getState().edits.length > 0)
}

let lastExchange = Promise.resolve()

/** Sends the waiting edits in order and brings the snapshot up to date. Calls take turns. */
export const syncPets = (): Promise<void> => (lastExchange = lastExchange.then(exchange, exchange))
