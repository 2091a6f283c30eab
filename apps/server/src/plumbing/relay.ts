import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND_MS } from '@pet-trade/core'
import { createAdapter } from '@socket.io/postgres-adapter'
import type { Pool, PoolClient, QueryResult } from 'pg'
import type { Context } from '#server/context'

const CHANNEL_PREFIX = 'socket.io'
const QUERY_TRIES = 3
export const PING_MS = 10 * SECOND_MS

/**
 * A connection that only listens looks idle to PostgreSQL and to what lies between, and never learns that it was dropped.
 * This keeps it in use, and ends it if a query is still unanswered when the next is due. The adapter then asks for another.
 */
const keepAlive = (listener: PoolClient): void => {
  let isWaiting = false
  const timer = setInterval(() => {
    if (isWaiting) return void listener.end()
    isWaiting = true
    listener.query('select 1', () => (isWaiting = false))
  }, PING_MS).unref()
  listener.connection.once('end', () => clearInterval(timer))
}

/**
 * Passes socket events between processes through PostgreSQL. Alone, the adapter drops an event that it fails to publish, misses
 * those sent while it reconnects, and never returns a dead connection to the pool. So it gets a pool that makes up for all three.
 * Returns the way to stop it.
 */
export const relaySockets = ({ live: { io }, log }: Context, pool: Pool): (() => Promise<void>) => {
  const query = async (text: string, values?: unknown[], triesLeft = QUERY_TRIES): Promise<QueryResult> => {
    try {
      return await pool.query(text, values)
    } catch (error) {
      if (triesLeft === 1) throw error
      await sleep(SECOND_MS, undefined, { ref: false })
      return query(text, values, triesLeft - 1)
    }
  }

  const connect = async (): Promise<PoolClient> => {
    const listener = await pool.connect()
    await listener.query(`listen "${CHANNEL_PREFIX}#/"`).catch((error: Error) => {
      listener.release(error)
      throw error
    })
    listener.once('end', () => listener.release(true))
    keepAlive(listener)
    // These may have missed a message or a sign-out. Each app reconnects by itself, shows its token again and refetches.
    for (const socket of io.sockets.sockets.values()) socket.conn.close()
    return listener
  }

  const errorHandler = (error: Error): void => log.warn({ err: error }, 'socket relay failed')
  let connecting: Promise<PoolClient> | undefined
  const lender = { query, connect: () => (connecting = connect()) } as Pool
  io.adapter(createAdapter(lender, { channelPrefix: CHANNEL_PREFIX, errorHandler }))

  return async () => {
    // Closed before its LISTEN is answered, the adapter keeps the connection and the pool never ends. This query waits behind it.
    await connecting?.then((listener) => listener.query('select 1')).catch(errorHandler)
    await io.sockets.adapter.close()
  }
}
