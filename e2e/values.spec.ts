import { expect, test } from './support/fixtures'

const rowsOf = (page) => page.getByTestId('value-row')

test('check 1: a new install opens on Values with items, and "zzz" matches none', async ({ device }) => {
  const page = await device()
  await expect(page.getByRole('tab', { name: 'Values' })).toHaveAttribute('aria-selected', 'true')
  await expect(rowsOf(page).nth(5)).toBeVisible()
  await expect(page.getByText('Showing saved values')).toBeHidden()

  await page.getByRole('searchbox').fill('zzz')
  await expect(page.getByText('No items match')).toBeVisible()
  await expect(page.getByText('not affiliated')).toBeVisible()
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

test('check 11: in airplane mode the values stay, under the offline banner', async ({ device }) => {
  const page = await device(null, '/calculator')
  await page.waitForLoadState('networkidle')
  await page.context().setOffline(true)
  await page.getByRole('tab', { name: 'Values' }).click()
  const banner = page.getByRole('status').filter({ hasText: 'Showing saved values' }).first()
  await expect(banner).toBeVisible()
  await expect(rowsOf(page).filter({ hasText: 'Frost Dragon' })).toBeVisible()

  await page.context().setOffline(false)
  await expect(banner).toBeHidden()
})

test('an unchanged catalogue is not sent again', async ({ device }) => {
  const page = await device()
  await expect.poll(() => page.evaluate(() => localStorage.getItem('public/catalogue'))).not.toBeNull()
  const [reply] = await Promise.all([page.waitForResponse('**/api/items'), page.reload()])
  expect(reply.status()).toBe(304)
})
