import { lineOf, REMOVED_USERNAME } from '@pet-trade/core'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { AppState, Share } from 'react-native'
import { currentDraft, setDraft } from '@/features/calculator/draft'
import { useQuestion } from '@/lib/confirm'
import { useConnection } from '@/lib/connection'
import { goBack, goTo } from '@/lib/navigation'
import { setMe } from '@/lib/session'
import { refusal } from '@/testing/fakeApi'
import { socketServer } from '@/testing/fakeSocket'
import { aPlayer, renderApp } from '@/testing/renderApp'
import { useUnposted } from './unposted'

const me = aPlayer()
const other = aPlayer({ id: 'other', displayName: 'Player Two', gameUsername: 'player_two' })
const SIDES = { give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'FR')] }
const now = new Date().toISOString()
const tomorrow = new Date(Date.now() + 86_400_000).toISOString()

const anOffer = (from, fields) => ({
  id: 'o1',
  from,
  items: [lineOf('owl', 'FR', 3)],
  status: 'pending',
  createdAt: now,
  ...fields,
})
const aTrade = (owner, { offers = [], ...fields } = {}) => ({
  ...{ id: 't1', owner, ...SIDES, note: null, status: 'open', boostedUntil: null, createdAt: now, closesAt: tomorrow },
  ...{ offers, offerCount: offers.length, completedTotals: null, completedAt: null, isSaved: false, myRating: null },
  ...fields,
})

const button = (name) => screen.getByRole('button', { name })
const press = async (name) => {
  const found = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(found))
}
const agree = () => act(async () => useQuestion.getState().current.answer(true))
const sent = (requests, route) => requests.filter((request) => request.route === route)
const keysOf = (requests) => requests.map(({ headers }) => headers['Idempotency-Key'])

describe('posting', () => {
  const openFromCalculator = async ({ left = () => 5, post, player = me } = {}) => {
    const api = {
      'GET /me/posts-left': () => ({ limit: 5, left: left(), resetsAt: tomorrow }),
      'POST /trades': post,
      'GET /trades/t1': aTrade(me),
    }
    const requests = await renderApp({ me: player, api })
    await act(async () => {
      setDraft(SIDES)
      goTo('CreateTrade', { from: 'calculator' })
    })
    await screen.findByTestId('verdict')
    return requests
  }

  test('keeps one key for a retry and takes a new one when the trade changes', async () => {
    const post = jest.fn(() => refusal(500, 'server_error', 'It broke.'))
    const requests = await openFromCalculator({ post })
    for (let tries = 0; tries < 2; tries++) {
      await press('Post')
      await screen.findByText('It broke.')
    }
    post.mockReturnValue({ id: 't1' })
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Adds welcome')
    await press('Post')
    await screen.findByTestId('trade-status')

    const posts = sent(requests, 'POST /trades')
    const [first, retry, changed] = keysOf(posts)
    expect([retry === first, changed === first]).toEqual([true, false])
    expect(posts[2].body).toEqual({ ...SIDES, note: 'Adds welcome' })
  })

  test('shows the limit as text when another device took the last post', async () => {
    const post = jest.fn(() => refusal(429, 'daily_limit', 'Daily limit reached'))
    await openFromCalculator({ post, left: () => (post.mock.calls.length ? 0 : 1) })
    await press('Post')
    await screen.findByText('Daily limit reached')
    expect(button('Post')).toBeDisabled()
  })

  test('shows a refused note once, beside its field', async () => {
    await openFromCalculator({ post: refusal(400, 'invalid', 'note: Take out “example.com”.') })
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'go to example.com')
    await press('Post')
    expect(await screen.findByText(/Take out/)).toHaveTextContent('Take out “example.com”.')
  })

  test('keeps a trade that cannot be posted today, whichever way Post is opened next, until it is posted', async () => {
    let left = 0
    await openFromCalculator({ left: () => left, post: { id: 't1' } })
    const reopen = async (params) => {
      await act(async () => goBack())
      await act(async () => goTo('CreateTrade', params))
    }
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Adds welcome')
    await reopen()
    expect(await screen.findByDisplayValue('Adds welcome')).toBeOnTheScreen()

    left = 5
    act(() => setDraft({ give: [lineOf('crow')], get: [] }))
    await reopen({ from: 'calculator' })
    await screen.findByText(/^Taking offers/)
    await waitFor(() => expect(button('Post')).toBeEnabled())
    await press(/FR Owl/)
    await press('Start again')
    expect(screen.queryByDisplayValue('Adds welcome')).toBeNull()
    await press('Undo')
    expect(useUnposted.getState().kept).toMatchObject([{ values: { ...SIDES, note: 'Adds welcome' } }])
    await press('Post')
    await screen.findByTestId('trade-status')
    expect(useUnposted.getState().kept).toEqual([])
  })

  test('asks a guest to sign in', async () => {
    const requests = await openFromCalculator({ player: null })
    await press('Post')
    await screen.findByText('Sign in to continue')
    expect(sent(requests, 'POST /trades')).toEqual([])
  })
})

describe('a trade', () => {
  const open = async (trade, api = {}) => {
    const requests = await renderApp({ me, api: { 'GET /trades/t1': trade, ...api }, open: ['TradeDetail', { tradeId: 't1' }] })
    if (!trade.refusal) await screen.findByTestId('trade-status')
    return requests
  }
  const verdict = () => within(screen.getByTestId('verdict'))

  test("is headed by the owner's partner, and reads its own news, whose toast does not follow the player about", async () => {
    const aRow = (id, tradeId) => ({ id, tradeId, kind: 'offer_received', facts: {}, count: 1, isRead: false, createdAt: now })
    let notifications = []
    AppState.currentState = 'active'
    const requests = await open(
      aTrade(me, { status: 'pending', agreed: SIDES.get, offers: [anOffer(other, { status: 'accepted' })] }),
      {
        'GET /notifications': () => ({ notifications }),
        'POST /notifications/read': { ok: true },
      }
    )
    expect(screen.queryByText(me.displayName)).toBeNull()

    notifications = [aRow(2, 't1'), aRow(1, 't2')]
    await act(async () => socketServer.push('data:changed', 'inbox'))
    expect(within(await screen.findByTestId('toast')).queryByText('Open')).toBeNull()
    await act(() => jest.advanceTimersByTimeAsync(2000))
    expect(sent(requests, 'POST /notifications/read')).toMatchObject([{ body: { id: 2 } }])

    await act(async () => goBack())
    expect(screen.getByText('New offer')).toBeOnTheScreen()
    await act(() => jest.advanceTimersByTimeAsync(1500))
    expect(screen.queryByText('New offer')).toBeNull()
  })

  test("gives the owner each offer's verdict, and before accepting warns that the trade closes within a day", async () => {
    const requests = await open(aTrade(me, { offers: [anOffer(other)] }), { 'POST /offers/o1/accept': { ok: true } })
    expect(verdict().getByText('Lose')).toBeTruthy()
    expect(within(screen.getByTestId('offer')).getByText('Win')).toBeTruthy()

    await press('Accept')
    expect(sent(requests, 'POST /offers/o1/accept')).toHaveLength(0)
    expect(useQuestion.getState().current.message).toMatch(/the deal ends with it/)
    await agree()
    await screen.findByText('Offer accepted.')
    expect(sent(requests, 'POST /offers/o1/accept')).toHaveLength(1)
  })

  test('lets a visitor offer exactly the wanted items', async () => {
    const requests = await open(aTrade(other), { 'POST /trades/t1/offers': { id: 'o1' } })
    expect(verdict().getByText('Win')).toBeTruthy()
    await press('Accept as posted')
    await agree()
    await screen.findByText('Offer sent.')
    expect(sent(requests, 'POST /trades/t1/offers')).toMatchObject([{ body: { items: SIDES.get } }])
  })

  test('disables offers while offline', async () => {
    await open(aTrade(other))
    act(() => useConnection.setState({ isDeviceOffline: true }))
    expect(screen.getByText(/You are offline\. Offers/)).toBeTruthy()
    for (const name of ['Make Offer', 'Accept as posted']) expect(button(name)).toBeDisabled()
  })

  test('disables offers while suspended, and says so in short', async () => {
    await open(aTrade(other))
    await act(async () => setMe({ ...me, suspension: { reason: 'Spam', endsAt: null } }))
    await press('OK')
    expect(await screen.findByText('Suspended for good. Your Profile says why.')).toBeTruthy()
    expect(button('Accept as posted')).toBeDisabled()
    expect(screen.queryByText('Make Offer')).toBeNull()
  })

  test.each([
    ['the owner', aTrade(me, { offers: [anOffer(other)] }), ['An offer below needs your answer.']],
    ['its maker', aTrade(other, { offers: [anOffer(me)] }), ['Your offer is waiting for an answer.']],
    ['nobody else', aTrade(other, { offers: [anOffer(aPlayer({ id: 'third' }))] }), []],
  ])('points out a waiting offer to %s', async (_who, trade, notices) => {
    await open(trade)
    expect(screen.queryAllByText(/answer\.$/).map(({ props }) => props.children)).toEqual(notices)
  })

  test('has no username to copy once a moderator has removed the partner’s', async () => {
    const offers = [anOffer({ ...other, gameUsername: REMOVED_USERNAME }, { status: 'accepted' })]
    await open(aTrade(me, { status: 'pending', agreed: SIDES.get, offers }))
    expect(screen.getByText(/has no game username just now/)).toBeTruthy()
    expect(screen.queryAllByText(/Copy username|\(removed\)/)).toHaveLength(0)
  })

  test('once completed shows the values of that day, from the side of the partner', async () => {
    const completion = { status: 'completed', completedAt: now, completedTotals: { give: 900_000, get: 100_000 } }
    await open(aTrade(other, { ...completion, offers: [anOffer(me, { status: 'accepted' })] }))
    expect(verdict().getByText('You get 8 more than you give.')).toBeTruthy()
    expect(screen.getByText('How was trading with Player Two?')).toBeTruthy()
  })

  test('once agreed is the agreed items, shared as such, and is read again when the server says so', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({})
    let trade = aTrade(other, { offers: [anOffer(me)] })
    await open(trade, { 'GET /trades/t1': () => trade })
    trade = aTrade(other, { status: 'pending', agreed: [lineOf('crow')], offers: [anOffer(me, { status: 'accepted' })] })
    act(() => socketServer.push('subject:changed', { subject: 'trade:t1' }))
    await screen.findByRole('button', { name: 'Copy username' })
    await press('Share')
    expect(share).toHaveBeenLastCalledWith({ message: expect.stringContaining('FR Frost Dragon for Crow.') })
  })

  test('names an item that has no value, and gives no verdict', async () => {
    await open(aTrade(other, { get: [lineOf('new-pet')] }))
    expect(screen.getByText(/not listed: new pet/)).toBeTruthy()
    expect(screen.queryByTestId('verdict')).toBeNull()
  })

  test("is shared as a link, and goes to the calculator from the viewer's side", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({})
    await open(aTrade(other))
    await press('Share')
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/trades\/t1$/) })
    await press('Check in the calculator')
    await waitFor(() => expect(currentDraft()).toEqual({ give: SIDES.get, get: SIDES.give }))
  })

  test('that was removed says so', async () => {
    await open(refusal(404, 'not_found', 'That trade was not found.'))
    expect(await screen.findByText('This trade is not here any more')).toBeTruthy()
  })
})
