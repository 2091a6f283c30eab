import * as z from 'zod'
import {
  CASE_ACTIONS,
  CASE_KINDS,
  CASE_STATUSES,
  FLAG_KINDS,
  FLAG_REASONS,
  MAX_SUSPENSION_DAYS,
  MAX_SUSPENSION_REASON,
} from '../safety/reports'
import { cursorQuerySchema, idParamsSchema, nextCursorSchema, textSchema, timeSchema } from './common'
import { tradeSummarySchema } from './tradeSummary'
import { suspensionSchema, userSummarySchema } from './users'

/** A player's report of a trade, a message or another player. */
export const flagSchema = z.object({ kind: z.enum(FLAG_KINDS), targetId: z.uuid(), reason: z.enum(FLAG_REASONS) })
export type Flag = z.infer<typeof flagSchema>

export const flagReceiptSchema = z.object({ caseId: z.uuid() })
export type FlagReceipt = z.infer<typeof flagReceiptSchema>

export const blockStateSchema = z.object({ isBlocked: z.boolean() })
export type BlockState = z.infer<typeof blockStateSchema>

/** Words as they stood when they were reported, whatever has been hidden, changed or deleted since. */
const caseLineSchema = z.object({
  /** Null for a trade card, or a trade without a note. */
  text: z.string().nullable(),
  /** `reported` is what the case is about. Around a message come others, from its `author` or the `other` player. */
  role: z.enum(['reported', 'author', 'other']),
})
export type CaseLine = z.infer<typeof caseLineSchema>

const caseBriefSchema = z.object({
  id: z.uuid(),
  kind: z.enum(CASE_KINDS),
  status: z.enum(CASE_STATUSES),
  /** The first of the reported words. */
  text: z.string().nullable(),
  openedAt: timeSchema,
})
export type CaseBrief = z.infer<typeof caseBriefSchema>

const caseSchema = caseBriefSchema.extend({
  /** Null for a deleted account. */
  author: userSummarySchema.nullable(),
  /** Opens the author's record, also after their account is deleted. */
  personId: z.uuid().nullable(),
  isSuspended: z.boolean(),
  lines: z.array(caseLineSchema),
  trade: tradeSummarySchema.nullable(),
  reasons: z.array(z.object({ reason: z.enum(FLAG_REASONS), count: z.int() })),
  /** The latest few. */
  earlierCases: z.array(caseBriefSchema),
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
  /** The player it was done to, while they have an account. */
  player: userSummarySchema.pick({ id: true, displayName: true }).nullable(),
  action: z.string(),
  detail: z.string(),
  at: timeSchema,
})

export const logPageSchema = z.object({ entries: z.array(logEntrySchema), nextCursor: nextCursorSchema })
export type LogPage = z.infer<typeof logPageSchema>

/** The player reads the reason. Without `days` it is for good. */
export const suspendSchema = z.object({
  reason: textSchema(1, MAX_SUSPENSION_REASON),
  days: z.int().min(1).max(MAX_SUSPENSION_DAYS).nullish(),
})
export type Suspend = z.infer<typeof suspendSchema>

const personSchema = z.object({
  personId: z.uuid(),
  /** Addresses that differ by a +tag are one person's. Empty once every account is deleted. */
  accounts: z.array(userSummarySchema),
})

export const playerRecordSchema = personSchema.extend({
  suspension: suspensionSchema.nullable(),
  cases: z.array(caseBriefSchema),
})
export type PlayerRecord = z.infer<typeof playerRecordSchema>

export const suspendedPageSchema = z.object({
  players: z.array(personSchema.extend({ suspension: suspensionSchema })),
  nextCursor: nextCursorSchema,
})
export type SuspendedPage = z.infer<typeof suspendedPageSchema>
