import * as z from 'zod'
import { REPORT_LENGTH } from '../safety/reports'
import { REPORT_STATUSES, SCAM_STATUSES } from '../safety/scamStatus'
import { cleanUsername, isReportableUsername } from '../safety/usernames'
import { cursorQuerySchema, nextCursorSchema, textSchema, timeSchema } from './common'
import { userSummarySchema } from './users'

/** The text of a scam report. Only moderators read the description, so it may quote a scammer's link. */
export const scamReportFormSchema = z.object({
  gameUsername: z
    .string('Enter their in-game username.')
    .overwrite(cleanUsername)
    .refine(isReportableUsername, 'A username has 3 to 20 letters or digits, and at most one _ in the middle.'),
  description: z
    .string('Say what happened.')
    // A multipart form sends each line break as two characters.
    .overwrite((text) => text.replace(/\r\n/g, '\n'))
    .pipe(textSchema(REPORT_LENGTH.min, REPORT_LENGTH.max)),
})
export type ScamReportForm = z.infer<typeof scamReportFormSchema>

export const reportReceiptSchema = z.object({ id: z.uuid(), status: z.enum(REPORT_STATUSES) })
export type ReportReceipt = z.infer<typeof reportReceiptSchema>

/** A report as its reporter and the moderators see it. It never says who made it. */
const scamReportSchema = reportReceiptSchema.extend({
  gameUsername: z.string(),
  /** Null once the reporter has deleted their account. */
  description: z.string().nullable(),
  imageUrls: z.array(z.string()),
  createdAt: timeSchema,
})
export type ScamReport = z.infer<typeof scamReportSchema>

export const scamReportPageSchema = z.object({ reports: z.array(scamReportSchema), nextCursor: nextCursorSchema })
export type ScamReportPage = z.infer<typeof scamReportPageSchema>

const queuedReportSchema = scamReportSchema.extend({
  /** Its reporter had reported this name before, so it does not count towards Suspected. */
  isRepeat: z.boolean(),
  /** Their account's age (null once deleted), and how their other reports stand. */
  reporter: z.object({ accountDays: z.int().nullable(), pending: z.int(), confirmed: z.int(), rejected: z.int() }),
  /** Those who have had the username. `player` is null for a deleted account. */
  named: z.array(z.object({ personId: z.uuid(), player: userSummarySchema.nullable() })),
})
export type QueuedReport = z.infer<typeof queuedReportSchema>

export const reportQueueSchema = scamReportPageSchema.extend({ reports: z.array(queuedReportSchema) })
export type ReportQueue = z.infer<typeof reportQueueSchema>

export const reportQueueQuerySchema = cursorQuerySchema.extend({ status: z.enum(REPORT_STATUSES).default('pending') })

/** `from` is the status that the moderator saw, so that nobody overturns a decision by accident. */
export const decisionSchema = z.object({
  from: z.enum(REPORT_STATUSES).default('pending'),
  to: z.enum(REPORT_STATUSES).exclude(['pending']),
})
export type Decision = z.infer<typeof decisionSchema>

export const scammerQuerySchema = z.object({ username: textSchema(0, 100) })

const scammerSchema = z.object({
  gameUsername: z.string(),
  status: z.enum(SCAM_STATUSES),
  /** Confirmed and pending reports. */
  reportCount: z.int(),
  confirmedReports: z.int(),
  imageUrls: z.array(z.string()),
})
export type Scammer = z.infer<typeof scammerSchema>

export const scammerResultsSchema = z.object({ results: z.array(scammerSchema), hasMore: z.boolean() })
export type ScammerResults = z.infer<typeof scammerResultsSchema>

export const playerWarningsSchema = z.object({
  /** The listed username, which may be one that the account had earlier. */
  listing: scammerSchema.pick({ gameUsername: true, status: true }).nullable(),
  isNewAccount: z.boolean(),
})
export type PlayerWarnings = z.infer<typeof playerWarningsSchema>
