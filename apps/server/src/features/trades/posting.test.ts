import { DAY_MS, lineOf } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { trades } from '#server/db/schema/trades'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const TRADE = { give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'NFR', 2)] }

const post = (as, body = TRADE, key) => server.call('POST /trades', { as, body, headers: key && { 'idempotency-key': key } })
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)))
const storedBy = (player) => server.db.$count(trades, eq(trades.ownerId, player.id))
const allowanceOf = async (as) => (await server.call('GET /me/posts-left', { as })).body

test('a posted trade is shown to others, with its note as text and without the address of its owner', async () => {
  const owner = await server.addPlayer()
  const { body } = await post(owner, { ...TRADE, note: '  <b>Adds</b> welcome, worth 1.25 ' })

  const trade = (await server.call(`GET /trades/${body.id}`, { as: await server.addPlayer() })).body
  expect(trade).toMatchObject({ ...TRADE, status: 'open', note: '<b>Adds</b> welcome, worth 1.25', offers: [] })
  expect(Date.parse(trade.closesAt) - Date.parse(trade.createdAt)).toBe(7 * DAY_MS)
  expect(JSON.stringify(trade)).not.toContain(owner.email)
})

describe('the daily limit', () => {
  test.each([
    ['free', false, 5],
    ['Pro', true, 20],
  ])('stores only what a %s player may post of 30 at once', async (_, pro, limit) => {
    const player = await server.addPlayer({ pro })
    const refused = (await atOnce(30, () => post(player))).filter(({ status }) => status !== 200)

    expect(await storedBy(player)).toBe(limit)
    expect(refused.map(({ status, body }) => [status, body.message])).toEqual(
      Array(30 - limit).fill([429, 'Daily limit reached'])
    )
    expect(await allowanceOf(player)).toMatchObject({ limit, left: 0 })
  })

  test('gives no post back for a closed trade', async () => {
    const player = await server.addPlayer()
    const { body } = await post(player)
    await server.call(`POST /trades/${body.id}/close`, { as: player })
    expect((await allowanceOf(player)).left).toBe(4)
  })

  test('falls to five when Pro runs out during the day', async () => {
    const player = await server.addPlayer({ proExpiresAt: new Date(server.clock.now().getTime() + 1000) })
    await atOnce(7, () => post(player))
    server.clock.advance(1000)
    expect(await allowanceOf(player)).toMatchObject({ limit: 5, left: 0 })
    expect((await post(player)).status).toBe(429)
  })

  test('resets at 00:00 UTC', async () => {
    const player = await server.addPlayer()
    server.clock.set('2027-03-12T00:00:00Z')
    await atOnce(5, () => post(player))

    server.clock.set('2027-03-12T23:59:59.999Z')
    expect((await post(player)).status).toBe(429)
    expect(await allowanceOf(player)).toEqual({ limit: 5, left: 0, resetsAt: '2027-03-13T00:00:00.000Z' })

    server.clock.advance(1)
    expect((await post(player)).status).toBe(200)
    expect(await allowanceOf(player)).toEqual({ limit: 5, left: 4, resetsAt: '2027-03-14T00:00:00.000Z' })
  })
})

describe('an Idempotency-Key', () => {
  test('counts once when retries race for the last post of the day', async () => {
    const player = await server.addPlayer()
    await atOnce(4, () => post(player))
    const replies = await atOnce(10, () => post(player, TRADE, 'last'))

    expect(replies.map(({ status, body }) => [status, body.id])).toEqual(Array(10).fill([200, replies[0].body.id]))
    expect(await storedBy(player)).toBe(5)
  })

  test('spends one post, and belongs to one player', async () => {
    const [one, other] = [await server.addPlayer(), await server.addPlayer()]
    const ids = [await post(one, TRADE, 'key'), await post(one, TRADE, 'key'), await post(other, TRADE, 'key')].map(
      ({ body }) => body.id
    )
    expect(ids[1]).toBe(ids[0])
    expect(ids[2]).not.toBe(ids[0])
    expect((await allowanceOf(one)).left).toBe(4)
  })

  test('is refused with a different trade', async () => {
    const player = await server.addPlayer()
    await post(player, TRADE, 'key')
    expect(await post(player, { ...TRADE, note: 'New' }, 'key')).toMatchObject({ status: 409, body: { code: 'key_reused' } })
  })

  test('refused at the limit works the next day', async () => {
    const player = await server.addPlayer()
    await atOnce(5, () => post(player))
    expect((await post(player, TRADE, 'sixth')).status).toBe(429)
    server.clock.advance(DAY_MS)
    expect((await post(player, TRADE, 'sixth')).status).toBe(200)
  })
})

test.each([
  ['give', { give: undefined }],
  ['give', { give: [] }],
  ['get', { get: Array(10).fill(lineOf('owl')) }],
  ['give.0.qty', { give: [lineOf('owl', 'NP', 10)] }],
  ['give.0.qty', { give: [lineOf('owl', 'NP', 1.5)] }],
  ['get.0.variant', { get: [{ ...lineOf('owl'), variant: 'shiny' }] }],
  ['get.1.itemId', { get: [lineOf('owl'), lineOf('no-such-pet')] }],
  ['give.0', { give: [lineOf('ride-a-pet-potion-forever', 'N')] }],
  ['note', { note: 'a'.repeat(201) }],
  ['note', { note: 'see example.com' }],
  ['note', { note: 'nul\0' }],
  ['note', { note: 7 }],
])('a bad %s is named, and spends nothing', async (field, change) => {
  const player = await server.addPlayer()
  const { status, body } = await post(player, { ...TRADE, ...change })
  expect([status, body.message.split(':')[0]]).toEqual([400, field])
  expect((await allowanceOf(player)).left).toBe(5)
})
