import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@pet-trade/core'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { ACCESS_TABLE } from '#server/testing/accessTable'
import { chattingPair, connectChat, openChat } from '#server/testing/chatClient'
import { OFFER, SIDES, thingsOf } from '#server/testing/ownedThings'
import { searchScammers, sendReport } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'
import { POSTGRES_URL } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const { statusesOf } = tradingOn(server)

/** On PostgreSQL, moderators work on another server than the players. */
let desk, moderator
beforeAll(async () => {
  desk = POSTGRES_URL ? await startTestServer({ DATABASE_URL: server.config.DATABASE_URL }, { clock: server.clock }) : server
  moderator = await desk.addPlayer({ moderator: true, displayName: 'Mod' })
})
afterAll(() => POSTGRES_URL && desk.stop())

const call = (as, route, body) => server.call(route, { as, body })
const moderate = async (route, body) => (await desk.call(route, { as: moderator, body })).body
const suspend = ({ id }, terms) => moderate(`POST /moderation/players/${id}/suspend`, { reason: 'Bullying', ...terms })
const logOf = async ({ id }) => (await moderate('GET /moderation/log')).entries.filter(({ player }) => player?.id === id)
const casesOf = async ({ id }) => (await moderate('GET /moderation/cases')).cases.filter(({ author }) => author.id === id)
const twoTraders = async () => thingsOf(server, await server.addPlayer({ pro: true }), await server.addPlayer())

test('a suspension ends their trades, offers and boost at once, stops their open socket, and tells them why', async () => {
  const my = await twoTraders()
  const { player, peer } = my
  const [posted, offered, agreed] = [await my.offerReceived(), await my.offerMade(), await my.offerMade('accept')]
  await my.call(player, `POST /trades/${posted.tradeId}/boost`)
  const [{ id }, socket] = [await openChat(server, player, peer), await connectChat(server, player)]
  await suspend(player, { days: 7 })

  expect((await socket.send(id, { text: 'hi' })).error).toEqual({
    code: 'suspended',
    message: 'Your account is suspended: Bullying',
  })
  const statuses = await Promise.all(
    [posted, offered, agreed].map(({ tradeId, offerId }) => statusesOf({ id: tradeId }, offerId))
  )
  expect(statuses).toEqual([
    ['closed', 'declined'],
    ['open', 'withdrawn'],
    ['open', 'withdrawn'],
  ])
  expect(JSON.stringify((await server.call('GET /trades')).body)).not.toContain(player.id)
  expect((await my.call(player, 'GET /boosts')).boosts).toMatchObject([{ endsAt: server.clock.now().toISOString() }])
  await expect.poll(() => socket.received('data:changed'), { timeout: 20_000 }).toContain('me')
  const endsAt = new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString()
  expect((await my.call(player, 'GET /me')).suspension).toEqual({ reason: 'Bullying', endsAt })

  server.clock.advance(7 * DAY_MS)
  expect((await socket.send(id, { text: 'hi' })).ok).toBe(true)
  expect((await my.call(player, 'GET /me')).suspension).toBeNull()
})

test('no post or offer that races a suspension outlives it', async () => {
  const { player, peer } = await twoTraders()
  const { id } = await server.addTrade(peer)
  const burst = () =>
    [1, 2, 3].flatMap(() => [call(player, 'POST /trades', SIDES), call(player, `POST /trades/${id}/offers`, OFFER)])
  const replies = await Promise.all([...burst(), suspend(player), ...burst()])
  expect(replies.filter(({ status }) => status >= 500)).toEqual([])
  expect(JSON.stringify((await server.call('GET /trades')).body)).not.toContain(player.id)
  expect((await call(peer, `GET /trades/${id}`)).body.offers.filter(({ status }) => status === 'pending')).toEqual([])
})

test('a suspended player can change only what reaches nobody else', async () => {
  const { email, id } = await server.addPlayer()
  await suspend({ id })
  const allowed = []
  for (const route of new Set(
    ACCESS_TABLE.map(([route]) => route.replace(/ \(.*/, '')).filter((route) => !route.startsWith('GET'))
  )) {
    const account = await server.addPlayer({ pro: true, email: email.replace('@', `+${randomUUID()}@`) })
    if ((await call(account, route.replace(/{\w+}/g, randomUUID()))).body.code !== 'suspended') allowed.push(route)
  }
  const isPrivate = /^DELETE \/me$|^\w+ \/(auth|billing|blocks|my-items|pets|notifications|wishes|boosts\/views)\b/
  expect(allowed.filter((route) => !isPrivate.test(route))).toEqual([])
  expect(allowed).toEqual(expect.arrayContaining(['POST /auth/sign-out', 'DELETE /me', 'PUT /blocks/{id}', 'PUT /pets']))
})

test('lifting and resetting are logged, and a second lift is not', async () => {
  const my = await twoTraders()
  const { player } = my
  const picture = await my.avatar()
  await suspend(player)
  for (let taps = 0; taps < 2; taps++) await moderate(`POST /moderation/players/${player.id}/lift`)
  for (const reset of ['reset-name', 'reset-username', 'clear']) await moderate(`POST /users/${player.id}/${reset}`)

  expect(await my.call(player, 'GET /me')).toMatchObject({
    displayName: expect.stringMatching(/^Player \d{4}$/),
    gameUsername: '(removed)',
    avatarUrl: null,
    suspension: null,
  })
  expect((await server.call(`GET ${picture}`)).status).toBe(404)
  expect((await my.call(player, 'GET /notifications')).notifications).toMatchObject([{ kind: 'profile_moderated', count: 3 }])
  expect((await logOf(player)).map(({ moderator, detail }) => `${moderator}: ${detail}`)).toEqual([
    'Mod: Removed a player’s picture and bio',
    'Mod: Removed a player’s game username',
    'Mod: Reset a player’s name',
    'Mod: Lifted a player’s suspension',
    'Mod: Suspended a player for good: Bullying',
  ])
})

test('a moderator and a stranger’s id cannot be suspended, nor anyone without a reason', async () => {
  const player = await server.addPlayer()
  const replies = [
    suspend(moderator),
    suspend({ id: randomUUID() }),
    suspend(player, { reason: ' ' }),
    suspend(player, { days: 0 }),
  ]
  expect((await Promise.all(replies)).map(({ code }) => code)).toEqual(['is_moderator', 'not_found', 'invalid', 'invalid'])
})

test('unhiding does not bring a suspended player’s trade back', async () => {
  const my = await twoTraders()
  const id = await my.trade()
  const caseId = await my.flag('trade', id, my.peer)
  await moderate(`POST /moderation/cases/${caseId}/hide`)
  await suspend(my.player)
  await moderate(`POST /moderation/cases/${caseId}/unhide`)
  expect(await statusesOf({ id })).toEqual(['closed'])
})

test('blocking ends their offers and deals and stops their rating, but not the blocker’s', async () => {
  const my = await twoTraders()
  const [waiting, done] = [await my.offerReceived(), await my.offerReceived('accept', 'complete')]
  const agreed = await my.offerReceived('accept')
  await my.call(my.player, `PUT /blocks/${my.peer.id}`)
  expect(await statusesOf({ id: agreed.tradeId }, agreed.offerId)).toEqual(['open', 'declined'])
  expect(await statusesOf({ id: waiting.tradeId }, waiting.offerId)).toEqual(['open', 'declined'])
  const rate = async (as) => (await call(as, `POST /trades/${done.tradeId}/rating`, { stars: 1 })).status
  expect([await rate(my.peer), await rate(my.player)]).toEqual([403, 200])
})

test('a reported message comes with three on each side, and a later case shows it as an earlier one', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const sent = []
  for (let count = 0; count < 9; count++) sent.push((await [ann, ben][count % 2].send(id, { text: `line ${count}` })).message)
  const my = thingsOf(server, ben, ann)
  const first = await my.flag('message', sent[4].id)
  await my.flag('player', ann.id)

  const [ofMessage, ofPlayer] = await casesOf(ann)
  expect(ofMessage.lines.map(({ role, text }) => `${role} ${text.at(-1)}`).join()).toBe(
    'other 1,author 2,other 3,reported 4,other 5,author 6,other 7'
  )
  expect(ofMessage.earlierCases).toEqual([])
  expect(ofPlayer).toMatchObject({
    text: `${ann.displayName} (@${ann.gameUsername})`,
    earlierCases: [{ id: first, text: 'line 4' }],
  })
  expect(JSON.stringify([ofMessage, ofPlayer])).not.toMatch(new RegExp(`${ben.id}|${ben.personId}`))
})

test('reports of a player share a case until it is settled, and the reporter hears how it ended', async () => {
  const my = await twoTraders()
  const caseId = await my.flag('player', my.peer.id)
  expect(await my.flag('player', my.peer.id, await server.addPlayer())).toBe(caseId)
  expect((await moderate(`POST /moderation/cases/${caseId}/hide`)).code).toBe('invalid')
  await moderate(`POST /moderation/cases/${caseId}/uphold`)
  expect((await my.call(my.player, 'GET /notifications')).notifications).toMatchObject([
    { kind: 'flag_upheld', facts: { playerId: my.peer.id } },
  ])
  expect(await my.flag('player', my.peer.id)).not.toBe(caseId)
})

test('three refused tries in a day for contact details or pictures open a case, unlike rude words and close calls', async () => {
  const { id, ann } = await chattingPair(server)
  const tries = async (...texts) => {
    for (const text of texts) expect((await ann.send(id, { text })).ok).toBe(false)
    return (await casesOf(ann)).map(({ kind, lines }) => [kind, ...lines.map(({ text }) => text)])
  }
  await tries('555 123-4567')
  server.clock.advance(DAY_MS)
  expect(await tries('whats ur insta', 'shit', 'shit', 'u local?', 'my snap is sample2012')).toEqual([])
  expect(await tries('send me a pic of you', 'rb.gy/abc')).toEqual([
    ['attempts', 'whats ur insta', 'my snap is sample2012', 'send me a pic of you', 'rb.gy/abc'],
  ])
})

test('addresses of one inbox are one reporter, and a report leads to whoever has had the username', async () => {
  const accused = await server.addPlayer({ gameUsername: 'framed' })
  await call(accused, 'PUT /me', { displayName: 'Renamed', gameUsername: 'other_name' })
  const statuses = []
  for (const email of ['sample.kid+1@gmail.com', 'sample.kid+2@gmail.com', 'samplekid@googlemail.com', 'sample.kid@example.com'])
    statuses.push((await sendReport(server, 'Framed', { as: await server.addPlayer({ email }) })).status)
  expect(statuses).toEqual([200, 409, 409, 200])
  expect(await searchScammers(server, 'framed')).toEqual([])
  expect((await moderate('GET /moderation/reports')).reports[0].named).toMatchObject([{ player: { id: accused.id } }])
})
