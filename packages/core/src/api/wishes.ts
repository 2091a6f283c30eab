import * as z from 'zod'
import { itemIdSchema } from './common'

const itemIds = z.array(itemIdSchema).max(10_000).optional()

/** Sending a change twice does no harm. */
export const wishChangeSchema = z.object({ add: itemIds, remove: itemIds, isTold: z.boolean().optional() })
export type WishChange = z.infer<typeof wishChangeSchema>

export const wishListSchema = z.object({
  /** The latest first. A wish is for an item in any form. */
  itemIds: z.array(z.string()),
  /** Whether the player hears of boosted trades that give one of them. */
  isTold: z.boolean(),
})
export type WishList = z.infer<typeof wishListSchema>
