import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-trade/core'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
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
    typical: 3,
    before: { ms: 45 * MINUTE_MS, reached: [2], opens: [0], offers: [0] },
    during: { ms: 2 * HOUR_MS, reached: [7, 4], opens: [1, 2], offers: [0, 1] },
  }
  const open = (boosts, allowance, me = pro) =>
    renderApp({
      me,
      open: ['MyBoosts'],
      api: {
        'GET /boosts': { boosts, nextCursor: null },
        'GET /boosts/allowance': anAllowance(allowance),
        'GET /trades': aPage([]),
      },
    })

  test('opens with the comparison, or too little to tell, and leaves out a time before that holds nothing', async () => {
    const times = { startedAt: inMs(-2 * DAY_MS), endsAt: inMs(-1.9 * DAY_MS) }
    const past = { ...results, ...times, id: 'b0', typical: null, before: { ...results.before, reached: [0] } }
    await open([{ ...results, ...running }, past], { left: 0 })
    await waitFor(() => expect(screen.getAllByTestId('boost-results').length).toBe(2))
    const [now, earlier] = screen.getAllByTestId('boost-results')
    expect(now).toHaveTextContent(
      /Boost running21:5\d:\d\d left.*Your boost reached 11 people, .* reached 3 .*Reached11Before: 2.*45 min/
    )
    expect(earlier).toHaveTextContent(/Boost ended early.*too little to tell.*Reached11Opens3Offers1/)
    expect(await screen.findByText(/^The next is ready/)).toBeOnTheScreen()

    fireEvent.press(within(now).getByRole('radio', { name: 'Offers' }))
    expect(screen.getByLabelText('Offers in each boosted hour: 0, 1')).toBeOnTheScreen()
  })

  test('draws no empty chart', async () => {
    await open([{ ...results, ...running, during: { ...results.during, reached: [0, 0] } }])
    await screen.findByText(/too soon to tell/)
    expect(screen.queryByLabelText(/in each boosted hour/)).toBeNull()
  })

  test('promises no boost for after Pro has ended', async () => {
    await open([], { left: 0 }, { ...pro, proExpiresAt: inMs(HOUR_MS) })
    expect(await screen.findByText(/Your Pro ends before the next one/)).toBeOnTheScreen()
    expect(screen.queryByText(/is ready/)).toBeNull()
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
  const launch = (allowance) => {
    phone.permission = 'granted'
    return renderApp({ me: pro, api: { 'GET /boosts/allowance': allowance } })
  }

  test('"next boost ready" is set for midnight, and cancelled once that is no longer true', async () => {
    const allowance = anAllowance({ left: 0, recent: [running] })
    await launch(() => ({ ...allowance }))
    await expectScheduled('boost-ready')
    expect(Math.abs(phone.scheduled.get('boost-ready').trigger.date - Date.parse(allowance.resetsAt))).toBeLessThan(5000)

    allowance.resetsAt = inMs(31 * DAY_MS)
    await act(() => refresh('trades'))
    await expectScheduled()
  })

  test('follow Settings, and come back after signing in again', async () => {
    await launch(anAllowance({ left: 0 }))
    await expectScheduled('boost-ready')
    for (const [turnOff, turnOn] of [
      [() => useNotificationSettings.setState({ boosts: false }), () => useNotificationSettings.setState({ boosts: true })],
      [endSession, () => startSession('another-token', pro)],
    ]) {
      await act(async () => turnOff())
      await expectScheduled()
      await act(async () => turnOn())
      await expectScheduled('boost-ready')
    }
  })
})

describe('views', () => {
  const VIEWS = 'POST /boosts/views'
  const leaveApp = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('background'))
    )
  beforeEach(() => AppState.addEventListener.mockClear())

  test("go in one batch, each view once, without one's own", async () => {
    const requests = await renderApp({ me: pro, api: { [VIEWS]: { ok: true } } })
    for (const id of ['a', 'b', 'a']) noteView(aTrade(id, stranger), false)
    noteView(aTrade('b', stranger), true)
    noteView(aTrade('own', pro), true)
    await leaveApp()
    noteView(aTrade('a', stranger), false)
    await leaveApp()

    const views = [
      { tradeId: 'a', isOpened: false },
      { tradeId: 'b', isOpened: false },
      { tradeId: 'b', isOpened: true },
    ]
    expect(sentTo(requests, VIEWS).map(({ body }) => body)).toMatchObject([{ views }])
  })

  test("a guest's failed batch is sent again with its age, and once more as the player that they sign in as", async () => {
    const answers = [refusal(503, 'server_error', 'Try again.')]
    const requests = await renderApp({ api: { [VIEWS]: () => answers.pop() ?? { ok: true }, 'GET /me': pro } })
    noteView(aTrade('a', stranger), false)
    await leaveApp()
    await act(() => jest.advanceTimersByTimeAsync(30))
    await leaveApp()
    await act(() => startSession('token', pro))
    await waitFor(() => expect(sentTo(requests, VIEWS)).toHaveLength(3))
    const sent = sentTo(requests, VIEWS)
    expect(sent.map(({ headers }) => Boolean(headers.Authorization))).toEqual([false, false, true])
    for (const { body } of sent) expect(body).toMatchObject({ deviceId: sent[0].body.deviceId, views: [{ tradeId: 'a' }] })
    expect(sent[1].body.views[0].agoMs).toBeGreaterThan(20)
  })
})
