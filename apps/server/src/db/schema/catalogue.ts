import { CATEGORIES, FORMS, RARITIES } from '@pet-trade/core'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time, units } from './columns'

export const items = pgTable('items', {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text({ enum: CATEGORIES }).notNull(),
  rarity: text({ enum: RARITIES }),
  imageId: uuid(),
  updatedAt: time().notNull(),
})

export const itemRef = () =>
  text()
    .notNull()
    .references(() => items.id)

export const itemValues = pgTable(
  'item_values',
  {
    itemId: itemRef(),
    form: text({ enum: FORMS }).notNull(),
    value: units(),
    /** The latest time for which the value was stated. Rows of an earlier date do not replace it. */
    valueAt: time(),
    externalValue: units(),
    externalAt: time(),
    isEstimate: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.form] })]
)

export const valuePoints = pgTable(
  'value_points',
  { itemId: itemRef(), form: text({ enum: FORMS }).notNull(), recordedAt: time().notNull(), value: units().notNull() },
  (table) => [primaryKey({ columns: [table.itemId, table.form, table.recordedAt] }), index().on(table.recordedAt)]
)

/** One row. Every change to the catalogue raises the revision, which tells each process to reload. */
export const catalogueState = pgTable('catalogue_state', {
  id: integer().primaryKey().default(1),
  revision: integer().notNull(),
  /** The last revision that open apps were told of. */
  announcedRevision: integer().notNull().default(1),
})
