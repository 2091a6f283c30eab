import { index, pgTable, primaryKey, smallint } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { sequence, time } from './columns'
import { person } from './people'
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

/** Who has rated on which trade. */
export const ratings = pgTable(
  'ratings',
  { raterId: ownedBy(), tradeId: tradeRef(), stars: smallint().notNull(), createdAt: time().notNull() },
  (table) => [primaryKey({ columns: [table.raterId, table.tradeId] }), index().on(table.tradeId)]
)

/** Each person's latest rating of a player, which outlives its trade and their account. The totals are in `users`. */
export const partnerRatings = pgTable(
  'partner_ratings',
  { ratedId: ownedBy(), personId: person().notNull(), stars: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.ratedId, table.personId] })]
)
