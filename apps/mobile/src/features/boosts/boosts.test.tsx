import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { refresh } from '@/lib/api/queries'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { endSession, startSession } from '@/lib/session'
import { anAllowance, aPage, aTrade, inMs, press, pro, sentTo, stranger } from '@/testing/boostSamples'
import { refusal } from '@/testing/fakeApi'
import { phone } from '@/testing/fakeNotifications'
import { renderApp } from '@/testing/renderApp'
import { noteView } from './tradeViews'

const running = { id: 'b1', tradeId: 't1', startedAt: inMs(-2 * HOUR_MS), endsAt: inMs(22 * HOUR_MS) }

describe('My boosts', () => {
  const results = {
    trade: aTrade('t1', pro),
    isFirst: true,
    before: { ms: 45 * MINUTE_MS, reached: [2], opens: [0], offers: [0] },
    during: { ms: 2 * HOUR_MS, reached: [7, 4], opens: [1, 2], offers: [0, 1] },
  }
  const open = (boosts, allowance) =>
    renderApp({
      me: pro,
      open: ['MyBoosts'],
      api: {
        'GET /boosts': { boosts, nextCursor: null },
        'GET /boosts/allowance': anAllowance(allowance),
        'GET /trades': aPage([]),
      },
    })

  test('shows the countdown, the counts beside the time before, the chart and the next boost', async () => {
    const past = { ...results, id: 'b0', tradeId: 't0', startedAt: inMs(-2 * DAY_MS), endsAt: inMs(-1.9 * DAY_MS) }
    await open([{ ...results, ...running }, past], { left: 0 })
    await waitFor(() => expect(screen.getAllByTestId('boost-results').length).toBe(2))
    const [now, earlier] = screen.getAllByTestId('boost-results')
    expect(now).toHaveTextContent(/Boost running21:5\d:\d\d left.*Before45 minBoosted2 h/)
    expect(earlier).toHaveTextContent(/Boost ended early/)
    expect(screen.getAllByLabelText('People reached: 2 before, 11 boosted')).toHaveLength(2)
    expect(await screen.findByText(/^Next boost in 4 h 59 min/)).toBeOnTheScreen()

    await press('Offers', 'radio')
    expect(screen.getByLabelText('Offers in each boosted hour: 0, 1')).toBeOnTheScreen()
  })

  test('with a boost to spend, it leads to the trades', async () => {
    await open([])
    expect(await screen.findByText('No boosts yet')).toBeOnTheScreen()
    await press('Choose a trade')
    expect(await screen.findByText('You have not posted a trade')).toBeOnTheScreen()
  })
})

describe('notifications', () => {
  const expectScheduled = (...ids) => waitFor(() => expect([...phone.scheduled.keys()].sort()).toEqual(ids))
  const launch = (allowance, me = pro) => {
    phone.permission = 'granted'
    return renderApp({ me, api: { 'GET /boosts/allowance': allowance } })
  }

  test('are set for the end and for midnight, and the first is cancelled when the boost ends early', async () => {
    let recent = [running]
    await launch(() => anAllowance({ left: 0, recent }))
    await expectScheduled('boost-ended-b1', 'boost-ready')
    expect(Math.abs(phone.scheduled.get('boost-ended-b1').trigger.date - Date.parse(running.endsAt))).toBeLessThan(5000)

    recent = [{ ...running, endsAt: inMs(-1000) }]
    await act(() => refresh('trades'))
    await expectScheduled('boost-ready')
  })

  test('follow Settings, and come back after signing in again', async () => {
    await launch(anAllowance({ recent: [running] }))
    await expectScheduled('boost-ended-b1')
    for (const [turnOff, turnOn] of [
      [() => useNotificationSettings.setState({ boosts: false }), () => useNotificationSettings.setState({ boosts: true })],
      [endSession, () => startSession('another-token', pro)],
    ]) {
      await act(async () => turnOff())
      await expectScheduled()
      await act(async () => turnOn())
      await expectScheduled('boost-ended-b1')
    }
  })

  test('promise no next boost to a player whose Pro ends first', async () => {
    await launch(anAllowance({ left: 0, recent: [running] }), { ...pro, proExpiresAt: inMs(HOUR_MS) })
    await expectScheduled('boost-ended-b1')
  })
})

describe('views', () => {
  const VIEWS = 'POST /boosts/views'
  const leaveApp = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('background'))
    )
  beforeEach(() => AppState.addEventListener.mockClear())

  test("go in one batch, each trade once, without one's own", async () => {
    const requests = await renderApp({ me: pro, api: { [VIEWS]: { ok: true } } })
    for (const id of ['a', 'b', 'a']) noteView(aTrade(id, stranger), false)
    noteView(aTrade('b', stranger), true)
    noteView(aTrade('own', pro), true)
    await leaveApp()
    noteView(aTrade('a', stranger), false)
    await leaveApp()

    const views = [
      { tradeId: 'a', isOpened: false },
      { tradeId: 'b', isOpened: true },
    ]
    expect(sentTo(requests, VIEWS).map(({ body }) => body)).toEqual([{ views }])
  })

  test("a guest's failed batch is sent again under the same device id", async () => {
    const requests = await renderApp({ api: { [VIEWS]: refusal(503, 'server_error', 'Try again.') } })
    noteView(aTrade('a', stranger), false)
    await leaveApp()
    await leaveApp()
    const [first, second] = sentTo(requests, VIEWS).map(({ body }) => body)
    expect([first.deviceId.length, second]).toEqual([36, first])
  })
})
