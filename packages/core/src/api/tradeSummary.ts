import * as z from 'zod'
import { TRADE_STATUSES } from '../trades/limits'
import { MAX_LINES, MAX_QUANTITY } from '../trades/lines'
import { VARIANTS } from '../values/forms'
import { itemIdSchema, timeSchema } from './common'
import { userSummarySchema } from './users'

export const tradeLineSchema = z.object({
  itemId: itemIdSchema,
  variant: z.enum(VARIANTS),
  fly: z.boolean(),
  ride: z.boolean(),
  qty: z.int().min(1).max(MAX_QUANTITY),
})

/** Empty on a post that is taking offers. */
export const wantedSideSchema = z.array(tradeLineSchema).max(MAX_LINES, `A side holds at most ${MAX_LINES} items.`)
export const tradeSideSchema = wantedSideSchema.min(1, 'Add at least one item.')

/** A trade as its card shows it. `give` and `get` are the owner's. */
export const tradeSummarySchema = z.object({
  id: z.uuid(),
  owner: userSummarySchema,
  give: z.array(tradeLineSchema),
  get: z.array(tradeLineSchema),
  /** The accepted offer's items, which take the place of `get`. */
  agreed: z.array(tradeLineSchema).nullable(),
  /** The owner's totals for the accepted offer when the trade was completed. Null if an item was not listed then. */
  completedTotals: z.object({ give: z.number(), get: z.number() }).nullable(),
  note: z.string().nullable(),
  status: z.enum(TRADE_STATUSES),
  /** Null unless a boost is running. */
  boostedUntil: timeSchema.nullable(),
  createdAt: timeSchema,
  closesAt: timeSchema,
})
export type TradeSummary = z.infer<typeof tradeSummarySchema>

/** What can change on a card. It holds nothing that a player wrote, so anyone may watch it. */
export type TradeState = Pick<TradeSummary, 'status' | 'agreed' | 'completedTotals' | 'boostedUntil'>
