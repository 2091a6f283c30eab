import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Pool } from 'pg'

interface Rows<Row> {
  rows: Row[]
}

/** What both drivers return from `execute`. */
interface RawResult extends PgQueryResultHKT {
  type: Rows<this['row']>
}

/**
 * The database or a transaction on it. The embedded database has one connection,
 * so code inside a transaction must use that transaction alone or it waits for ever.
 */
export type Db = PgDatabase<RawResult>

export interface Database {
  db: Db
  /** Present on PostgreSQL, where several processes may share the data. */
  pool?: Pool
  close: () => Promise<void>
}
