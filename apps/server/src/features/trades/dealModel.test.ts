import { DAY_MS, lineOf, MEASURES, SECOND_MS, totalOf, TRADE_LIFETIME_MS } from '@pet-trade/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { settleEndedBoosts } from '#server/features/boosts/endBoost'
import { connectChat, openChat } from '#server/testing/chatClient'
import { DEAL_STEPS, dealOf, newDeal, runningBoostOf, shownStatusOf } from '#server/testing/dealModel'
import { serverForTests } from '#server/testing/serverForTests'
import { closeOldTrades } from './endings'

const server = serverForTests()
const GIVE = [lineOf('frost-dragon', 'FR')]
const OFFERED = [[lineOf('giraffe', 'FR')], [lineOf('owl', 'FR')], [lineOf('dog', 'NP', 2), lineOf('cat')]]
const ON_OFFERS = ['accept', 'decline', 'withdraw', 'call-off']
const ON_THE_TRADE = [...ON_OFFERS, 'offer', 'complete', 'close', 'boost']

/** A trade that the visitor wishes for, has saved, pinned in their chat with the owner and sent there as a card, with a case ready on it. */
const setScene = async (get) => {
  const [owner, visitor] = [await server.addPlayer({ pro: true }), await server.addPlayer({ pro: true })]
  const moderator = await server.addPlayer({ moderator: true })
  const { id } = (await server.call('POST /trades', { as: owner, body: { give: GIVE, get } })).body
  await server.call(`PUT /trades/${id}/saved`, { as: visitor })
  await server.call('POST /wishes', { as: visitor, body: { add: [GIVE[0].itemId] } })
  const chatId = (await openChat(server, visitor, owner, id)).id
  await (await connectChat(server, visitor)).send(chatId, { tradeId: id })
  const flag = { kind: 'trade', targetId: id, reason: 'spam' }
  const { caseId } = (await server.call('POST /flags', { as: moderator, body: flag })).body
  const players = { owner, visitor, moderator }
  return { id, get, chatId, caseId, players, call: (by, route, body) => server.call(route, { as: players[by], body }) }
}

const perform = ({ id, caseId, players, call }, deal, { name, by, offer, items, isOpened }) => {
  server.clock.advance(SECOND_MS)
  if (ON_OFFERS.includes(name)) return call(by, `POST /offers/${offer.id}/${name}`)
  return {
    offer: () => call(by, `POST /trades/${id}/offers`, { items }),
    complete: () => call(by, `POST /trades/${id}/complete`),
    close: () => call(by, `POST /trades/${id}/close`),
    boost: () => call(by, `POST /trades/${id}/boost`),
    view: () => call(by, 'POST /boosts/views', { views: [{ tradeId: id, isOpened }] }),
    day: () => (server.clock.advance(DAY_MS), { status: 200 }),
    hide: () => call('moderator', `POST /moderation/cases/${caseId}/${deal.isHidden ? 'unhide' : 'hide'}`),
    expire: () => (server.clock.advance(deal.isLate ? 0 : TRADE_LIFETIME_MS), { status: 200 }),
    block: () => call(by, `PUT /blocks/${players[by === 'owner' ? 'visitor' : 'owner'].id}`),
    suspend: () => call('moderator', `POST /moderation/players/${players[by].id}/suspend`, { reason: 'Spam' }),
    delete: () => call(by, 'DELETE /me'),
  }[name]()
}

const expectRoutesAgree = async ({ id, get, chatId, call }, deal) => {
  const { out, isHidden, offers } = deal
  const status = shownStatusOf(deal)
  const isPublic = !isHidden && out.owner !== 'deleted'
  const isKeptFor = (by) => deal.keptFor === by && !isHidden
  const listed = ({ trades }) => trades.find((trade) => trade.id === id)
  const page = (body) => (body.id ? body : undefined)
  const hasOffered = offers.some(({ from }) => from === 'visitor')

  for (const [by, path, find, isShown] of [
    ['guest', `/trades/${id}`, page, isPublic],
    ['owner', `/trades/${id}`, page, true],
    ['visitor', `/trades/${id}`, page, isPublic || isKeptFor('visitor')],
    ['guest', '/trades', listed, isPublic && status === 'open'],
    ['owner', '/trades?mine=true', listed, true],
    ['visitor', '/me/saved-trades', listed, isPublic],
    ['visitor', '/me/offers', (body) => body.offers[0]?.trade, hasOffered && (isPublic || isKeptFor('visitor'))],
    ['owner', `/conversations/${chatId}`, (body) => body.trade, isPublic],
    ['visitor', `/conversations/${chatId}/messages`, (body) => body.messages[0].trade, isPublic],
  ]) {
    if (out[by] === 'deleted') continue
    const shown = find((await call(by, `GET ${path}`)).body)
    expect(Boolean(shown), `${by} ${path}`).toBe(isShown)
    if (shown) expect(shown, `${by} ${path}`).toMatchObject({ give: GIVE, get, status, agreed: dealOf(deal)?.items ?? null })
    if (shown) expect(shown.boostedUntil !== null, `${by} ${path}`).toBe(Boolean(runningBoostOf(deal)))
    for (const { id, items, status, wasAccepted, from } of shown?.offers ? offers : [])
      if (out[from] !== 'deleted')
        expect(shown.offers).toContainEqual(
          expect.objectContaining({ id, items, status, isCalledOff: wasAccepted && status !== 'accepted' })
        )
  }
}

const expectInboxes = async ({ id, players, call }, deal, caused) => {
  const { out, boosts } = deal
  const notices = [...caused, ...boosts.filter((boost) => boost !== runningBoostOf(deal)).map(() => ['owner', 'boost_ended'])]
  for (const by of Object.keys(players).filter((player) => out[player] !== 'deleted')) {
    const rows = (await call(by, 'GET /notifications')).body.notifications.filter(({ tradeId }) => tradeId === id)
    const kinds = rows.flatMap(({ kind, count }) => Array(count).fill(kind))
    expect(kinds.sort(), by).toEqual(notices.flatMap(([to, kind]) => (to === by ? [kind] : [])).sort())
  }
}

/** Each count holds the people of the next, so reached ≥ opens ≥ people who offered. A deleted account takes its offers with it. */
const expectResults = async ({ id, call }, { out, boosts }) => {
  if (out.owner === 'deleted') return
  const results = (await call('owner', `GET /boosts?tradeId=${id}`)).body.boosts
  const expected = boosts.toReversed().map(({ saw, opened, offered }) => {
    const offers = offered.filter((by) => out[by] !== 'deleted')
    return [new Set([...saw, ...opened, ...offers]).size, new Set([...opened, ...offers]).size, offers.length]
  })
  expect(results.map(({ during }) => MEASURES.map((measure) => totalOf(during, measure)))).toEqual(expected)
}

/** Whoever is named first usually takes the step, so that most stories get somewhere. */
const stepOf = (name, weight, usual, ...others) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constant(name),
    by: fc.constantFrom(...usual, ...usual, ...usual, ...usual, ...others),
    pick: fc.constantFrom(0, 0, 0, 1, 2),
  }),
})
const EITHER = ['owner', 'visitor']
const anyStep = fc.oneof(
  stepOf('offer', 14, ['visitor'], 'owner', 'moderator', 'moderator'),
  stepOf('accept', 12, ['owner'], 'visitor'),
  stepOf('decline', 3, ['owner'], 'visitor'),
  stepOf('withdraw', 4, ['visitor'], 'owner'),
  stepOf('call-off', 6, EITHER, 'moderator'),
  stepOf('complete', 5, ['owner'], 'visitor'),
  stepOf('close', 1, ['owner'], 'moderator'),
  stepOf('hide', 4, ['moderator']),
  stepOf('expire', 1, ['moderator']),
  ...['block', 'suspend', 'delete'].map((name) => stepOf(name, 1, EITHER))
)
const aBoostStep = fc.oneof(
  stepOf('boost', 4, ['owner'], 'visitor'),
  stepOf('view', 4, ['visitor', 'moderator'], 'owner'),
  stepOf('day', 1, ['moderator'])
)

test('whatever two players and a moderator do, every route agrees on the trade, and each event gives one notice', async () => {
  const [kindsSeen, boostRanAfter] = [new Set(), new Set()]
  const story = fc.asyncProperty(
    fc.constantFrom([], OFFERED[1]),
    fc.array(anyStep, { minLength: 12, maxLength: 20 }),
    fc.array(fc.noBias(aBoostStep), { minLength: 6, maxLength: 6 }),
    async (get, steps, boostSteps) => {
      const [scene, deal, notices] = [await setScene(get), newDeal(), []]
      const between = [{ name: get.length > 0 ? 'boost' : 'view', by: 'owner', pick: 0 }, ...boostSteps]
      const all = [{ name: 'offer', by: 'visitor', pick: 0 }, ...steps].flatMap((step, n) => [
        ...between.splice(0, (n + 1) % 2),
        step,
      ])
      for (const { name, by, pick } of all) {
        const wasRunning = runningBoostOf(deal)
        const step = { name, by, isOpened: pick > 0, items: OFFERED[pick], offer: deal.offers.at(-1 - pick) ?? deal.offers[0] }
        const isOnTheTrade = ON_THE_TRADE.includes(name)
        const needsBoth = name === 'block' && Object.keys(deal.out).length > 0
        const cannotHappen = deal.out[by] === 'deleted' || (deal.out.owner === 'deleted' && name === 'hide') || needsBoth
        if (cannotHappen || (ON_OFFERS.includes(name) && !step.offer)) continue

        const reply = await perform(scene, deal, step)
        if (deal.isLate || name === 'expire') await closeOldTrades.run(server.context)
        if (name === 'day' || name === 'expire') await settleEndedBoosts.run(server.context)
        if (name === 'delete' && by === 'owner' && shownStatusOf(deal) === 'completed') deal.keptFor = dealOf(deal).from
        const isGone = [deal.out.owner, ON_OFFERS.includes(name) && deal.out[step.offer.from]].includes('deleted')
        const isShutOut = isOnTheTrade && (deal.out[by] || isGone || (deal.isHidden && by === 'visitor'))
        const caused = isShutOut ? null : DEAL_STEPS[name](deal, by, step)
        expect(reply.status, `${by} ${name}: ${reply.body?.message}`).toBeOneOf(caused ? [200] : [403, 404, 409])
        if (!caused) continue

        if (name === 'offer') deal.offers.at(-1).id = reply.body.id
        notices.push(...caused)
        if (!wasRunning && runningBoostOf(deal)) boostRanAfter.add(name)
        await expectResults(scene, deal)
        if (name === 'view') continue
        await expectRoutesAgree(scene, deal)
        await expectInboxes(scene, deal, notices)
      }
      await expectRoutesAgree(scene, deal)
      await expectInboxes(scene, deal, notices)
      for (const [, kind] of notices) kindsSeen.add(kind)
    }
  )
  await fc.assert(story, { numRuns: Number(process.env.MODEL_RUNS ?? 16), endOnFailure: true })
  expect(kindsSeen.size).toBe(9)
  expect([...boostRanAfter]).toEqual(expect.arrayContaining(['boost', expect.stringMatching(/call-off|block/), 'hide']))
}, 600_000)
