import type { NoticeKind, TradeStatus } from '@pet-trade/core'
import type { Context } from '#server/context'
import type { TradeRow } from '#server/db/schema/trades'
import { notifyAbout, ownerOf } from './news'
import { findDeals, setStatus } from './status'

const setAndTell = async (context: Context, trade: TradeRow, status: TradeStatus, kind: NoticeKind): Promise<void> => {
  await setStatus(context, [trade], status)
  const partners = (await findDeals(context.db, [trade])).map(({ fromUserId }) => ({ trade, userId: fromUserId }))
  await notifyAbout(context, kind, [ownerOf(trade), ...partners])
}

export const hideTrade = (context: Context, trade: TradeRow): Promise<void> =>
  setAndTell(context, trade, 'hidden', 'trade_hidden')

/** A deal can fall through while its trade is hidden. */
export const unhideTrade = (context: Context, trade: TradeRow, statusBefore: TradeStatus): Promise<void> =>
  setAndTell(context, trade, statusBefore === 'pending' && !trade.agreed ? 'open' : statusBefore, 'trade_unhidden')
