import { expect, test } from './support/fixtures'

test('each tab opens, and has its own link', async ({ server, device }) => {
  const page = await device(await server.addPlayer())
  for (const [name, path] of [
    ['Calculator', '/calculator'],
    ['Trades', '/trades'],
    ['Chat', '/chat'],
    ['Profile', '/profile'],
  ]) {
    await page.getByRole('tab', { name }).click()
    await expect(page).toHaveURL(path)
  }
})

test('a half-typed date is refused with a reason, and the form keeps its text', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const page = await device(player, '/pets/new')
  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByLabel('Nickname').fill('Frosty')
  await page.getByRole('radio', { name: 'Pick a time' }).click()
  for (const key of ['0', '1', 'Backspace']) await page.getByLabel('Date and time').press(key)
  await page.getByRole('button', { name: 'Add pet' }).click()
  await expect(page.getByText('Choose both a date and a time.')).toBeVisible()
  await expect(page.getByLabel('Nickname')).toHaveValue('Frosty')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible()
})
