import { DAY_MS, HOUR_MS, MINUTE_MS, totalOf } from '@pet-trade/core'
import { beforeEach, expect, test } from 'vitest'
import { viewerMarks } from '#server/db/schema/boosts'
import { offers, trades } from '#server/db/schema/trades'
import { setTradeStatus } from '#server/features/trades/status'
import { inTransaction } from '#server/plumbing/transaction'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
let owner, trade, ann, ben

beforeEach(async () => {
  await server.db.delete(trades)
  await server.db.delete(viewerMarks)
  server.clock.advance(DAY_MS)
  ;[owner, ann, ben] = await Promise.all([server.addPlayer({ pro: true }), server.addPlayer(), server.addPlayer()])
  trade = await server.addTrade(owner)
})

const boost = (boosted = trade) => server.call(`POST /trades/${boosted.id}/boost`, { as: owner })
const send = (as, body) => server.call('POST /boosts/views', { as, body })
/** `viewer` is a player, or a guest's device id. */
const view = async (viewer, isOpened = false) => {
  const views = [{ tradeId: trade.id, isOpened }]
  const reply = await (viewer.token ? send(viewer, { views }) : send(undefined, { deviceId: viewer, views }))
  expect(reply.status).toBe(200)
}
const offer = (from) =>
  server.db.insert(offers).values({ tradeId: trade.id, fromUserId: from.id, items: trade.get, createdAt: server.clock.now() })
const results = async () => (await server.call(`GET /boosts?tradeId=${trade.id}`, { as: owner })).body.boosts[0]
const marks = () => server.db.$count(viewerMarks)

test('counts each viewer once, guests too, by the hour, beside the time before, and never the owner', async () => {
  const guest = crypto.randomUUID()
  await view(ann, true)
  await offer(ann)
  await view(owner, true)
  server.clock.advance(90 * MINUTE_MS)
  await boost()

  await Promise.all([view(ann), view(ann), view(guest), view(guest.toUpperCase()), view(owner, true)])
  server.clock.advance(2 * HOUR_MS)
  await Promise.all([view(ann, true), view(ben, true), view(guest)])
  await offer(ben)
  server.clock.advance(HOUR_MS + MINUTE_MS)
  await view(ann, true)

  expect(await results()).toMatchObject({
    isFirst: true,
    before: { ms: 90 * MINUTE_MS, reached: [1, 0], opens: [1, 0], offers: [1, 0] },
    during: { ms: 3 * HOUR_MS + MINUTE_MS, reached: [2, 0, 1, 0], opens: [0, 0, 2, 0], offers: [0, 0, 1, 0] },
  })
})

test('the time before is the last 24 hours, and holds everyone who looked in them', async () => {
  await Promise.all([view(ann), view(ben), offer(ben)])
  server.clock.advance(20 * HOUR_MS)
  await view(ann)
  server.clock.advance(10 * HOUR_MS)
  await server.runJobs()
  expect(await marks()).toBe(1)
  await boost()

  const { before } = await results()
  expect([before.ms, before.reached.length, totalOf(before, 'reached'), totalOf(before, 'offers')]).toEqual([DAY_MS, 24, 1, 0])
})

test('an ended boost keeps its numbers and none of its viewers', async () => {
  await view(ben)
  await boost()
  await view(ann, true)
  server.clock.advance(DAY_MS)
  await view(ben, true)
  const atTheEnd = await results()
  await server.runJobs()
  await view(ben, true)

  expect(await marks()).toBe(0)
  expect([atTheEnd.during.ms, totalOf(atTheEnd.during, 'reached')]).toEqual([DAY_MS, 1])
  expect(await results()).toEqual(atTheEnd)
})

test('accepting an offer ends the boost, counts that offer and forgets the viewers at once', async () => {
  await boost()
  server.clock.advance(HOUR_MS)
  await Promise.all([view(ann, true), offer(ann)])
  await inTransaction(server.context, (inside) => setTradeStatus(inside, trade.id, 'pending', server.clock.now()))

  expect(await marks()).toBe(0)
  server.clock.advance(HOUR_MS)
  expect(await results()).toMatchObject({ trade: { status: 'pending' }, during: { ms: HOUR_MS, reached: [1], offers: [1] } })
})

test('a second boost counts afresh, beside the time before the first', async () => {
  await view(ben)
  server.clock.advance(HOUR_MS)
  await boost()
  await view(ann)
  server.clock.advance(DAY_MS)
  await boost()
  await Promise.all([view(ann), view(ben)])
  expect(await results()).toMatchObject({ isFirst: false, before: { ms: HOUR_MS, reached: [1] }, during: { reached: [2] } })
})

test('My boosts pages newest first, and shows nobody else', async () => {
  const started = []
  for (let day = 0; day < 22; day++) {
    started.unshift((await boost(await server.addTrade(owner))).body.id)
    server.clock.advance(DAY_MS)
  }
  const first = (await server.call('GET /boosts', { as: owner })).body
  const second = (await server.call(`GET /boosts?cursor=${first.nextCursor}`, { as: owner })).body

  expect([...first.boosts, ...second.boosts].map(({ id }) => id)).toEqual(started)
  expect(second.nextCursor).toBeNull()
  expect((await server.call(`GET /boosts?tradeId=${first.boosts[0].tradeId}`, { as: ann })).body.boosts).toEqual([])
})

test('batches are bounded in size and rate, and unknown or repeated trades do no harm', async () => {
  const seen = { tradeId: trade.id, isOpened: false }
  const views = [seen, { ...seen, isOpened: true }, { ...seen, tradeId: crypto.randomUUID() }]
  expect((await send(undefined, { views })).body.message).toMatch(/^deviceId: /)
  expect((await send(ann, { views: Array(101).fill(seen) })).body.message).toMatch(/^views: /)

  const replies = await Promise.all(Array.from({ length: 31 }, () => send(ann, { views })))
  expect(replies.map(({ status }) => status).toSorted()).toEqual([...Array(30).fill(200), 429])
  expect(await marks()).toBe(1)
})

test('names the busiest hours only once enough traders have been active', async () => {
  const busiest = async () => {
    await server.runJobs()
    return (await server.call('GET /boosts/busy-hours', { as: ann })).body.busiest
  }
  const postEachEvening = async (player) => {
    for (const day of ['01', '02', '03'])
      for (const hour of [17, 18, 19]) await server.addTrade(player, { createdAt: new Date(`2027-06-${day}T${hour}:30:00Z`) })
  }
  server.clock.set('2027-06-04T09:00:00Z')
  for (let again = 0; again < 12; again++) await postEachEvening(ben)
  expect(await busiest()).toBeNull()

  for (let trader = 0; trader < 20; trader++) await postEachEvening(await server.addPlayer())
  server.clock.advance(HOUR_MS)
  expect(await busiest()).toEqual({ from: '2027-06-04T17:00:00.000Z', to: '2027-06-04T20:00:00.000Z' })
})
