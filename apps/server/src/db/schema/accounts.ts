import { STORE_NAMES } from '@pet-trade/core/api/billing'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { person } from './people'

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    personId: person().notNull(),
    /** Both names are empty until the first sign-in is finished. */
    displayName: text().notNull().default(''),
    gameUsername: text().notNull().default(''),
    avatarId: uuid(),
    bio: text(),
    bannerColor: text(),
    /** All that is kept of a player's age: see `childUntilOf`. Null until they have given it. */
    childUntil: time(),
    /** Follows the MODERATOR_EMAILS setting, which alone gives the role. */
    hasModeratorMark: boolean().notNull().default(false),
    proExpiresAt: time(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    completedTrades: integer().notNull().default(0),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.personId)]
)
export type UserRow = typeof users.$inferSelect

/** A column for the player a row belongs to. The row goes when the account does. */
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

/** A column for a player whom a row outlives. */
export const leftBy = () => uuid().references(() => users.id, { onDelete: 'set null' })

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownedBy(), createdAt: time().notNull(), expiresAt: time().notNull() },
  (table) => [index().on(table.userId)]
)

/** Every game username a person has had, so that neither a rename nor a new account shakes off a scam warning. */
export const usernameHistory = pgTable(
  'username_history',
  { personId: person().notNull(), usernameKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.personId, table.usernameKey] }), index().on(table.usernameKey)]
)

/** The one code that an address may sign in with. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  guesses: integer().notNull(),
  expiresAt: time().notNull(),
})

/** The key is what ties a purchase to one account. `users.proExpiresAt` is the latest `endsAt` of an account's rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: STORE_NAMES }).notNull(),
    reference: text().notNull(),
    userId: ownedBy(),
    endsAt: time().notNull(),
    /** When to ask the store about it again. Null once it cannot come back. */
    checkAt: time(),
  },
  (table) => [primaryKey({ columns: [table.store, table.reference] }), index().on(table.userId), index().on(table.checkAt)]
)
