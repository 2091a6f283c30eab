import { readFileSync } from 'node:fs'
import { faultsOn, watchPolicy } from './support/audit'
import { expect } from './support/fixtures'
import { test } from './support/sampleWorld'
import { stopsOf } from './support/stops'

const ROUTE_TABLE = 'apps/mobile/src/app/routes.ts'
const LOOKS = {
  light: { colorScheme: 'light', width: 390, textSize: '100%' },
  'dark, narrow and in large text': { colorScheme: 'dark', width: 320, textSize: '200%' },
  wide: { colorScheme: 'light', width: 1024, textSize: '100%', visitors: ['pro'] },
}

const settle = async (page) => {
  await page.waitForLoadState('networkidle')
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0)
}

const arriveAt = async (page, [link, ...presses], textSize) => {
  await page.goto(link)
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize)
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

for (const [look, { colorScheme, width, textSize, visitors = ['guest', 'free', 'pro'] }] of Object.entries(LOOKS))
  for (const visitor of visitors)
    test(`every screen is whole and accessible to ${visitor}: ${look}`, async ({ world, device }) => {
      test.setTimeout(600_000)
      const page = await device(world[visitor], '/', { colorScheme, viewport: { width, height: 844 }, reducedMotion: 'reduce' })
      await watchPolicy(page)
      const faults = []
      for (const stop of stopsOf(world)[visitor]) {
        const place = stop.join(' > ')
        await test.step(place, async () => {
          await arriveAt(page, stop, textSize)
          faults.push(...(await faultsOn(page)).map((fault) => `${place}: ${fault}`))
          await page.keyboard.press('Escape')
          await expect(page.getByRole('dialog')).toHaveCount(0)
        })
      }
      expect(faults).toEqual([])
    })
