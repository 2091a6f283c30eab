import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { readConfig } from './config'
import { createLog } from './log'
import { serverForTests } from './testing/serverForTests'

const server = serverForTests()

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/pets'],
  ['MODERATOR_EMAILS', 'one@example.com, two'],
  ['LOCAL_MODE', 'maybe'],
  ['TRUST_PROXY', 'true'],
])('a bad %s is named', (name, value) => expect(() => readConfig({ [name]: value })).toThrow(`Setting ${name}: `))

test('by default the server is on loopback with local mode off, and only then trusts a proxy there', () => {
  expect(readConfig({})).toMatchObject({ HOST: '127.0.0.1', LOCAL_MODE: false, TRUST_PROXY: ['loopback'] })
  expect(readConfig({ LOCAL_MODE: 'true' }).TRUST_PROXY).toEqual([])
})

test('replies carry security headers', async () => {
  const { headers } = await server.call('GET /health')
  expect(headers.get('content-security-policy')).toContain("default-src 'self'")
  expect(headers.get('x-content-type-options')).toBe('nosniff')
})

test('an oversized body or a broken address gets a plain refusal', async () => {
  const as = await server.addPlayer()
  expect(await server.call('POST /trades', { as, body: { note: 'x'.repeat(200_000) } })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  })
  expect(await server.call('GET /trades/%E0%A4%A')).toMatchObject({ status: 400, body: { code: 'bad_request' } })
})

test("a logged error holds neither a query's values nor an address", async () => {
  let written = ''
  const log = createLog(readConfig({}), { write: (line) => (written += line) })
  log.error({ err: await server.db.execute(sql`select ${'secret-token'} from nowhere`).catch((error) => error) }, 'failed')
  log.error({ err: new Error('550 <kid@example.com>: no such mailbox') }, 'failed')
  expect(written).toContain('does not exist')
  expect(written).toContain('no such mailbox')
  expect(written).not.toMatch(/secret-token|kid@/)
})

test('a call that takes no body may still name JSON as its type', async () => {
  const as = await server.addPlayer({ pro: true })
  const trade = await server.addTrade(as)
  const { status } = await server.call(`POST /trades/${trade.id}/boost`, { as, headers: { 'content-type': 'application/json' } })
  expect(status).toBeLessThan(300)
})
