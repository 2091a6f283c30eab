import { DAY_MS, HOUR_MS, MAX_VIEW_AGE_MS, MEASURES, MINUTE_MS, totalOf } from '@pet-trade/core'
import { beforeEach, expect, test } from 'vitest'
import { viewerMarks } from '#server/db/schema/boosts'
import { offers, trades } from '#server/db/schema/trades'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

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
const view = async (viewer, isOpened = false, fields = {}) => {
  const views = [{ tradeId: trade.id, isOpened, ...fields }]
  const reply = await (viewer.token ? send(viewer, { views }) : send(undefined, { deviceId: viewer, views }))
  expect(reply.status).toBe(200)
}
const offer = (from) =>
  server.db.insert(offers).values({ tradeId: trade.id, fromUserId: from.id, items: trade.get, createdAt: server.clock.now() })
const results = async () => (await server.call(`GET /boosts?tradeId=${trade.id}`, { as: owner })).body.boosts[0]
const totals = async () => {
  const { during } = await results()
  return MEASURES.map((measure) => totalOf(during, measure))
}
const endNotices = async () =>
  (await server.call('GET /notifications', { as: owner })).body.notifications.filter(({ kind }) => kind === 'boost_ended')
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

test('an ended boost is announced once, and keeps its numbers and none of its viewers', async () => {
  await view(ben)
  await boost()
  await view(ann, true)
  server.clock.advance(DAY_MS + 1)
  await view(ben, true)
  const atTheEnd = await results()
  for (const wait of [0, MAX_VIEW_AGE_MS]) {
    server.clock.advance(wait)
    await server.runJobs()
    expect(await endNotices()).toMatchObject([{ count: 1, tradeId: trade.id, facts: { reached: 1, offers: 0 } }])
  }
  await view(ben, true)

  expect(await marks()).toBe(0)
  expect([atTheEnd.during.ms, totalOf(atTheEnd.during, 'reached')]).toEqual([DAY_MS, 1])
  expect(await results()).toEqual(atTheEnd)
})

test('an offer implies an open, and a view that arrives after the deal counts for when it happened', async () => {
  const trading = tradingOn(server)
  await boost()
  server.clock.advance(5000)
  await trading.answer(owner, (await trading.offer(ann, trade)).body.id, 'accept')
  expect([await totals(), await endNotices()]).toMatchObject([[1, 1, 1], [{ facts: { reached: 1, offers: 1 } }]])

  server.clock.advance(15_000)
  await view(ann, true, { agoMs: 17_000 })
  await view(ben, false, { agoMs: 16_000 })
  for (const agoMs of [14_000, 21_000]) await view(crypto.randomUUID(), true, { agoMs })
  expect([await totals(), await endNotices()]).toMatchObject([[2, 1, 1], [{ count: 1, facts: { reached: 2, offers: 1 } }]])
})

test('a person counts once, as a guest and with each of their accounts, and the owner not at all', async () => {
  await boost()
  for (const player of [ann, owner]) {
    const deviceId = crypto.randomUUID()
    await view(deviceId, true)
    await send(player, { deviceId, views: [{ tradeId: trade.id, isOpened: false }] })
    await view(await server.addPlayer({ email: player.email.replace('@', '+again@') }))
  }
  expect(await totals()).toEqual([1, 1, 0])
  await offer(ann)
  expect(await totals()).toEqual([1, 1, 1])
})

test('one address brings 30 new guests an hour and 100 a day, and those it has brought and its players still count', async () => {
  await boost()
  const [first, views] = [crypto.randomUUID(), [{ tradeId: trade.id, isOpened: false }]]
  await view(first)
  const reached = []
  for (let hour = 0; hour < 4; hour++) {
    await Promise.all(Array.from({ length: 40 }, () => send(undefined, { deviceId: crypto.randomUUID(), views })))
    reached.push((await totals())[0])
    server.clock.advance(HOUR_MS)
  }
  await Promise.all([view(first, true), view(ann)])
  expect([reached, await totals()]).toEqual([
    [30, 60, 90, 100],
    [101, 1, 0],
  ])
})

test('the typical trade is the middle one of those that were open and unboosted through the same hours', async () => {
  const viewers = await Promise.all(Array.from({ length: 6 }, () => server.addPlayer()))
  const show = ({ id }, people) => Promise.all(viewers.slice(0, people).map((viewer) => view(viewer, false, { tradeId: id })))
  const others = await Promise.all(Array.from({ length: 5 }, () => server.addTrade(ben)))
  for (const columns of [{ status: 'closed' }, { boostedUntil: server.clock.now() }])
    for (const player of [ann, ben]) await server.addTrade(player, columns)
  await show(others[0], 6)
  server.clock.advance(HOUR_MS)
  await boost()
  server.clock.advance(HOUR_MS)
  for (const player of [ann, ben]) await server.addTrade(player)
  for (const [n, people] of [0, 1, 2, 3, 6].entries()) await show(others[n], people)
  expect((await results()).typical).toBe(2)

  await server.call(`POST /trades/${trade.id}/close`, { as: owner })
  server.clock.advance(HOUR_MS)
  for (const other of others) await show(other, 6)
  expect((await results()).typical).toBe(2)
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
