import type { AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND_MS } from '@pet-trade/core'
import type { FastifyInstance } from 'fastify'
import { isLoopback, OperatorError, type Config } from './config'
import type { Context, Job } from './context'
import { features } from './features'
import { buildApp } from './http/app'
import { openContext, type Overrides } from './openContext'
import { scheduleJobs } from './plumbing/jobs'
import { acceptSockets } from './plumbing/live'
import { relaySockets } from './plumbing/relay'

export interface RunningServer {
  url: string
  app: FastifyInstance
  context: Context
  stop: () => Promise<void>
}

export const jobs = features.flatMap((feature) => feature.jobs ?? [])

const listen = async (app: FastifyInstance, { HOST, PORT }: Config): Promise<string> => {
  await app.listen({ host: HOST, port: PORT, listenTextResolver: () => 'listening' }).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? new OperatorError(`Cannot listen on ${HOST} port ${PORT} (${error.code}). Check HOST and PORT.`) : error
  })
  return `http://${isLoopback(HOST) ? 'localhost' : HOST}:${(app.server.address() as AddressInfo).port}`
}

/** Under the 10 seconds after which Docker kills a container. */
export const SHUTDOWN_GRACE_MS = 8 * SECOND_MS

/** Stops listening and lets requests finish, for the grace at most. Node would keep their connections open for the next request. */
const drain = async (app: FastifyInstance): Promise<void> => {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50)
  await Promise.race([app.close(), sleep(SHUTDOWN_GRACE_MS, undefined, { ref: false })])
  clearInterval(sweep)
  app.server.closeAllConnections()
}

export const startServer = async (config: Config, overrides?: Overrides & { timedJobs?: Job[] }): Promise<RunningServer> => {
  const { context, database } = await openContext(config, overrides)
  const { io } = context.live
  context.log.info(`The data is in ${database.place}.`)
  try {
    const app = await buildApp(context, features)
    const url = await listen(app, config)
    const stopRelay = database.pool && relaySockets(context, database.pool)
    acceptSockets(context, features)
    io.attach(app.server)
    const stopJobs = scheduleJobs(context, overrides?.timedJobs ?? jobs)

    const stop = async (): Promise<void> => {
      io.engine.close()
      await Promise.all([drain(app), stopJobs()])
      await stopRelay?.()
      await database.close()
    }
    return { url, app, context, stop }
  } catch (error) {
    await database.close()
    throw error
  }
}
