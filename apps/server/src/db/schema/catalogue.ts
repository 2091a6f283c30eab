import { CATEGORIES, DEMANDS, FORMS, ITEM_KINDS, RARITIES } from '@pet-trade/core'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bytes, time, units } from './columns'

export const items = pgTable('items', {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text({ enum: CATEGORIES }).notNull(),
  rarity: text({ enum: RARITIES }),
  imageId: uuid(),
  updatedAt: time().notNull(),
  kind: text({ enum: ITEM_KINDS }),
  demand: text({ enum: DEMANDS }),
  externalDemand: text({ enum: DEMANDS }),
  isRetired: boolean().notNull().default(false),
  /** Retired only because the import that added it was undone, so another sheet may add it again. */
  isUndone: boolean().notNull().default(false),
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
  {
    itemId: itemRef(),
    form: text({ enum: FORMS }).notNull(),
    recordedAt: time().notNull(),
    value: units().notNull(),
    /** The import that wrote it last, and what it was before: null where that import made it. */
    importNumber: integer(),
    valueBefore: units(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.form, table.recordedAt] }), index().on(table.recordedAt)]
)

/** One row: the latest import that changed anything. */
export const lastImport = pgTable('last_import', {
  id: integer().primaryKey().default(1),
  /** The revision that it made. */
  number: integer().notNull(),
  importedAt: time().notNull(),
  detail: text().notNull(),
  /** What undoing it takes, as gzipped JSON. Null once it is undone. */
  undo: bytes(),
})

/** One row. Every change to the catalogue raises the revision, which tells each process to reload. */
export const catalogueState = pgTable('catalogue_state', {
  id: integer().primaryKey().default(1),
  revision: integer().notNull(),
  /** The last revision that open apps were told of. */
  announcedRevision: integer().notNull().default(1),
  /** Which starter catalogue has been taken in. */
  starterHash: text(),
})
