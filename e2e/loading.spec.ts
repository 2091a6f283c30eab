import { statSync } from 'node:fs'
import { basename } from 'node:path'
import { WEB_BUILD_DIR } from '../apps/server/src/paths'
import { filesUnder } from '../scripts/webBuild'
import { expect, test } from './support/fixtures'

const MAX_FIRST_SCRIPT_BYTES = 600_000
const MAX_FONT_BYTES = 60_000
const ACCOUNT_SCRIPT = '**/screens-*.js'
const PENGUIN_PICTURE = '**/1f427.*.webp'

test.use({ serviceWorkers: 'allow' })

const keepForOffline = async (page) => {
  await page.evaluate(() => navigator.serviceWorker.ready)
  await page.waitForLoadState('networkidle')
}

for (const [colorScheme, band] of [
  ['light', 'rgb(255, 255, 255)'],
  ['dark', 'rgb(34, 28, 22)'],
])
  test(`a splash stands in until the script arrives: ${colorScheme}`, async ({ device }) => {
    const page = await device(null, 'about:blank', { colorScheme })
    let sendScript
    const isSent = new Promise((resolve) => (sendScript = resolve))
    await page.route('**/*.js', (route) => isSent.then(() => route.continue()))
    await page.goto('/', { waitUntil: 'commit' })
    const splash = page.locator('#splash')
    await expect(splash).toContainText('Pet Trade')
    await expect(splash).toHaveCSS('background-color', band)

    sendScript()
    await expect(page.getByRole('tab', { name: 'Values' })).toBeVisible()
    await expect(splash).toHaveCount(0)
  })

test('a guest opens every tab with one script, within its size', async ({ device }) => {
  const page = await device()
  for (const name of ['Calculator', 'Trades', 'Chat', 'Profile']) await page.getByRole('tab', { name }).click()
  await expect(page.getByText('You are a guest')).toBeVisible()
  const sizes = await page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name, encodedBodySize }) => (name.endsWith('.js') ? encodedBodySize : []))
  )
  expect(sizes).toHaveLength(1)
  expect(sizes[0]).toBeGreaterThan(0)
  expect(sizes[0]).toBeLessThanOrEqual(MAX_FIRST_SCRIPT_BYTES)
})

test('the fonts are cut down, and keep the icon of each tab, open or not', async ({ device }) => {
  const page = await device()
  for (const name of ['Calculator', 'Trades', 'Chat', 'Profile', 'Values']) {
    await page.getByRole('tab', { name }).click()
    await expect(page.getByRole('tab')).toHaveText(Array(5).fill(/^[\ue000-\uf8ff]/))
  }
  const fonts = filesUnder(WEB_BUILD_DIR).filter((file) => /\.[ot]tf$/.test(file))
  expect(fonts.map((file) => statSync(file).size < MAX_FONT_BYTES)).toEqual([true, true, true, true])
})

test('after one visit the app opens with no network, gives a verdict and opens My items', async ({ device, server }) => {
  const page = await device()
  await keepForOffline(page)
  await page.context().setOffline(true)
  await page.goto(`${server.url}/calculator`)
  await expect(page.getByText('Showing saved values')).toBeVisible()

  await page.getByRole('button', { name: 'Type or paste' }).click()
  await page.getByRole('textbox').fill('shark for fr frost')
  await page.getByRole('button', { name: 'Check this trade' }).click()
  await expect(page.getByTestId('verdict')).toHaveText('Win')
  await page.getByRole('button', { name: 'My items' }).click()
  await expect(page.getByText('What do you have?')).toBeVisible()
})

test('a signed-in player opens the tracker offline, without having been there', async ({ device, server }) => {
  const page = await device(await server.addPlayer({ pro: true }))
  await keepForOffline(page)
  await page.context().setOffline(true)
  await page.goto('/pets')
  await expect(page.getByRole('heading', { name: 'Pet Tracker' })).toBeVisible()
})

test('a guest who opens Sign in offline is told why not, and gets it when the network returns', async ({ device }) => {
  const page = await device(null, '/profile')
  await keepForOffline(page)
  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByText('Cannot reach the server.')).toBeVisible()

  await page.context().setOffline(false)
  await expect(page.getByLabel('E-mail address')).toBeVisible()
})

test('a page whose second script went with a release gets the new one', async ({ device }) => {
  const page = await device(null, '/profile')
  await page.route(ACCOUNT_SCRIPT, (route) => route.fulfill({ status: 404 }), { times: 1 })
  await page.getByRole('button', { name: 'Sign in' }).click()
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Try again' }).click()])
  await expect(page.getByLabel('E-mail address')).toBeVisible()
})

const firstPicture = (page) => page.getByTestId('value-row').first().locator('img').first()

test('a pet that was never in view has its picture offline', async ({ device }) => {
  const page = await device(null, 'about:blank')
  const missing = new Set(filesUnder(WEB_BUILD_DIR).flatMap((file) => (file.endsWith('.webp') ? basename(file) : [])))
  page.context().on('requestfinished', (request) => missing.delete(basename(request.url())))
  await page.goto('/')
  await expect.poll(() => missing.size, { timeout: 30_000 }).toBe(0)

  await page.context().setOffline(true)
  await page.getByRole('searchbox').fill('penguin')
  await expect(page.getByTestId('value-row').first()).toContainText('Penguin')
  await expect(firstPicture(page)).not.toHaveJSProperty('naturalWidth', 0)
})

test('on a slow network a row does not keep the picture of the pet before it', async ({ device }) => {
  const page = await device(null, 'about:blank', { serviceWorkers: 'block' })
  await page.route(PENGUIN_PICTURE, () => {})
  await page.goto('/')
  await expect(firstPicture(page)).not.toHaveJSProperty('naturalWidth', 0)

  await page.getByRole('searchbox').fill('penguin')
  await expect(page.getByTestId('value-row').first()).toContainText('Penguin')
  await expect(firstPicture(page)).toHaveJSProperty('naturalWidth', 0)
})
