import { isChildAt } from '@pet-trade/core'
import type { Message, MessagePage } from '@pet-trade/core/api/chat'
import { and, desc, eq, isNotNull, lt, not, sql } from 'drizzle-orm'
import { lockAccount, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { messages, type MessageRow } from '#server/db/schema/chat'
import { CHAT_PAGE_SIZE, NEWEST, pageOf } from '#server/plumbing/paging'
import { requireMembership } from './membership'
import { findShownTrades } from './tradeCards'

interface Reader {
  id: string
  isPhrasesOnly: boolean
}

/** A message as the conversation list shows it, without its trade. */
export const previewOf = (row: MessageRow, reader: Reader): Omit<Message, 'trade'> => {
  const { id, seq, conversationId, senderId, clientId, text } = row
  const isTypedByPeer = text !== null && !row.isPhrase && senderId !== reader.id
  const isHidden = row.hiddenAt !== null || (reader.isPhrasesOnly && isTypedByPeer)
  return { id, seq, conversationId, senderId, clientId, text: isHidden ? null : text, isHidden, sentAt: row.sentAt.toISOString() }
}

export const messagesOf = async (context: Context, rows: MessageRow[], reader: Reader): Promise<Message[]> => {
  const shownTradeId = (row: MessageRow): string | null => (row.hiddenAt ? null : row.tradeId)
  const trades = await findShownTrades(context, rows.map(shownTradeId))
  return rows.map((row) => ({ ...previewOf(row, reader), trade: trades.get(shownTradeId(row)) ?? null }))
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

export const listMessages = async (
  context: Context,
  viewer: Viewer,
  conversationId: string,
  cursor = NEWEST
): Promise<MessagePage> => {
  const { isPhrasesOnly } = await requireMembership(context, conversationId, viewer)
  const { rows, nextCursor } = pageOf(await messagesBefore(context.db).execute({ conversationId, cursor }), CHAT_PAGE_SIZE)
  return { messages: await messagesOf(context, rows, { id: viewer.id, isPhrasesOnly }), nextCursor }
}

/** With the account gone, nothing else would say that its typed messages were a child's. */
export const hideTextOfChild = async ({ db, clock }: Context, { userId }: { userId: string }): Promise<void> => {
  if (!isChildAt(await lockAccount(db, userId), clock.now())) return
  await db
    .update(messages)
    .set({ hiddenAt: clock.now() })
    .where(and(eq(messages.senderId, userId), isNotNull(messages.text), not(messages.isPhrase)))
}
