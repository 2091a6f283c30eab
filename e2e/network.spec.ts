import { expect } from './support/fixtures'
import { test } from './support/sampleWorld'
import { stopsOf } from './support/stops'

/** Screens that have nothing of their own on the device. */
const NEEDS_SERVER = /^\/(trades|find|boost|my-trades|players|sign-in|blocked|scams[/?](mine|username)|moderation\/(?!import))/

const shown = (locator) => locator.filter({ visible: true })
const loading = (page) => shown(page.getByLabel('Loading', { exact: true }))
const failure = (page) => shown(page.getByText('Cannot reach the server.'))
const button = (page, name) => page.getByRole('button', { name, exact: true })

const serverLinksOf = (world, visitor) =>
  stopsOf(world)
    [visitor].filter(([link, ...presses]) => presses.length === 0 && NEEDS_SERVER.test(link))
    .map(([link]) => link)

for (const visitor of ['guest', 'free', 'pro'])
  test(`screens show ${visitor} that they are loading, then that the network is gone, and recover`, async ({ world, device }) => {
    const page = await device(world[visitor], '/')
    const held = []
    await page.route('**/api/**', (route) => held.push(route))
    for (const link of serverLinksOf(world, visitor))
      await test.step(link, async () => {
        await page.goto(link)
        await expect(loading(page).first()).toBeVisible()
        await expect(async () => {
          await Promise.all(held.splice(0).map((route) => route.abort().catch(() => {})))
          await expect(failure(page).first()).toBeVisible({ timeout: 200 })
        }).toPass({ intervals: [0], timeout: 15_000 })
      })

    await page.unrouteAll()
    await Promise.all(held.map((route) => route.abort().catch(() => {})))
    await expect(failure(page)).toHaveCount(0)
    await expect(loading(page)).toHaveCount(0)
  })

test('a slow form is sent once however often it is tapped, and keeps its text when the send fails', async ({
  server,
  device,
}) => {
  const story = 'They asked me to go first and then left the game.'
  const page = await device(await server.addPlayer(), '/scams/report')
  const sent = []
  await page.route('**/api/reports', (route) => sent.push(route))
  await page.getByLabel('Their in-game username').fill('slow_sample')
  await page.getByLabel('What happened?').fill(story)
  await button(page, 'Send report').click({ clickCount: 3 })
  await expect(button(page, 'Send report')).toHaveAttribute('aria-busy', 'true')
  await expect.poll(() => sent.length).toBe(1)

  await sent[0].abort()
  await expect(failure(page)).toBeVisible()
  await expect(page.getByLabel('What happened?')).toHaveValue(story)
  expect(sent).toHaveLength(1)
})

test('a list whose reload fails keeps its rows, says so, and can be tried again', async ({ device }) => {
  const page = await device(null, '/trades')
  await expect(page.getByTestId('trade-card').first()).toBeVisible()
  await page.route(/\/api\/trades(\?|$)/, (route) => route.fulfill({ status: 502 }))
  await button(page, 'Refresh the list').click()
  await expect(page.getByRole('alert')).toContainText('Could not reload')
  await expect(page.getByTestId('trade-card').first()).toBeVisible()

  await expect(button(page, 'Try again')).toBeEnabled()
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expect(page.getByRole('alert')).toHaveCount(0)
})
