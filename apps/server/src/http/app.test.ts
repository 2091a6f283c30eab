import { once } from 'node:events'
import { request } from 'node:http'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '#server/testing/testServer'

test('a request that its sender cuts off is not logged as a fault', async () => {
  const logged = []
  const server = await startTestServer({}, { log: pino({ level: 'error' }, { write: (line) => logged.push(line) }) })
  onTestFinished(() => server.stop())

  const post = request(`${server.url}/api/auth/email`, { method: 'POST', headers: { 'content-type': 'application/json' } })
  post.on('error', () => {}).write('{')
  const [received] = await once(server.app.server, 'request')
  post.destroy()
  await once(received, 'error')

  expect((await server.call('GET /health')).status).toBe(200)
  expect(logged).toEqual([])
})
