import { importSheet } from '../apps/server/src/features/catalogue/importSheet'
import { expect, test } from './support/fixtures'

const rowsOf = (page) => page.getByTestId('value-row')

test('check 1: a new install opens on Values with items, and "zzz" matches none', async ({ device }) => {
  const page = await device()
  await expect(page.getByRole('tab', { name: 'Values' })).toHaveAttribute('aria-selected', 'true')
  await expect(page.getByRole('button', { name: /^Ad/ })).toBeVisible()
  await expect(rowsOf(page).nth(6)).toBeInViewport({ ratio: 1 })
  await expect(page.getByText('Showing saved values')).toBeHidden()

  await page.getByRole('searchbox').fill('zzz')
  await expect(page.getByText('No items match')).toBeVisible()
  await expect(page.getByText('not affiliated')).toBeVisible()

  await page.getByRole('button', { name: 'Pet Tracker' }).click()
  await expect(page.getByRole('heading', { name: 'Pet Tracker' })).toBeVisible()
})

test('search reads names as traders type them', async ({ device }) => {
  const page = await device()
  const typed = {
    'dragon frost': 'Frost Dragon',
    shadw: 'Shadow Dragon',
    ssbd: 'Strawberry Shortcake',
    'tio de nadal': 'Tió De Nadal',
    'nfr owl': 'Owl',
  }
  for (const [text, name] of Object.entries(typed)) {
    await page.getByRole('searchbox').fill(text)
    await expect(rowsOf(page).first()).toContainText(name)
  }
  await expect(page.getByRole('radio', { name: 'Neon' })).toBeChecked()
})

test('check 11: in airplane mode the app opens on the saved values and chart, under the offline banner', async ({
  server,
  device,
}) => {
  // The starter set that ships with the app has no such item.
  await importSheet(server.context, 'name,FR\nSaved Griffin,987654')
  const page = await device(null, '/items/saved-griffin', { serviceWorkers: 'allow' })
  const readout = page.getByTestId('chart-readout')
  await expect(readout).toContainText('987,654')
  await page.evaluate(() => navigator.serviceWorker.ready)

  await page.context().setOffline(true)
  await page.goto('/')
  const banner = page.getByText('Showing saved values').filter({ visible: true })
  await expect(banner).toBeVisible()
  await expect(rowsOf(page).first()).toContainText(/Saved Griffin.*987,654/)
  await rowsOf(page).first().click()
  await page.getByRole('radio', { name: '1y' }).click()
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await page.getByRole('radio', { name: '7d' }).click()
  await expect(readout).toContainText('987,654')

  await page.context().setOffline(false)
  await expect(banner).toBeHidden()
})

test('an unchanged catalogue is not sent again', async ({ device }) => {
  const page = await device()
  await expect.poll(() => page.evaluate(() => localStorage.getItem('public/catalogue'))).not.toBeNull()
  const [reply] = await Promise.all([page.waitForResponse('**/api/items'), page.reload()])
  expect(reply.status()).toBe(304)
})
