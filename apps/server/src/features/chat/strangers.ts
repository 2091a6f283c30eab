import { DAY_MS, isNewAccount, MESSAGES_BEFORE_REPLY, NEW_CHATS_A_DAY } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import { conversations } from '#server/db/schema/chat'
import { Refusal } from '#server/http/errors'
import { limitRate } from '#server/plumbing/rateLimit'
import { inTransaction } from '#server/plumbing/transaction'
import { requireMembership } from './membership'

const countNewChat = (context: Context, { personId, createdAt }: Viewer): Promise<void> => {
  const max = NEW_CHATS_A_DAY[isNewAccount(createdAt, context.clock.now()) ? 'newAccount' : 'anyAccount']
  return limitRate(context, { name: 'new-chats', max, windowMs: DAY_MS }, personId).catch((error: unknown) => {
    // Apps hold their whole queue and try again after `too_fast`, which would last a day here.
    throw error instanceof Refusal
      ? new Refusal(429, 'daily_limit', `You can start ${max} chats a day. Try again tomorrow.`)
      : error
  })
}

/** Stores a message to a player who has not yet replied, within the limits on that. Such messages take turns. */
export const asStranger = (
  outer: Context,
  sender: Viewer,
  conversationId: string,
  store: (context: Context) => Promise<boolean>
): Promise<boolean> =>
  inTransaction(outer, async (context) => {
    await context.db.select().from(conversations).where(eq(conversations.id, conversationId)).for('no key update')
    const { unanswered, isWaitingForReply } = await requireMembership(context, conversationId, sender)
    if (isWaitingForReply)
      throw new Refusal(429, 'no_reply_yet', `You have sent ${MESSAGES_BEFORE_REPLY} messages. Wait for this player to reply.`)
    if (unanswered === 0) await countNewChat(context, sender)
    return store(context)
  })
