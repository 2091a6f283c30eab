import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { Agent, request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { afterAll, expect, test } from 'vitest'
import { SHUTDOWN_GRACE_MS } from '#server/server'
import { connectChat } from '#server/testing/chatClient'
import { SIDES } from '#server/testing/ownedThings'
import { PATIENTLY, postgresForTests, processForTest, signUp } from '#server/testing/processes'
import { startedDataDir } from '#server/testing/templateDatabase'
import { createPostgresDatabase } from '#server/testing/testDatabase'

const postgres = postgresForTests()
const DATA_DIR = mkdtempSync(join(tmpdir(), 'pet-trade-shutdown-'))
afterAll(() => rmSync(DATA_DIR, { recursive: true }))

/** A post whose headers the server has taken and whose body is still to come, on a connection that stays open as a proxy's does. */
const beginPost = async ({ url }, { token }) => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' }
  const post = request(`${url}/api/trades`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) })
  await once(post, 'continue')
  return post
}

test.for([
  ['the embedded database', async () => ({ DATA_DIR: await startedDataDir(DATA_DIR) })],
  ['PostgreSQL', async () => ({ DATABASE_URL: await createPostgresDatabase(postgres.url) })],
])('SIGTERM lets a request finish, closes sockets and exits with 0 on %s', async ([, makeSettings]) => {
  const settings = await makeSettings()
  const server = await processForTest(settings)
  const player = await signUp(server)
  const { socket } = await connectChat(server, player)
  const post = await beginPost(server, player)

  const signalledAt = Date.now()
  const exit = server.stop('SIGTERM')
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false)
  expect(socket.active, 'whether the app will reconnect').toBe(true)
  const [response] = await once(post.end(JSON.stringify(SIDES)), 'response')
  const { id } = await json(response)
  expect([response.statusCode, await exit]).toEqual([200, 0])
  expect(Date.now() - signalledAt, 'it did not wait for the grace to run out').toBeLessThan(SHUTDOWN_GRACE_MS)

  const next = await processForTest(settings)
  expect((await next.call(`GET /trades/${id}`)).body.status).toBe('open')
})

test('a request that never ends holds up a shutdown only for the grace', async () => {
  const server = await processForTest({ DATABASE_URL: await createPostgresDatabase(postgres.url) })
  const cutOff = once(await beginPost(server, await signUp(server)), 'error')
  expect(await server.stop('SIGTERM')).toBe(0)
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }])
})
