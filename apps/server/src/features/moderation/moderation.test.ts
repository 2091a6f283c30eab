import { randomUUID } from 'node:crypto'
import { HOUR_MS, lineOf, TRADE_LIFETIME_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { beforeAll, expect, test, vi } from 'vitest'
import { conversationMembers, conversations, messages } from '#server/db/schema/chat'
import { offers, trades } from '#server/db/schema/trades'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
let moderator
beforeAll(async () => void (moderator = await server.addPlayer({ moderator: true, displayName: 'Mod' })))

const players = (count) => Promise.all(Array.from({ length: count }, () => server.addPlayer()))
const flag = (as, kind, { id }, reason = 'scam') => server.call('POST /flags', { as, body: { kind, targetId: id, reason } })
const settle = (caseId, action) => server.call(`POST /moderation/cases/${caseId}/${action}`, { as: moderator })
const read = async (path) => (await server.call(`GET /moderation/${path}`, { as: moderator })).body
const caseIn = async (status, caseId) => (await read(`cases?status=${status}`)).cases.find(({ id }) => id === caseId)
const rowOf = async (table, { id }) => (await server.db.select().from(table).where(eq(table.id, id)))[0]

const reportedTrade = async (columns) => {
  const [owner, reporter] = await players(2)
  const trade = await server.addTrade(owner, columns)
  return { owner, reporter, trade, ...(await flag(reporter, 'trade', trade)).body }
}

const addMessage = async (sender, other, columns = { text: '<b>mean</b> words' }) => {
  const { db, clock } = server
  const [{ id: conversationId }] = await db.insert(conversations).values({ lastMessageAt: clock.now() }).returning()
  await db.insert(conversationMembers).values([sender, other].map(({ id }) => ({ conversationId, userId: id })))
  const row = { conversationId, senderId: sender.id, sentAt: clock.now(), ...columns }
  return (await db.insert(messages).values(row).returning())[0]
}

test('flags on one trade make one case, count each player once and never name them', async () => {
  const [owner, one, two, three] = await players(4)
  const trade = await server.addTrade(owner, { note: '<i>rude</i>' })
  const replies = await Promise.all([one, one, two].map((as) => flag(as, 'trade', trade, 'mean')))
  await flag(three, 'trade', trade, 'spam')
  const found = await caseIn('open', replies[0].body.caseId)
  expect(found).toMatchObject({ kind: 'trade', text: '<i>rude</i>', author: { id: owner.id }, trade: { id: trade.id } })
  expect(found.reasons).toEqual([
    { reason: 'mean', count: 2 },
    { reason: 'spam', count: 1 },
  ])
  expect(JSON.stringify(found)).not.toMatch(new RegExp(`${one.id}|@example`))
  expect(await read('waiting')).toEqual({ cases: 1, scamReports: 0 })
})

test("one's own trade and a missing one cannot be reported", async () => {
  const { owner, trade } = await reportedTrade()
  expect((await flag(owner, 'trade', trade)).body.code).toBe('own_content')
  expect((await flag(owner, 'trade', { id: randomUUID() })).status).toBe(404)
})

test.each(['open', 'pending', 'completed', 'closed'])(
  'a hidden trade goes back to %s, also after a double tap',
  async (status) => {
    const { trade, caseId } = await reportedTrade({ status, note: 'rude' })
    await Promise.all([settle(caseId, 'hide'), settle(caseId, 'hide')])
    expect((await rowOf(trades, trade)).status).toBe('hidden')
    expect(await caseIn('hidden', caseId)).toMatchObject({ text: 'rude' })
    expect((await settle(caseId, 'dismiss')).status).toBe(409)
    await settle(caseId, 'unhide')
    expect((await rowOf(trades, trade)).status).toBe(status)
  }
)

test('a trade whose time ran out while hidden comes back closed', async () => {
  const { caseId } = await reportedTrade()
  await settle(caseId, 'hide')
  server.clock.advance(TRADE_LIFETIME_MS)
  await settle(caseId, 'unhide')
  expect((await caseIn('dismissed', caseId)).trade.status).toBe('closed')
})

test('hiding a trade declines its offers and tells the players concerned', async () => {
  const { owner, reporter, trade, caseId } = await reportedTrade()
  const [visitor] = await players(1)
  const row = { tradeId: trade.id, fromUserId: visitor.id, items: [lineOf('owl', 'FR')], createdAt: server.clock.now() }
  const [offer] = await server.db.insert(offers).values(row).returning()
  const refresh = vi.spyOn(server.context.live, 'refresh')
  await settle(caseId, 'hide')
  expect((await rowOf(offers, offer)).status).toBe('declined')
  expect(refresh).toHaveBeenCalledWith(expect.arrayContaining([owner.id, visitor.id]), 'trades')
  expect(refresh).toHaveBeenCalledWith([reporter.id], 'inbox')
  expect(refresh).toHaveBeenCalledWith([moderator.id], 'moderation')
})

test('only a new reporter reopens a dismissed case', async () => {
  const { reporter, trade, caseId } = await reportedTrade()
  await settle(caseId, 'dismiss')
  await flag(reporter, 'trade', trade)
  expect(await caseIn('open', caseId)).toBeUndefined()
  await flag(await server.addPlayer(), 'trade', trade)
  expect(await caseIn('open', caseId)).toBeDefined()
})

test('only the other member reports a message, which can be hidden and unhidden', async () => {
  const [sender, reader, stranger] = await players(3)
  const message = await addMessage(sender, reader)
  expect(await Promise.all([stranger, moderator, sender].map(async (as) => (await flag(as, 'message', message)).status))).toEqual(
    [404, 404, 400]
  )

  const { caseId } = (await flag(reader, 'message', message)).body
  const refresh = vi.spyOn(server.context.live, 'refresh')
  await settle(caseId, 'hide')
  expect((await rowOf(messages, message)).hiddenAt).toEqual(server.clock.now())
  expect(await caseIn('hidden', caseId)).toMatchObject({ kind: 'message', text: message.text, author: { id: sender.id } })
  expect(refresh).toHaveBeenCalledWith(expect.arrayContaining([sender.id, reader.id]), 'chat')
  await settle(caseId, 'unhide')
  expect((await rowOf(messages, message)).hiddenAt).toBeNull()
})

test('a reported trade card shows its trade, and hiding the card leaves the trade', async () => {
  const [sender, reader] = await players(2)
  const trade = await server.addTrade(sender, { note: 'rude' })
  const { caseId } = (await flag(reader, 'message', await addMessage(sender, reader, { tradeId: trade.id }))).body
  await settle(caseId, 'hide')
  expect(await caseIn('hidden', caseId)).toMatchObject({ kind: 'message', text: 'rude', trade: { id: trade.id, status: 'open' } })
})

test('the log says who did what and when, newest first, and not for a repeat', async () => {
  const { caseId } = await reportedTrade()
  const hiddenAt = server.clock.now().toISOString()
  await settle(caseId, 'hide')
  await settle(caseId, 'hide')
  server.clock.advance(HOUR_MS)
  await settle(caseId, 'unhide')
  expect((await read('log')).entries.filter(({ detail }) => detail.includes(caseId.slice(0, 8)))).toMatchObject([
    { moderator: 'Mod', action: 'trade.unhide', at: server.clock.now().toISOString() },
    { moderator: 'Mod', action: 'trade.hide', at: hiddenAt },
  ])
})

test('the queue comes in pages that miss nothing, and a player flags 30 things an hour', async () => {
  const [owner, reporter] = await players(2)
  const replies = []
  for (let count = 0; count < 31; count++) replies.push(await flag(reporter, 'trade', await server.addTrade(owner)))
  expect(replies.pop().status).toBe(429)
  const first = await read('cases')
  const second = await read(`cases?cursor=${first.nextCursor}`)
  expect([first.cases.length, second.nextCursor]).toEqual([20, null])
  expect([...first.cases, ...second.cases].slice(-30).map(({ id }) => id)).toEqual(replies.map(({ body }) => body.caseId))
})

test.each(['log?cursor=x', 'log?cursor=1e30', 'cases?status=x', 'reports?cursor=-1'])('%s is refused', async (path) =>
  expect((await read(path)).code).toBe('invalid')
)
