import { MINUTE_MS } from '@pet-trade/core'
import type { Conversation, OpenConversation } from '@pet-trade/core/api/chat'
import { eq } from 'drizzle-orm'
import { findPlayer, isBlockedBetween, requirePlayer, userSummaryOf, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import { conversationMembers, conversations } from '#server/db/schema/chat'
import { invalid } from '#server/http/errors'
import { hashOf } from '#server/plumbing/hash'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { requireMembership } from './membership'
import { findShownTrade } from './tradeCards'

const OPENING_RATE: Rate = { name: 'open-conversation', max: 30, windowMs: MINUTE_MS }

export const findConversation = async (context: Context, id: string, viewer: Viewer): Promise<Conversation> => {
  const { peer, pinnedTradeId, blockedBy, isPhrasesOnly, isWaitingForReply } = await requireMembership(context, id, viewer)
  const [player, trade] = await Promise.all([peer && findPlayer(context.db, peer.id), findShownTrade(context, pinnedTradeId)])
  return {
    id,
    peer: player ? userSummaryOf(player, context.clock.now()) : null,
    trade,
    blockedBy,
    isPhrasesOnly,
    isWaitingForReply,
  }
}

/** A second caller waits on the unique hash for the first to commit, and then gets its conversation. */
const conversationOfPair = ({ db, clock }: Context, pair: string[]): Promise<{ id: string; tradeId: string | null }> =>
  db.transaction(async (tx) => {
    const pairHash = hashOf(pair.toSorted().join())
    const [conversation] = await tx
      .insert(conversations)
      .values({ pairHash, lastMessageAt: clock.now() })
      .onConflictDoUpdate({ target: conversations.pairHash, set: { pairHash } })
      .returning()
    await tx
      .insert(conversationMembers)
      .values(pair.map((userId) => ({ conversationId: conversation!.id, userId })))
      .onConflictDoNothing()
    return conversation!
  })

/** Only a trade of one of the two is pinned, and a blocked player cannot change what the other sees. */
const canPin = async (context: Context, tradeId: string, pair: [string, string]): Promise<boolean> => {
  const trade = await findShownTrade(context, tradeId)
  return trade !== null && pair.includes(trade.owner.id) && !(await isBlockedBetween(context.db, ...pair))
}

/** Finds or starts the pair's conversation, and pins the trade that it was opened from. */
export const openConversation = async (
  context: Context,
  viewer: Viewer,
  { userId, tradeId }: OpenConversation
): Promise<Conversation> => {
  if (userId === viewer.id) throw invalid('userId', 'You cannot chat with yourself.')
  await limitRate(context, OPENING_RATE, viewer.personId)
  await requirePlayer(context.db, userId)

  const pair: [string, string] = [viewer.id, userId]
  const { id, tradeId: pinnedId } = await conversationOfPair(context, pair)
  if (tradeId && tradeId !== pinnedId && (await canPin(context, tradeId, pair))) {
    await context.db.update(conversations).set({ tradeId }).where(eq(conversations.id, id))
    context.live.refresh([userId], 'chat')
  }
  return findConversation(context, id, viewer)
}
