import * as z from 'zod'
import { MAX_NOTE_LENGTH, OFFER_STATUSES } from '../trades/limits'
import { MAX_STARS } from '../trades/offers'
import { textSchema, timeSchema } from './common'
import { tradeLineSchema, tradeSideSchema, tradeSummarySchema, wantedSideSchema } from './tradeSummary'
import { userSummarySchema } from './users'

export const newTradeSchema = z.object({
  give: tradeSideSchema,
  get: wantedSideSchema,
  note: textSchema(0, MAX_NOTE_LENGTH).nullish(),
})
export type NewTrade = z.infer<typeof newTradeSchema>

export const newOfferSchema = z.object({ items: tradeSideSchema })
export type NewOffer = z.infer<typeof newOfferSchema>

export const newRatingSchema = z.object({ stars: z.int().min(1).max(MAX_STARS) })

export const createdSchema = z.object({ id: z.uuid() })
export type Created = z.infer<typeof createdSchema>

export const postAllowanceSchema = z.object({ limit: z.int(), left: z.int(), resetsAt: timeSchema })
export type PostAllowance = z.infer<typeof postAllowanceSchema>

/** `items` is what its maker gives for the owner's side. */
const offerSchema = z.object({
  id: z.uuid(),
  items: z.array(tradeLineSchema),
  status: z.enum(OFFER_STATUSES),
  /** It was accepted, and then the deal fell through. */
  isCalledOff: z.boolean(),
  createdAt: timeSchema,
})

const tradeOfferSchema = offerSchema.extend({ from: userSummarySchema })
export type TradeOffer = z.infer<typeof tradeOfferSchema>

export const tradeDetailSchema = tradeSummarySchema.extend({
  /** The accepted offer, the viewer's own, the waiting ones and then the rest, as far as they fit. */
  offers: z.array(tradeOfferSchema),
  offerCount: z.int(),
  completedAt: timeSchema.nullable(),
  isSaved: z.boolean(),
  /** The stars that the viewer gave the other party. */
  myRating: z.int().nullable(),
})
export type TradeDetail = z.infer<typeof tradeDetailSchema>

const myOfferSchema = offerSchema.extend({ trade: tradeSummarySchema })
export type MyOffer = z.infer<typeof myOfferSchema>

export const myOffersPageSchema = z.object({ offers: z.array(myOfferSchema), nextCursor: z.string().nullable() })
export type MyOffersPage = z.infer<typeof myOffersPageSchema>

export const savedTradesPageSchema = z.object({ trades: z.array(tradeSummarySchema), nextCursor: z.string().nullable() })
export type SavedTradesPage = z.infer<typeof savedTradesPageSchema>
