import { BOOST_MS, HOUR_MS, lineOf, MAX_PINNED, TRADE_LIFETIME_MS, utcDayOf } from '@pet-trade/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { trades } from '#server/db/schema/trades'
import { feedPage, idsOf, walkFeed } from '#server/testing/feedWalk'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()

const ITEMS = ['owl', 'crow']
const OWNERS = 9
const STOCK = 44

// The model is a list of trades, oldest first, and the days on which each owner has boosted.
const now = () => server.clock.now().getTime()
const isOpen = (trade) => trade.status === 'open' && trade.closesAt > now()
const isBoosted = (trade) => isOpen(trade) && trade.boostedUntil > now()
const listed = (model, wants) => model.trades.filter((trade) => isOpen(trade) && (!wants || trade.wants === wants)).toReversed()
const byNewestBoost = (list) => list.filter(isBoosted).toSorted((a, b) => b.boostedUntil - a.boostedUntil)
const pick = (model, n) => model.trades[n % model.trades.length]
const queryOf = (wants) => (wants ? { wants } : {})

const labelled = (list) => list.map((trade) => [trade.id, isBoosted(trade) ? new Date(trade.boostedUntil).toISOString() : null])
const labelsOf = (page) => page.map(({ id, boostedUntil }) => [id, boostedUntil])
const sidesOf = (wants) => ({ give: [lineOf('frost-dragon', 'FR')], get: [lineOf(wants, 'FR')] })
const remember = (model, id, owner, wants, closesAt) =>
  model.trades.push({ id, owner, wants, closesAt, status: 'open', boostedUntil: 0 })

const post = async (model, n) => {
  const [owner, wants] = [model.owners[n % OWNERS], ITEMS[n % 2]]
  const { body } = await server.call('POST /trades', { as: owner, body: sidesOf(wants) })
  remember(model, body.id, owner, wants, now() + TRADE_LIFETIME_MS)
}

const boost = async (model, n) => {
  const trade = pick(model, n)
  const day = `${trade.owner.id} ${utcDayOf(server.clock.now())}`
  const refusal = !isOpen(trade)
    ? 'not_open'
    : isBoosted(trade)
      ? 'already_boosted'
      : model.days.has(day)
        ? 'boost_used'
        : undefined
  expect((await server.call(`POST /trades/${trade.id}/boost`, { as: trade.owner })).body.code).toBe(refusal)
  if (refusal) return
  model.days.add(day)
  trade.boostedUntil = now() + BOOST_MS
}

/** Takes an open trade, a boosted one half the time, out of the feed. */
const ending = (act) => async (model, n) => {
  const choices = model.trades.filter(n % 2 ? isBoosted : isOpen)
  const trade = choices[n % choices.length]
  if (!trade) return
  expect((await act(trade, model)).status).toBe(200)
  trade.status = 'ended'
}

const accept = ending(async ({ id, owner, wants }, { moderator }) => {
  const offer = await server.call(`POST /trades/${id}/offers`, { as: moderator, body: { items: sidesOf(wants).get } })
  return server.call(`POST /offers/${offer.body.id}/accept`, { as: owner })
})
const close = ending(({ id, owner }) => server.call(`POST /trades/${id}/close`, { as: owner }))
const hide = ending(async ({ id }, { moderator: as }) => {
  const flag = await server.call('POST /flags', { as, body: { kind: 'trade', targetId: id, reason: 'spam' } })
  return server.call(`POST /moderation/cases/${flag.body.caseId}/hide`, { as })
})
const wait = (_model, n) => server.clock.advance([1, HOUR_MS, 5 * HOUR_MS, 12 * HOUR_MS, 24 * HOUR_MS][n % 5])

/** A reader opens the feed: pins first, then the rest by age. */
const openFeed = async (model, n) => {
  const wants = [undefined, undefined, ...ITEMS][n % 4]
  const page = await feedPage(server, queryOf(wants))
  const all = listed(model, wants)
  const boosted = byNewestBoost(all)
  const pinnedIds = idsOf(page.trades.slice(0, page.pinnedCount))
  const pinned = boosted.length > MAX_PINNED ? pinnedIds.map((id) => boosted.find((trade) => trade.id === id)) : boosted
  const rest = all.filter((trade) => !pinned.includes(trade))

  expect([pinned.length, pinned[0], page.hasMoreBoosted]).toEqual([
    Math.min(boosted.length, MAX_PINNED),
    boosted[0],
    boosted.length > MAX_PINNED,
  ])
  expect(labelsOf(page.trades)).toEqual(labelled([...pinned, ...rest].slice(0, 20)))
  expect(page.nextCursor !== null).toBe(all.length > 20)
  expect(idsOf(await walkFeed(server, { ...queryOf(wants), boosted: true }))).toEqual(idsOf(boosted))
  if (page.nextCursor) model.readers.push({ wants, cursor: page.nextCursor, unread: rest.slice(20 - pinned.length) })
  model.seen.rotation ||= page.hasMoreBoosted
}

/** A reader goes on, whatever has happened since: exactly the unread trades that are still open, in their order. */
const readOn = async (model) => {
  const reader = model.readers.shift()
  if (!reader) return
  const page = await feedPage(server, { ...queryOf(reader.wants), cursor: reader.cursor })
  const unread = reader.unread.filter(isOpen)
  expect(labelsOf(page.trades)).toEqual(labelled(unread.slice(0, 20)))
  expect(page.nextCursor !== null).toBe(unread.length > 20)
  if (page.nextCursor) model.readers.push({ ...reader, cursor: page.nextCursor, unread: unread.slice(20) })
  model.seen.laterPage = true
}

const STEPS = { post, boost, accept, close, hide, wait, openFeed, readOn }
const WEIGHTS = { post: 2, boost: 10, accept: 1, close: 1, hide: 1, wait: 2, openFeed: 4, readOn: 3 }
const step = fc.tuple(
  fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) }))),
  fc.noBias(fc.nat(999))
)

const freshModel = async (seen) => {
  await server.db.delete(trades)
  const owners = await Promise.all(Array.from({ length: OWNERS }, () => server.addPlayer({ pro: true })))
  const model = { owners, moderator: await server.addPlayer({ moderator: true }), trades: [], days: new Set(), readers: [], seen }
  for (let n = 0; n < STOCK; n++) {
    const [owner, wants, closesAt] = [owners[n % OWNERS], ITEMS[n % 2], now() + (1 + 4 * n) * HOUR_MS]
    remember(
      model,
      (await server.addTrade(owner, { ...sidesOf(wants), closesAt: new Date(closesAt) })).id,
      owner,
      wants,
      closesAt
    )
  }
  return model
}

test('the feed keeps its order and paging through any run of posts, boosts, endings and time', { timeout: 180_000 }, async () => {
  const seen = {}
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
      const model = await freshModel(seen)
      for (const [name, n] of [...steps, ['openFeed', 0]]) await STEPS[name](model, n)
      while (model.readers.length > 0) await readOn(model)
    }),
    { numRuns: 15 }
  )
  expect(seen).toEqual({ rotation: true, laterPage: true })
})
