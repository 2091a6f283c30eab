import { bigint, boolean, index, integer, pgTable, pgView, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { isNotNull, sql } from 'drizzle-orm'
import { leftBy, ownedBy } from './accounts'
import { sequence, time } from './columns'
import { person } from './people'
import { trades } from './trades'

const shownTrade = () => uuid().references(() => trades.id, { onDelete: 'set null' })

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedBy(), personId: person().notNull(), seq: sequence(), createdAt: time().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.personId] }), index().on(table.personId)]
)

/** A row for each account of a blocked person. */
export const accountBlocks = pgView('account_blocks', {
  blockerId: uuid('blocker_id').notNull(),
  blockedId: uuid('blocked_id').notNull(),
  seq: bigint('seq', { mode: 'number' }).notNull(),
}).as(sql`select blocker_id, users.id as blocked_id, seq from blocks join users using (person_id)`)

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Keeps a pair to one conversation. It is a hash, so that it names no deleted account. */
    pairHash: text().unique(),
    tradeId: shownTrade(),
    lastMessageAt: time().notNull(),
  },
  (table) => [index().on(table.tradeId).where(isNotNull(table.tradeId))]
)

const conversationRef = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' })

export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: conversationRef(),
    userId: ownedBy(),
    /** The `seq` of the newest message, which orders the player's list. Null until there is one. */
    lastSeq: bigint({ mode: 'number' }),
    readSeq: bigint({ mode: 'number' }).notNull().default(0),
    unreadCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] }), index().on(table.userId, table.lastSeq)]
)

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    conversationId: conversationRef(),
    senderId: leftBy(),
    clientId: text(),
    text: text(),
    /** Whether the text is a ready-made phrase, which a child may read. */
    isPhrase: boolean().notNull().default(false),
    tradeId: shownTrade(),
    sentAt: time().notNull(),
    hiddenAt: time(),
  },
  (table) => [
    index().on(table.conversationId, table.seq),
    unique().on(table.senderId, table.clientId),
    index().on(table.tradeId).where(isNotNull(table.tradeId)),
  ]
)
export type MessageRow = typeof messages.$inferSelect
