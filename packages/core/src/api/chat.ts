import * as z from 'zod'
import { nextCursorSchema as nextCursor, textSchema, timeSchema, type ErrorReply } from './common'
import { tradeSummarySchema } from './tradeSummary'
import { userSummarySchema } from './users'

const MAX_MESSAGE_LENGTH = 1000

const messageTextSchema = textSchema(1, MAX_MESSAGE_LENGTH)

export const messageFormSchema = z.object({ text: messageTextSchema })

/** Ids are compared as text, so they are kept in the database's spelling. */
const idSchema = z.uuid().toLowerCase()

export const outgoingMessageSchema = z
  .object({
    conversationId: idSchema,
    clientId: z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores.'),
    text: messageTextSchema.optional(),
    tradeId: idSchema.optional(),
  })
  .refine(({ text, tradeId }) => text !== undefined || tradeId !== undefined, 'Send some text or a trade.')
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>

/** A message without text is a trade card, unless it is hidden. */
const messageSchema = z.object({
  id: z.uuid(),
  /** Rises in the order in which a conversation's messages were stored. */
  seq: z.int(),
  conversationId: z.uuid(),
  /** Null once the sender's account is deleted. */
  senderId: z.uuid().nullable(),
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  /** Null too when the trade has been deleted or hidden. */
  trade: tradeSummarySchema.nullable(),
  /** By a moderator, or because it was typed and the conversation now takes phrases only. */
  isHidden: z.boolean(),
  sentAt: timeSchema,
})
export type Message = z.infer<typeof messageSchema>

/** Marks messages as read up to `seq`, or all of them. */
export const readMarkSchema = z.object({ conversationId: idSchema, seq: z.int().min(0).optional() })
export type ReadMark = z.infer<typeof readMarkSchema>

export type Acknowledgement<Result = unknown> = ({ ok: true } & Result) | { ok: false; error: ErrorReply }
export type SendAcknowledgement = Acknowledgement<{ message: Message }>

export const openConversationSchema = z.object({ userId: idSchema, tradeId: idSchema.optional() })
export type OpenConversation = z.infer<typeof openConversationSchema>

/** Null once the other player's account is deleted. */
const peerSchema = userSummarySchema.nullable()

export const conversationSchema = z.object({
  id: z.uuid(),
  peer: peerSchema,
  /** The pinned trade. */
  trade: tradeSummarySchema.nullable(),
  blockedBy: z.enum(['me', 'peer']).nullable(),
  /** Whether a message's text must be a ready-made phrase. */
  isPhrasesOnly: z.boolean(),
  /** Whether the player can send no more until the other replies. */
  isWaitingForReply: z.boolean(),
})
export type Conversation = z.infer<typeof conversationSchema>

const conversationRowSchema = z.object({
  id: z.uuid(),
  peer: peerSchema,
  unreadCount: z.int(),
  lastMessage: messageSchema.omit({ trade: true }),
})
export type ConversationRow = z.infer<typeof conversationRowSchema>

/** Every chat list runs from the newest back. */
export const conversationPageSchema = z.object({ conversations: z.array(conversationRowSchema), nextCursor })
export type ConversationPage = z.infer<typeof conversationPageSchema>

export const messagePageSchema = z.object({ messages: z.array(messageSchema), nextCursor })
export type MessagePage = z.infer<typeof messagePageSchema>

export const blockedPageSchema = z.object({ players: z.array(userSummarySchema), nextCursor })
export type BlockedPage = z.infer<typeof blockedPageSchema>

export const unreadSchema = z.object({ total: z.int() })
export type Unread = z.infer<typeof unreadSchema>

export const sendableTradesSchema = z.object({ trades: z.array(tradeSummarySchema) })
export type SendableTrades = z.infer<typeof sendableTradesSchema>
