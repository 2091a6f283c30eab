import type { Activity, ItemActivity } from '@pet-trade/core/api/analytics'
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** One row: the last count of a community too large to count for each request. It names no player. */
export const activitySnapshot = pgTable('activity_snapshot', {
  id: integer().primaryKey().default(1),
  overview: jsonb().$type<Activity>().notNull(),
  items: jsonb().$type<Record<string, ItemActivity>>().notNull(),
  recountAt: time().notNull(),
})
