import { readFileSync } from 'node:fs'
import { faultsOn, prepareAudit } from './support/audit'
import { expect } from './support/fixtures'
import { test } from './support/sampleWorld'
import { stopsOf } from './support/stops'

const ROUTE_TABLE = 'apps/mobile/src/app/routes.ts'
const NARROW = { name: 'dark, narrow and in large text', colorScheme: 'dark', width: 320, textSize: '200%' }
const LIGHT = { name: 'light', colorScheme: 'light', width: 390, textSize: '100%' }
const WIDE = { ...LIGHT, name: 'wide', width: 1024 }
const LOOKS = { pro: [NARROW, LIGHT, WIDE], free: [NARROW, LIGHT], guest: [NARROW, LIGHT] }

const wear = async (page, { colorScheme, width, textSize }) => {
  await page.emulateMedia({ colorScheme })
  await page.setViewportSize({ width, height: 844 })
  await page.evaluate(async (size) => {
    document.documentElement.style.fontSize = size
    // Lists and charts are measured in one frame and drawn again in a later one.
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))
    // Chromium may give a page that draws nothing more no idle time.
    await new Promise((done) => requestIdleCallback(done, { timeout: 1000 }))
  }, textSize)
}

const settle = async (page) => {
  await page.waitForLoadState('networkidle', { timeout: 30_000 })
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0)
}

/** The buttons are pressed in the look where they are hardest to reach. */
const arriveAt = async (page, [link, ...presses]) => {
  await page.goto(link)
  await wear(page, NARROW)
  await expect(page.getByRole('heading').first()).toBeVisible()
  await settle(page)
  for (const name of presses) {
    const [button, pill] = ['button', 'radio'].map((role) => page.getByRole(role, { name, exact: true }))
    await button.or(pill).first().click()
    await settle(page)
  }
}

test('the tour below stops at every route', ({ world }) => {
  const paths = [...readFileSync(ROUTE_TABLE, 'utf8').matchAll(/: route\b.*?\(\s*'(.*?)'/g)].map(([, path]) => path)
  const links = Object.values(stopsOf(world)).flatMap((stops) => stops.map(([link]) => link.split('?')[0]))
  const isVisited = (path) => links.some((link) => new RegExp(`^/${path.replace(/:\w+/g, '[^/]{5,}')}$`).test(link))

  expect(paths).toContain('items/:itemId')
  expect(paths.filter((path) => !isVisited(path))).toEqual([])
})

for (const [visitor, looks] of Object.entries(LOOKS))
  test(`every screen is whole and accessible to ${visitor}`, async ({ world, device }) => {
    test.setTimeout(900_000)
    const page = await device(world[visitor], 'about:blank', { reducedMotion: 'reduce' })
    await prepareAudit(page)
    for (const stop of stopsOf(world)[visitor]) {
      const place = stop.join(' > ')
      await test.step(place, async () => {
        await arriveAt(page, stop)
        for (const look of looks) {
          await wear(page, look)
          expect.soft(await faultsOn(page), `${place}, ${look.name}`).toEqual([])
        }
        await page.keyboard.press('Escape')
        await expect(page.getByRole('dialog')).toHaveCount(0)
      })
    }
  })
