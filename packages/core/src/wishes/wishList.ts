import type { WishChange, WishList } from '../api/wishes'

export const NO_WISHES: WishList = { itemIds: [], isTold: true }

export const withWishChange = (list: WishList, { add = [], remove, isTold = list.isTold }: WishChange): WishList => {
  const removed = new Set(remove)
  return { itemIds: [...new Set([...add, ...list.itemIds])].filter((id) => !removed.has(id)), isTold }
}
