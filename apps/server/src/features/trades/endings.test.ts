import { appraise, DAY_MS, lineOf, TRADE_LIFETIME_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { users } from '#server/db/schema/accounts'
import { offers, trades } from '#server/db/schema/trades'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const { offer, answer, read, statusesOf, offered, accepted } = tradingOn(server)
const end = (as, trade, verb) => server.call(`POST /trades/${trade.id}/${verb}`, { as })
const rate = (as, trade, stars) => server.call(`POST /trades/${trade.id}/rating`, { as, body: { stars } })
const rowOf = async (table, id) => (await server.db.select().from(table).where(eq(table.id, id)))[0]
const codeOf = async (reply) => (await reply).body.code

describe('completing', () => {
  test('keeps the values of the accepted offer, and counts once for both players', async () => {
    const items = [lineOf('dog')]
    const { owner, visitor, trade, offerId } = await accepted({ items })
    const replies = await Promise.all([end(owner, trade, 'complete'), end(owner, trade, 'complete')])
    expect(replies.map(({ status }) => status)).toEqual([200, 200])

    const { give, get } = appraise({ give: trade.give, get: items }, await server.context.catalogue.current())
    expect(await read(trade)).toMatchObject({ status: 'completed', completedTotals: { give, get } })
    expect(await rowOf(trades, trade.id)).toMatchObject({ completedVerdict: 'lose', completedAt: server.clock.now() })
    for (const { id } of [owner, visitor]) expect((await rowOf(users, id)).completedTrades).toBe(1)
    expect(await codeOf(answer(visitor, offerId, 'withdraw'))).toBe('trade_completed')
    expect(await codeOf(end(owner, trade, 'close'))).toBe('trade_completed')
  })

  test.each([
    ['owner', 'visitor'],
    ['visitor', 'owner'],
  ])('outlives the account of the %s, for as long as the %s has one', async (first, last) => {
    const deal = await accepted({ items: [lineOf('giraffe', 'FR')] })
    await server.db.update(trades).set({ note: 'My words' }).where(eq(trades.id, deal.trade.id))
    await end(deal.owner, deal.trade, 'complete')
    const { give, agreed, completedTotals } = await read(deal.trade)

    await server.call('DELETE /me', { as: deal[first] })
    const kept = await read(deal.trade, deal[last])
    expect(kept).toMatchObject({ status: 'completed', give, agreed, completedTotals, note: last === 'owner' ? 'My words' : null })
    expect(JSON.stringify(kept)).not.toContain(deal[first].id)
    await server.call('DELETE /me', { as: deal[last] })
    expect(await rowOf(trades, deal.trade.id)).toBeUndefined()
  })

  test('keeps no totals or verdict when an item is not listed', async () => {
    const { owner, trade } = await accepted()
    await server.db
      .update(trades)
      .set({ give: [lineOf('not-listed')] })
      .where(eq(trades.id, trade.id))
    await end(owner, trade, 'complete')
    expect(await rowOf(trades, trade.id)).toMatchObject({ status: 'completed', completedGet: null, completedVerdict: null })
  })

  test('takes the owner and an accepted offer', async () => {
    const open = await offered()
    expect(await codeOf(end(open.owner, open.trade, 'complete'))).toBe('trade_open')
    const pending = await accepted()
    expect(await codeOf(end(pending.visitor, pending.trade, 'complete'))).toBe('not_yours')
  })
})

describe('closing', () => {
  test('is for the owner, declines waiting offers and can be repeated', async () => {
    const { owner, visitor, trade, offerId } = await offered()
    expect(await codeOf(end(visitor, trade, 'close'))).toBe('not_yours')
    expect([(await end(owner, trade, 'close')).status, (await end(owner, trade, 'close')).status]).toEqual([200, 200])
    expect(await statusesOf(trade, offerId)).toEqual(['closed', 'declined'])
  })

  test('happens by itself after seven days, before and after the job has run', async () => {
    const [open, pending, done] = [await offered(), await accepted(), await accepted()]
    await end(done.owner, done.trade, 'complete')
    server.clock.advance(TRADE_LIFETIME_MS - 1)
    expect(await statusesOf(open.trade, open.offerId)).toEqual(['open', 'pending'])

    server.clock.advance(1)
    expect(await statusesOf(open.trade, open.offerId)).toEqual(['closed', 'declined'])
    expect(await codeOf(offer(open.visitor, open.trade))).toBe('trade_closed')
    expect(await codeOf(answer(open.owner, open.offerId, 'accept'))).toBe('trade_closed')
    expect(await codeOf(answer(pending.visitor, pending.offerId, 'withdraw'))).toBe('trade_closed')

    await server.runJobs()
    const stored = await Promise.all([open, pending, done].map(({ trade }) => rowOf(trades, trade.id)))
    expect(stored.map(({ status }) => status)).toEqual(['closed', 'closed', 'completed'])
    expect((await rowOf(offers, open.offerId)).status).toBe('declined')
  })

  test('by itself takes hundreds of trades in one turn', async () => {
    const { id, seq, ...row } = await server.addTrade(await server.addPlayer())
    await server.db.insert(trades).values(Array(450).fill(row))
    server.clock.advance(TRADE_LIFETIME_MS)
    await server.runJobs()
    const stored = await server.db.select().from(trades).where(eq(trades.ownerId, row.ownerId))
    expect(stored.map(({ status }) => status)).toEqual(Array(451).fill('closed'))
  })
})

test('each party rates the other once, after completion', async () => {
  const { owner, visitor, trade } = await accepted()
  expect(await codeOf(rate(owner, trade, 5))).toBe('not_completed')
  await end(owner, trade, 'complete')

  expect(await codeOf(rate(await server.addPlayer(), trade, 1))).toBe('not_yours')
  for (const stars of [0, 6, 2.5, '5']) expect((await rate(owner, trade, stars)).body.message).toMatch(/^stars: /)
  const replies = await Promise.all([rate(owner, trade, 5), rate(owner, trade, 5), rate(visitor, trade, 3)])
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200])
  expect(await codeOf(rate(owner, trade, 1))).toBe('already_rated')

  expect(await read(trade, owner)).toMatchObject({
    myRating: 5,
    owner: { rating: 3, ratingCount: 1 },
    offers: [{ from: { rating: 5, ratingCount: 1 } }],
  })
})

test('a hidden trade exists only for its owner and moderators, and cannot be changed', async () => {
  const owner = await server.addPlayer()
  const trade = await server.addTrade(owner, { status: 'hidden', note: 'Rude' })
  for (const as of [undefined, await server.addPlayer()]) expect((await read(trade, as)).code).toBe('not_found')
  for (const as of [owner, await server.addPlayer({ moderator: true })])
    expect(await read(trade, as)).toMatchObject({ status: 'hidden', note: 'Rude' })
  expect(await codeOf(end(owner, trade, 'close'))).toBe('trade_hidden')
})

test('saved trades stay when closed, hide while Pro has run out, and come back with it', async () => {
  const [owner, as] = [await server.addPlayer(), await server.addPlayer({ pro: true })]
  const [first, second, dropped] = [await server.addTrade(owner), await server.addTrade(owner), await server.addTrade(owner)]
  for (const { id } of [first, second, first, dropped]) await server.call(`PUT /trades/${id}/saved`, { as })
  await server.call(`DELETE /trades/${dropped.id}/saved`, { as })
  expect([(await read(first, as)).isSaved, (await read(dropped, as)).isSaved]).toEqual([true, false])

  server.clock.advance(30 * DAY_MS)
  expect(await codeOf(server.call('GET /me/saved-trades', { as }))).toBe('not_pro')
  expect((await read(first, as)).isSaved).toBe(false)

  const proExpiresAt = new Date(server.clock.now().getTime() + DAY_MS)
  await server.db.update(users).set({ proExpiresAt }).where(eq(users.id, as.id))
  expect((await server.call('GET /me/saved-trades', { as })).body.trades).toMatchObject([
    { id: second.id, status: 'closed' },
    { id: first.id, status: 'closed' },
  ])
})
