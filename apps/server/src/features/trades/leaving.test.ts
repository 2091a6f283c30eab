import { lineOf } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const { offer, answer, statusesOf } = tradingOn(server)
const inboxOf = async (as) => (await server.call('GET /notifications', { as })).body.notifications

test('a player who leaves ends all their trades and offers at once, and each other player hears once of each', async () => {
  const [leaver, other, third] = [await server.addPlayer(), await server.addPlayer(), await server.addPlayer()]
  const tradeWith = async (owner, itemId, makers, acceptedAt) => {
    const trade = await server.addTrade(owner, { give: [lineOf(itemId)] })
    const ids = []
    for (const maker of makers) ids.push((await offer(maker, trade, { items: [lineOf('cat', 'NP', ids.length + 1)] })).body.id)
    if (acceptedAt !== undefined) await answer(owner, ids[acceptedAt], 'accept')
    return [trade, ...ids]
  }
  const all = [
    await tradeWith(leaver, 'owl', [other, other, third]),
    await tradeWith(leaver, 'crow', [other]),
    await tradeWith(leaver, 'dog', [other], 0),
    await tradeWith(other, 'cow', [leaver], 0),
    await tradeWith(other, 'turtle', [leaver, third]),
    await tradeWith(other, 'giraffe', [leaver, third], 1),
  ]
  const earlier = (await inboxOf(other)).length

  const as = await server.addPlayer({ moderator: true })
  await server.call(`POST /moderation/players/${leaver.id}/suspend`, { as, body: { reason: 'Sample reason' } })
  expect(await Promise.all(all.map((trade) => statusesOf(...trade)))).toEqual([
    ['closed', 'declined', 'declined', 'declined'],
    ['closed', 'declined'],
    ['closed', 'declined'],
    ['open', 'withdrawn'],
    ['open', 'withdrawn', 'pending'],
    ['pending', 'declined', 'accepted'],
  ])
  const told = (await inboxOf(other)).slice(0, -earlier).map(({ kind, tradeId, facts }) => [facts.itemId, kind, tradeId])
  expect(told.sort()).toEqual([
    ['cow', 'deal_called_off', all[3][0].id],
    ['crow', 'offer_declined', all[1][0].id],
    ['dog', 'deal_called_off', all[2][0].id],
    ['owl', 'offer_declined', all[0][0].id],
  ])
})
