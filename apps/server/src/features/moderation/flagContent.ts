import type { Flag, FlagReceipt } from '@pet-trade/core/api/moderation'
import { and, eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { conversationMembers, messages } from '#server/db/schema/chat'
import { cases, flags } from '#server/db/schema/safety'
import { trades } from '#server/db/schema/trades'
import { notFound, Refusal } from '#server/http/errors'

/** Finds the target and keeps it from being deleted meanwhile. Outside a conversation, its messages do not exist. */
const findTarget = (tx: Db, reporterId: string, { kind, targetId }: Flag): Promise<{ authorId: string | null }[]> =>
  kind === 'trade'
    ? tx.select({ authorId: trades.ownerId }).from(trades).where(eq(trades.id, targetId)).for('key share')
    : tx
        .select({ authorId: messages.senderId })
        .from(messages)
        .innerJoin(conversationMembers, eq(conversationMembers.conversationId, messages.conversationId))
        .where(and(eq(messages.id, targetId), eq(conversationMembers.userId, reporterId)))
        .for('key share')

/** Adds a player's flag to the target's case. Each player counts once, and only a new one reopens a dismissed case. */
export const flagContent = ({ db, clock }: Context, reporterId: string, flag: Flag): Promise<FlagReceipt> =>
  db.transaction(async (tx) => {
    const [target] = await findTarget(tx, reporterId, flag)
    if (!target) throw notFound(flag.kind)
    if (target.authorId === reporterId) throw new Refusal(400, 'own_content', `You cannot report your own ${flag.kind}.`)

    const column = flag.kind === 'trade' ? 'tradeId' : 'messageId'
    const link = { [column]: flag.targetId }
    const [found] = await tx
      .insert(cases)
      .values({ ...link, openedAt: clock.now() })
      .onConflictDoUpdate({ target: cases[column], set: link })
      .returning()
    const { id: caseId, status } = found!
    const added = await tx.insert(flags).values({ caseId, reporterId, reason: flag.reason }).onConflictDoNothing().returning()
    if (added.length > 0 && status === 'dismissed')
      await tx.update(cases).set({ status: 'open', openedAt: clock.now() }).where(eq(cases.id, caseId))
    return { caseId }
  })
