import { DAY_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { users } from '#server/db/schema/accounts'
import { connectChat, openChat, threadOf } from '#server/testing/chatClient'
import { OFFER, pictureForm, SIDES, thingsOf } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const CHILDREN = [
  ['a child', new Date('2030-01-01')],
  ['a player of unknown age', null],
]

const setAge = ({ id }, childUntil) => server.db.update(users).set({ childUntil }).where(eq(users.id, id))
const rowOf = async ({ id }) => (await server.db.select().from(users).where(eq(users.id, id)))[0]
const edit = (as, fields) =>
  server.call('PUT /me', { as, body: { displayName: as.displayName, gameUsername: as.gameUsername, ...fields } })

/** Two players who have typed wherever they can and dealt with each other, as any two could before ages were asked. */
const acquaintances = async () => {
  const [kid, adult] = [await server.addPlayer({ pro: true }), await server.addPlayer({ pro: true })]
  for (const [player, peer, mark] of [
    [kid, adult, 'KIDWORDS'],
    [adult, kid, 'ADULTWORDS'],
  ]) {
    const my = thingsOf(server, player, peer)
    await edit(player, { bio: `${mark} in a bio` })
    const tradeId = await my.trade(`${mark} in a note`)
    await my.call(player, `POST /trades/${tradeId}/boost`)
    await my.call(peer, `POST /trades/${tradeId}/offers`, OFFER)
    await my.call(peer, `PUT /trades/${tradeId}/saved`)
    await my.messageSent({ tradeId })
    const { conversationId } = await my.messageSent({ text: `${mark} in a message` })
    Object.assign(player, { tradeId, conversationId, marks: [mark, await my.avatar()] })
  }
  return { kid, adult }
}

/** Calls every GET route of the server with each of the author's ids, and lists those that show what the author made. */
const routesShowing = async (author, as) => {
  const { paths } = (await server.call('GET /openapi.json')).body
  const showing = new Set()
  for (const path of Object.keys(paths).filter((path) => paths[path].get))
    for (const id of path.includes('{') ? [author.id, author.tradeId, author.conversationId] : ['']) {
      const { body } = await server.call(`GET ${path.replace('/api', '').replace(/{\w+}/, id)}`, { as })
      if (author.marks.some((mark) => JSON.stringify(body).includes(mark))) showing.add(path.replace('/api', ''))
    }
  return [...showing]
}

test.each(CHILDREN)('no route shows free text or a picture to or from %s', async (_, childUntil) => {
  const { kid, adult } = await acquaintances()
  expect(await routesShowing(adult, kid)).toEqual(
    expect.arrayContaining([
      '/trades',
      '/trades/{id}',
      '/users/{id}',
      '/conversations',
      '/conversations/{id}/messages',
      '/me/offers',
    ])
  )
  await setAge(kid, childUntil)
  expect(await routesShowing(adult, kid)).toEqual([])
  expect(await routesShowing(kid, adult)).toEqual([])
  expect(await routesShowing(adult, undefined)).toEqual([])
})

test.each(CHILDREN)('the socket carries only phrases and bare trade cards to and from %s', async (_, childUntil) => {
  const [kid, adult] = [await server.addPlayer({ childUntil }), await server.addPlayer()]
  const { id, isPhrasesOnly } = await openChat(server, adult, kid)
  const trade = await server.addTrade(adult, { note: 'my own words' })
  const chats = [await connectChat(server, kid), await connectChat(server, adult)]
  expect(isPhrasesOnly).toBe(true)

  const answers = []
  for (const chat of chats) {
    for (const text of [
      'my own words',
      'Hi! my own words',
      'Can you add my own words?',
      'Can you add Owl, my own words?',
      'Can you add …?',
    ])
      expect((await chat.send(id, { text, tradeId: trade.id })).error.code).toBe('phrases_only')
    for (const fields of [{ text: 'Hi!' }, { text: 'Can you add NFR Owl?' }, { tradeId: trade.id }])
      answers.push((await chat.send(id, fields)).message)
  }
  for (const chat of chats) await expect.poll(() => chat.received('message:new')).toEqual(answers)
  expect(await threadOf(server, kid, id)).toEqual(answers)
  expect(answers.slice(3)).toMatchObject([{ text: 'Hi!' }, { text: 'Can you add NFR Owl?' }, { trade: { id: trade.id } }])
  expect(JSON.stringify(answers)).not.toMatch(/own words|child|hasAge/i)
})

test.each(CHILDREN)('%s can post a trade, but no note, bio or picture', async (_, childUntil) => {
  const as = await server.addPlayer({ childUntil, pro: true })
  const refusals = [
    await server.call('POST /trades', { as, body: { ...SIDES, note: 'hello' } }),
    await edit(as, { bio: 'hello' }),
    await server.call('PUT /me/avatar', { as, body: await pictureForm() }),
  ]
  expect(refusals).toMatchObject(Array(3).fill({ status: 403, body: { code: childUntil ? 'too_young' : 'no_age' } }))
  expect((await server.call('POST /trades', { as, body: { ...SIDES, note: '' } })).status).toBe(200)
})

test('what was hidden comes back for an older player, and a child’s is erased', async () => {
  const { kid, adult } = await acquaintances()
  const visitor = await server.addPlayer()
  const before = await routesShowing(adult, visitor)
  for (const player of [kid, adult]) await setAge(player, null)

  await edit(adult, { birthMonth: '2009-04' })
  expect(await routesShowing(adult, visitor)).toEqual(before)
  await edit(kid, { birthMonth: '2017-04' })
  expect(await rowOf(kid)).toMatchObject({ bio: null, avatarId: null })
  expect((await server.call(`GET ${kid.marks[1]}`)).status).toBe(404)

  await server.call('DELETE /me', { as: kid })
  expect(await routesShowing(kid, adult)).toEqual([])
})

test('only the first possible answer counts, and an older player’s is not kept', async () => {
  const [kid, adult] = [await server.addPlayer({ childUntil: null }), await server.addPlayer({ childUntil: null })]
  for (const birthMonth of ['2027-04', '2015-13', '04-2015', '1850-01', 2015])
    expect((await edit(kid, { birthMonth })).body.message).toMatch(/^birthMonth: /)
  expect((await edit(kid, {})).body).toMatchObject({ hasAge: false, isChild: true })
  for (const birthMonth of ['2016-07', '1990-01'])
    expect((await edit(kid, { birthMonth })).body).toMatchObject({ hasAge: true, isChild: true })

  expect((await edit(adult, { birthMonth: '2014-02' })).body.isChild).toBe(false)
  expect((await rowOf(adult)).childUntil).toEqual(new Date(0))
})

test('typing opens when the month of the 13th birthday ends, on an open socket too, and the date is then dropped', async () => {
  const [kid, adult] = [await server.addPlayer({ childUntil: null }), await server.addPlayer()]
  await edit(kid, { birthMonth: '2014-03' })
  const { id } = await openChat(server, kid, adult)
  const chat = await connectChat(server, kid)
  server.clock.set('2027-03-31T00:00:00Z')
  expect((await chat.send(id, { text: 'hello' })).ok).toBe(false)
  server.clock.advance(DAY_MS)
  expect((await chat.send(id, { text: 'hello' })).ok).toBe(true)
  await server.runJobs()
  expect((await rowOf(kid)).childUntil).toEqual(new Date(0))
})
