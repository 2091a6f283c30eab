import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { OperatorError } from '#server/config'
import { MIGRATIONS_DIR } from '#server/paths'
import type { Database } from './database'

const MIGRATION_LOCK = 1

export const openPostgres = async (connectionString: string, log: Logger): Promise<Database> => {
  const pool = new pg.Pool({ connectionString, max: 12, connectionTimeoutMillis: 10_000 })
  // A connection that drops emits an error, which would end the process. The pool replaces it.
  pool.on('connect', (client) => client.on('error', (error) => log.warn({ err: error }, 'database connection lost')))
  pool.on('error', () => {})

  const client = await pool.connect().catch((error: Error) => {
    throw new OperatorError(`Setting DATABASE_URL: cannot connect (${error.message}).`)
  })
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR })
  } finally {
    client.release(true)
  }
  return { db: drizzle({ client: pool, casing: 'snake_case' }), pool, close: () => pool.end() }
}
