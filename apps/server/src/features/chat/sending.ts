import { isPhrase, MINUTE_MS } from '@pet-trade/core'
import type { Message, OutgoingMessage } from '@pet-trade/core/api/chat'
import { MESSAGE_NEW } from '@pet-trade/core/api/chatEvents'
import { and, eq, sql } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import { requireSafeText } from '#features/safeguards'
import type { Context } from '#server/context'
import { prepared } from '#server/db/prepared'
import { conversationMembers, conversations, messages } from '#server/db/schema/chat'
import { Refusal } from '#server/http/errors'
import { forChild } from '#server/http/forChild'
import { limitRate, type Rate } from '#server/plumbing/rateLimit'
import { requireMembership, type Membership } from './membership'
import { asStranger } from './strangers'
import { messagesOf } from './thread'
import { findShownTrade } from './tradeCards'

const SENDING_RATE: Rate = { name: 'send-message', max: 60, windowMs: MINUTE_MS }

const messageOfClientId = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, sql.placeholder('senderId')), eq(messages.clientId, sql.placeholder('clientId'))))
    .prepare('chat_message_of_client_id')
)

const findSent = async (context: Context, senderId: string, clientId: string): Promise<Message | undefined> => {
  const rows = await messageOfClientId(context.db).execute({ senderId, clientId })
  return (await messagesOf(context, rows, { id: senderId, isPhrasesOnly: false }))[0]
}

const requireAllowed = async (
  context: Context,
  sender: Viewer,
  { peer, blockedBy, isPhrasesOnly }: Membership,
  { text, tradeId }: OutgoingMessage
): Promise<void> => {
  if (!peer) throw new Refusal(410, 'deleted_user', 'This player has deleted their account.')
  if (blockedBy === 'me') throw new Refusal(403, 'blocked', 'You blocked this player. Unblock them to send messages.')
  if (blockedBy === 'peer') throw new Refusal(403, 'blocked', 'This player is not taking messages from you.')
  if (tradeId && !(await findShownTrade(context, tradeId)))
    throw new Refusal(410, 'trade_unavailable', 'That trade is no longer available.')
  if (!text || (isPhrasesOnly && isPhrase(text, (await context.catalogue.current()).items))) return
  // Checked first, so that an unsafe attempt on a child goes on record too.
  await requireSafeText(context, sender, text)
  if (isPhrasesOnly) throw new Refusal(403, 'phrases_only', 'This chat uses ready-made phrases only.')
}

/**
 * Stores a message and counts it as unread, and says whether its client id was new. The message draws its `seq` while holding
 * the conversation's row, so a conversation's messages commit in `seq` order and a reader never passes over one.
 */
const store = async (
  { db, clock }: Context,
  senderId: string,
  outgoing: OutgoingMessage,
  isPhrase: boolean
): Promise<boolean> => {
  const { conversationId, clientId, text = null, tradeId = null } = outgoing
  const { rows } = await db.execute(sql`
    with held as (
      update ${conversations} set last_message_at = ${clock.now().toISOString()} where id = ${conversationId}
      returning id, last_message_at
    ), stored as (
      insert into ${messages} (conversation_id, sent_at, sender_id, client_id, text, is_phrase, trade_id)
      select id, last_message_at, ${senderId}, ${clientId}, ${text}, ${isPhrase}, ${tradeId} from held
      on conflict (sender_id, client_id) do nothing
      returning conversation_id, sender_id, seq
    )
    update ${conversationMembers} as member
    set last_seq = stored.seq, unread_count = unread_count + (member.user_id <> stored.sender_id)::int
    from stored where member.conversation_id = stored.conversation_id
    returning 1`)
  return rows.length > 0
}

const checkAndStore = async (
  context: Context,
  sender: Viewer,
  membership: Membership,
  outgoing: OutgoingMessage
): Promise<boolean> => {
  await limitRate(context, SENDING_RATE, sender.personId)
  await requireAllowed(context, sender, membership, outgoing)
  const storeIn = (within: Context): Promise<boolean> => store(within, sender.id, outgoing, membership.isPhrasesOnly)
  return membership.unanswered === null ? storeIn(context) : asStranger(context, sender, outgoing.conversationId, storeIn)
}

/** Stores a message once per client id, delivers it, and returns it. A repeat gets the stored message, whatever has changed since. */
export const sendMessage = async (context: Context, sender: Viewer, outgoing: OutgoingMessage): Promise<Message> => {
  const membership = await requireMembership(context, outgoing.conversationId, sender)
  let refusal: unknown
  const isNew = await checkAndStore(context, sender, membership, outgoing).catch((error: unknown) => void (refusal = error))

  const message = await findSent(context, sender.id, outgoing.clientId)
  if (!message) throw refusal
  if (message.conversationId !== outgoing.conversationId)
    throw new Refusal(409, 'client_id_used', 'clientId: That id was used in another conversation.')

  const shown = membership.isPhrasesOnly ? forChild(message) : message
  if (isNew) context.live.emit(membership.memberIds, MESSAGE_NEW, shown)
  // The process that stored it may have died before delivering it.
  else if (!refusal) context.live.refresh(membership.memberIds, 'chat')
  return shown
}
