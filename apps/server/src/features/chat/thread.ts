import type { Message, MessagePage } from '@pet-trade/core/api/chat'
import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { messages, type MessageRow } from '#server/db/schema/chat'
import { CHAT_PAGE_SIZE, NEWEST, pageOf } from '#server/plumbing/paging'
import { findShownTrades } from './tradeCards'

/** A message as the conversation list shows it, without its trade. */
export const previewOf = (row: MessageRow): Omit<Message, 'trade'> => ({
  id: row.id,
  seq: row.seq,
  conversationId: row.conversationId,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.hiddenAt ? null : row.text,
  isHidden: row.hiddenAt !== null,
  sentAt: row.sentAt.toISOString(),
})

export const messagesOf = async (context: Context, rows: MessageRow[]): Promise<Message[]> => {
  const shownTradeId = (row: MessageRow): string | null => (row.hiddenAt ? null : row.tradeId)
  const trades = await findShownTrades(context, rows.map(shownTradeId))
  return rows.map((row) => ({ ...previewOf(row), trade: trades.get(shownTradeId(row)) ?? null }))
}

const messagesBefore = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, sql.placeholder('conversationId')), lt(messages.seq, sql.placeholder('cursor'))))
    .orderBy(desc(messages.seq))
    .limit(CHAT_PAGE_SIZE + 1)
    .prepare('chat_messages_before')
)

export const listMessages = async (context: Context, conversationId: string, cursor = NEWEST): Promise<MessagePage> => {
  const { rows, nextCursor } = pageOf(await messagesBefore(context.db).execute({ conversationId, cursor }), CHAT_PAGE_SIZE)
  return { messages: await messagesOf(context, rows), nextCursor }
}
