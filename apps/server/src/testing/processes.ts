import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { DAY_MS, MINUTE_MS } from '@pet-trade/core'
import { afterAll, beforeAll, onTestFinished } from 'vitest'
import { startScratchPostgres } from '../../../../scripts/postgres'
import { spawnServer } from '../../../../scripts/serverProcess'
import { callerAt } from './caller'

export const PATIENTLY = { timeout: 60_000 }

/** One PostgreSQL server for a whole test file, which the tests may crash. */
export const postgresForTests = () => {
  const postgres = {}
  beforeAll(async () => void Object.assign(postgres, await startScratchPostgres()))
  afterAll(() => postgres.stop())
  return postgres
}

export const spawnCallable = async (settings) => {
  const server = await spawnServer(settings)
  return { ...server, call: callerAt(server.url) }
}

/** A server process for the length of a test. */
export const processForTest = async (settings) => {
  const server = await spawnCallable(settings)
  onTestFinished(() => server.stop('SIGKILL'))
  return server
}

/** These servers run on the real clock, and daily limits start again at midnight UTC. */
export const avoidMidnight = async () => {
  const left = DAY_MS - (Date.now() % DAY_MS)
  if (left < 3 * MINUTE_MS) await sleep(left + 1000)
}

/** A new player, made through the real routes. */
export const signUp = async ({ call }, { pro = false, email = `${randomUUID()}@example.com` } = {}) => {
  const { localCode } = (await call('POST /auth/email', { body: { email } })).body
  const as = (await call('POST /auth/email', { body: { email, code: localCode } })).body
  if (pro) await call('POST /billing/verify', { as, body: { store: 'local', productId: 'pro_monthly' } })
  const body = { displayName: 'Sample Trader', gameUsername: 'sample', birthMonth: '2000-01' }
  return { ...as, ...(await call('PUT /me', { as, body })).body }
}
