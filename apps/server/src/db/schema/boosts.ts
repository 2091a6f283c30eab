import type { Tally } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { bytes, sequence, time } from './columns'
import { tradeRef } from './trades'

export const boosts = pgTable(
  'boosts',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    tradeId: tradeRef(),
    ownerId: ownedBy(),
    idempotencyKey: text(),
    startedAt: time().notNull(),
    /** Comes forward when the trade stops being open, and goes back if it opens again. */
    endsAt: time().notNull(),
    /** Whether the owner has been told of the end. */
    isAnnounced: boolean().notNull().default(false),
    /** The people that a typical unboosted trade reached in the same hours, taken as the end is announced. */
    typical: integer(),
    isFirst: boolean().notNull(),
    /** The time before the trade's first boost. */
    before: jsonb().$type<Tally>().notNull(),
    /** Written once it can no longer change, as the viewers are forgotten. */
    during: jsonb().$type<Tally>(),
  },
  (table) => [
    index().on(table.tradeId, table.seq),
    index().on(table.ownerId, table.seq),
    unique().on(table.ownerId, table.idempotencyKey),
    index().on(table.endsAt),
    index('boosts_unsettled_index')
      .on(table.endsAt)
      .where(sql`${table.during} is null`),
  ]
)
export type BoostRow = typeof boosts.$inferSelect

/**
 * Who has been counted, so that nobody counts twice. A row lasts for about a day.
 * There are no foreign keys, since checking one would lock the very trades that the feed reads most.
 */
export const viewerMarks = pgTable(
  'viewer_marks',
  {
    /** A running boost, or a trade that has never had one. */
    subjectId: uuid().notNull(),
    /** A hash of the subject and the viewer, so that one viewer's rows cannot be matched with each other. */
    mark: bytes().notNull(),
    seenAt: time().notNull(),
    openedAt: time(),
    expiresAt: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectId, table.mark] }), index().on(table.expiresAt)]
)

/** The guests' devices whose views count, each as a hash of its id and its network address. */
export const admittedGuests = pgTable(
  'admitted_guests',
  { keyHash: text().primaryKey(), expiresAt: time().notNull() },
  (table) => [index().on(table.expiresAt)]
)

/** Traders active in each UTC hour of the day over the last week. Empty while there are too few to tell. */
export const hourlyActivity = pgTable('hourly_activity', { hour: integer().primaryKey(), traders: integer().notNull() })
