import { CASE_STEPS, caseNumberOf, type CaseAction } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { logModeration, refreshModerators } from '#features/players'
import { lockTrade, setTradeStatus } from '#features/trades'
import type { Context } from '#server/context'
import { conversationMembers, messages } from '#server/db/schema/chat'
import { cases, flags, type CaseRow } from '#server/db/schema/safety'
import { offers } from '#server/db/schema/trades'
import { notFound, Refusal } from '#server/http/errors'
import { inTransaction } from '#server/plumbing/transaction'

const VERBS: Record<CaseAction, string> = { hide: 'Hid', unhide: 'Unhid', dismiss: 'Dismissed the reports on' }

/** These two return the players whose screens show the target. */
const setTradeHidden = async (context: Context, found: CaseRow, isHidden: boolean, now: Date): Promise<string[]> => {
  const tx = context.db
  const trade = await lockTrade(tx, found.tradeId!, now)
  if (isHidden !== (trade.status === 'hidden')) {
    await setTradeStatus(context, trade.id, isHidden ? 'hidden' : (found.tradeStatusBefore ?? 'closed'), now)
    await tx
      .update(cases)
      .set({ tradeStatusBefore: isHidden ? trade.status : null })
      .where(eq(cases.id, found.id))
  }
  const watchers = await tx
    .select({ id: offers.fromUserId })
    .from(offers)
    .where(eq(offers.tradeId, trade.id))
    .union(tx.select({ id: flags.reporterId }).from(flags).where(eq(flags.caseId, found.id)))
  return [trade.ownerId, ...watchers.map(({ id }) => id)]
}

const setMessageHidden = async ({ db: tx }: Context, found: CaseRow, isHidden: boolean, now: Date): Promise<string[]> => {
  const [message] = await tx
    .update(messages)
    .set({ hiddenAt: isHidden ? now : null })
    .where(eq(messages.id, found.messageId!))
    .returning({ conversationId: messages.conversationId })
  const members = await tx
    .select()
    .from(conversationMembers)
    .where(eq(conversationMembers.conversationId, message!.conversationId))
  return members.map(({ userId }) => userId)
}

/** Hides, unhides or dismisses. Asking again for the status a case already has changes nothing. */
export const settleCase = async (context: Context, moderatorId: string, caseId: string, action: CaseAction): Promise<void> => {
  const { clock, live } = context
  const { from, to } = CASE_STEPS[action]
  const now = clock.now()
  const { kind, concerned } = await inTransaction(context, async (inside) => {
    const tx = inside.db
    const [found] = await tx.select().from(cases).where(eq(cases.id, caseId)).for('no key update')
    if (!found) throw notFound('report')
    const kind = found.tradeId ? 'trade' : 'message'
    if (found.status === to) return { kind, concerned: [] }
    if (!from.includes(found.status))
      throw new Refusal(409, 'already_decided', `That report is now ${found.status}. Look at it again.`)

    await tx.update(cases).set({ status: to }).where(eq(cases.id, caseId))
    // The log outlives accounts, so it names the case and not the player.
    const detail = `${VERBS[action]} a ${kind} (case ${caseNumberOf(caseId)})`
    await logModeration(tx, { moderatorId, at: now, action: `${kind}.${action}`, detail })
    const setHidden = kind === 'trade' ? setTradeHidden : setMessageHidden
    return { kind, concerned: action === 'dismiss' ? [] : await setHidden(inside, found, action === 'hide', now) }
  })
  if (kind === 'trade') live.refresh(concerned, 'trades')
  // A chat shows trades too, as cards.
  live.refresh(concerned, 'chat')
  await refreshModerators(context)
}
