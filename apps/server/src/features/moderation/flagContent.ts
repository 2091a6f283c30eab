import type { Flag, FlagReceipt } from '@pet-trade/core/api/moderation'
import { eq } from 'drizzle-orm'
import { findPlayer, lockPerson, refreshModerators, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { cases, flags, type CaseRow } from '#server/db/schema/safety'
import { notFound, Refusal } from '#server/http/errors'
import { inTransaction } from '#server/plumbing/transaction'
import { addToConductCase, type NewCase } from './conductCases'
import { GATHER_EVIDENCE } from './evidence'

/** A trade or a message has one case for good. */
const caseOfContent = async (tx: Db, fresh: NewCase, targetId: string): Promise<CaseRow> => {
  const column = fresh.kind === 'trade' ? 'tradeId' : 'messageId'
  const link = { [column]: targetId }
  const [found] = await tx
    .insert(cases)
    .values({ ...fresh, ...link })
    .onConflictDoUpdate({ target: cases[column], set: link })
    .returning()
  return found!
}

/** Adds a player's flag to the target's case. Each person counts once, and only a new one reopens a dismissed case. */
export const flagContent = (outer: Context, reporter: Viewer, { kind, targetId, reason }: Flag): Promise<FlagReceipt> =>
  inTransaction(outer, async (context) => {
    const { db: tx, clock } = context
    const evidence = await GATHER_EVIDENCE[kind](tx, targetId, reporter.id)
    if (!evidence) throw notFound(kind)
    if (evidence.authorId === reporter.id) throw new Refusal(400, 'own_content', 'You cannot report yourself.')
    const author = evidence.authorId ? await findPlayer(tx, evidence.authorId) : undefined
    if (author) await lockPerson(tx, author.personId)
    // The lock may have waited for the author to delete their account.
    if (evidence.authorId && !(await findPlayer(tx, evidence.authorId))) throw notFound(kind)

    const fresh = { ...evidence, kind, personId: author?.personId ?? null, openedAt: clock.now() }
    const { id: caseId, status } = await (kind === 'player' ? addToConductCase(tx, fresh) : caseOfContent(tx, fresh, targetId))
    const added = await tx.insert(flags).values({ caseId, personId: reporter.personId, reason }).onConflictDoNothing().returning()
    if (added.length > 0 && status === 'dismissed')
      await tx.update(cases).set({ status: 'open', openedAt: clock.now() }).where(eq(cases.id, caseId))
    await refreshModerators(context)
    return { caseId }
  })
