import { and, eq } from 'drizzle-orm'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { offers, type OfferRow, type TradeRow } from '#server/db/schema/trades'
import type { Viewer } from '#server/shared/sessions'
import { lockTrade } from '#server/shared/tradeStatus'
import { requireVisible } from './checks'

export interface TradeChange {
  tx: Db
  trade: TradeRow
  now: Date
  /** Adds players whose open apps should hear of the change. The owner always does. */
  tell: (...userIds: string[]) => void
}

/** Runs a player's change with the trade locked, and tells those it concerns once it is stored. */
export const changeTrade = async <Result>(
  { db, clock, live }: Context,
  viewer: Viewer,
  tradeId: string,
  change: (locked: TradeChange) => Promise<Result>
): Promise<Result> => {
  const told = new Set([viewer.id])
  const tell: TradeChange['tell'] = (...userIds) => userIds.forEach((id) => told.add(id))
  const result = await db.transaction(async (tx) => {
    const now = clock.now()
    const trade = await lockTrade(tx, tradeId, now)
    requireVisible(trade.status, trade.ownerId, viewer)
    tell(trade.ownerId)
    return change({ tx, trade, now, tell })
  })
  live.refresh([...told], 'trades')
  return result
}

export const findAcceptedOffer = async (tx: Db, tradeId: string): Promise<OfferRow | undefined> => {
  const [offer] = await tx
    .select()
    .from(offers)
    .where(and(eq(offers.tradeId, tradeId), eq(offers.status, 'accepted')))
  return offer
}
