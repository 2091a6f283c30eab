import type { Conversation } from '@pet-trade/core/api/chat'
import { and, eq, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { accountBlocks, conversationMembers, conversations } from '#server/db/schema/chat'
import { notFound } from '#server/http/errors'

export const mine = alias(conversationMembers, 'mine')
export const theirs = alias(conversationMembers, 'theirs')
export const isOtherMember = and(eq(theirs.conversationId, mine.conversationId), ne(theirs.userId, mine.userId))

const myBlock = alias(accountBlocks, 'my_block')
const theirBlock = alias(accountBlocks, 'their_block')

export interface Membership extends Pick<Conversation, 'blockedBy'> {
  /** Null once the other player's account is deleted. */
  peerId: string | null
  pinnedTradeId: string | null
}

const membershipRow = prepared((db) =>
  db
    .select({
      peerId: theirs.userId,
      pinnedTradeId: conversations.tradeId,
      myBlock: myBlock.seq,
      theirBlock: theirBlock.seq,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.conversationId))
    .leftJoin(theirs, isOtherMember)
    .leftJoin(myBlock, and(eq(myBlock.blockerId, mine.userId), eq(myBlock.blockedId, theirs.userId)))
    .leftJoin(theirBlock, and(eq(theirBlock.blockerId, theirs.userId), eq(theirBlock.blockedId, mine.userId)))
    .where(and(eq(mine.conversationId, sql.placeholder('conversationId')), eq(mine.userId, sql.placeholder('userId'))))
    .prepare('chat_membership')
)

/** To anyone but its two members, a conversation does not exist. */
export const requireMembership = async (db: Db, conversationId: string, userId: string): Promise<Membership> => {
  const [row] = await membershipRow(db).execute({ conversationId, userId })
  if (!row) throw notFound('conversation')
  return { peerId: row.peerId, pinnedTradeId: row.pinnedTradeId, blockedBy: row.myBlock ? 'me' : row.theirBlock ? 'peer' : null }
}
