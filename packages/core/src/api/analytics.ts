import * as z from 'zod'
import { FORMS } from '../values/forms'
import { VERDICTS } from '../values/verdict'
import { timeSchema } from './common'

const rankingSchema = z.array(z.object({ itemId: z.string(), count: z.number() }))
export type Ranking = z.infer<typeof rankingSchema>

const moverSchema = z.object({ itemId: z.string(), form: z.enum(FORMS), from: z.number(), to: z.number() })
export type Mover = z.infer<typeof moverSchema>

const activitySchema = z.object({
  countedAt: timeSchema,
  /** In the last 24 hours. */
  mostOffered: rankingSchema,
  mostWanted: rankingSchema,
  /** Completed trades, from the side of whoever posted them. */
  verdicts: z.record(z.enum(VERDICTS), z.number()),
  /** Trades posted in each quarter of an hour from `start`, in epoch milliseconds. Every time zone's hours are made of these. */
  posts: z.object({ start: z.number(), counts: z.array(z.number()) }),
})
export type Activity = z.infer<typeof activitySchema>

export const analyticsSchema = activitySchema.extend({ risers: z.array(moverSchema), fallers: z.array(moverSchema) })
export type Analytics = z.infer<typeof analyticsSchema>

/** People who offer or want an item, in any form. `offeredBefore` is for the 24 hours before the last 24. */
const itemActivitySchema = z.object({ offered: z.number(), offeredBefore: z.number(), wanted: z.number() })
export type ItemActivity = z.infer<typeof itemActivitySchema>

export const itemMarketSchema = itemActivitySchema.extend({ dayAgoValues: z.partialRecord(z.enum(FORMS), z.number()) })
export type ItemMarket = z.infer<typeof itemMarketSchema>
