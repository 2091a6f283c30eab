import { NOTICE_KINDS, type NoticeFacts } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { sequence, time } from './columns'

export const isWishNotice = sql`kind = 'wish_boosted'`

/** No foreign keys, so that telling thousands of players is one quick statement that locks none of their accounts. */
export const notices = pgTable(
  'notices',
  {
    userId: uuid().notNull(),
    seq: sequence(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    tradeId: uuid(),
    facts: jsonb().$type<NoticeFacts>().notNull(),
    createdAt: time().notNull(),
    readAt: time(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.seq] }),
    index('notices_wish_index').on(table.createdAt).where(isWishNotice),
  ]
)
