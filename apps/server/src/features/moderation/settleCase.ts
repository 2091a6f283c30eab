import { CASE_STEPS, caseNumberOf, type CaseAction, type CaseKind } from '@pet-trade/core'
import { and, eq, inArray, ne } from 'drizzle-orm'
import { notify, type Notice } from '#features/inbox'
import { lockPerson, logModeration, refreshModerators } from '#features/players'
import { hideTrade, lockTrade, unhideTrade } from '#features/trades'
import type { Context } from '#server/context'
import { users } from '#server/db/schema/accounts'
import { conversationMembers, messages } from '#server/db/schema/chat'
import { cases, flags, type CaseRow } from '#server/db/schema/safety'
import { invalid, notFound, Refusal } from '#server/http/errors'
import type { Events } from '#server/plumbing/events'
import { inTransaction } from '#server/plumbing/transaction'

const VERBS: Record<CaseAction, string> = {
  hide: 'Hid',
  unhide: 'Unhid',
  uphold: 'Upheld the reports on',
  dismiss: 'Dismissed the reports on',
}
const SUBJECTS: Record<CaseKind, string> = {
  trade: 'a trade',
  message: 'a message',
  player: 'a player',
  attempts: 'refused texts',
}

const setTradeHidden = async (context: Context, found: CaseRow, isHidden: boolean, now: Date): Promise<void> => {
  const trade = await lockTrade(context.db, found.tradeId!, now)
  if (isHidden === (trade.status === 'hidden')) return
  await (isHidden ? hideTrade(context, trade) : unhideTrade(context, trade, found.tradeStatusBefore ?? 'closed'))
  await context.db
    .update(cases)
    .set({ tradeStatusBefore: isHidden ? trade.status : null })
    .where(eq(cases.id, found.id))
}

/** Or unhiding one would put a suspended player's trade back in the feed. */
export const closeHiddenTrades = async ({ db }: Context, { userId }: Events['playerSuspended']): Promise<void> => {
  const wasLive = and(eq(cases.authorId, userId), inArray(cases.tradeStatusBefore, ['open', 'pending']))
  await db.update(cases).set({ tradeStatusBefore: 'closed' }).where(wasLive)
}

const setMessageHidden = async ({ db: tx, live }: Context, found: CaseRow, isHidden: boolean, now: Date): Promise<void> => {
  const [message] = await tx
    .update(messages)
    .set({ hiddenAt: isHidden ? now : null })
    .where(eq(messages.id, found.messageId!))
    .returning({ conversationId: messages.conversationId })
  const members = await tx
    .select()
    .from(conversationMembers)
    .where(eq(conversationMembers.conversationId, message!.conversationId))
  live.refresh(
    members.map(({ userId }) => userId),
    'chat'
  )
}

/** Where the reported thing is, for a notice to open. */
const placeOf = async ({ db }: Context, { kind, tradeId, messageId, authorId }: CaseRow): Promise<Omit<Notice, 'kind'>> => {
  if (kind === 'player') return { facts: { playerId: authorId ?? undefined } }
  if (!messageId) return { tradeId: tradeId ?? undefined }
  const [facts] = await db.select({ conversationId: messages.conversationId }).from(messages).where(eq(messages.id, messageId))
  return { facts }
}

/** Asking again for the status a case already has changes nothing. */
export const settleCase = (outer: Context, moderatorId: string, caseId: string, action: CaseAction): Promise<void> =>
  inTransaction(outer, async (context) => {
    const { db: tx, clock } = context
    const now = clock.now()
    const [seen] = await tx.select().from(cases).where(eq(cases.id, caseId))
    if (seen?.personId) await lockPerson(tx, seen.personId)
    const [found] = await tx.select().from(cases).where(eq(cases.id, caseId)).for('no key update')
    if (!found) throw notFound('report')
    const step = CASE_STEPS[found.kind][action]
    if (!step) throw invalid('action', `That cannot be done with a case about ${SUBJECTS[found.kind]}.`)
    if (found.status === step.to) return
    if (!step.from.includes(found.status))
      throw new Refusal(409, 'already_decided', `That report is now ${found.status}. Look at it again.`)

    await tx.update(cases).set({ status: step.to }).where(eq(cases.id, caseId))
    const detail = `${VERBS[action]} ${SUBJECTS[found.kind]} (case ${caseNumberOf(caseId)})`
    await logModeration(tx, { moderatorId, playerId: found.authorId, at: now, action: `${found.kind}.${action}`, detail })
    await refreshModerators(context)
    const reporters = tx
      .select({ id: users.id })
      .from(flags)
      .innerJoin(users, eq(users.personId, flags.personId))
      .where(and(eq(flags.caseId, caseId), ne(users.id, moderatorId)))
    if (found.status === 'open')
      await notify(context, reporters, {
        kind: action === 'dismiss' ? 'flag_dismissed' : 'flag_upheld',
        ...(await placeOf(context, found)),
      })

    if (action !== 'hide' && action !== 'unhide') return
    if (found.messageId) await setMessageHidden(context, found, action === 'hide', now)
    // Without its author a trade is gone, or has lost its note.
    if (found.tradeId && found.authorId) await setTradeHidden(context, found, action === 'hide', now)
  })
