import { REPORT_STATUSES } from '@pet-trade/core'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { leftBy } from './accounts'
import { sequence, time } from './columns'

export const scamReports = pgTable(
  'scam_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: leftBy(),
    gameUsername: text().notNull(),
    usernameKey: text().notNull(),
    description: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('pending'),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.usernameKey)]
)

export const moderationLog = pgTable('moderation_log', {
  seq: sequence().primaryKey(),
  moderatorId: leftBy(),
  action: text().notNull(),
  detail: text().notNull(),
  at: time().notNull(),
})
