import { and, eq } from 'drizzle-orm'
import type { Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import { inTransaction } from '#server/plumbing/transaction'
import { requireVisible } from './checks'
import { lockTrade } from './status'

export interface TradeChange {
  context: Context
  tx: Db
  trade: TradeRow
  now: Date
  /** Adds players whose open apps should hear of the change. The owner always does. */
  tell: (...userIds: string[]) => void
}

/** Runs a player's change with the trade locked, and tells those it concerns once it is stored. */
export const changeTrade = async <Result>(
  outer: Context,
  viewer: Viewer,
  tradeId: string,
  change: (locked: TradeChange) => Promise<Result>
): Promise<Result> => {
  const told = new Set([viewer.id])
  const tell: TradeChange['tell'] = (...userIds) => userIds.forEach((id) => told.add(id))
  const result = await inTransaction(outer, async (context) => {
    const { db: tx, clock } = context
    const now = clock.now()
    const trade = await lockTrade(tx, tradeId, now)
    requireVisible(trade.status, trade.ownerId, viewer)
    tell(trade.ownerId)
    return change({ context, tx, trade, now, tell })
  })
  outer.live.refresh([...told], 'trades')
  return result
}

export const findAcceptedOffer = async (tx: Db, tradeId: string): Promise<OfferRow | undefined> => {
  const [offer] = await tx
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, tradeId), eq(offers.status, 'accepted')))
  return offer
}
