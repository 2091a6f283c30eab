import * as z from 'zod'
import { CASE_ACTIONS, CASE_STATUSES, FLAG_KINDS, FLAG_REASONS } from '../safety/reports'
import { cursorQuerySchema, idParamsSchema, nextCursorSchema, timeSchema } from './common'
import { tradeSummarySchema } from './tradeSummary'
import { userSummarySchema } from './users'

/** A player's report of a trade or a message. */
export const flagSchema = z.object({ kind: z.enum(FLAG_KINDS), targetId: z.uuid(), reason: z.enum(FLAG_REASONS) })
export type Flag = z.infer<typeof flagSchema>

export const flagReceiptSchema = z.object({ caseId: z.uuid() })
export type FlagReceipt = z.infer<typeof flagReceiptSchema>

const caseSchema = z.object({
  id: z.uuid(),
  kind: z.enum(FLAG_KINDS),
  status: z.enum(CASE_STATUSES),
  /** Null for a deleted account. */
  author: userSummarySchema.nullable(),
  /** The note or the message, also while it is hidden from players. */
  text: z.string().nullable(),
  trade: tradeSummarySchema.nullable(),
  reasons: z.array(z.object({ reason: z.enum(FLAG_REASONS), count: z.int() })),
  openedAt: timeSchema,
})
export type Case = z.infer<typeof caseSchema>

export const caseQuerySchema = cursorQuerySchema.extend({ status: z.enum(CASE_STATUSES).default('open') })
export const caseActionParamsSchema = idParamsSchema.extend({ action: z.enum(CASE_ACTIONS) })

export const casePageSchema = z.object({ cases: z.array(caseSchema), nextCursor: nextCursorSchema })
export type CasePage = z.infer<typeof casePageSchema>

export const waitingCountsSchema = z.object({ scamReports: z.int(), cases: z.int() })
export type WaitingCounts = z.infer<typeof waitingCountsSchema>

const logEntrySchema = z.object({
  seq: z.int(),
  /** The moderator's display name. Null for the command line or a deleted account. */
  moderator: z.string().nullable(),
  action: z.string(),
  detail: z.string(),
  at: timeSchema,
})

export const logPageSchema = z.object({ entries: z.array(logEntrySchema), nextCursor: nextCursorSchema })
export type LogPage = z.infer<typeof logPageSchema>
