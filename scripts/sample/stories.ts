import { randomUUID } from 'node:crypto'
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDayOf } from '@pet-trade/core'
import type { FeedPage } from '@pet-trade/core/api/feed'
import { settleEndedBoosts } from '../../apps/server/src/features/boosts/endBoost'
import { sendMessage } from '../../apps/server/src/features/chat/sending'
import { findViewer } from '../../apps/server/src/features/players'
import type { Market, SampleTrade } from './market'
import { SCAMMER_USERNAME, type Cast, type Player, type Stage } from './stage'

type Story = (stage: Stage, cast: Cast, market: Market) => void

const wishFor = ({ give }: SampleTrade): object => ({ add: give.map(({ itemId }) => itemId) })

/** The two accounts that a visitor signs in to have a trade in each state, and offers made and received. */
const ownTrades: Story = ({ at, call }, { pro, free, others, scammer, newcomer }, market) => {
  for (const player of [pro, free]) {
    market.deal(market.post(player, 4 * DAY_MS), others[3]!, true)
    market.deal(market.post(player, 2 * DAY_MS), others[4]!, false)
    market.deal(market.post(others[5]!, 3 * DAY_MS), player, true)
    market.offer(market.post(others[6]!, 5 * HOUR_MS), player, HOUR_MS)
    const open = market.post(player, 2 * HOUR_MS)
    for (const fan of others.slice(10)) at(open.agoMs, () => call(fan, 'POST /wishes', wishFor(open)))
    for (const visitor of [others[7]!, newcomer, scammer]) market.offer(open, visitor, 40 * MINUTE_MS)
  }
  for (const agoMs of [8 * DAY_MS, 6 * HOUR_MS]) {
    const trade = market.post(others[8]!, agoMs)
    at(agoMs - HOUR_MS, () => call(pro, `PUT /trades/${trade.id}/saved`))
  }
}

const boosts: Story = ({ at, call, context, dice, now }, { pro, free, others, otherPros }, market) => {
  const guests = Array.from({ length: 80 }, () => randomUUID())
  const planViews = (trade: SampleTrade, count: number, fromAgoMs: number, toAgoMs: number): void => {
    for (let view = 0; view < count; view++) {
      const isOpened = dice.between(0, 1) < 0.3
      at(dice.between(toAgoMs, fromAgoMs), async () => {
        const { trades } = await call<FeedPage>(null, 'GET /trades')
        const passed = trades.slice(0, dice.pick([2, 4, 8, 20])).map(({ id }) => ({ tradeId: id, isOpened: false }))
        await call(null, 'POST /boosts/views', {
          deviceId: dice.pick(guests),
          views: [{ tradeId: trade.id, isOpened }, ...passed],
        })
      })
    }
  }
  const planBoost = (owner: Player, agoMs: number): void => {
    const trade = market.post(owner, agoMs + 10 * HOUR_MS)
    for (const fan of [owner === pro ? free : pro, ...others.slice(4, 10)])
      at(trade.agoMs, () => call(fan, 'POST /wishes', wishFor(trade)))
    at(agoMs, () => call(owner, `POST /trades/${trade.id}/boost`))
    at(agoMs - DAY_MS, () => settleEndedBoosts.run(context))
    planViews(trade, 8, trade.agoMs, agoMs)
    planViews(trade, 30, agoMs, Math.max(agoMs - DAY_MS, 0))
    market.offer(trade, others[9]!, 10.5 * HOUR_MS)
  }
  otherPros.forEach((owner, index) => planBoost(owner, (1 + 3 * index) * HOUR_MS))
  planBoost(pro, 3 * DAY_MS)
  // Started just before midnight UTC, so that it runs today and leaves today's boost to try.
  planBoost(pro, (now % DAY_MS) + MINUTE_MS)
}

const conversations: Story = ({ at, call, context }, { pro, free, child }, market) => {
  const planChat = (visitor: Player, owner: Player, trade: SampleTrade, turns: string[]): void =>
    turns.forEach((text, index) =>
      at(HOUR_MS - index * 4 * MINUTE_MS, async () => {
        const { id } = await call(visitor, 'POST /conversations', { userId: owner.id, tradeId: trade.id })
        const sender = await findViewer(context, (index % 2 ? owner : visitor).token)
        await sendMessage(context, sender!, { conversationId: id, clientId: randomUUID(), text })
      })
    )
  planChat(pro, free, market.post(free, 3 * HOUR_MS), [
    'Hi! Is this one still up?',
    'Yes it is. What would you give?',
    'I can do what you asked for, without the last add.',
    'Send it as an offer and I will check it in the calculator.',
  ])
  planChat(free, child, market.post(child, 2 * HOUR_MS, ''), [
    'Is this trade still open?',
    'It is still open',
    'I can give FR Turtle',
    'Can you add a bit more?',
    'Let me check the values',
  ])
}

const reports: Story = ({ at, call }, { others, moderator, scammer, newcomer }, market) => {
  const report = (reporter: Player, gameUsername: string): Promise<{ id: string }> => {
    const form = new FormData()
    form.append('gameUsername', gameUsername)
    form.append('description', 'Sample report: they asked me to go first and then left the game.')
    return call(reporter, 'POST /reports', form)
  }
  at(2 * DAY_MS, async () => {
    const { id } = await report(others[0]!, SCAMMER_USERNAME)
    await call(moderator, `POST /moderation/reports/${id}/decision`, { to: 'confirmed' })
  })
  others.slice(1, 4).forEach((reporter, index) => at((4 + index) * HOUR_MS, () => report(reporter, 'sample_suspect')))

  const flag = ({ id }: SampleTrade, reason: string): Promise<{ caseId: string }> =>
    call(others[4]!, 'POST /flags', { kind: 'trade', targetId: id, reason })
  const suspicious = market.post(scammer, 50 * MINUTE_MS, 'You go first and I will add after')
  at(30 * MINUTE_MS, () => flag(suspicious, 'scam'))
  const spam = market.post(newcomer, 9 * HOUR_MS, 'Sample of a note that a moderator hid')
  at(8 * HOUR_MS, async () => call(moderator, `POST /moderation/cases/${(await flag(spam, 'spam')).caseId}/hide`))
}

const trackedPets: Story = ({ at, call, now }, { pro }) => {
  const pets = [
    { itemId: 'frost-dragon', form: 'FR', nickname: 'Sample Frosty', stage: 'teen', tasks: 40 },
    { itemId: 'unicorn', form: 'N', stage: 'junior', tasks: 9, remindAt: new Date(now + 3 * HOUR_MS).toISOString() },
    ...['full_grown', 'full_grown', 'full_grown', 'post_teen'].map((stage) => ({ itemId: 'turtle', stage })),
  ]
  for (const pet of pets) at(DAY_MS, () => call(pro, 'PUT /pets', { id: randomUUID(), ...pet }))
  const edit = {
    type: 'goal',
    goal: { itemId: 'turtle', variant: 'neon' },
    fields: { finishOn: utcDayOf(new Date(now + 7 * DAY_MS)) },
  }
  at(DAY_MS, () => call(pro, 'POST /pets/edits', { edits: [{ id: randomUUID(), edit }] }))
}

export const STORIES: Story[] = [ownTrades, boosts, conversations, reports, trackedPets]
