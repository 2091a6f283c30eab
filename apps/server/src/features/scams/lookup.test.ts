import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@pet-trade/core'
import { beforeAll, expect, test } from 'vitest'
import { usernameHistory } from '#server/db/schema/accounts'
import { confirmScammer, decide, searchScammers, sendReport } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()

beforeAll(async () => {
  for (const name of ['Sly_Fox', 'slyz', 'SlyXFox', 'sly', 'sly9', 'slz', 'asly', 'roblox_user_123'])
    await confirmScammer(server, name)
})

test.each([
  ['sly', ['sly', 'sly9', 'Sly_Fox', 'SlyXFox', 'slyz']],
  [' @SLY_fox ', ['Sly_Fox']],
  ['sly_', ['Sly_Fox']],
  ['Roblox_User_123', ['roblox_user_123']],
  ...['%', 's%', '_', '\\', "' or 1=1 --", '<b>', '@', '', '🐉'].map((text) => [text, []]),
])('searching "%s" finds %j', async (text, names) => {
  expect((await searchScammers(server, text)).map(({ gameUsername }) => gameUsername)).toEqual(names)
})

test.each(['', '?username=%00', `?username=${'x'.repeat(101)}`])('the search "%s" is refused by name', async (query) => {
  expect(await server.call(`GET /scammers${query}`)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^username: /) },
  })
})

test('a long list is cut at 20 and says so', async () => {
  for (let count = 0; count < 21; count++) await confirmScammer(server, `crowd${count}`)
  const { results, hasMore } = (await server.call('GET /scammers?username=crowd')).body
  expect([results.length, hasMore]).toEqual([20, true])
})

test('rejecting one of three reports ends the suspicion', async () => {
  const [{ body }] = await Promise.all([1, 2, 3].map(() => sendReport(server, 'doubted')))
  expect(await searchScammers(server, 'doubted')).toMatchObject([{ status: 'suspected' }])
  await decide(server, body.id, 'rejected')
  expect(await searchScammers(server, 'doubted')).toEqual([])
})

test('a decision made meanwhile is not overturned by accident, and a repeat is harmless', async () => {
  const id = await confirmScammer(server, 'contested')
  expect((await decide(server, id, 'confirmed')).status).toBe(200)
  expect(await decide(server, id, 'rejected')).toMatchObject({ status: 409, body: { code: 'already_decided' } })
  expect((await decide(server, randomUUID(), 'rejected')).status).toBe(404)
  const { entries } = (await server.call('GET /moderation/log', { as: await server.addPlayer({ moderator: true }) })).body
  expect(entries.filter(({ detail }) => detail.includes('contested'))).toHaveLength(1)
})

test('the queue holds the oldest first, and never says who reported', async () => {
  const reporter = await server.addPlayer()
  await sendReport(server, 'newest', { as: reporter })
  const { reports } = (await server.call('GET /moderation/reports', { as: await server.addPlayer({ moderator: true }) })).body
  expect(reports.at(-1).gameUsername).toBe('newest')
  expect(JSON.stringify(reports)).not.toMatch(new RegExp(`${reporter.id}|${reporter.displayName}`))
})

test('Pro is warned of a new account for three days, and of a listing under an earlier username', async () => {
  const [as, player] = await Promise.all([{ pro: true }, { gameUsername: 'freshStart' }].map(server.addPlayer))
  const warnings = async () => (await server.call(`GET /players/${player.id}/warnings`, { as })).body
  server.clock.advance(3 * DAY_MS - 1)
  expect(await warnings()).toEqual({ listing: null, isNewAccount: true })

  server.clock.advance(1)
  await Promise.all([1, 2, 3].map(() => sendReport(server, 'freshStart')))
  expect(await warnings()).toEqual({ listing: { gameUsername: 'freshStart', status: 'suspected' }, isNewAccount: false })

  await server.db.insert(usernameHistory).values({ personId: player.personId, usernameKey: 'sly_fox' })
  expect((await warnings()).listing).toEqual({ gameUsername: 'Sly_Fox', status: 'confirmed' })
  expect((await server.call(`GET /players/${as.id}/warnings`, { as: player })).status).toBe(403)
})
