import { lineOf } from '@pet-trade/core'
import { exportJWK, generateKeyPair, SignJWT } from 'jose'
import sharp from 'sharp'
import { WEB_BUILD_DIR } from '../apps/server/src/paths'
import { startMockService } from '../apps/server/src/testing/mockServices'
import { startTestServer } from '../apps/server/src/testing/testServer'
import { expect, test } from './support/fixtures'
import { press, signInOnScreen } from './support/signIn'
import { expectToast } from './support/toasts'

const NAMES = { displayName: 'Owl Fan', gameUsername: 'owl_fan' }
const SIDES = { give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'NFR')] }

const adOn = (page) => page.getByRole('button', { name: /^Ad: / })
const proBadgeOn = (page, name) => page.getByRole('heading', { name }).locator('..').getByText('Pro', { exact: true })
const storageOf = (page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }))

const openWithDraft = async (page, path) => {
  await page.evaluate((sides) => localStorage.setItem('draft', JSON.stringify({ format: 1, state: { sides } })), SIDES)
  await page.goto(path)
}

test('check 10: a purchase removes the ads and adds the badge, and Restore works on a cleared device', async ({
  server,
  device,
}) => {
  const player = await server.addPlayer(NAMES)
  const page = await device(player, '/profile')
  await expect(proBadgeOn(page, 'Owl Fan')).toBeHidden()
  await adOn(page).click()
  await press(page, 'Buy Pro for $2.99 a month')
  await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible()
  await press(page, 'Done')
  await expect(proBadgeOn(page, 'Owl Fan')).toBeVisible()
  await expect(adOn(page)).toBeHidden()
  const { proExpiresAt } = (await server.call('GET /me', { as: player })).body

  const cleared = await device(null, '/profile')
  await adOn(cleared).click()
  await press(cleared, 'Restore purchases')
  await press(cleared, 'Sign in')
  await signInOnScreen(cleared, player.email)
  await expectToast(cleared, 'Pro is restored')
  await press(cleared, 'Done')
  await expect(proBadgeOn(cleared, 'Owl Fan')).toBeVisible()
  await expect(adOn(cleared)).toBeHidden()
  expect((await server.call('GET /me', { as: player })).body.proExpiresAt).toBe(proExpiresAt)
})

test('check 12: deleting the account takes its trades off the feed, and signing in again starts anew', async ({
  server,
  device,
}) => {
  const [leaver, stayer] = [
    await server.addPlayer({ ...NAMES, completedTrades: 37 }),
    await server.addPlayer({ displayName: 'Crow Fan' }),
  ]
  for (const as of [leaver, stayer]) await server.call('POST /trades', { as, body: SIDES })
  const page = await device(leaver, '/trades')
  const cardOf = (name) => page.getByText(name, { exact: true }).filter({ visible: true })
  await expect(cardOf('Owl Fan')).toBeVisible()

  await page.getByRole('tab', { name: 'Profile' }).click()
  await press(page, 'Settings')
  await press(page, 'Delete account')
  await press(page, 'Delete for good')
  await expect(page.getByText('You are a guest')).toBeVisible()
  await page.getByRole('tab', { name: 'Trades' }).click()
  await expect(cardOf('Crow Fan')).toBeVisible()
  await expect(cardOf('Owl Fan')).toBeHidden()

  await page.getByRole('tab', { name: 'Profile' }).click()
  await press(page, 'Sign in')
  await signInOnScreen(page, leaver.email, { displayName: 'Fresh Start', gameUsername: 'fresh' })
  await expect(page.getByRole('heading', { name: 'Fresh Start' })).toBeVisible()
  expect(JSON.parse((await storageOf(page)).account).state.me).toMatchObject({
    id: expect.not.stringContaining(leaver.id),
    completedTrades: 0,
  })
})

test('a guest signs in at Post and comes back with the draft whole', async ({ server, device }) => {
  const page = await device()
  await openWithDraft(page, '/post?from=calculator')
  await page.getByLabel('Note (optional)').fill('Small adds welcome')
  await press(page, 'Post')
  await press(page, 'Sign in')
  await signInOnScreen(page, 'new@example.com', NAMES)
  await expect(page).toHaveURL(/\/trades\/[\w-]{36}/)
  const { trades } = (await server.call('GET /trades', { as: await server.addPlayer() })).body
  expect(trades).toMatchObject([{ ...SIDES, note: 'Small adds welcome', owner: NAMES }])
})

test('a 401 returns to Sign In, says why, and loses nothing that was typed', async ({ server, device }) => {
  const player = await server.addPlayer(NAMES)
  const page = await device(player, '/profile/edit')
  await page.getByLabel('Display name').fill('Owl Keeper')
  await server.call('POST /auth/sign-out', { as: player })
  await expect(page.getByText('You were signed out.')).toBeVisible()
  await signInOnScreen(page, player.email)
  await expect(page.getByLabel('Display name')).toHaveValue('Owl Keeper')
})

test('signing out ends the session and leaves nothing of the player on the device', async ({ server, device }) => {
  const player = await server.addPlayer({ ...NAMES, pro: true })
  const pet = { id: crypto.randomUUID(), itemId: 'owl', nickname: 'Hootie', stage: 'junior' }
  expect((await server.call('PUT /pets', { as: player, body: pet })).status).toBe(200)
  const page = await device(player)
  await openWithDraft(page, '/pets')
  await page.goto('/settings')
  await page.getByRole('switch', { name: 'New messages' }).click()
  const personal = new RegExp([player.id, player.token, player.email, 'Owl Fan', 'Hootie'].join('|'))
  expect(JSON.stringify(await storageOf(page))).toMatch(personal)

  await press(page, 'Sign out')
  await expect(page.getByText('Sign out?')).toBeVisible()
  await press(page, 'Sign out')
  await expect(page.getByText('You are a guest')).toBeVisible()
  await expect.poll(async () => (await server.call('GET /me', { as: player })).status).toBe(401)
  const left = await storageOf(page)
  expect(Object.keys(left).filter((key) => !key.startsWith('public/'))).toEqual([])
  expect(JSON.stringify(left)).not.toMatch(personal)
  expect([await page.context().cookies(), await page.evaluate(() => indexedDB.databases())]).toEqual([[], []])
})

test('a Pro player’s picture, bio and banner show on the page that others see', async ({ server, device }) => {
  const player = await server.addPlayer({ ...NAMES, pro: true })
  const page = await device(player, '/profile/edit')
  await page.getByLabel('Bio').fill('<b>Owls</b> at owls.com')
  const buffer = await sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a picture')])
  await chooser.setFiles({ name: 'owl.png', mimeType: 'image/png', buffer })
  await expectToast(page, 'Picture saved')
  await press(page, 'Save')
  await expect(page.getByText('Take out “owls.com”')).toBeVisible()
  await page.getByLabel('Bio').fill('<b>Owls</b> wanted')
  await page.getByRole('radio', { name: 'Mint' }).click()
  await press(page, 'Save')
  await expectToast(page, 'Profile saved')

  const visitor = await device(await server.addPlayer(), `/players/${player.id}`)
  await expect(visitor.getByText('<b>Owls</b> wanted')).toBeVisible()
  await expect(visitor.locator('img[src*="/api/images/"]')).toHaveJSProperty('naturalWidth', 256)
  await expect(visitor.locator('[style*="rgb(134, 223, 180)"]')).toBeVisible()
  await press(visitor, 'Chat')
  await expect(visitor).toHaveURL(/chat\/thread/)
})

test('Google sign-in comes back from its window, against a stand-in for Google', async ({ device }) => {
  const { publicKey, privateKey } = await generateKeyPair('RS256')
  const keySet = await startMockService(async () => [200, { keys: [await exportJWK(publicKey)] }])
  const server = await startTestServer({ WEB_DIR: WEB_BUILD_DIR, GOOGLE_WEB_CLIENT_ID: 'web-app', GOOGLE_KEYS_URL: keySet.url })
  try {
    const page = await device(null, `${server.url}/sign-in`)
    await page.context().route('https://accounts.google.com/**', async (route) => {
      const { client_id, redirect_uri, state, nonce } = Object.fromEntries(new URL(route.request().url()).searchParams)
      const claims = { iss: 'accounts.google.com', aud: client_id, nonce, email: 'kit@gmail.com', email_verified: true }
      const token = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).setExpirationTime('10y').sign(privateKey)
      await route.fulfill({ status: 302, headers: { location: `${redirect_uri}#state=${state}&id_token=${token}` } })
    })
    await press(page, 'Continue with Google')
    await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible()
  } finally {
    keySet.stop()
    await server.stop()
  }
})
