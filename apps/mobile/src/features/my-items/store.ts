import { MAX_OWNED_STACKS, withChanges, type OwnedChange, type OwnedStack } from '@pet-trade/core'
import type { OwnedEdit } from '@pet-trade/core/api/owned'
import { randomUUID } from 'expo-crypto'
import { setListedItems } from '@/features/picker'
import { i18n } from '@/lib/i18n'
import { rowPerEntry } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'
import { toast } from '@/lib/toasts'

interface SavedList {
  stacks: OwnedStack[]
  /** A guest's list is changed in place. An account's is what the server last sent, and its edits wait in the queue. */
  isGuests: boolean
  /** The edits that it already holds, and which may not have left the queue yet. */
  settledIds: string[]
}

export const useSavedList = createSavedStore<SavedList>('my-items', { stacks: [], isGuests: true, settledIds: [] })

export const useEditQueue = createSavedStore<{ edits: OwnedEdit[] }>(
  'my-item-edits',
  { edits: [] },
  { rows: rowPerEntry('edits', ({ id }) => id) }
)

const listedItems = (): OwnedStack[] => {
  const { stacks, settledIds } = useSavedList.getState()
  return withChanges(
    stacks,
    useEditQueue.getState().edits.flatMap(({ id, changes }) => (settledIds.includes(id) ? [] : changes))
  )
}

const report = (): void => setListedItems(listedItems())
useSavedList.subscribe(report)
useEditQueue.subscribe(report)
report()

export const queueEdit = (changes: OwnedChange[]): void =>
  useEditQueue.setState(({ edits }) => ({ edits: [...edits, { id: randomUUID(), changes }] }))

/** Works offline. False, with a message, when the list has no room. */
export const changeMyItems = (changes: OwnedChange[]): boolean => {
  const stacks = withChanges(listedItems(), changes)
  const fits = stacks.length <= MAX_OWNED_STACKS
  if (!fits) toast.error(i18n.t('myItems.full'))
  else if (useSavedList.getState().isGuests) useSavedList.setState({ stacks })
  else queueEdit(changes)
  return fits
}

/** Takes these pets off the list, as far as it has them, and returns what puts them back. */
export const takeFromMyItems = (pets: Pick<OwnedStack, 'itemId' | 'form'>[]): (() => void) => {
  const taken = listedItems().flatMap(({ itemId, form, qty }) => {
    const by = Math.min(qty, pets.filter((pet) => pet.itemId === itemId && pet.form === form).length)
    return by > 0 ? { itemId, form, by } : []
  })
  if (taken.length === 0) return () => {}
  changeMyItems(taken.map((change) => ({ ...change, by: -change.by })))
  return () => changeMyItems(taken)
}
