import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Pool } from 'pg'
import { OperatorError } from '#server/config'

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
  /** Where the data is, for the log. It holds no password. */
  place: string
  /** Present on PostgreSQL, where several processes may share the data. */
  pool?: Pool
  close: () => Promise<void>
}

export interface OpenOptions {
  /** Throws `NoDatabase` where a new one would be made. */
  mustExist?: boolean
}

export class NoDatabase extends OperatorError {
  constructor(setting: string, place: string) {
    super(`Setting ${setting}: there is no Pet Trade database in ${place}.`)
  }
}
