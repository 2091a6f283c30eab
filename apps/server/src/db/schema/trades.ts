import { OFFER_STATUSES, SIDES, TRADE_STATUSES, VERDICTS, type TradeLine } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { bigint, boolean, date, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { ownedBy, users } from './accounts'
import { sequence, time, units } from './columns'
import { person } from './people'

const lines = () => jsonb().$type<TradeLine[]>().notNull()

export const trades = pgTable(
  'trades',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    /** Null on a completed trade whose owner has deleted their account. It is kept for the partner alone. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    give: lines(),
    /** Empty on a post that is taking offers. */
    get: lines(),
    /** The accepted offer's items, which take the place of `get` for as long as the deal stands. */
    agreed: jsonb().$type<TradeLine[]>(),
    note: text(),
    status: text({ enum: TRADE_STATUSES }).notNull().default('open'),
    boostedUntil: time(),
    idempotencyKey: text(),
    createdAt: time().notNull(),
    closesAt: time().notNull(),
    /** The owner's totals and verdict for the accepted offer, at the moment of completion. */
    completedAt: time(),
    completedGive: units(),
    completedGet: units(),
    completedVerdict: text({ enum: VERDICTS }),
  },
  (table) => [
    index().on(table.ownerId, table.seq),
    index().on(table.createdAt),
    unique().on(table.ownerId, table.idempotencyKey),
    index('trades_closing_index')
      .on(table.status, table.closesAt)
      .where(sql`${table.status} in ('open', 'pending')`),
    index('trades_completed_index')
      .on(table.completedAt)
      .where(sql`${table.status} = 'completed'`),
    index('trades_feed_index')
      .on(table.seq)
      .where(sql`${table.status} = 'open'`),
    index('trades_boosted_index')
      .on(table.boostedUntil, table.seq)
      .where(sql`${table.status} = 'open' and ${table.boostedUntil} is not null`),
  ]
)
export type TradeRow = typeof trades.$inferSelect & { ownerId: string }

/**
 * The items on each side of the open trades, in the feed's two orders. It serves as an index, so the database keeps it, with
 * the trigger `list_trade_items`. A GIN index on the sides would have to fetch and sort every trade of a common item.
 */
export const tradeItems = pgTable(
  'trade_items',
  {
    itemId: text().notNull(),
    side: text({ enum: SIDES }).notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
    boostedUntil: time(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.side, table.seq] }),
    index('trade_items_boosted_index')
      .on(table.itemId, table.side, table.boostedUntil, table.seq)
      .where(sql`${table.boostedUntil} is not null`),
  ]
)

export const tradeRef = () =>
  uuid()
    .notNull()
    .references(() => trades.id, { onDelete: 'cascade' })

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    tradeId: tradeRef(),
    fromUserId: ownedBy(),
    items: lines(),
    status: text({ enum: OFFER_STATUSES }).notNull().default('pending'),
    /** Stays true when the deal is called off. */
    wasAccepted: boolean().notNull().default(false),
    idempotencyKey: text(),
    createdAt: time().notNull(),
  },
  (table) => [
    index().on(table.tradeId),
    index().on(table.fromUserId, table.seq),
    index().on(table.createdAt),
    unique().on(table.fromUserId, table.idempotencyKey),
  ]
)
export type OfferRow = typeof offers.$inferSelect

export const dailyCounters = pgTable(
  'daily_counters',
  {
    personId: person().notNull(),
    day: date().notNull(),
    tradesPosted: integer().notNull().default(0),
    boostsUsed: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.personId, table.day] })]
)
