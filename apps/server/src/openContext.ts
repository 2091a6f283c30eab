import type { Logger } from 'pino'
import { createCatalogueCache } from '#features/catalogue'
import type { Config } from './config'
import type { Clock, Context } from './context'
import type { Database, OpenOptions } from './db/database'
import { openDatabase } from './db/open'
import { features } from './features'
import { createLog } from './log'
import { createLive } from './plumbing/live'

export interface Overrides extends OpenOptions {
  clock?: Clock
  log?: Logger
  open?: typeof openDatabase
}

const systemClock: Clock = { now: () => new Date() }

export const openContext = async (
  config: Config,
  { clock = systemClock, log = createLog(config), open = openDatabase, ...options }: Overrides = {}
): Promise<{ context: Context; database: Database }> => {
  const database = await open(config, log, options)
  const { db } = database
  const listeners = features.flatMap((feature) => feature.on ?? [])
  return {
    database,
    context: { config, db, clock, log, listeners, live: createLive(config), catalogue: createCatalogueCache(db, clock) },
  }
}
