import { index, pgTable, primaryKey, smallint } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { sequence, time } from './columns'
import { tradeRef } from './trades'

export const savedTrades = pgTable(
  'saved_trades',
  { userId: ownedBy(), tradeId: tradeRef(), seq: sequence(), savedAt: time().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.tradeId] }),
    index().on(table.userId, table.seq),
    index().on(table.tradeId),
  ]
)

/** Who has rated on which trade. The totals are in `users`, so a rating outlives its trade and the player who gave it. */
export const ratings = pgTable(
  'ratings',
  { raterId: ownedBy(), tradeId: tradeRef(), stars: smallint().notNull(), createdAt: time().notNull() },
  (table) => [primaryKey({ columns: [table.raterId, table.tradeId] }), index().on(table.tradeId)]
)
