import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose'
import { afterAll, expect, test } from 'vitest'
import { startMockService } from '#server/testing/mockServices'
import { serverForTests } from '#server/testing/serverForTests'

const [google, stranger] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')])
const keys = [{ ...(await exportJWK(google.publicKey)), kid: 'one', alg: 'RS256', use: 'sig' }]
let keySetStatus = 200
const keySet = await startMockService(() => [keySetStatus, { keys }])
afterAll(keySet.stop)

const server = serverForTests({
  GOOGLE_WEB_CLIENT_ID: 'web-app',
  GOOGLE_IOS_CLIENT_ID: 'ios-app',
  GOOGLE_KEYS_URL: keySet.url,
  LOG_LEVEL: 'silent',
})

const seconds = () => server.clock.now().getTime() / 1000
const claims = (changes) => ({
  iss: 'https://accounts.google.com',
  aud: 'web-app',
  sub: '1001',
  exp: seconds() + 3600,
  email: 'Kit@example.com',
  email_verified: true,
  hd: 'example.com',
  ...changes,
})
const tokenWith = (changes, key = google.privateKey, kid = 'one') =>
  new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256', kid }).sign(key)
const signIn = async (idToken) => server.call('POST /auth/google', { body: { idToken: await idToken } })

// First, because the keys are kept once they have been fetched.
test('when the keys cannot be fetched, the player is told to try again', async () => {
  keySetStatus = 500
  expect(await signIn(tokenWith())).toMatchObject({ status: 503, body: { code: 'google_unreachable' } })
  keySetStatus = 200
})

test('the app learns the client id of each platform', async () => {
  expect((await server.call('GET /auth/methods')).body.google).toEqual({ web: 'web-app', ios: 'ios-app' })
})

test('a token from any of our clients opens the account that has its address', async () => {
  const { id } = await server.addPlayer({ email: 'kit@example.com' })
  for (const changes of [{}, { aud: 'ios-app', iss: 'accounts.google.com' }]) {
    const { body } = await signIn(tokenWith(changes))
    expect((await server.call('GET /me', { as: body })).body.id).toBe(id)
  }
})

test('outside Google Workspace only Gmail is taken, so that another address needs its code', async () => {
  await server.addPlayer({ email: 'taken@example.org' })
  for (const email of ['taken@example.org', 'new@example.org', 'kit@gmail.com.example.org', 'kit@notgmail.com'])
    expect(await signIn(tokenWith({ email, hd: undefined }))).toMatchObject({ status: 403, body: { code: 'code_needed' } })
  expect((await signIn(tokenWith({ email: 'Kit@Gmail.com', hd: undefined }))).body).toHaveProperty('token')
})

test.each([
  ['signed by someone else', () => tokenWith({}, stranger.privateKey)],
  ['signed with an unknown key', () => tokenWith({}, stranger.privateKey, 'two')],
  ['that is not signed', () => new UnsecuredJWT(claims()).encode()],
  ['from another issuer', () => tokenWith({ iss: 'https://accounts.example.com' })],
  ['for another app', () => tokenWith({ aud: 'other-app' })],
  ['that has expired', () => tokenWith({ exp: seconds() - 1 })],
  ['that never expires', () => tokenWith({ exp: undefined })],
  ['with an unverified address', () => tokenWith({ email_verified: false })],
  ['with no address', () => tokenWith({ email: undefined })],
  ['that is no token', () => 'hello'],
])('a token %s is refused', async (_, make) => {
  expect((await signIn(make())).status).toBe(401)
})

test('one token starts 60 sessions an hour at most', async () => {
  const token = await tokenWith({ email: 'eager@example.com' })
  const replies = await Promise.all(Array.from({ length: 61 }, () => signIn(token)))
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429, body: { code: 'too_fast' } }])
})
