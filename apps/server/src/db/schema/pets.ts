import {
  EDIT_REFUSALS,
  FORMS,
  PEN_MODES,
  RARITIES,
  STAGES,
  type Goal,
  type KeptPet,
  type PenStay,
  type PetFate,
  type PetMove,
  type Repeat,
  type TaskDays,
} from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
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
    number: integer().notNull().default(1),
    isSpare: boolean().notNull().default(false),
    remindAt: time(),
    repeat: jsonb().$type<Repeat>(),
    pen: jsonb().$type<PenStay>(),
    /** A deleted pet's row stays for a while, for an undo and so that a stale device cannot bring it back. */
    deletedAt: time(),
    fate: jsonb().$type<PetFate>(),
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
  goals: jsonb().$type<Goal[]>().notNull().default([]),
})

/** Edits that were applied or refused, so that one sent again gets the same answer and changes nothing. */
export const petEditReceipts = pgTable(
  'pet_edit_receipts',
  { userId: ownedBy(), editId: uuid().notNull(), refusal: text({ enum: EDIT_REFUSALS }), at: time().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.at)]
)

/** The receipt for all of a series' edits, up to the one that it has reached. */
export const petEditSeries = pgTable(
  'pet_edit_series',
  { userId: ownedBy(), id: uuid().notNull(), reached: integer().notNull(), at: time().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.at)]
)

/** What each recent edit did to each pet, so that an undo can leave one out and do the later ones again. */
export const petSteps = pgTable(
  'pet_steps',
  {
    seq: sequence().primaryKey(),
    userId: ownedBy(),
    editId: uuid().notNull(),
    petId: uuid().notNull(),
    before: jsonb().$type<KeptPet>().notNull(),
    move: jsonb().$type<PetMove>().notNull(),
    at: time().notNull(),
  },
  (table) => [index().on(table.userId, table.editId), index().on(table.userId, table.seq), index().on(table.at)]
)

/** The Pet Pen's rates, once a moderator has changed them. */
export const penRates = pgTable('pen_rates', { mode: text({ enum: PEN_MODES }).primaryKey(), tasks: integer().notNull() })

/** The rarities that moderators have changed. */
export const growthRows = pgTable('growth_rows', {
  rarity: text({ enum: RARITIES }).primaryKey(),
  sizes: jsonb().$type<number[]>().notNull(),
})
