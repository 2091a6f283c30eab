import type { OwnedStack } from '@pet-trade/core'
import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { ownedBy } from './accounts'
import { time } from './columns'

/** My items. Only its owner reads a list, and always whole. */
export const ownedLists = pgTable('owned_lists', {
  userId: ownedBy().primaryKey(),
  stacks: jsonb().$type<OwnedStack[]>().notNull(),
})

/** Every edit that was applied, so that one sent again changes nothing. */
export const ownedEditReceipts = pgTable(
  'owned_edit_receipts',
  { userId: ownedBy(), editId: uuid().notNull(), at: time().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.at)]
)
