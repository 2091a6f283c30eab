import * as z from 'zod'
import { HISTORY_RANGES } from '../catalogue/history'
import { FORMS } from '../values/forms'

export const historyQuerySchema = z.object({ range: z.enum(HISTORY_RANGES).default('30d') })

/** Per form, oldest first: epoch milliseconds and units. */
export const historySchema = z.object({
  series: z.partialRecord(z.enum(FORMS), z.array(z.object({ at: z.number(), value: z.number() }))),
})
export type ItemHistory = z.infer<typeof historySchema>
