import { randomUUID } from 'node:crypto'
import { FORMS, lineOf, MAX_OFFERS_PER_VISITOR, MAX_SHOWN_OFFERS } from '@pet-trade/core'
import { describe, expect, test } from 'vitest'
import { blocks } from '#server/db/schema/chat'
import { offers } from '#server/db/schema/trades'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const { offer, answer, read, statusesOf, offered, accepted } = tradingOn(server)
const DOG = { items: [lineOf('dog')] }
const codeOf = async (reply) => (await reply).body.code
const block = (blocker, blocked) =>
  server.db.insert(blocks).values({ blockerId: blocker.id, personId: blocked.personId, createdAt: server.clock.now() })

describe('making an offer', () => {
  test('shows it with its maker', async () => {
    const { visitor, trade, offerId } = await offered()
    expect((await read(trade)).offers).toMatchObject([
      { id: offerId, status: 'pending', items: [lineOf('crow', 'FR')], from: { id: visitor.id } },
    ])
  })

  test("is refused on one's own trade, a missing one and one that is not open", async () => {
    const { owner, visitor, trade } = await offered()
    expect(await codeOf(offer(owner, trade))).toBe('own_trade')
    expect(await codeOf(offer(visitor, { id: randomUUID() }))).toBe('not_found')
    for (const status of ['pending', 'completed', 'closed'])
      expect(await codeOf(offer(visitor, await server.addTrade(owner, { status })))).toBe(`trade_${status}`)
    expect(await codeOf(offer(visitor, await server.addTrade(owner, { status: 'hidden' })))).toBe('not_found')
  })

  test('names a bad item', async () => {
    const { visitor, trade } = await offered()
    expect((await offer(visitor, trade, { items: [] })).body.message).toMatch(/^items: /)
    expect((await offer(visitor, trade, { items: [lineOf('nothing')] })).body.message).toMatch(/^items\.0\.itemId: /)
  })

  test('stops when either player blocks the other, as does accepting', async () => {
    const one = await offered()
    await block(one.owner, one.visitor)
    expect(await codeOf(offer(one.visitor, one.trade))).toBe('blocked')

    const other = await offered()
    await block(other.visitor, other.owner)
    expect(await codeOf(answer(other.owner, other.offerId, 'accept'))).toBe('blocked')
    expect(await statusesOf(other.trade, other.offerId)).toEqual(['open', 'pending'])
  })

  test('holds its cap when offers race', async () => {
    const { visitor, trade } = await offered()
    await Promise.all(FORMS.map((form) => offer(visitor, trade, { items: [lineOf('owl', form)] })))
    expect((await read(trade)).offerCount).toBe(MAX_OFFERS_PER_VISITOR)
    expect(await codeOf(offer(visitor, trade, DOG))).toBe('offer_limit')
  })

  test('cannot wait twice, however its items are ordered or split, but can be made again once answered', async () => {
    const { visitor, trade, offerId } = await offered({ items: [lineOf('dog', 'NP', 2), lineOf('cat')] })
    const items = [lineOf('cat'), lineOf('dog'), lineOf('dog')]
    expect(await codeOf(offer(visitor, trade, { items }))).toBe('offer_waiting')
    await answer(visitor, offerId, 'withdraw')
    const replies = await Promise.all([offer(visitor, trade, { items }), offer(visitor, trade, { items })])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
  })

  test('counts a retry once, even after the offer was accepted', async () => {
    const { owner, visitor, trade } = await offered(DOG)
    const replies = await Promise.all(Array.from({ length: 5 }, () => offer(visitor, trade, { key: 'key' })))
    await answer(owner, replies[0].body.id, 'accept')
    replies.push(await offer(visitor, trade, { key: 'key' }))

    expect(replies.map(({ body }) => body)).toEqual(Array(6).fill({ id: expect.any(String) }))
    expect((await read(trade)).offerCount).toBe(2)
    expect(await codeOf(offer(visitor, await server.addTrade(owner), { key: 'key' }))).toBe('key_reused')
  })

  test('keeps it in view of its maker on a crowded trade', async () => {
    const { visitor, trade } = await offered()
    const row = { tradeId: trade.id, fromUserId: visitor.id, items: [lineOf('owl')], createdAt: server.clock.now() }
    await server.db.insert(offers).values(Array(MAX_SHOWN_OFFERS).fill(row))
    const latecomer = await server.addPlayer()
    const { body } = await offer(latecomer, trade)

    const seen = await read(trade, latecomer)
    expect([seen.offers.length, seen.offerCount, seen.offers[0].id]).toEqual([MAX_SHOWN_OFFERS, MAX_SHOWN_OFFERS + 2, body.id])
  })
})

describe('answering an offer', () => {
  test('accepting declines the rest, and can be repeated', async () => {
    const { owner, visitor, trade, offerId } = await offered()
    const rival = await server.addPlayer()
    const others = [(await offer(visitor, trade, DOG)).body.id, (await offer(rival, trade)).body.id]

    expect((await answer(owner, offerId, 'accept')).status).toBe(200)
    expect((await answer(owner, offerId, 'accept')).status).toBe(200)
    expect(await statusesOf(trade, offerId, ...others)).toEqual(['pending', 'accepted', 'declined', 'declined'])
  })

  test('of two offers accepted at once, one wins', async () => {
    for (let round = 0; round < 5; round++) {
      const { owner, trade, offerId } = await offered()
      const ids = [offerId, (await offer(await server.addPlayer(), trade)).body.id]
      const replies = await Promise.all(ids.map((id) => answer(owner, id, 'accept')))

      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
      const outcomes = replies.map(({ status }) => (status === 200 ? 'accepted' : 'declined'))
      expect(await statusesOf(trade, ...ids)).toEqual(['pending', ...outcomes])
    }
  })

  test('of an accept and a withdrawal that cross, the first stands', async () => {
    const { owner, visitor, trade, offerId } = await offered()
    const replies = await Promise.all([answer(owner, offerId, 'accept'), answer(visitor, offerId, 'withdraw')])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(await statusesOf(trade, offerId)).toEqual(replies[0].status === 200 ? ['pending', 'accepted'] : ['open', 'withdrawn'])
  })

  test('only the owner accepts and declines, and only the maker withdraws', async () => {
    const { owner, visitor, trade, offerId } = await offered()
    expect(await codeOf(answer(visitor, offerId, 'accept'))).toBe('not_yours')
    expect(await codeOf(answer(visitor, offerId, 'decline'))).toBe('not_yours')
    expect(await codeOf(answer(owner, offerId, 'withdraw'))).toBe('not_yours')
    expect(await statusesOf(trade, offerId)).toEqual(['open', 'pending'])
  })

  test.each([
    ['owner', 'decline', 'declined'],
    ['owner', 'call-off', 'declined'],
    ['visitor', 'call-off', 'withdrawn'],
  ])('the %s can %s an accepted offer, which opens the trade again', async (who, verb, status) => {
    const deal = await accepted()
    await answer(deal[who], deal.offerId, verb)
    expect(await statusesOf(deal.trade, deal.offerId)).toEqual(['open', status])
    expect(await codeOf(answer(deal.owner, deal.offerId, 'accept'))).toBe(`offer_${status}`)

    const next = (await offer(deal.visitor, deal.trade)).body.id
    await answer(deal.owner, next, 'accept')
    expect((await answer(deal[who], deal.offerId, verb)).status).toBe(200)
    expect(await statusesOf(deal.trade, next)).toEqual(['pending', 'accepted'])
  })

  test('deleting an account opens at once the trades that had accepted its offers, and no others', async () => {
    const [left, kept, done] = [await accepted(), await accepted(), await offered()]
    const outbid = await offered()
    await offer(left.visitor, outbid.trade)
    await answer(outbid.owner, outbid.offerId, 'accept')
    await answer(done.owner, (await offer(left.visitor, done.trade)).body.id, 'accept')
    await server.call(`POST /trades/${done.trade.id}/complete`, { as: done.owner })

    await server.call('DELETE /me', { as: left.visitor })
    const statuses = await Promise.all([left, kept, outbid, done].map(({ trade }) => statusesOf(trade)))
    expect(statuses.flat()).toEqual(['open', 'pending', 'pending', 'completed'])
  })
})

test("a player's offers come newest first, in pages, without those on hidden trades", async () => {
  const [owner, visitor] = [await server.addPlayer(), await server.addPlayer()]
  const ids = []
  for (let count = 0; count < 23; count++) ids.unshift((await offer(visitor, await server.addTrade(owner))).body.id)
  const hidden = await server.addTrade(owner, { status: 'hidden' })
  await server.db.insert(offers).values({ tradeId: hidden.id, fromUserId: visitor.id, items: [], createdAt: server.clock.now() })

  const first = (await server.call('GET /me/offers', { as: visitor })).body
  const second = (await server.call(`GET /me/offers?cursor=${first.nextCursor}`, { as: visitor })).body
  expect([...first.offers, ...second.offers].map(({ id }) => id)).toEqual(ids)
  expect(second).toMatchObject({ nextCursor: null, offers: { 0: { trade: { status: 'open', owner: { id: owner.id } } } } })
  expect((await server.call('GET /me/offers?cursor=1e30', { as: visitor })).body.message).toMatch(/^cursor: /)
})
