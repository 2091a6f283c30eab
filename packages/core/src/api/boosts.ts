import * as z from 'zod'
import { MAX_VIEW_AGE_MS, MAX_VIEWS_IN_BATCH } from '../boosts/rules'
import { cursorQuerySchema, timeSchema } from './common'
import { tradeSummarySchema } from './tradeSummary'

const hourly = z.array(z.int())
const tallySchema = z.object({ ms: z.number(), reached: hourly, opens: hourly, offers: hourly })

export const boostTimesSchema = z.object({
  id: z.uuid(),
  tradeId: z.uuid(),
  startedAt: timeSchema,
  /** Less than 24 hours after the start when the trade stopped, or will stop, being open first. */
  endsAt: timeSchema,
})
export type BoostTimes = z.infer<typeof boostTimesSchema>

const boostSchema = boostTimesSchema.extend({
  trade: tradeSummarySchema,
  /** False when the trade had been boosted before. `before` is then the time before its first boost. */
  isFirst: z.boolean(),
  before: tallySchema,
  during: tallySchema,
  /** The people that a typical unboosted trade reached in the same hours. Null when there are too few such trades. */
  typical: z.int().nullable(),
  /** For a boost stopped by a deal or a moderator: the end that it will run on to if the trade opens again. */
  resumesUntil: timeSchema.nullable(),
})
export type Boost = z.infer<typeof boostSchema>

export const boostListQuerySchema = cursorQuerySchema.extend({ tradeId: z.uuid().optional() })
export const boostListSchema = z.object({ boosts: z.array(boostSchema), nextCursor: z.string().nullable() })
export type BoostList = z.infer<typeof boostListSchema>

export const boostAllowanceSchema = z.object({
  /** Boosts not yet used this UTC day. Spending one takes Pro. */
  left: z.int(),
  resetsAt: timeSchema,
  /** A confirmed scammer cannot boost. */
  isBarred: z.boolean(),
  /** The boosts started in the last 24 hours, running or ended early. */
  recent: z.array(boostTimesSchema),
})
export type BoostAllowance = z.infer<typeof boostAllowanceSchema>

export const busyHoursSchema = z.object({ busiest: z.object({ from: timeSchema, to: timeSchema }).nullable() })
export type BusyHours = z.infer<typeof busyHoursSchema>

export const wishersSchema = z.object({ count: z.int() })
export type Wishers = z.infer<typeof wishersSchema>

export const viewBatchSchema = z.object({
  /** A random id that a guest's device keeps. Sent with a session, it makes that guest and the player one person. */
  deviceId: z.uuid().optional(),
  views: z
    .array(z.object({ tradeId: z.uuid(), isOpened: z.boolean(), agoMs: z.int().min(0).max(MAX_VIEW_AGE_MS).optional() }))
    .min(1)
    .max(MAX_VIEWS_IN_BATCH),
})
export type ViewBatch = z.infer<typeof viewBatchSchema>
