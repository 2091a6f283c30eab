import type { Logger } from 'pino'
import type { Config } from './config'
import type { Clock, Context } from './context'
import type { Database } from './db/database'
import { openDatabase } from './db/open'
import { createLog } from './log'
import { createCatalogueCache } from './shared/catalogueCache'
import { createLive } from './shared/live'

export interface Overrides {
  clock?: Clock
  log?: Logger
}

const systemClock: Clock = { now: () => new Date() }

export const openContext = async (
  config: Config,
  { clock = systemClock, log = createLog(config) }: Overrides = {}
): Promise<{ context: Context; database: Database }> => {
  const database = await openDatabase(config, log)
  const { db } = database
  return { database, context: { config, db, clock, log, live: createLive(config), catalogue: createCatalogueCache(db, clock) } }
}
