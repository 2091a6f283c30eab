import { DAY_MS, HOUR_MS, lineOf, MINUTE_MS } from '@pet-trade/core'
import { act, screen, waitFor } from '@testing-library/react-native'
import { currentDraft } from '@/features/calculator/draft'
import { useConnection } from '@/lib/connection'
import { clockText, whenText } from '@/lib/dates'
import { navigationRef } from '@/lib/navigation'
import { anAllowance, aPage, aTrade, inMs, press, pro, sentTo } from '@/testing/boostSamples'
import { refusal } from '@/testing/fakeApi'
import { phone } from '@/testing/fakeNotifications'
import { aPlayer, renderApp } from '@/testing/renderApp'

const BOOST = 'POST /trades/t1/boost'
const started = () => ({ id: 'b1', tradeId: 't1', startedAt: inMs(0), endsAt: inMs(DAY_MS) })
const boostNow = () => screen.getByRole('button', { name: 'Boost now' })

const openSheet = async ({ me = pro, trade = {}, api = {} } = {}) => {
  const requests = await renderApp({
    me,
    open: ['MyTrades'],
    api: {
      'GET /trades': aPage([aTrade('t1', me, trade)]),
      'GET /boosts/allowance': anAllowance(),
      'GET /boosts/busy-hours': { busiest: null },
      'GET /trades/t1/wishers': { count: 12 },
      [BOOST]: started,
      ...api,
    },
  })
  await press('Boost')
  await screen.findByTestId('boost-preview')
  return requests
}

test('previews the card as visitors see it, boosts, and then sets a notification for the next', async () => {
  let allowance = anAllowance()
  const boost = () => (allowance = anAllowance({ left: 0, recent: [started()] })).recent[0]
  await openSheet({ api: { 'GET /boosts/allowance': () => allowance, [BOOST]: boost } })
  expect(screen.getByTestId('boost-preview')).toHaveTextContent(/Win.*Boosted/)
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen()
  expect(await screen.findByText('12 players wish for what you give')).toBeOnTheScreen()
  expect(screen.queryByText('Busiest hours')).toBeNull()
  expect(phone.prompts).toBe(0)

  await press('Boost now')
  expect(await screen.findByText('Boosted! Your trade is at the top.')).toBeOnTheScreen()
  expect(screen.queryByTestId('boost-preview')).toBeNull()
  await waitFor(() => expect([...phone.scheduled.keys()].sort()).toEqual(['boost-ready']))
})

test('a Lose for visitors leads to the calculator with the trade in it', async () => {
  const sides = { give: [lineOf('crow', 'FR')], get: [lineOf('owl', 'FR')] }
  await openSheet({ trade: sides })
  await press('Make it fair in the calculator')
  expect([navigationRef.getCurrentRoute().name, currentDraft()]).toEqual(['Calculator', sides])
})

test('warns, and asks, when the trade closes first', async () => {
  const requests = await openSheet({ trade: { closesAt: inMs(3 * HOUR_MS + 20.9 * MINUTE_MS) } })
  expect(screen.getByText(/closes itself in 3 h 20 min/)).toBeOnTheScreen()
  await press('Boost now')
  await press('Cancel')
  expect(sentTo(requests, BOOST)).toHaveLength(0)
  await press('Boost now')
  await press('Boost anyway')
  await waitFor(() => expect(sentTo(requests, BOOST)).toHaveLength(1))
})

test('a free player sees the same preview, with the busiest hours, and then the paywall', async () => {
  const busiest = { from: inMs(2 * HOUR_MS), to: inMs(5 * HOUR_MS) }
  await openSheet({ me: aPlayer(), api: { 'GET /boosts/busy-hours': { busiest } } })
  expect(await screen.findByText(`${clockText(busiest.from)} to ${clockText(busiest.to)}`)).toBeOnTheScreen()
  await press('Get Pro to boost')
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall')
})

test("the server's refusal of a second boost names the local time of the next", async () => {
  let allowance = anAllowance()
  const refuse = () => ((allowance = anAllowance({ left: 0 })), refusal(429, 'boost_used', 'Ready at 00:00 UTC.'))
  await openSheet({ api: { 'GET /boosts/allowance': () => allowance, [BOOST]: refuse } })
  await press('Boost now')
  const time = whenText(allowance.resetsAt, Date.now())
  expect(await screen.findByText(`You have used today's boost. The next is ready ${time}.`)).toBeOnTheScreen()
})

test.each([
  [{ left: 0 }, /You have used today's boost/],
  [{ isBarred: true }, /confirmed scammer/],
])('says beforehand what stands in the way: %j', async (fields, reason) => {
  await openSheet({ api: { 'GET /boosts/allowance': anAllowance(fields) } })
  expect(await screen.findByText(reason)).toBeOnTheScreen()
  expect(boostNow()).toBeDisabled()
})

test('offline it is disabled with a notice', async () => {
  await openSheet()
  await screen.findByText('1 of 1')
  act(() => useConnection.setState({ isDeviceOffline: true }))
  expect(screen.getByText('You are offline. You can boost once you are back.')).toBeOnTheScreen()
  expect(boostNow()).toBeDisabled()
})

test('a retry carries the same key', async () => {
  const requests = await openSheet({ api: { [BOOST]: refusal(500, 'server_error', 'Something went wrong.') } })
  await press('Boost now')
  await screen.findByText('Something went wrong.')
  await press('Boost now')
  const [first, second] = sentTo(requests, BOOST).map(({ headers }) => headers['Idempotency-Key'])
  expect([first.length, second]).toEqual([36, first])
})

test('when the reply is lost, the sheet finds that the boost has started', async () => {
  let allowance = anAllowance()
  const loseReply = () => {
    allowance = anAllowance({ left: 0, recent: [started()] })
    throw new Error('lost')
  }
  await openSheet({ api: { 'GET /boosts/allowance': () => allowance, [BOOST]: loseReply } })
  await press('Boost now')
  expect(await screen.findByText(/This trade is boosted until/)).toBeOnTheScreen()
})
