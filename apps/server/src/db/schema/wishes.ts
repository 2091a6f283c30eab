import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { time } from './columns'
import { person } from './people'

/** A row holds all that decides whether its player hears of a boost, so that finding thousands of them joins nothing. */
export const wishLists = pgTable(
  'wish_lists',
  {
    userId: ownedBy().primaryKey(),
    personId: person().notNull(),
    itemIds: text().array().notNull(),
    isTold: boolean().notNull(),
    /** When the player last had the app open, to the hour. */
    activeAt: time().notNull(),
  },
  (table) => [index().using('gin', table.itemIds)]
)
