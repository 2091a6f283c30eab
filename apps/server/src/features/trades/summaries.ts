import { DELETED_PLAYER_ID, isChildAt, isUnderWay, type TradeStatus } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { UserSummary } from '@pet-trade/core/api/users'
import { eq, inArray } from 'drizzle-orm'
import { userSummaryColumns, userSummaryOf, type UserSummaryRow } from '#features/players'
import type { Db } from '#server/db/database'
import { users } from '#server/db/schema/accounts'
import { trades, type TradeRow } from '#server/db/schema/trades'

/** A trade closes itself on time, whether or not the job that records it has run. */
export const statusAt = ({ status, closesAt }: Pick<TradeRow, 'status' | 'closesAt'>, now: Date): TradeStatus =>
  isUnderWay(status) && closesAt <= now ? 'closed' : status

const DELETED_PLAYER: UserSummary = {
  id: DELETED_PLAYER_ID,
  displayName: 'Deleted user',
  gameUsername: '',
  avatarUrl: null,
  isPro: false,
  isModerator: false,
  rating: null,
  ratingCount: 0,
}

const { id, seq, give, get, agreed, completedGive, completedGet, note, status, boostedUntil, createdAt, closesAt } = trades

/** The columns to select, from `trades` joined to its owner in `users`, for `tradeSummaryOf`. */
export const tradeSummaryColumns = {
  id,
  seq,
  give,
  get,
  agreed,
  completedGive,
  completedGet,
  note,
  status,
  boostedUntil,
  createdAt,
  closesAt,
  owner: userSummaryColumns,
}
export type TradeSummaryRow = Pick<TradeRow, Exclude<keyof typeof tradeSummaryColumns, 'owner'>> & {
  owner: UserSummaryRow | null
}

export const noteOf = ({ owner, note }: TradeSummaryRow, now: Date): string | null =>
  owner && !isChildAt(owner, now) ? note : null

export const tradeSummaryOf = (trade: TradeSummaryRow, now: Date): TradeSummary => {
  const status = statusAt(trade, now)
  const { completedGive: give, completedGet: get } = trade
  return {
    id: trade.id,
    owner: trade.owner ? userSummaryOf(trade.owner, now) : DELETED_PLAYER,
    give: trade.give,
    get: trade.get,
    agreed: status === 'closed' ? null : trade.agreed,
    completedTotals: give === null || get === null ? null : { give, get },
    note: status === 'hidden' ? null : noteOf(trade, now),
    status,
    boostedUntil: status === 'open' && trade.boostedUntil && trade.boostedUntil > now ? trade.boostedUntil.toISOString() : null,
    createdAt: trade.createdAt.toISOString(),
    closesAt: trade.closesAt.toISOString(),
  }
}

export const findTradeSummaries = async (db: Db, ids: string[], now: Date): Promise<Map<string, TradeSummary>> => {
  if (ids.length === 0) return new Map()
  const rows = await db
    .select(tradeSummaryColumns)
    .from(trades)
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(inArray(trades.id, ids))
  return new Map(rows.map((row) => [row.id, tradeSummaryOf(row, now)]))
}
