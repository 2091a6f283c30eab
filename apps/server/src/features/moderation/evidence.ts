import { MESSAGES_AROUND, type FlagKind } from '@pet-trade/core'
import type { CaseLine } from '@pet-trade/core/api/moderation'
import { and, desc, eq, gt, lt } from 'drizzle-orm'
import { findPlayer } from '#features/players'
import type { Db } from '#server/db/database'
import { conversationMembers, messages, type MessageRow } from '#server/db/schema/chat'
import { trades } from '#server/db/schema/trades'

/** What a new case about something holds. The words are copied, so that deleting them does not empty the case. */
export interface Evidence {
  authorId: string | null
  lines: CaseLine[]
}

type Gather = (db: Db, targetId: string, reporterId: string) => Promise<Evidence | undefined>

const ofTrade: Gather = async (db, tradeId) => {
  const [trade] = await db.select().from(trades).where(eq(trades.id, tradeId))
  return trade?.ownerId ? { authorId: trade.ownerId, lines: [{ text: trade.note, role: 'reported' }] } : undefined
}

/** Outside a conversation, its messages do not exist. */
const ofMessage: Gather = async (db, messageId, reporterId) => {
  const [found] = await db
    .select({ message: messages, note: trades.note })
    .from(messages)
    .innerJoin(conversationMembers, eq(conversationMembers.conversationId, messages.conversationId))
    .leftJoin(trades, eq(trades.id, messages.tradeId))
    .where(and(eq(messages.id, messageId), eq(conversationMembers.userId, reporterId)))
  if (!found) return
  const { conversationId, seq, senderId, text } = found.message
  const nearest = (side: typeof lt): Promise<MessageRow[]> =>
    db
      .select()
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), side(messages.seq, seq)))
      .orderBy(side === lt ? desc(messages.seq) : messages.seq)
      .limit(MESSAGES_AROUND)
  const lineOf = (message: MessageRow): CaseLine => ({
    text: message.text,
    role: message.senderId === reporterId ? 'other' : 'author',
  })
  const [before, after] = [(await nearest(lt)).toReversed(), await nearest(gt)]
  return {
    authorId: senderId,
    lines: [...before.map(lineOf), { text: text ?? found.note, role: 'reported' }, ...after.map(lineOf)],
  }
}

const ofPlayer: Gather = async (db, userId) => {
  const player = await findPlayer(db, userId)
  if (!player) return
  const text = [`${player.displayName} (@${player.gameUsername})`, player.bio].filter(Boolean).join('\n')
  return { authorId: player.id, lines: [{ text, role: 'reported' }] }
}

export const GATHER_EVIDENCE: Record<FlagKind, Gather> = { trade: ofTrade, message: ofMessage, player: ofPlayer }
