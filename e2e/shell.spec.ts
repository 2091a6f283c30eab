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
