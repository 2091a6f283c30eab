import { DAY_MS, MINUTE_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { sessions, users } from '#server/db/schema/accounts'
import { messages } from '#server/db/schema/chat'
import { trades } from '#server/db/schema/trades'
import { hashOf } from '#server/plumbing/hash'
import { chattingPair, connectChat, openChat, threadOf } from '#server/testing/chatClient'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const storedIn = (id) => server.db.$count(messages, eq(messages.conversationId, id))
const refused = (code, message = /./) => ({ ok: false, error: { code, message: expect.stringMatching(message) } })

test('a message is stored before it is acknowledged, and reaches both players and nobody else', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const stranger = await connectChat(server, await server.addPlayer())
  const { message } = await ann.send(id, { text: '  <b>owl</b> & "crow"\'; -- 🦉 ' })
  expect(message).toMatchObject({ senderId: ann.id, text: '<b>owl</b> & "crow"\'; -- 🦉', trade: null })
  expect(await threadOf(server, ben, id)).toEqual([message])
  await expect.poll(() => [ann.received('message:new'), ben.received('message:new')]).toEqual([[message], [message]])
  expect(stranger.received('message:new')).toEqual([])
})

test('one client id sent four times is stored, delivered and counted once', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const devices = [ann, await connectChat(server, ann), await connectChat(server, ann)]
  const send = (device) => device.send(id, { clientId: 'same', text: 'hello' })
  const answers = [...(await Promise.all(devices.map(send))), await send(ann)]

  expect(answers).toEqual(Array(4).fill({ ok: true, message: (await threadOf(server, ben, id))[0] }))
  expect(await storedIn(id)).toBe(1)
  expect((await server.call('GET /conversations/unread', { as: ben })).body).toEqual({ total: 1 })
  await expect.poll(() => ben.received('data:changed')).toHaveLength(3)
  expect(ben.received('message:new')).toHaveLength(1)
})

test('a client id belongs to one sender and one conversation', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await ann.send(id, { clientId: 'same', text: 'one' })
  expect((await ben.send(id, { clientId: 'same', text: 'two' })).message.text).toBe('two')
  const other = await openChat(server, ann, await server.addPlayer())
  expect(await ann.send(other.id, { clientId: 'same', text: 'three' })).toEqual(refused('client_id_used'))
})

test('messages sent without waiting keep their order', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await ben.send(id, { text: 'hi' })
  const texts = Array.from({ length: 20 }, (_, index) => `offer ${index}`)
  await Promise.all(texts.map((text) => ann.send(id, { text })))
  expect((await threadOf(server, ann, id)).map(({ text }) => text)).toEqual(['hi', ...texts])
})

test('a reader never sees a message before an earlier one, however many send at once', async () => {
  const { id, ann, ben } = await chattingPair(server)
  for (const player of [ann, ben]) await player.send(id, { text: 'hi' })
  const devices = await Promise.all([ann, ann, ann, ann, ben, ben, ben, ben].map((player) => connectChat(server, player)))
  const sending = Promise.all(devices.flatMap((device) => [1, 2, 3, 4].map(() => device.send(id, { text: 'hi' }))))
  const views = []
  while (views.at(-1)?.length !== 34) views.push(await threadOf(server, ann, id))
  await sending
  for (const view of views) expect(view).toEqual(views.at(-1).slice(0, view.length))
  expect((await server.call('GET /conversations/unread', { as: ann })).body.total).toBe(17)
})

test.each([
  ['see example.com', 'contact_details', /“example.com”/],
  ['a'.repeat(1001), 'too_long', /1000 characters/],
  ['   ', 'invalid', /^text: /],
  ['a\0b', 'invalid', /^text: /],
  [undefined, 'invalid', /text or a trade/],
])('refuses bad text with its reason (%#)', async (text, code, reason) => {
  const { id, ann } = await chattingPair(server)
  expect(await ann.send(id, { text })).toEqual(refused(code, reason))
  expect(await storedIn(id)).toBe(0)
})

test('the 61st message in a minute is too fast, but a repeat of a stored one still succeeds', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await ben.send(id, { text: 'hi' })
  await Promise.all(Array.from({ length: 60 }, (_, index) => ann.send(id, { clientId: `m${index}`, text: 'hi' })))
  expect(await ann.send(id, { text: 'hi' })).toEqual(refused('too_fast', /Wait a minute/))
  expect((await ann.send(id, { clientId: 'm59', text: 'hi' })).ok).toBe(true)
  server.clock.advance(MINUTE_MS)
  expect((await ann.send(id, { text: 'hi' })).ok).toBe(true)
})

test('a trade card shows its trade until the trade is hidden, and a hidden one cannot be sent', async () => {
  const { id, ann, ben } = await chattingPair(server)
  const trade = await server.addTrade(ann)
  expect((await ann.send(id, { tradeId: trade.id })).message).toMatchObject({ text: null, trade: { give: trade.give } })
  await server.db.update(trades).set({ status: 'hidden' }).where(eq(trades.id, trade.id))
  expect(await threadOf(server, ben, id)).toMatchObject([{ text: null, trade: null }])
  expect(await ann.send(id, { tradeId: trade.id })).toEqual(refused('trade_unavailable'))
})

test('a deleted player leaves nameless messages, and takes no more', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await ann.send(id, { text: 'bye' })
  await server.db.delete(users).where(eq(users.id, ann.id))
  expect(await threadOf(server, ben, id)).toMatchObject([{ senderId: null, text: 'bye' }])
  expect((await server.call('GET /conversations', { as: ben })).body.conversations).toMatchObject([{ id, peer: null }])
  expect(await ben.send(id, { text: 'wait' })).toEqual(refused('deleted_user'))
})

test('a non-member can neither read nor write', async () => {
  const { id, ann } = await chattingPair(server)
  await ann.send(id, { text: 'private' })
  const player = await server.addPlayer({ moderator: true })
  const stranger = await connectChat(server, player)
  for (const path of ['', '/messages', '/trades'])
    expect((await server.call(`GET /conversations/${id}${path}`, { as: player })).status).toBe(404)
  expect([await stranger.send(id, { text: 'hi' }), await stranger.read(id)]).toEqual(Array(2).fill(refused('not_found')))
  expect(await storedIn(id)).toBe(1)
})

test('a revoked or expired session cannot send, and loses its socket', async () => {
  const { id, ann, ben } = await chattingPair(server)
  await server.db.delete(sessions).where(eq(sessions.tokenHash, hashOf(ann.token)))
  expect(await ann.send(id, { text: 'hi' })).toEqual(refused('signed_out'))
  server.clock.advance(400 * DAY_MS)
  expect(await ben.send(id, { text: 'hi' })).toEqual(refused('signed_out'))
  await expect.poll(() => [ann.socket.connected, ben.socket.connected]).toEqual([false, false])
  await expect(connectChat(server, ann)).rejects.toThrow('signed_out')
  expect(await storedIn(id)).toBe(0)
})

test('any payload gets an answer that is no fault, with or without an acknowledgement', async () => {
  const { id, ann } = await chattingPair(server)
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.uint8Array(), fc.uuid())
  const nearMiss = fc.record({ text: junk, tradeId: junk, seq: junk }, { requiredKeys: [] })
  const payload = fc.oneof(
    junk,
    nearMiss.map((fields) => ({ conversationId: id, clientId: 'junk', ...fields }))
  )
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('message:send', 'conversation:read'),
      fc.array(payload, { maxLength: 2 }),
      async (event, parts) => {
        ann.socket.emit(event, ...parts)
        const answer = await ann.socket.emitWithAck(event, ...parts)
        expect(answer.error?.code).not.toBe('server_error')
      }
    )
  )
  expect(ann.socket.connected).toBe(true)
})
