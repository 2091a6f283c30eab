import { CASE_KINDS, CASE_STATUSES, FLAG_REASONS, REPORT_STATUSES, TRADE_STATUSES } from '@pet-trade/core'
import type { CaseLine } from '@pet-trade/core/api/moderation'
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { leftBy, ownedBy } from './accounts'
import { messages } from './chat'
import { sequence, time } from './columns'
import { person } from './people'
import { images } from './system'
import { trades } from './trades'

export const scamReports = pgTable(
  'scam_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    reporterId: leftBy(),
    /** The reporter, until they are forgotten. */
    personId: person(),
    gameUsername: text().notNull(),
    usernameKey: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('pending'),
    /** The same person had reported the name before. */
    isRepeat: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [
    // In byte order, whatever the database's locale, so that the names with one prefix lie together.
    index('scam_reports_search').using(
      'btree',
      table.usernameKey.op('text_pattern_ops'),
      table.status,
      table.isRepeat,
      table.gameUsername
    ),
    index().on(table.status, table.seq),
    index().on(table.reporterId, table.seq),
    index().on(table.personId, table.usernameKey),
  ]
)

const reportRef = () =>
  uuid()
    .notNull()
    .references(() => scamReports.id, { onDelete: 'cascade' })

/** What the reporter wrote. It always goes with the account, as their pictures do. */
export const scamStatements = pgTable(
  'scam_statements',
  {
    reportId: reportRef().primaryKey(),
    authorId: ownedBy(),
    description: text().notNull(),
    /** A hash of all that was sent, by which a retry is known. */
    fingerprint: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.authorId, table.fingerprint)]
)

export const scamEvidence = pgTable(
  'scam_evidence',
  {
    imageId: uuid()
      .primaryKey()
      .references(() => images.id, { onDelete: 'cascade' }),
    seq: sequence(),
    reportId: reportRef(),
  },
  (table) => [index().on(table.reportId)]
)

/** One reported trade, message or player, however many players flag it. */
export const cases = pgTable(
  'moderation_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    kind: text({ enum: CASE_KINDS }).notNull(),
    authorId: leftBy(),
    /** The author. Null for a message that was reported after its sender's account was deleted. */
    personId: person(),
    lines: jsonb().$type<CaseLine[]>().notNull(),
    tradeId: uuid().references(() => trades.id, { onDelete: 'set null' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
    status: text({ enum: CASE_STATUSES }).notNull().default('open'),
    /** The status that a hidden trade goes back to. */
    tradeStatusBefore: text({ enum: TRADE_STATUSES }),
    openedAt: time().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.tradeId),
    uniqueIndex().on(table.messageId),
    index().on(table.status, table.seq),
    index().on(table.personId, table.seq),
    index().on(table.authorId),
  ]
)
export type CaseRow = typeof cases.$inferSelect

export const flags = pgTable(
  'flags',
  {
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
    /** The reporter. */
    personId: person().notNull(),
    reason: text({ enum: FLAG_REASONS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.personId] })]
)

export const moderationLog = pgTable(
  'moderation_log',
  {
    seq: sequence().primaryKey(),
    moderatorId: leftBy(),
    playerId: leftBy(),
    action: text().notNull(),
    detail: text().notNull(),
    at: time().notNull(),
  },
  (table) => [index().on(table.moderatorId), index().on(table.playerId)]
)
