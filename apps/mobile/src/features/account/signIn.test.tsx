import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { exchangeCodeAsync } from 'expo-auth-session'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'
import { openSignIn } from '@/lib/gates'
import { goToTab } from '@/lib/navigation'
import { readToken } from '@/lib/platform/tokenStorage'
import { urlOf } from '@/lib/serverUrl'
import { currentMe } from '@/lib/session'
import { fakeApi, refusal } from '@/testing/fakeApi'
import { press } from '@/testing/press'
import { aPlayer, renderApp } from '@/testing/renderApp'

jest.mock('expo-application', () => ({ applicationId: 'app.pettrade' }))
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }))
jest.mock('expo-auth-session', () => ({ ...jest.requireActual('expo-auth-session'), exchangeCodeAsync: jest.fn() }))
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.hash('sha256', text, 'base64'),
  }
})

const NEWCOMER = aPlayer({ hasProfile: false, hasAge: false, isChild: true, displayName: '', gameUsername: '' })
const BY_MAIL = { 'GET /auth/methods': { email: 'mail', google: {} } }

const type = async (label, text) => {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

const giveBirthMonth = async (action) => {
  fireEvent.press(await screen.findByRole('radio', { name: 'Apr' }))
  await type('Year of birth', '2009')
  await press(action)
  await screen.findByText('Born in April 2009?')
  await press('That is right')
}

test('a player who has never given an age is asked at launch, and for a new name if theirs is now refused', async () => {
  let me = aPlayer({ hasAge: false, isChild: true, displayName: 'Admin' })
  const save = ({ body }) =>
    body.displayName === 'Admin' ? refusal(400, 'invalid', 'displayName: Take out “Admin”.') : (me = aPlayer(body))
  await renderApp({ me, api: { 'GET /me': () => me, 'PUT /me': save } })
  await screen.findByText('When were you born?')
  expect(screen.queryByLabelText('Display name')).toBeNull()
  await giveBirthMonth('Save')
  expect(await screen.findByText('Take out “Admin”.')).toBeOnTheScreen()
  await type('Display name', 'Kit')
  await press('Save')
  await waitFor(() => expect(screen.queryByText('When were you born?')).toBeNull())
  expect(me).toMatchObject({ displayName: 'Kit', birthMonth: '2009-04' })
})

test('a first sign-in asks for the code, the names and the month of birth, then resumes what the guest was doing', async () => {
  const resumed = jest.fn()
  let me = NEWCOMER
  await renderApp({
    api: {
      ...BY_MAIL,
      'POST /auth/email': ({ body: { code } }) =>
        !code ? {} : code === '123456' ? { token: 'fresh' } : refusal(400, 'wrong_code', 'That code is not right.'),
      'GET /me': () => me,
      'PUT /me': ({ body }) => (me = aPlayer(body)),
    },
  })
  await act(async () => openSignIn(resumed))
  await type('E-mail address', 'kit')
  expect(screen.queryByText('Continue with Google')).toBeNull()
  await press('Send me a code')
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen()
  await type('E-mail address', ' Kit@Example.com')
  await press('Send me a code')

  expect(await screen.findByText(/We sent 6 digits to kit@example.com/)).toBeOnTheScreen()
  await type('Code', '000000')
  await press('Sign in')
  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen()
  await type('Code', '123 456')
  await press('Sign in')

  await type('Display name', 'Kit')
  await type('Game username', 'a_b_c')
  await press('Start trading')
  expect(await screen.findByText(/at most one _/)).toBeOnTheScreen()
  expect(resumed).not.toHaveBeenCalled()
  expect(screen.getByText(/^Pick your month/)).toBeOnTheScreen()
  await type('Game username', '@kit_99')
  await giveBirthMonth('Start trading')

  await waitFor(() => expect(resumed).toHaveBeenCalledTimes(1))
  expect(screen.getByRole('tab', { name: 'Values' })).toBeSelected()
  expect([currentMe().gameUsername, await readToken()]).toEqual(['kit_99', 'fresh'])
})

test('a refusal is shown and the address stays', async () => {
  await renderApp({ open: ['SignIn'], api: { ...BY_MAIL, 'POST /auth/email': refusal(429, 'too_fast', 'Wait 15 minutes.') } })
  await type('E-mail address', 'kit@example.com')
  await press('Send me a code')
  expect(await screen.findByText('Wait 15 minutes.')).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('kit@example.com')
})

test('an ended session opens Sign In, says so, and lets the device be cleared', async () => {
  await renderApp({ me: aPlayer() })
  fakeApi({ ...BY_MAIL, 'GET /me': refusal(401, 'signed_out', 'Sign in to continue.') })
  await act(async () => goToTab('Profile'))
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen()
  expect(await AsyncStorage.getItem('account')).toContain('Player One')
  await press('Not you? Clear this device')
  await press('Clear')
  expect(await screen.findByText('Welcome, trader!')).toBeOnTheScreen()
  expect(await AsyncStorage.getItem('account')).toBeNull()
})

test('a server with no way to sign in on this platform says so', async () => {
  await renderApp({ open: ['SignIn'], api: { 'GET /auth/methods': { email: 'off', google: { web: 'web-app' } } } })
  expect(await screen.findByText('Sign-in is not set up here yet')).toBeOnTheScreen()
})

test('Google sign-in uses this platform’s client and way back, and backing out is no error', async () => {
  const requests = await renderApp({
    open: ['SignIn'],
    api: {
      'GET /auth/methods': { email: 'off', google: { ios: 'ios-app', android: 'android-app' } },
      'POST /auth/google': { token: 'fresh' },
      'GET /me': aPlayer(),
    },
  })
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' })
  await press('Continue with Google')
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled())
  await screen.findByRole('button', { name: 'Continue with Google', busy: false })
  expect(screen.queryByText(/went wrong/)).toBeNull()

  let asked
  openAuthSessionAsync.mockImplementationOnce(async (url, back) => {
    asked = Object.fromEntries(new URL(url).searchParams)
    return {
      type: 'success',
      url: `${back}${asked.response_type === 'code' ? '?code=granted' : '#id_token=signed'}&state=${asked.state}`,
    }
  })
  exchangeCodeAsync.mockResolvedValue({ idToken: 'signed' })
  await press('Continue with Google')
  expect(await screen.findByText('Signed in as Player One')).toBeOnTheScreen()

  expect(requests.find(({ route }) => route === 'POST /auth/google').body).toEqual({ idToken: 'signed' })
  if (Platform.OS === 'android')
    return expect(asked).toMatchObject({
      client_id: 'android-app',
      redirect_uri: urlOf('/android-sign-in'),
      nonce: expect.any(String),
    })
  const [{ code, extraParams }] = exchangeCodeAsync.mock.calls[0]
  expect({ ...asked, code }).toMatchObject({
    code: 'granted',
    client_id: 'ios-app',
    redirect_uri: 'app.pettrade:/oauthredirect',
    code_challenge: require('node:crypto').hash('sha256', extraParams.code_verifier, 'base64url'),
  })
})
