import { isChildAt, MESSAGES_BEFORE_REPLY } from '@pet-trade/core'
import type { Conversation } from '@pet-trade/core/api/chat'
import { and, eq, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { users, type UserRow } from '#server/db/schema/accounts'
import { accountBlocks, conversationMembers, conversations, messages } from '#server/db/schema/chat'
import { notFound } from '#server/http/errors'

export const mine = alias(conversationMembers, 'mine')
export const theirs = alias(conversationMembers, 'theirs')
export const isOtherMember = and(eq(theirs.conversationId, mine.conversationId), ne(theirs.userId, mine.userId))

const myBlock = alias(accountBlocks, 'my_block')
const theirBlock = alias(accountBlocks, 'their_block')

type Peer = Pick<UserRow, 'id' | 'childUntil'>

export interface Membership extends Pick<Conversation, 'blockedBy' | 'isPhrasesOnly' | 'isWaitingForReply'> {
  /** Null once the other player's account is deleted. */
  peer: Peer | null
  memberIds: string[]
  pinnedTradeId: string | null
  /** How many messages the player has sent, or null once the other has sent one. */
  unanswered: number | null
}

export const isPhrasesOnlyWith = (viewer: Viewer, peer: Peer | null, now: Date): boolean =>
  viewer.isChild || (peer !== null && isChildAt(peer, now))

const itsMessages = sql`from ${messages} where conversation_id = ${mine.conversationId}`
const unanswered = sql<number | null>`case when not exists (select ${itsMessages} and sender_id is distinct from ${mine.userId})
  then (select count(*)::int ${itsMessages}) end`

const membershipRow = prepared((db) =>
  db
    .select({
      peer: { id: users.id, childUntil: users.childUntil },
      unanswered,
      pinnedTradeId: conversations.tradeId,
      myBlock: myBlock.seq,
      theirBlock: theirBlock.seq,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.conversationId))
    .leftJoin(theirs, isOtherMember)
    .leftJoin(users, eq(users.id, theirs.userId))
    .leftJoin(myBlock, and(eq(myBlock.blockerId, mine.userId), eq(myBlock.blockedId, theirs.userId)))
    .leftJoin(theirBlock, and(eq(theirBlock.blockerId, theirs.userId), eq(theirBlock.blockedId, mine.userId)))
    .where(and(eq(mine.conversationId, sql.placeholder('conversationId')), eq(mine.userId, sql.placeholder('userId'))))
    .prepare('chat_membership')
)

/** To anyone but its two members, a conversation does not exist. */
export const requireMembership = async ({ db, clock }: Context, conversationId: string, viewer: Viewer): Promise<Membership> => {
  const [row] = await membershipRow(db).execute({ conversationId, userId: viewer.id })
  if (!row) throw notFound('conversation')
  const { peer, pinnedTradeId, unanswered } = row
  return {
    peer,
    memberIds: peer ? [viewer.id, peer.id] : [viewer.id],
    pinnedTradeId,
    unanswered,
    blockedBy: row.myBlock ? 'me' : row.theirBlock ? 'peer' : null,
    isPhrasesOnly: isPhrasesOnlyWith(viewer, peer, clock.now()),
    isWaitingForReply: (unanswered ?? 0) >= MESSAGES_BEFORE_REPLY,
  }
}
