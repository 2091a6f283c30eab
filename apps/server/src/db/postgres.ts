import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { OperatorError } from '#server/config'
import { MIGRATIONS_DIR } from '#server/paths'
import { NoDatabase, type Database, type Db, type OpenOptions } from './database'

const MIGRATION_LOCK = 1

/** Drizzle never gives a connection back when its BEGIN fails, so a database restart would drain the pool. This lends them itself. */
const drizzleOver = (pool: pg.Pool): Db => {
  const db: Db = drizzle({ client: pool, casing: 'snake_case' })
  db.transaction = async (work, settings) => {
    const client = await pool.connect()
    const lent: Db = drizzle({ client, casing: 'snake_case' })
    return lent.transaction(work, settings).finally(() => client.release())
  }
  return db
}

export const openPostgres = async (connectionString: string, log: Logger, { mustExist }: OpenOptions): Promise<Database> => {
  const { host, pathname } = new URL(connectionString)
  const place = `PostgreSQL at ${host}${pathname}`
  const onConnect = (client: pg.ClientBase): Promise<unknown> => {
    // A connection that drops emits an error, which would end the process. The pool replaces it.
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost'))
    // Until a table that has just grown is analysed, small queries on it look large, and each would be compiled for a quarter second.
    return client.query('set jit = off')
  }
  const pool = new pg.Pool({ connectionString, max: 12, connectionTimeoutMillis: 10_000, onConnect })
  pool.on('error', () => {})

  const client = await pool.connect().catch((error: Error) => {
    throw new OperatorError(`Setting DATABASE_URL: cannot connect (${error.message}).`)
  })
  try {
    if (mustExist && (await client.query("select from pg_namespace where nspname = 'drizzle'")).rowCount === 0)
      throw new NoDatabase('DATABASE_URL', place)
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR })
  } finally {
    client.release(true)
  }
  return { db: drizzleOver(pool), place, pool, close: () => pool.end() }
}
