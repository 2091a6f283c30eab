import * as z from 'zod'
import { itemIdSchema } from './common'
import { tradeSummarySchema } from './tradeSummary'

const itemFilterSchema = z.object({
  /** Only trades whose owner gives this item. */
  has: itemIdSchema.optional(),
  /** Only trades whose owner asks for this item. */
  wants: itemIdSchema.optional(),
})
export type ItemFilter = z.infer<typeof itemFilterSchema>

export const feedQuerySchema = itemFilterSchema.extend({
  /** Every running boost, newest first. */
  boosted: z.stringbool().optional(),
  /** The caller's own trades, whatever their status. */
  mine: z.stringbool().optional(),
  cursor: z.string().max(200).optional(),
})
export type FeedQuery = z.infer<typeof feedQuerySchema>

const feedTradeSchema = tradeSummarySchema.extend({
  /** On the caller's own list only. */
  waitingOffers: z.int().optional(),
})
export type FeedTrade = z.infer<typeof feedTradeSchema>

export const feedPageSchema = z.object({
  trades: z.array(feedTradeSchema),
  /** How many of the first trades are pinned boosts. Only the first page has any. */
  pinnedCount: z.int(),
  /** Whether more boosts are running than are pinned. */
  hasMoreBoosted: z.boolean(),
  nextCursor: z.string().nullable(),
})
export type FeedPage = z.infer<typeof feedPageSchema>

/** `since` is in epoch milliseconds: the `latestArrivalOf` the first page that the reader holds. */
export const feedNewsQuerySchema = itemFilterSchema.extend({ since: z.coerce.number().int().min(0) })
export const feedNewsSchema = z.object({ hasNew: z.boolean() })
export type FeedNews = z.infer<typeof feedNewsSchema>
