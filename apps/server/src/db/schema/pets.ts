import { EDIT_REFUSALS, FORMS, RARITIES, STAGES, type TaskDays } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { itemRef } from './catalogue'
import { sequence, time } from './columns'

export const pets = pgTable(
  'pets',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: ownedBy(),
    itemId: itemRef(),
    form: text({ enum: FORMS }).notNull(),
    nickname: text(),
    stage: text({ enum: STAGES }).notNull(),
    tasks: integer().notNull(),
    remindAt: time(),
    /** A deleted pet's row stays for a while, for an undo and so that a stale device cannot bring it back. */
    deletedAt: time(),
  },
  (table) => [
    index().on(table.userId, table.deletedAt),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ]
)

/** One row a player. Each change to their pets locks it first, and gives it a new revision. */
export const petTrackers = pgTable('pet_trackers', {
  userId: ownedBy().primaryKey(),
  revision: uuid().notNull(),
  taskDays: jsonb().$type<TaskDays>().notNull(),
})

/** Every edit that was applied or refused, so that one sent again gets the same answer and changes nothing. */
export const petEditReceipts = pgTable(
  'pet_edit_receipts',
  { userId: ownedBy(), editId: uuid().notNull(), refusal: text({ enum: EDIT_REFUSALS }), at: time().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.at)]
)

/** The rarities that moderators have changed. */
export const growthRows = pgTable('growth_rows', {
  rarity: text({ enum: RARITIES }).primaryKey(),
  sizes: jsonb().$type<number[]>().notNull(),
})
