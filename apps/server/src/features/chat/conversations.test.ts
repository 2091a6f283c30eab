import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { messages } from '#server/db/schema/chat'
import { isBlockedBetween } from '#server/features/players/blocks'
import { chattingPair, connectChat, openChat, threadOf } from '#server/testing/chatClient'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const get = async (path, as) => (await server.call(`GET ${path}`, { as })).body

const allPages = async (path, as, list) => {
  const pages = [await get(path, as)]
  while (pages.at(-1).nextCursor) pages.push(await get(`${path}?cursor=${pages.at(-1).nextCursor}`, as))
  return pages.map((page) => page[list])
}

test('a pair has one conversation, even when both open it at once', async () => {
  const [ann, ben] = [await server.addPlayer(), await server.addPlayer()]
  const opened = await Promise.all([1, 2, 3].flatMap(() => [openChat(server, ann, ben), openChat(server, ben, ann)]))
  expect(opened.map(({ id }) => id)).toEqual(Array(6).fill(opened[0].id))
  expect(opened.slice(0, 2).map(({ peer }) => peer.id)).toEqual([ben.id, ann.id])
  expect(JSON.stringify(opened)).not.toContain('@example.com')
  expect((await get('/conversations', ben)).conversations).toEqual([])
})

test('there is no conversation with oneself or with nobody', async () => {
  const ann = await server.addPlayer()
  expect(await openChat(server, ann, { id: ann.id.toUpperCase() })).toMatchObject({ code: 'invalid' })
  expect(await openChat(server, ann, { id: randomUUID() })).toMatchObject({ code: 'not_found' })
})

test('pins the latest trade it was opened from, if that is a shown trade of either player', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const [first, second] = [await server.addTrade(ben), await server.addTrade(ann)]
  const unpinnable = [await server.addTrade(await server.addPlayer()), await server.addTrade(ben, { status: 'hidden' })]
  expect((await openChat(server, ann, ben, first.id)).trade.id).toBe(first.id)
  for (const tradeId of [second.id, undefined, ...unpinnable.map((trade) => trade.id)]) await openChat(server, ann, ben, tradeId)
  expect((await get(`/conversations/${id}`, ben)).trade.id).toBe(second.id)
  expect((await get(`/conversations/${id}/trades`, ben)).trades).toMatchObject([{ id: second.id }, { id: first.id }])
})

test('counts unread messages, and reading clears only those that were seen, on every device', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const tablet = await connectChat(server, ben)
  const { seq } = (await ann.send(id, { text: 'one' })).message
  await ben.send(id, { text: 'two' })
  await ann.send(id, { text: 'three' })
  const unread = async () => [
    (await get('/conversations', ben)).conversations[0].unreadCount,
    (await get('/conversations/unread', ben)).total,
  ]
  expect(await unread()).toEqual([2, 2])

  await ben.read(id, seq)
  expect(await unread()).toEqual([1, 1])
  await expect.poll(() => tablet.received('conversation:read')).toEqual([{ conversationId: id, seq }])
  expect(ann.received('conversation:read')).toEqual([])

  await ben.read(id, seq + 1000)
  await ben.read(id, seq)
  expect(await unread()).toEqual([0, 0])
  await ann.send(id, { text: 'four' })
  expect(await unread()).toEqual([1, 1])
  await ben.read(id)
  expect(await unread()).toEqual([0, 0])
})

test('a thread pages back to its first message', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const texts = Array.from({ length: 81 }, (_, index) => `offer ${index}`)
  for (const [index, text] of texts.entries()) await (index % 2 ? ann : ben).send(id, { text })
  const pages = await allPages(`/conversations/${id}/messages`, ann, 'messages')
  expect(pages.map((page) => page.length)).toEqual([40, 40, 1])
  expect(pages.flat().map(({ text }) => text)).toEqual(texts.toReversed())
  expect(await get(`/conversations/${id}/messages?cursor=1e99`, ann)).toMatchObject({
    message: expect.stringMatching(/^cursor: /),
  })
})

test('the conversation list and the blocked list page from the latest', async () => {
  const me = await server.addPlayer({ createdAt: new Date('2027-01-01') })
  const chat = await connectChat(server, me)
  const latestFirst = []
  while (latestFirst.length < 42) {
    const peer = await server.addPlayer()
    await chat.send((await openChat(server, me, peer)).id, { text: 'hi' })
    await server.call(`PUT /blocks/${peer.id}`, { as: me })
    latestFirst.unshift(peer.id)
    server.clock.advance(MINUTE_MS)
  }
  expect((await allPages('/conversations', me, 'conversations')).flat().map(({ peer }) => peer.id)).toEqual(latestFirst)
  expect((await allPages('/blocks', me, 'players')).flat().map(({ id }) => id)).toEqual(latestFirst)
})

test('a hidden message shows neither text nor trade, anywhere', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const { message } = await ann.send(id, { text: 'rude', tradeId: (await server.addTrade(ann)).id })
  await server.db.update(messages).set({ hiddenAt: server.clock.now() }).where(eq(messages.id, message.id))
  expect(await threadOf(server, ben, id)).toMatchObject([{ isHidden: true, text: null, trade: null }])
  expect((await get('/conversations', ben)).conversations[0].lastMessage).toMatchObject({ isHidden: true, text: null })
})

test('a block stops messages both ways until the blocker lifts it', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await ben.send(id, { clientId: 'before', text: 'hi' })
  await Promise.all([1, 2].map(() => server.call(`PUT /blocks/${ben.id}`, { as: ann })))
  await server.call(`DELETE /blocks/${ann.id}`, { as: ben })

  for (const player of [ann, ben]) expect((await player.send(id, { text: 'hi' })).error.code).toBe('blocked')
  expect((await ben.send(id, { clientId: 'before', text: 'hi' })).ok).toBe(true)
  expect(await openChat(server, ben, ann, (await server.addTrade(ben)).id)).toMatchObject({ blockedBy: 'peer', trade: null })
  expect((await get(`/conversations/${id}`, ann)).blockedBy).toBe('me')
  expect([(await get('/blocks', ann)).players.length, (await get('/blocks', ben)).players.length]).toEqual([1, 0])
  expect(await isBlockedBetween(server.db, ben.id, ann.id)).toBe(true)

  await server.call(`DELETE /blocks/${ben.id}`, { as: ann })
  expect((await ben.send(id, { text: 'hi' })).ok).toBe(true)
  expect((await server.call(`PUT /blocks/${ann.id}`, { as: ann })).status).toBe(400)
})
