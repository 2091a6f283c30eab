import { DAY_MS, HOUR_MS, lineOf, MINUTE_MS, POST_SLOT_MS } from '@pet-trade/core'
import { beforeAll, expect, test } from 'vitest'
import { offers, trades } from '#server/db/schema/trades'
import { importSheet } from '#server/features/catalogue/importSheet'
import { serverForTests } from '#server/testing/serverForTests'
import { MAX_LIVE_ROWS } from './activity'

const server = serverForTests()
let pro
beforeAll(async () => void (pro = await server.addPlayer({ pro: true })))

const read = async (path = '') => (await server.call(`GET /analytics${path}`, { as: pro })).body
const ago = (ms) => new Date(server.clock.now().getTime() - ms)
const addOffer = (trade, itemId, status, from = pro) =>
  server.db.insert(offers).values({ tradeId: trade.id, fromUserId: from.id, items: [lineOf(itemId)], status, createdAt: ago(0) })

test('is for Pro, and invents nothing on a fresh server', async () => {
  expect((await server.call('GET /analytics', { as: await server.addPlayer() })).status).toBe(403)
  expect(await read()).toMatchObject({ mostOffered: [], verdicts: { win: 0, fair: 0, lose: 0 }, risers: [], fallers: [] })
  expect(await read('/items/owl')).toEqual({ offered: 0, offeredBefore: 0, wanted: 0, dayAgoValues: {} })
})

test('counts an item once for each person, at once, and leaves out what is hidden or withdrawn', async () => {
  const trade = await server.addTrade(pro, { give: [lineOf('cow', 'FR', 9), lineOf('cow', 'N'), lineOf('crow')] })
  const completed = { completedAt: ago(0), completedVerdict: 'win' }
  await server.addTrade(pro, { give: [lineOf('cow')], createdAt: ago(25 * HOUR_MS), status: 'completed', ...completed })
  for (const email of ['copy@example.com', 'copy+2@example.com']) {
    const copier = await server.addPlayer({ email })
    for (let copy = 0; copy < 5; copy++) await addOffer(trade, 'cow', 'pending', copier)
  }
  await addOffer(trade, 'crow', 'withdrawn')
  await addOffer(await server.addTrade(pro, { status: 'hidden', ...completed }), 'crow', 'declined')

  const { posts, ...figures } = await read()
  expect(figures).toMatchObject({
    mostOffered: [
      { itemId: 'cow', count: 2 },
      { itemId: 'crow', count: 1 },
    ],
    mostWanted: [{ itemId: 'owl', count: 1 }],
    verdicts: { win: 1, fair: 0, lose: 0 },
  })
  const postedAt = posts.counts.flatMap((count, slot) => Array(count).fill(new Date(posts.start + slot * POST_SLOT_MS)))
  expect(postedAt).toEqual([ago(25 * HOUR_MS), ago(0)])
  expect(await read('/items/cow')).toMatchObject({ offered: 2, offeredBefore: 1, wanted: 0 })
})

test('movers come from real history, one form for each item', async () => {
  await importSheet(server.context, 'name,date,NP,FR\nOwl,2027-01-01,10,10\nOwl,,11,15\nCow,2027-01-01,,8\nCow,,,6\nCrow,,,900')
  expect(await read()).toMatchObject({
    risers: [{ itemId: 'owl', form: 'FR', from: 1_000_000, to: 1_500_000 }],
    fallers: [{ itemId: 'cow' }],
  })
  expect((await read('/items/cow')).dayAgoValues).toEqual({ FR: 800_000 })
})

test('a large community is served from a count that the job renews', async () => {
  const row = { ownerId: pro.id, give: [lineOf('shark')], get: [lineOf('owl')], createdAt: ago(0), closesAt: ago(-DAY_MS) }
  await server.db.insert(trades).values(Array(MAX_LIVE_ROWS).fill(row))
  expect((await read()).mostOffered).toContainEqual({ itemId: 'shark', count: 1 })

  await server.addTrade(await server.addPlayer(), { give: row.give })
  expect((await read('/items/shark')).offered).toBe(1)
  server.clock.advance(30 * MINUTE_MS)
  await server.runJobs()
  expect((await read('/items/shark')).offered).toBe(2)
})
