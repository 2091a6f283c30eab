import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startedDatabase } from '#server/testing/templateDatabase'
import { POSTGRES_URL } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'
import { PING_MS } from './relay'

test.skipIf(!POSTGRES_URL)('the listening connection is kept in use, and replaced when it goes silent', async () => {
  const url = new URL((await startedDatabase()).settings.DATABASE_URL)
  const { port, hostname } = url
  const lines = []
  const firewall = createServer((near) => {
    const line = { sent: '', far: connect(port, hostname) }
    lines.push(line)
    near.on('data', (data) => (line.sent += data)).on('close', () => line.far.destroy())
    for (const socket of [near, line.far]) socket.on('error', () => {})
    near.pipe(line.far).pipe(near)
  }).listen(0, '127.0.0.1')
  await once(firewall, 'listening')
  url.port = firewall.address().port

  const timers = vi.spyOn(globalThis, 'setInterval')
  onTestFinished(() => timers.mockRestore())
  const server = await startTestServer({ DATABASE_URL: url.href, LOG_LEVEL: 'silent' })
  onTestFinished(() => server.stop().then(() => void firewall.close()))
  const listeners = () => lines.filter(({ sent }) => sent.includes('LISTEN'))
  await expect.poll(listeners, { timeout: 20_000 }).toHaveLength(1)
  const [ping] = timers.mock.calls.findLast(([, everyMs]) => everyMs === PING_MS)

  ping()
  await expect.poll(() => listeners()[0].sent).toContain('select 1')
  listeners()[0].far.unpipe()
  await expect.poll(() => (ping(), listeners()), { timeout: 20_000 }).toHaveLength(2)
})
