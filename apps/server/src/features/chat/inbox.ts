import type { ConversationPage, ReadMark } from '@pet-trade/core/api/chat'
import { CONVERSATION_READ } from '@pet-trade/core/api/chatEvents'
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm'
import { userSummaryColumns, userSummaryOf, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { users } from '#server/db/schema/accounts'
import { conversationMembers as members, messages } from '#server/db/schema/chat'
import { notFound } from '#server/http/errors'
import { CHAT_PAGE_SIZE, NEWEST, pageOf } from '#server/plumbing/paging'
import { isOtherMember, isPhrasesOnlyWith, mine, theirs } from './membership'
import { previewOf } from './thread'

const conversationsBefore = prepared((db) =>
  db
    .select({ seq: messages.seq, unreadCount: mine.unreadCount, message: messages, peer: userSummaryColumns })
    .from(mine)
    .innerJoin(messages, and(eq(messages.conversationId, mine.conversationId), eq(messages.seq, mine.lastSeq)))
    .leftJoin(theirs, isOtherMember)
    .leftJoin(users, eq(users.id, theirs.userId))
    .where(and(eq(mine.userId, sql.placeholder('userId')), lt(mine.lastSeq, sql.placeholder('cursor'))))
    .orderBy(desc(mine.lastSeq))
    .limit(CHAT_PAGE_SIZE + 1)
    .prepare('chat_conversations_before')
)

/** The player's conversations that hold a message, the latest first. */
export const listConversations = async ({ db, clock }: Context, viewer: Viewer, cursor = NEWEST): Promise<ConversationPage> => {
  const { rows, nextCursor } = pageOf(await conversationsBefore(db).execute({ userId: viewer.id, cursor }), CHAT_PAGE_SIZE)
  const conversations = rows.map(({ unreadCount, message, peer }) => ({
    id: message.conversationId,
    peer: peer && userSummaryOf(peer, clock.now()),
    unreadCount,
    lastMessage: previewOf(message, { id: viewer.id, isPhrasesOnly: isPhrasesOnlyWith(viewer, peer, clock.now()) }),
  }))
  return { conversations, nextCursor }
}

const unreadTotal = prepared((db) =>
  db
    .select({ total: sql`coalesce(sum(${members.unreadCount}), 0)`.mapWith(Number) })
    .from(members)
    .where(eq(members.userId, sql.placeholder('userId')))
    .prepare('chat_unread_total')
)

export const countUnread = async ({ db }: Context, userId: string): Promise<number> =>
  (await unreadTotal(db).execute({ userId }))[0]!.total

/** Moves the player's read mark forward, and tells their devices. */
export const markRead = async (
  { db, live }: Context,
  userId: string,
  { conversationId, seq = NEWEST }: ReadMark
): Promise<void> => {
  const isMember = and(eq(members.conversationId, conversationId), eq(members.userId, userId))
  const mark = await db.transaction(async (tx): Promise<ReadMark | null> => {
    // The lock holds back a new message until the count below is stored.
    const [member] = await tx.select().from(members).where(isMember).for('no key update')
    if (!member) throw notFound('conversation')
    const readSeq = Math.min(seq, member.lastSeq ?? 0)
    if (member.unreadCount === 0 || readSeq <= member.readSeq) return null

    const isFromPeer = sql`${messages.senderId} is distinct from ${userId}`
    const unreadCount = tx.$count(
      messages,
      and(eq(messages.conversationId, conversationId), gt(messages.seq, readSeq), isFromPeer)
    )
    await tx.update(members).set({ readSeq, unreadCount }).where(isMember)
    return { conversationId, seq: readSeq }
  })
  if (mark) live.emit([userId], CONVERSATION_READ, mark)
}
