import { DAY_MS } from '@pet-trade/core'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useConnection } from '@/lib/connection'
import { goToTab } from '@/lib/navigation'
import { aPage, aTrade, inMs, press, pro, stranger } from '@/testing/boostSamples'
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

test('filters by a wanted item, and says so when nobody wants it', async () => {
  await openFeed(({ params }) => aPage(params.wants === 'crow' ? [] : [aTrade('t1', stranger)]))
  await press('Filter by wanted item')
  fireEvent.changeText(await screen.findByLabelText('Search items'), 'crow')
  await press(/^Crow/)
  expect(await screen.findByText('Nobody wants Crow right now')).toBeOnTheScreen()

  await press('Clear the filter')
  expect(await screen.findByTestId('trade-card')).toBeOnTheScreen()
})

test('fetches again on coming back to the tab', async () => {
  const trades = []
  await openFeed(() => aPage([...trades]))
  await screen.findByText('No open trades yet')
  await act(async () => goToTab('Values'))
  trades.push(aTrade('t1', stranger))
  await act(async () => goToTab('Trades'))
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
