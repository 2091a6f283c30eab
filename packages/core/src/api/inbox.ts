import * as z from 'zod'
import { NOTICE_KINDS, type NoticeFacts } from '../inbox/notices'
import { timeSchema } from './common'

/** One row of the inbox: notices that say the same thing about the same trade. `id` and `createdAt` are the newest one's. */
const notificationSchema = z.object({
  id: z.int(),
  kind: z.enum(NOTICE_KINDS),
  tradeId: z.uuid().optional(),
  facts: z.looseObject({}) as z.ZodType<NoticeFacts, NoticeFacts>,
  count: z.int(),
  isRead: z.boolean(),
  createdAt: timeSchema,
})
export type InboxRow = z.infer<typeof notificationSchema>

export const inboxSchema = z.object({ notifications: z.array(notificationSchema) })
export type Inbox = z.infer<typeof inboxSchema>

/** A notice that came after `id` has not been seen, and stays unread. */
export const inboxMarkSchema = z.object({ id: z.int().min(1), andAllBefore: z.boolean().optional() })
export type InboxMark = z.infer<typeof inboxMarkSchema>
