import { holdStanding, type Viewer } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import type { TradeRow } from '#server/db/schema/trades'
import { inTransaction } from '#server/plumbing/transaction'
import { requireVisible } from './checks'
import { lockTrade } from './status'

export interface TradeChange {
  context: Context
  tx: Db
  trade: TradeRow
  now: Date
}

/** Runs a player's change in one transaction, with the trade locked. */
export const changeTrade = <Result>(
  outer: Context,
  viewer: Viewer,
  tradeId: string,
  change: (locked: TradeChange) => Promise<Result>
): Promise<Result> =>
  inTransaction(outer, async (context) => {
    const { db: tx, clock } = context
    await holdStanding(context, viewer.personId)
    const now = clock.now()
    const trade = await lockTrade(tx, tradeId, now)
    requireVisible(trade.status, trade.ownerId, viewer)
    return change({ context, tx, trade, now })
  })
