import { DAY_MS, HOUR_MS, latestArrivalOf, lineOf, TRADE_LIFETIME_MS } from '@pet-trade/core'
import { feedPageSchema } from '@pet-trade/core/api/feed'
import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { blocks } from '#server/db/schema/chat'
import { offers, tradeItems, trades } from '#server/db/schema/trades'
import { feedPage, idsOf, walkFeed } from '#server/testing/feedWalk'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
let owner

beforeEach(async () => {
  await server.db.delete(trades)
  server.clock.advance(HOUR_MS)
  owner = await server.addPlayer()
})

const inMs = (ms) => new Date(server.clock.now().getTime() + ms)
const boostedAt = (n) => ({ boostedUntil: inMs(HOUR_MS + n) })

/** Returns them newest first. */
const addTrades = async (count, columnsOf = () => ({})) => {
  const added = []
  for (let n = 0; n < count; n++) added.unshift(await server.addTrade(owner, columnsOf(n)))
  return added
}

test('lists open trades only, newest first, with nothing beyond the schema', async () => {
  for (const status of ['pending', 'completed', 'closed', 'hidden']) await server.addTrade(owner, { status, ...boostedAt(0) })
  await server.addTrade(owner, { closesAt: server.clock.now(), ...boostedAt(0) })
  const open = await addTrades(45)

  const page = await feedPage(server)
  expect(feedPageSchema.parse(page)).toEqual(page)
  expect(page.trades).toHaveLength(20)
  expect(page.trades[0]).toMatchObject({ boostedUntil: null, owner: { displayName: owner.displayName }, get: open[0].get })
  expect(idsOf(await walkFeed(server))).toEqual(idsOf(open))
})

test('a full last page has no cursor', async () => {
  await addTrades(20, (n) => (n < 2 ? boostedAt(n) : {}))
  expect(await feedPage(server)).toMatchObject({ nextCursor: null, pinnedCount: 2, hasMoreBoosted: false })
})

test.each([
  ['wants', 'get', 'give'],
  ['has', 'give', 'get'],
])('"%s" finds the item in any slot, once, and not on the other side', async (filter, side, other) => {
  const filler = (count) => Array.from({ length: count }, (_, n) => lineOf(`other-${n}`))
  const once = await addTrades(27, (n) => ({ [side]: [...filler(n % 9), lineOf('crow')] }))
  const twice = await addTrades(25, () => ({ [side]: [lineOf('crow', 'FR'), lineOf('crow', 'NFR')] }))
  await server.addTrade(owner, { [other]: [lineOf('crow')], ...boostedAt(2) })
  const boosted = await server.addTrade(owner, { [side]: [...filler(7), lineOf('crow'), lineOf('crow', 'M')], ...boostedAt(1) })

  expect(idsOf(await walkFeed(server, { [filter]: 'crow' }))).toEqual(idsOf([boosted, ...twice, ...once]))
  expect(idsOf(await walkFeed(server, { [filter]: 'crow', mine: true }, owner))).toEqual(idsOf([boosted, ...twice, ...once]))
  expect(idsOf(await walkFeed(server, { [filter]: 'crow', boosted: true }))).toEqual([boosted.id])
  expect(await walkFeed(server, { [filter]: 'no-such-item' })).toEqual([])
})

test('both filters together find a swap, and the table of items holds open trades alone', async () => {
  const sidesOf = (n) => ({ give: [lineOf(n % 2 ? 'cat' : 'dog')], get: n % 3 ? [lineOf('crow')] : [] })
  const all = await addTrades(75, sidesOf)
  const swaps = all.filter(({ give, get }) => give[0].itemId === 'cat' && get.length > 0)
  const found = async () => idsOf(await walkFeed(server, { has: 'cat', wants: 'crow' }))
  const change = (columns) =>
    server.db
      .update(trades)
      .set(columns)
      .where(eq(trades.id, swaps.at(-1).id))
  expect(await found()).toEqual(idsOf(swaps))

  await change({ status: 'pending', ...boostedAt(0) })
  expect([await found(), await server.db.$count(tradeItems)]).toEqual([idsOf(swaps.slice(0, -1)), 123])
  await change({ status: 'open' })
  expect(await found()).toEqual(idsOf([swaps.at(-1), ...swaps.slice(0, -1)]))
  await server.db.delete(trades)
  expect(await server.db.$count(tradeItems)).toBe(0)
})

test('a block hides trades in both directions, boosted or not', async () => {
  const [viewer, blocked, blocker] = await Promise.all([server.addPlayer(), server.addPlayer(), server.addPlayer()])
  const createdAt = server.clock.now()
  await server.db.insert(blocks).values([
    { blockerId: viewer.id, personId: blocked.personId, createdAt },
    { blockerId: blocker.id, personId: viewer.personId, createdAt },
  ])
  const shown = await server.addTrade(owner, boostedAt(0))
  for (const player of [blocked, blocker]) for (const columns of [{}, boostedAt(1)]) await server.addTrade(player, columns)

  for (const query of [{}, { wants: 'owl' }, { boosted: true }])
    expect(idsOf(await walkFeed(server, query, viewer))).toEqual([shown.id])
  expect(await walkFeed(server)).toHaveLength(5)
})

test('five boosts are all pinned, newest boost first', async () => {
  const boosted = await addTrades(5, (n) => boostedAt(-n))
  const plain = await addTrades(2)
  const page = await feedPage(server)
  expect(idsOf(page.trades)).toEqual(idsOf([...boosted.toReversed(), ...plain]))
  expect(page).toMatchObject({ pinnedCount: 5, hasMoreBoosted: false })
})

test('of more than five, the newest and four others are pinned, and the rest keep their label and place', async () => {
  const boosted = await addTrades(30, boostedAt)
  const plain = await addTrades(3)
  const first = await feedPage(server)
  const pinned = idsOf(first.trades.slice(0, 5))
  const rest = [...first.trades.slice(5), ...(await walkFeed(server, { cursor: first.nextCursor }))]

  expect(first).toMatchObject({ pinnedCount: 5, hasMoreBoosted: true })
  expect(pinned[0]).toBe(boosted[0].id)
  expect(idsOf(rest)).toEqual(idsOf([...plain, ...boosted]).filter((id) => !pinned.includes(id)))
  expect(rest.filter((trade) => trade.boostedUntil)).toHaveLength(25)
  expect(idsOf((await feedPage(server)).trades.slice(0, 5))).not.toEqual(pinned)
  expect(idsOf(await walkFeed(server, { boosted: true }))).toEqual(idsOf(boosted))
})

test('no trade repeats or goes missing when boosts start and end between pages', async () => {
  const all = await addTrades(70, (n) => (n < 3 ? boostedAt(n) : {}))
  const first = await feedPage(server)
  server.clock.advance(2 * HOUR_MS)
  for (const { id } of [all[1], all[50]])
    await server.db
      .update(trades)
      .set({ boostedUntil: inMs(DAY_MS) })
      .where(eq(trades.id, id))
  await addTrades(2)

  const seen = [...first.trades, ...(await walkFeed(server, { cursor: first.nextCursor }))]
  expect(idsOf(seen).toSorted()).toEqual(idsOf(all).toSorted())
})

// A viewer sees the newest boost and four of the other 199.
test.each([
  { on: 'the whole feed', query: {}, viewers: 1000, showings: [20, 21] },
  { on: 'a filter', query: { wants: 'crow' }, viewers: 200, showings: [4, 5] },
])('200 boosts share the pins of $viewers viewers evenly, on $on', { timeout: 120_000 }, async ({ query, viewers, showings }) => {
  // Uneven gaps, and other boosts in between, must give nobody a longer turn.
  const columnsOf = (n) => ({ get: [lineOf(query.wants && n % 3 === 2 ? 'owl' : 'crow')], ...boostedAt(n ** 3) })
  const added = await addTrades(query.wants ? 299 : 200, columnsOf)
  const [newest, ...others] = added.filter(({ get }) => get[0].itemId === 'crow')
  const shown = new Map(idsOf([newest, ...others]).map((id) => [id, 0]))

  for (let crowd = 0; crowd < viewers / 50; crowd++) {
    const pages = await Promise.all(Array.from({ length: 50 }, () => feedPage(server, query)))
    for (const { id } of pages.flatMap((page) => page.trades.slice(0, page.pinnedCount))) shown.set(id, shown.get(id) + 1)
  }

  expect(shown.get(newest.id)).toBe(viewers)
  expect(new Set(others.map(({ id }) => shown.get(id)))).toEqual(new Set(showings))
})

test.each([6, 7, 8, 9, 13])('of %i boosts, each but the newest has each other place equally often', async (count) => {
  const [newest, ...others] = idsOf(await addTrades(count, boostedAt))
  const pages = []
  while (pages.length < others.length) pages.push(idsOf((await feedPage(server)).trades))
  const inPlace = (place) => pages.map((ids) => ids[place]).toSorted()
  expect(new Set(inPlace(0))).toEqual(new Set([newest]))
  for (const place of [1, 2, 3, 4]) expect(inPlace(place)).toEqual(others.toSorted())
})

test('a boost is always pinned for a player who wishes for its item, after the newest and within the filter', async () => {
  const wisher = await server.addPlayer()
  await server.call('POST /wishes', { as: wisher, body: { add: ['cat', 'dog'] } })
  await feedPage(server)
  const sidesOf = (n) => [{ give: [lineOf('crow'), lineOf('cat', 'N')] }, { give: [lineOf('dog')], get: [] }][n]
  const boosted = idsOf(await addTrades(20, (n) => ({ give: [lineOf('crow')], ...sidesOf(n), ...boostedAt(n) })))
  const [dog, cat] = boosted.slice(-2)
  for (const query of [{}, { wants: 'owl' }, { has: 'crow' }])
    for (let visit = 0; visit < 4; visit++) {
      const pins = idsOf((await feedPage(server, query, wisher)).trades.slice(0, 5))
      expect([pins[0], new Set(pins).size, pins.includes(cat), pins.includes(dog)]).toEqual([
        boosted[0],
        5,
        true,
        !query.has && !query.wants,
      ])
    }
})

test('there is news once a trade within the filter is posted or boosted, and not when one ends', async () => {
  const [newest, oldest] = await addTrades(2)
  const since = latestArrivalOf((await feedPage(server)).trades)
  const hasNew = async (filter = '') => (await server.call(`GET /feed/news?since=${since}${filter}`)).body.hasNew
  server.clock.advance(1)
  await server.call(`POST /trades/${newest.id}/close`, { as: owner })
  expect(await hasNew()).toBe(false)
  await server.addTrade(owner, { get: [] })
  expect([await hasNew(), await hasNew('&wants=owl')]).toEqual([true, false])
  await server.db
    .update(trades)
    .set({ boostedUntil: inMs(DAY_MS) })
    .where(eq(trades.id, oldest.id))
  expect(await hasNew('&wants=owl')).toBe(true)
})

test('boosts that start after the turns were laid out soon get theirs', async () => {
  await feedPage(server)
  const boosted = await addTrades(13, boostedAt)
  const pinned = new Set()
  // The first turn is drawn at random, and any five hold a whole round of three.
  for (let viewer = 0; viewer < 5; viewer++) for (const { id } of (await feedPage(server)).trades.slice(0, 5)) pinned.add(id)
  expect(pinned).toEqual(new Set(idsOf(boosted)))
})

test('"mine" pages through one\'s own trades of every status, with their waiting offers', async () => {
  const visitor = await server.addPlayer()
  await server.addTrade(visitor)
  const own = await addTrades(25, (n) => ({ status: n % 2 ? 'closed' : 'open', get: [lineOf(n ? 'owl' : 'crow')] }))
  const offer = { tradeId: own[0].id, fromUserId: visitor.id, items: own[0].get, createdAt: server.clock.now() }
  await server.db.insert(offers).values([offer, { ...offer, status: 'withdrawn' }])

  const listed = await walkFeed(server, { mine: true }, owner)
  expect(idsOf(listed)).toEqual(idsOf(own))
  expect(listed.slice(0, 2)).toMatchObject([{ waitingOffers: 1 }, { status: 'closed', waitingOffers: 0 }])
  expect(idsOf(await walkFeed(server, { mine: true, wants: 'crow' }, owner))).toEqual([own.at(-1).id])
  expect((await server.call('GET /trades?mine=true')).status).toBe(401)

  server.clock.advance(TRADE_LIFETIME_MS)
  expect((await feedPage(server, { mine: true }, owner)).trades[0]).toMatchObject({ status: 'closed', waitingOffers: 0 })
})

test('a damaged cursor or filter is refused by name', async () => {
  await addTrades(21)
  const { nextCursor } = await feedPage(server)
  const damaged = [
    '',
    'nonsense',
    '%00',
    nextCursor.slice(0, -1),
    `1${nextCursor}`,
    `${nextCursor}&boosted=true`,
    'z'.repeat(300),
  ]
  for (const cursor of damaged)
    expect(await server.call(`GET /trades?cursor=${cursor}`)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^cursor: /) },
    })
  expect((await server.call("GET /trades?wants=owl'--")).body.message).toMatch(/^wants: /)
})
