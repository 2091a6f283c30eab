import { NO_WISHES, withWishChange } from '@pet-trade/core'
import type { WishChange, WishList } from '@pet-trade/core/api/wishes'
import { client, dataOf } from '@/lib/api/client'
import { refresh } from '@/lib/api/queries'
import { currentMe } from '@/lib/session'
import { oneRow } from '@/lib/storage/rows'
import { createSavedStore } from '@/lib/storage/savedStore'

interface Wishes {
  /** The account's list as the server last gave it. */
  saved: WishList
  /** What the account has yet to hear. That is all of a guest's list, which so joins the account that they sign in to. */
  unsent: WishChange
}

/** Format 1 kept the stars in the picker's row. As version 0 they are written to their own at once. */
const firstStars = (): { version: number; state: Wishes } | null => {
  const add = oneRow<{ favourites?: string[] }>().read('picker')?.state.favourites
  return add?.length ? { version: 0, state: { saved: NO_WISHES, unsent: { add } } } : null
}

const row = oneRow<Wishes>()
const useWishes = createSavedStore<Wishes>(
  'wishes',
  { saved: NO_WISHES, unsent: {} },
  { rows: { ...row, read: (key) => row.read(key) ?? firstStars() }, migrate: (state) => state as Wishes }
)

const listOf = ({ saved, unsent }: Wishes): WishList => withWishChange(saved, unsent)

export const useWishList = (): WishList => listOf(useWishes())

/** The latest first. */
export const wishedItemIds = (): string[] => listOf(useWishes.getState()).itemIds

export const changeWishes = (change: WishChange): void => {
  useWishes.setState(({ unsent }) => ({ unsent: { ...unsent, ...change } }))
  void refresh('wishes')
}

export const setWished = (itemId: string, isWished: boolean): void => {
  const { saved, unsent } = useWishes.getState()
  const listed = (ids: string[] = [], isIn: boolean): string[] => [
    ...(isIn ? [itemId] : []),
    ...ids.filter((id) => id !== itemId),
  ]
  // A guest who takes back their own star says nothing about an account's list.
  const mayBeSaved = currentMe() !== null || saved.itemIds.includes(itemId)
  changeWishes({ add: listed(unsent.add, isWished), remove: listed(unsent.remove, !isWished && mayBeSaved) })
}

const send = async (): Promise<null> => {
  const [userId, sent] = [currentMe()?.id, useWishes.getState().unsent]
  if (!userId) return null
  const saved = await dataOf(client.post<WishList>('/wishes', sent))
  if (userId !== currentMe()?.id || JSON.stringify(useWishes.getState().unsent) !== JSON.stringify(sent)) return send()
  useWishes.setState({ saved, unsent: {} })
  return null
}

let sending = Promise.resolve(null)

/** Sends what is unsent and takes the account's list. One call at a time, so that quick taps arrive in order. */
export const syncWishes = (): Promise<null> => (sending = sending.then(send, send))
