import { MAX_OWNED_STACKS } from '@pet-trade/core'
import type { OwnedEdit, OwnedReply } from '@pet-trade/core/api/owned'
import { queryOptions } from '@tanstack/react-query'
import { client, dataOf } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'
import { queueEdit, useEditQueue, useSavedList } from './store'

/** The account may list the same pets already, so the larger count stands and no lock is undone. */
const mergeGuestList = (): void => {
  const { stacks, isGuests } = useSavedList.getState()
  if (!isGuests) return
  if (stacks.length > 0)
    queueEdit(stacks.map(({ qty, isLocked, ...named }) => ({ ...named, atLeast: qty, isLocked: isLocked || undefined })))
  useSavedList.setState({ isGuests: false })
}

const nextBatch = (): OwnedEdit[] => {
  let size = 0
  return useEditQueue.getState().edits.filter(({ changes }) => (size += changes.length) <= MAX_OWNED_STACKS)
}

/** A run that a newer one, or a sign-out, has overtaken stores nothing. */
const sync = async ({ signal }: { signal: AbortSignal }): Promise<null> => {
  mergeGuestList()
  const edits = nextBatch()
  const request = edits.length > 0 ? client.post<OwnedReply>('/my-items/edits', { edits }) : client.get<OwnedReply>('/my-items')
  const { stacks, leftOut } = await dataOf(request)
  if (leftOut > 0) toast.error(i18n.t('myItems.leftOut', { leftOut }))
  if (signal.aborted) return null

  const settledIds = edits.map(({ id }) => id)
  useSavedList.setState({ stacks, settledIds })
  useEditQueue.setState((queue) => ({ edits: queue.edits.filter(({ id }) => !settledIds.includes(id)) }))
  return nextBatch().length > 0 ? sync({ signal }) : null
}

/** Sends the waiting edits, and stores the account's list. */
export const syncQuery = queryOptions({ queryKey: keyOf('owned', '/my-items'), queryFn: sync })
