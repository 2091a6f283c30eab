import { bigserial, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { bytes, time } from './columns'

export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Set when the image goes with an account. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Who may fetch it: anyone, or only routes that check for themselves. */
    audience: text({ enum: ['public', 'restricted'] }).notNull(),
    data: bytes().notNull(),
  },
  (table) => [index().on(table.ownerId)]
)

export const rateWindows = pgTable('rate_windows', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  endsAt: time().notNull(),
})

export const jobRuns = pgTable('job_runs', { name: text().primaryKey(), dueAt: time().notNull() })

/** The Socket.IO adapter passes events too large for NOTIFY through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: time().defaultNow(),
  payload: bytes(),
})
