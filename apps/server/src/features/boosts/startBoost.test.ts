import { DAY_MS, HOUR_MS, SECOND_MS } from '@pet-trade/core'
import { beforeEach, expect, test } from 'vitest'
import { boosts } from '#server/db/schema/boosts'
import { scamReports } from '#server/db/schema/safety'
import { trades } from '#server/db/schema/trades'
import { feedPage } from '#server/testing/feedWalk'
import { decide, sendReport } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
let pro

beforeEach(async () => {
  await server.db.delete(trades)
  server.clock.set('2027-03-10T12:00:00Z')
  pro = await server.addPlayer({ pro: true })
})

const boost = (trade, as = pro, key = undefined) =>
  server.call(`POST /trades/${trade.id}/boost`, { as, headers: key && { 'idempotency-key': key } })
const allowance = async (as = pro) => (await server.call('GET /boosts/allowance', { as })).body
const firstInFeed = async () => (await feedPage(server)).trades[0]
const inMs = (ms) => new Date(server.clock.now().getTime() + ms)

test('a boost lasts 24 hours to the millisecond', async () => {
  const [trade, newer] = [await server.addTrade(pro), await server.addTrade(pro)]
  expect(await boost(trade)).toMatchObject({ status: 200, body: { tradeId: trade.id, endsAt: '2027-03-11T12:00:00.000Z' } })
  expect(await allowance()).toMatchObject({ left: 0, resetsAt: '2027-03-11T00:00:00.000Z', recent: [{ tradeId: trade.id }] })

  server.clock.advance(DAY_MS - 1)
  expect(await firstInFeed()).toMatchObject({ id: trade.id, boostedUntil: '2027-03-11T12:00:00.000Z' })
  expect((await boost(trade)).body.code).toBe('already_boosted')
  server.clock.advance(1)
  expect((await feedPage(server)).trades).toMatchObject([{ id: newer.id }, { id: trade.id, boostedUntil: null }])
  expect((await boost(trade)).status).toBe(200)
})

test('each refusal has its own reason and spends nothing', async () => {
  const [free, scammer] = [await server.addPlayer(), await server.addPlayer({ pro: true })]
  const { gameUsername } = scammer
  const report = { gameUsername, usernameKey: gameUsername, description: 'Sample', createdAt: server.clock.now() }
  await server.db.insert(scamReports).values({ ...report, status: 'confirmed' })

  const cases = [
    [await server.addTrade(free), free, 403, 'not_pro'],
    [await server.addTrade(free), pro, 403, 'not_yours'],
    [await server.addTrade(pro, { status: 'pending' }), pro, 409, 'not_open'],
    [await server.addTrade(pro, { status: 'hidden' }), pro, 409, 'not_open'],
    [await server.addTrade(pro, { closesAt: server.clock.now() }), pro, 409, 'not_open'],
    [await server.addTrade(pro, { boostedUntil: inMs(1) }), pro, 409, 'already_boosted'],
    [await server.addTrade(scammer), scammer, 403, 'confirmed_scammer'],
    [{ id: crypto.randomUUID() }, pro, 404, 'not_found'],
  ]
  for (const [trade, player, status, code] of cases) {
    expect(await boost(trade, player)).toMatchObject({ status, body: { code } })
    expect(await allowance(player)).toMatchObject({ left: 1, isBarred: player === scammer, recent: [] })
  }
})

test('confirming a scam report ends that player’s boost, and nobody else’s', async () => {
  const honest = await server.addPlayer({ pro: true })
  const [kept, ended] = [await server.addTrade(honest), await server.addTrade(pro)]
  await Promise.all([boost(kept, honest), boost(ended)])
  await decide(server, (await sendReport(server, honest.gameUsername)).body.id, 'rejected')
  const report = (await sendReport(server, pro.gameUsername)).body
  server.clock.advance(HOUR_MS)
  expect((await feedPage(server)).pinnedCount).toBe(2)

  await decide(server, report.id, 'confirmed')
  expect(await feedPage(server)).toMatchObject({
    pinnedCount: 1,
    trades: [{ id: kept.id }, { id: ended.id, boostedUntil: null }],
  })
  expect((await allowance()).recent).toMatchObject([{ endsAt: inMs(0).toISOString() }])
})

test('of 20 simultaneous boosts over several trades, exactly one starts', async () => {
  const own = await Promise.all(Array.from({ length: 4 }, () => server.addTrade(pro)))
  const replies = await Promise.all(Array.from({ length: 20 }, (_, n) => boost(own[n % 4])))

  const codes = replies.map(({ status, body }) => (status === 200 ? 'started' : body.code)).toSorted()
  expect(codes).toEqual([...Array(4).fill('already_boosted'), ...Array(15).fill('boost_used'), 'started'])
  expect([await server.db.$count(boosts), (await feedPage(server)).pinnedCount]).toEqual([1, 1])
})

test('the day turns between 23:59:59 and 00:00:00 UTC', async () => {
  const [one, two, three] = [await server.addTrade(pro), await server.addTrade(pro), await server.addTrade(pro)]
  server.clock.set('2027-03-10T23:59:59Z')
  expect((await boost(one)).status).toBe(200)
  expect(await boost(two)).toMatchObject({ status: 429, body: { code: 'boost_used' } })

  server.clock.advance(SECOND_MS)
  expect((await boost(two)).status).toBe(200)
  expect((await boost(three)).status).toBe(429)
  expect((await feedPage(server)).trades).toMatchObject([{ id: two.id }, { id: one.id }, { id: three.id, boostedUntil: null }])
})

test('a retry after a lost reply spends one boost, even across midnight', async () => {
  const [trade, other] = [await server.addTrade(pro), await server.addTrade(pro)]
  server.clock.set('2027-03-10T23:59:59Z')
  const replies = await Promise.all([boost(trade, pro, 'key'), boost(trade, pro, 'key')])
  server.clock.advance(DAY_MS)
  replies.push(await boost(trade, pro, 'key'))

  expect(replies).toMatchObject(Array(3).fill({ status: 200, body: replies[0].body }))
  expect((await boost(other, pro, 'key')).body.code).toBe('key_reused')
  expect(await allowance()).toMatchObject({ left: 1 })
})

test('a boost runs its course when Pro expires, and no new one starts', async () => {
  const lapsing = await server.addPlayer({ proExpiresAt: inMs(HOUR_MS) })
  const [trade, newer] = [await server.addTrade(lapsing), await server.addTrade(lapsing)]
  await boost(trade, lapsing)
  expect((await boost(newer, lapsing)).body.message).toBe("You have used today's boost.")
  server.clock.advance(23 * HOUR_MS)

  expect(await firstInFeed()).toMatchObject({ id: trade.id, boostedUntil: expect.any(String), owner: { isPro: false } })
  expect((await server.call('GET /boosts', { as: lapsing })).body.boosts).toMatchObject([{ tradeId: trade.id }])
  expect((await boost(newer, lapsing)).body.code).toBe('not_pro')
})

test('a boost stopped by a deal does not come back for a player confirmed as a scammer meanwhile', async () => {
  const { offer, answer } = tradingOn(server)
  const trade = await server.addTrade(pro)
  await boost(trade)
  const offerId = (await offer(await server.addPlayer(), trade)).body.id
  await answer(pro, offerId, 'accept')
  server.clock.advance(HOUR_MS)
  await decide(server, (await sendReport(server, pro.gameUsername)).body.id, 'confirmed')
  await answer(pro, offerId, 'call-off')

  expect(await firstInFeed()).toMatchObject({ id: trade.id, boostedUntil: null })
  expect(await allowance()).toMatchObject({ left: 0, recent: [{ endsAt: '2027-03-10T12:00:00.000Z' }] })
})

test('a trade that closes first ends its boost then, and is still the newest boost until it does', async () => {
  const rival = await server.addPlayer({ pro: true })
  const closing = await server.addTrade(pro, { closesAt: inMs(2 * HOUR_MS) })
  await boost(await server.addTrade(rival), rival)
  server.clock.advance(HOUR_MS)

  expect((await boost(closing)).body.endsAt).toBe('2027-03-10T14:00:00.000Z')
  expect((await firstInFeed()).id).toBe(closing.id)
})
