import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { leftBy, ownedBy } from './accounts'
import { sequence, time } from './columns'

export const blocks = pgTable('blocks', { blockerId: ownedBy(), blockedId: ownedBy(), createdAt: time().notNull() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId),
])

export const conversations = pgTable('conversations', {
  id: uuid().primaryKey().defaultRandom(),
  lastMessageAt: time().notNull(),
})

export const conversationRef = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' })

export const conversationMembers = pgTable(
  'conversation_members',
  { conversationId: conversationRef(), userId: ownedBy() },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] })]
)

export const messages = pgTable('messages', {
  id: uuid().primaryKey().defaultRandom(),
  seq: sequence(),
  conversationId: conversationRef(),
  senderId: leftBy(),
  text: text(),
  sentAt: time().notNull(),
  hiddenAt: time(),
})
