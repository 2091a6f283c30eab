import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { users } from '#server/db/schema/accounts'
import { ACCESS_TABLE, CALLERS } from '#server/testing/accessTable'
import { thingsOf } from '#server/testing/ownedThings'
import { serverWithFewItems } from '#server/testing/serverForTests'

const server = serverWithFewItems()

/** What becomes of the owner once their things are made, which may take Pro. */
const ownerAs = (caller) =>
  ({
    unnamed: { proExpiresAt: null, displayName: '', gameUsername: '' },
    free: { proExpiresAt: null },
    pro: { bio: null },
    expired: { proExpiresAt: server.clock.now() },
  })[caller]

/** Calls a route as one caller, with players and things made for that call alone. */
const callAs = async (caller, route, prepare) => {
  const [owner, peer, other, moderator] = await Promise.all(
    [{ pro: true }, {}, { pro: true }, { moderator: true }].map(server.addPlayer)
  )
  const { path, query = '', body, secret, ...params } = (await prepare?.(thingsOf(server, owner, peer), moderator)) ?? {}
  const change = ownerAs(caller)
  if (change) await server.db.update(users).set(change).where(eq(users.id, owner.id))

  const [method, pattern] = route.split(' ')
  const url = path ?? pattern.replace(/{(\w+)}/g, (_, name) => params[name])
  const reply = await server.call(`${method} ${url}?${query}`, { as: change ? owner : { other, moderator }[caller], body })

  const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body)
  if (secret) expect(text.includes(secret), `whether ${caller} sees it`).toBe(Boolean(change) && reply.status === 200)
  for (const { email } of change ? [peer] : [peer, owner]) expect(text).not.toContain(email)
  return reply.status
}

test('the table lists every route of the server, and no other', async () => {
  const { paths } = (await server.call('GET /openapi.json')).body
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`)
  )
  const listed = new Set(ACCESS_TABLE.map(([route]) => route.replace(/ \(.*/, '')))
  expect([...listed].sort()).toEqual(served.sort())
})

test.for(ACCESS_TABLE)('who may call %s', async ([route, expected, prepare]) => {
  const statuses = {}
  for (const caller of CALLERS) statuses[caller] = await callAs(caller, route, prepare)
  expect(statuses).toEqual(Object.fromEntries(CALLERS.map((caller, index) => [caller, expected[index]])))
})
