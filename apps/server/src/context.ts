import type { Subject } from '@pet-trade/core/api/live'
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Logger } from 'pino'
import type { CatalogueCache } from '#features/catalogue'
import type { Config } from './config'
import type { Db } from './db/database'
import type { Listeners } from './plumbing/events'
import type { Live, PlayerSocket } from './plumbing/live'

export interface Clock {
  now: () => Date
}

/** What every feature works with. */
export interface Context {
  config: Config
  db: Db
  clock: Clock
  log: Logger
  live: Live
  catalogue: CatalogueCache
  listeners: Listeners[]
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** Timed work. One process runs each turn of it. */
export interface Job {
  name: string
  everyMs: number
  run: (context: Context) => Promise<void>
}

export interface Feature {
  /** Registers routes under /api. It may first check its own settings or set up data. */
  routes: (api: Api, context: Context) => void | Promise<void>
  jobs?: Job[]
  on?: Listeners
  /** How those of these subjects that it knows stand now, for an app that has just begun to watch them. */
  newsOf?: (context: Context, subjects: Subject[]) => Promise<[Subject, unknown][]>
  onSocket?: (socket: PlayerSocket, context: Context) => void
}
