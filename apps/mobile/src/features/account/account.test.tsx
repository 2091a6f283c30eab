import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getItemAsync } from 'expo-secure-store'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { noteServerTime } from '@/lib/serverClock'
import { currentMe } from '@/lib/session'
import { fakeApi, refusal } from '@/testing/fakeApi'
import { phone } from '@/testing/fakeNotifications'
import { press } from '@/testing/press'
import { aPlayer, renderApp } from '@/testing/renderApp'

const AD = { name: /^Ad: / }
const aPro = (fields) => aPlayer({ isPro: true, proExpiresAt: new Date(Date.now() + 3_600_000).toISOString(), ...fields })
/** From here on no request is answered. Returns those that are tried. */
const goOffline = () => fakeApi(new Proxy({}, { has: () => true, get: () => () => Promise.reject(new Error('offline')) }))

describe('the Profile tab', () => {
  test('shows a guest every tool, and Moderation only to a moderator', async () => {
    await renderApp({ tab: 'Profile' })
    for (const name of [/Pet Tracker/, /Saved/, /My boosts/, /Analytics/, /Scam Database/, /Get Pro/, 'Settings', 'Sign in']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    }
    expect(screen.queryByText('Moderation')).toBeNull()
    await renderApp({ tab: 'Profile', me: aPlayer({ role: 'moderator', completedTrades: 12, rating: 4.25, ratingCount: 4 }) })
    for (const text of ['Moderation', '@player_one', '12', '★ 4.3', 'From 4 traders'])
      expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test('a failed save keeps the form, and a free player’s save leaves the stored bio alone', async () => {
    const save = jest.fn(({ body }) => aPlayer(body)).mockImplementationOnce(() => refusal(429, 'too_fast', 'Wait a minute.'))
    await renderApp({ me: aPlayer(), open: ['EditProfile'], api: { 'PUT /me': save } })
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Owl Fan')
    await press('Save')
    expect(await screen.findByText('Wait a minute.')).toBeOnTheScreen()
    await press('Save')
    expect(await screen.findByText('Profile saved')).toBeOnTheScreen()
    expect(save.mock.lastCall[0].body).toEqual({ displayName: 'Owl Fan', gameUsername: 'player_one' })
  })

  test('a username that a moderator removed leaves its field empty', async () => {
    await renderApp({ me: aPlayer({ gameUsername: '(removed)' }), open: ['EditProfile'] })
    expect(await screen.findByLabelText('Game username')).toHaveDisplayValue('')
  })

  test('the page of a deleted player says so', async () => {
    await renderApp({ open: ['Player', { userId: 'gone' }] })
    expect(await screen.findByText('This player is not here')).toBeOnTheScreen()
  })
})

describe('Pro', () => {
  test('buying the chosen plan makes the player Pro and fetches again what depends on it', async () => {
    let me = aPlayer()
    const requests = await renderApp({
      me,
      open: ['Paywall'],
      api: { 'GET /me': () => me, 'GET /billing/stores': { stores: ['local'] }, 'POST /billing/verify': () => (me = aPro()) },
    })
    fireEvent.press(await screen.findByRole('radio', { name: '$19.99 a year' }))
    await press('Buy Pro for $19.99 a year')
    expect(await screen.findByText('You have Pro')).toBeOnTheScreen()
    const bought = requests.findIndex(({ route }) => route === 'POST /billing/verify')
    expect(requests[bought].body).toEqual({ store: 'local', productId: 'pro_yearly' })
    await waitFor(() => expect(requests.slice(bought).map(({ route }) => route)).toContain('GET /items'))
  })

  test('where nothing can be bought the paywall says so, and Restore tells the truth', async () => {
    const api = { 'GET /billing/stores': { stores: ['app_store'] }, 'POST /billing/restore': aPlayer() }
    await renderApp({ me: aPlayer(), open: ['Paywall'], api })
    expect(await screen.findByText(/cannot be bought/)).toBeOnTheScreen()
    expect(screen.queryByText(/Buy Pro/)).toBeNull()
    await press('Restore purchases')
    expect(await screen.findByText('This account has no Pro to restore.')).toBeOnTheScreen()
  })

  test('it ends on time without the server, and the ad returns', async () => {
    const me = aPro({ bio: 'Owls wanted' })
    await renderApp({ me, tab: 'Profile' })
    goOffline()
    expect([screen.queryByRole('button', AD), screen.queryByText('Owls wanted')]).toEqual([null, expect.anything()])
    await act(() => jest.advanceTimersByTimeAsync(0))
    noteServerTime(Date.parse(me.proExpiresAt))
    expect(await screen.findByRole('button', AD, { timeout: 15_000 })).toBeOnTheScreen()
    expect(screen.queryByText('Owls wanted')).toBeNull()
  })
})

describe('Settings', () => {
  test('turning a notification on asks for permission, and a refusal is explained', async () => {
    phone.answer = 'denied'
    await renderApp({ me: aPlayer(), open: ['Settings'] })
    const reminders = await screen.findByRole('switch', { name: 'Pet reminders' })
    fireEvent.press(reminders)
    expect([useNotificationSettings.getState().reminders, phone.prompts]).toEqual([false, 0])
    fireEvent.press(reminders)
    expect(await screen.findByText(/does not allow notifications/)).toBeOnTheScreen()
    expect(screen.getByText(/not affiliated/)).toBeOnTheScreen()
  })

  test('signing out works offline, and leaves no token and no data', async () => {
    await renderApp({ me: aPlayer(), open: ['Settings'] })
    const requests = goOffline()
    fireEvent.press(await screen.findByRole('switch', { name: 'New messages' }))
    await press('Sign out')
    await screen.findByText('Sign out?')
    await press('Sign out')
    expect(await screen.findByText('You are a guest')).toBeOnTheScreen()
    expect(requests.find(({ route }) => route === 'POST /auth/sign-out').headers.Authorization).toBe('Bearer token')
    expect(await getItemAsync('session')).toBeNull()
    expect((await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith('public/'))).toEqual([])
  })

  test('a deletion that does not reach the server says so, and the player stays signed in', async () => {
    await renderApp({ me: aPlayer(), open: ['Settings'] })
    goOffline()
    await press('Delete account')
    await press('Delete for good')
    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen()
    expect(currentMe()).not.toBeNull()
  })
})

test.each([false, true])(
  'the paywall offers a second verdict only where the server has its values: %s',
  async (hasExternalValues) => {
    await renderApp({
      open: ['Paywall'],
      api: { 'GET /benefits': { hasExternalValues }, 'GET /billing/stores': { stores: ['local'] } },
    })
    await screen.findAllByRole('radio')
    expect(screen.queryAllByText(/AMVGG/)).toHaveLength(Number(hasExternalValues))
  }
)
