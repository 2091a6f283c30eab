import { totalOf, type NoticeFacts, type Tally } from '@pet-trade/core'
import { and, eq } from 'drizzle-orm'
import { notify, reviseNotice, takeBackNotice } from '#features/inbox'
import type { Context } from '#server/context'
import { boosts, type BoostRow } from '#server/db/schema/boosts'
import { trades } from '#server/db/schema/trades'
import { duringOf, typicalSoFar } from './tallies'

const resultOf = (during: Tally): NoticeFacts => ({ reached: totalOf(during, 'reached'), offers: totalOf(during, 'offers') })

/** Tells the owner of a boost that has ended, once, and keeps what a typical trade had reached by then. Needs a transaction. */
export const announceEnd = async (context: Context, boost: BoostRow): Promise<void> => {
  const { db, clock } = context
  const [trade] = await db
    .update(boosts)
    .set({ isAnnounced: true, typical: await typicalSoFar(db, boost) })
    .from(trades)
    .where(and(eq(boosts.id, boost.id), eq(boosts.isAnnounced, false), eq(trades.id, boosts.tradeId)))
    .returning({ give: trades.give })
  if (!trade) return
  const facts = { itemId: trade.give[0]?.itemId, boostId: boost.id, ...resultOf(await duringOf(db, boost, clock.now())) }
  await notify(context, [boost.ownerId], { kind: 'boost_ended', tradeId: boost.tradeId, facts })
}

/** Counts an ended boost again, for the views that were still on their way, and corrects its notice. */
export const recountEnded = async (context: Context, boost: BoostRow): Promise<Tally> => {
  const during = await duringOf(context.db, boost, context.clock.now())
  await reviseNotice(context, boost.ownerId, { boostId: boost.id }, resultOf(during))
  return during
}

export const takeBackEnd = (context: Context, { id, ownerId }: BoostRow): Promise<void> =>
  takeBackNotice(context, ownerId, { boostId: id })
