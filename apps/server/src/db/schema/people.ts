import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bytes, sequence, time } from './columns'

/**
 * Whoever reads an inbox, across all the accounts that they make and delete with it: a keyed hash of the address
 * without its +tag. The database function `person_of(address)` works it out, so that migrations can too.
 */
export type PersonId = string & { readonly isPersonId: true }

/** A column for what outlives an account. Each such table is swept by a `forgetting` listener or goes with another row. */
export const person = () => uuid().$type<PersonId>()

/** One row, which `person_of` makes when first called. It is in the database so that processes share it and backups hold it. */
export const personKey = pgTable('person_key', { id: integer().primaryKey().default(1), secret: bytes().notNull() })

export const suspensions = pgTable('suspensions', {
  personId: person().primaryKey(),
  seq: sequence(),
  reason: text().notNull(),
  /** Null when it is for good. */
  endsAt: time(),
})

/** A child who has deleted their account, so that signing up again is not a way to give another age. */
export const departedChildren = pgTable('departed_children', {
  personId: person().primaryKey(),
  childUntil: time().notNull(),
  keptUntil: time().notNull(),
})

/** A hash of each name, bio and picture that a moderator took off a person's profile, so that they cannot put it back. */
export const profileRemovals = pgTable(
  'profile_removals',
  {
    personId: person().notNull(),
    hash: text().notNull(),
    keptUntil: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.hash] })]
)

/** Unsafe texts that were refused lately, too few so far to open a case. */
export const refusedTexts = pgTable(
  'refused_texts',
  { seq: sequence().primaryKey(), personId: person().notNull(), text: text().notNull(), at: time().notNull() },
  (table) => [index().on(table.personId)]
)
