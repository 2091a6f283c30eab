import type { Logger } from 'pino'
import type { Config } from '#server/config'
import type { Database, OpenOptions } from './database'

/** Opens and migrates the database. Only the driver in use is loaded. */
export const openDatabase = async (
  { DATABASE_URL, DATA_DIR }: Config,
  log: Logger,
  options: OpenOptions = {}
): Promise<Database> =>
  DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, log, options)
    : (await import('./embedded')).openEmbedded(DATA_DIR, log, options)
