import { DAY_MS, lineOf } from '@pet-trade/core'
import { beforeEach, expect, test } from 'vitest'
import { wishLists } from '#server/db/schema/wishes'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const GIVE = [lineOf('crow', 'NFR'), lineOf('cat'), lineOf('cat', 'R')]

beforeEach(() => server.db.delete(wishLists))

const change = async (as, body) => (await server.call('POST /wishes', { as, body })).body
const wisherOf = async (add, columns) => {
  const player = await server.addPlayer(columns)
  await change(player, { add })
  return player
}
const toldOf = async (as) => (await server.call('GET /notifications', { as })).body.notifications.map(({ facts }) => facts.itemId)
const boostOne = async () => {
  const as = await server.addPlayer({ pro: true })
  await server.call(`POST /trades/${(await server.addTrade(as, { give: GIVE })).id}/boost`, { as })
}

test('a wish list merges what each device sends, the latest first, without unknown items', async () => {
  const player = await wisherOf(['owl', 'cat'])
  await Promise.all([change(player, { add: ['dog', 'no-such-item', 'owl'] }), change(player, { remove: ['cat'], isTold: false })])
  expect(await change(player, {})).toEqual({ itemIds: ['dog', 'owl'], isTold: false })
})

test('a boost counts and tells the recently active people who wish for what it gives and could trade for it', async () => {
  const [away, back] = [await wisherOf(['crow']), await wisherOf(['cat', 'crow'])]
  server.clock.advance(7 * DAY_MS)
  await change(back, {})
  const owner = await wisherOf(['crow'], { pro: true })
  const [fan, quiet, blocked, blocker, suspended] = await Promise.all(Array.from({ length: 5 }, () => wisherOf(['cat'])))
  const wantsTheOtherSide = await wisherOf(['owl'])
  await wisherOf(['cat'], { email: fan.email.replace('@', '+again@') })
  await change(quiet, { isTold: false })
  await server.call(`PUT /blocks/${blocked.id}`, { as: owner })
  await server.call(`PUT /blocks/${owner.id}`, { as: blocker })
  const moderator = await server.addPlayer({ moderator: true })
  await server.call(`POST /moderation/players/${suspended.id}/suspend`, { as: moderator, body: { reason: 'Spam' } })

  const { id } = await server.addTrade(owner, { give: GIVE })
  expect((await server.call(`GET /trades/${id}/wishers`, { as: owner })).body).toEqual({ count: 3 })
  for (let tries = 0; tries < 2; tries++)
    await server.call(`POST /trades/${id}/boost`, { as: owner, headers: { 'idempotency-key': 'key' } })

  const inbox = (await server.call('GET /notifications', { as: fan })).body.notifications
  expect(inbox).toMatchObject([{ kind: 'wish_boosted', tradeId: id, count: 1, facts: { itemId: 'cat' } }])
  expect(await toldOf(back)).toEqual(['crow'])
  for (const player of [away, owner, quiet, blocked, blocker, suspended, wantsTheOtherSide])
    expect(await toldOf(player)).toEqual([])
})

test('a player hears of three boosts a day, however many start at once', async () => {
  const fan = await wisherOf(['cat'])
  await Promise.all(Array.from({ length: 6 }, boostOne))
  expect(await toldOf(fan)).toHaveLength(3)
  server.clock.advance(DAY_MS)
  await boostOne()
  expect(await toldOf(fan)).toHaveLength(4)
})
