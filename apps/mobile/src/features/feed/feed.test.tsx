import { DAY_MS } from '@pet-trade/core'
import { DATA_CHANGED } from '@pet-trade/core/api/live'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { queryClient } from '@/lib/api/queryClient'
import { useConnection } from '@/lib/connection'
import { goToTab } from '@/lib/navigation'
import { aPage, aTrade, inMs, press, pro, sentTo, stranger } from '@/testing/boostSamples'
import { socketServer } from '@/testing/fakeSocket'
import { renderApp } from '@/testing/renderApp'

const openFeed = (answer, me = undefined) => renderApp({ me, tab: 'Trades', api: { 'GET /trades': answer } })

test("shows each trade's verdict from the viewer's side", async () => {
  await openFeed(aPage([aTrade('theirs', stranger), aTrade('own', pro)]), pro)
  await waitFor(() => expect(screen.getAllByTestId('trade-card').length).toBe(2))
  const [theirs, own] = screen.getAllByTestId('trade-card')
  expect(theirs).toHaveTextContent(/Win/)
  expect(own).toHaveTextContent(/Lose/)
})

test('"Show all boosted" follows the pins when there are more, and lists them', async () => {
  const boosted = ['a', 'b', 'c'].map((id) => aTrade(id, stranger, { boostedUntil: inMs(DAY_MS), note: `Note ${id}` }))
  await openFeed(({ params }) =>
    params.boosted ? aPage(boosted) : aPage(boosted.slice(0, 2), { pinnedCount: 2, hasMoreBoosted: true })
  )
  await press('Show all boosted')
  expect(await screen.findByText('Note c')).toBeOnTheScreen()
})

test.each([
  ['has', 'Has Crow'],
  ['wants', 'Wants Crow'],
])('filters by what a trade %s, and says so when none does', async (side, chip) => {
  await openFeed(({ params }) => aPage(params[side] === 'crow' ? [] : [aTrade('t1', stranger)]))
  await press(`Who ${side}…`)
  fireEvent.changeText(await screen.findByLabelText('Search items'), 'crow')
  await press(/^Crow/)
  expect(await screen.findByText('No trades like that right now')).toBeOnTheScreen()

  await press(chip)
  expect(await screen.findByTestId('trade-card')).toBeOnTheScreen()
})

test('holds still until the reader asks for new trades, or posts one', async () => {
  let note = 'First'
  const api = {
    'GET /trades': () => aPage([aTrade(note, stranger, { note })]),
    'GET /feed/news': () => ({ hasNew: note !== 'First' }),
  }
  const requests = await renderApp({ me: pro, tab: 'Trades', api })
  await screen.findByText('First')
  await act(async () => goToTab('Values'))
  note = 'Second'
  await act(() => queryClient.invalidateQueries())
  await act(async () => goToTab('Trades'))
  await screen.findByText('New trades')
  expect(sentTo(requests, 'GET /trades')).toHaveLength(1)

  await press('New trades')
  await screen.findByText('Second')
  note = 'Third'
  await press('Refresh the list')
  await screen.findByText('Third')
  note = 'Own'
  await act(async () => socketServer.push(DATA_CHANGED, 'feed'))
  expect(await screen.findByText('Own')).toBeOnTheScreen()
})

test('an empty list shows its first trade unasked', async () => {
  const trades = []
  const api = { 'GET /trades': () => aPage([...trades]), 'GET /feed/news': () => ({ hasNew: trades.length > 0 }) }
  await renderApp({ tab: 'Trades', api })
  await screen.findByText('No open trades yet')
  trades.push(aTrade('t1', stranger))
  await act(() => queryClient.invalidateQueries())
  expect(await screen.findByTestId('trade-card')).toBeOnTheScreen()
})

test('Mine asks a guest to sign in, and shows a player their waiting offers', async () => {
  const answer = ({ params }) => aPage(params.mine ? [aTrade('own', pro, { waitingOffers: 2 })] : [])
  await openFeed(answer)
  await press('Mine', 'radio')
  expect(screen.getByText('Your trades and offers will show here.')).toBeOnTheScreen()

  await openFeed(answer, pro)
  await press('Mine', 'radio')
  expect(await screen.findByText('2 offers waiting')).toBeOnTheScreen()
})

test('offline, the trades stay and posting is off with a notice', async () => {
  await openFeed(aPage([aTrade('t1', stranger)]), pro)
  await screen.findByTestId('trade-card')
  act(() => useConnection.setState({ isDeviceOffline: true }))
  expect(screen.getByRole('button', { name: 'Post a trade' })).toBeDisabled()
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen()
})
