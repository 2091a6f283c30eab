import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { importSheet } from '../apps/server/src/features/catalogue/importSheet'
import { expect, test } from './support/fixtures'
import { expectToast } from './support/toasts'

const SMALL_PHONE = { viewport: { width: 360, height: 640 } }
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] }

const storeValues = (server, values) =>
  importSheet(
    server.context,
    ['name,category,FR', ...Object.entries(values).map(([name, value]) => `${name},pet,${value}`)].join('\n')
  )

test.beforeEach(({ server }) => storeValues(server, { Owl: 100, Parrot: 104, Crow: 106, Turtle: 20, Cow: 90 }))

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' })
const sheet = (page) => page.getByRole('dialog')
const grid = (page, name) => page.getByRole('group', { name })
const verdict = (page) => page.getByTestId('verdict').filter({ visible: true })

const add = async (page, side, ...names) => {
  await button(page, `Add to ${side}`).tap()
  for (const name of names) {
    await sheet(page).getByRole('searchbox').fill(name)
    await button(sheet(page), new RegExp(`^FR ${name} \\d`)).tap()
  }
  await button(page, 'Done').tap()
}

const typeTrade = async (page, text) => {
  await button(page, 'Type or paste').tap()
  await page.getByRole('textbox', { name: 'The trade' }).fill(text)
  await button(page, 'Check this trade').tap()
}

test('check 2: 100 for 104 is Fair, and 100 for 106 is a Win', async ({ device }) => {
  const page = await device(null, '/calculator')
  await add(page, 'You give', 'Owl')
  await add(page, 'You get', 'Parrot')
  await expect(button(grid(page, 'You give'), 'FR Owl, 100')).toBeVisible()
  await expect(verdict(page)).toHaveText('Fair')

  await button(grid(page, 'You get'), 'FR Parrot, 104').tap()
  await button(page, 'Remove').tap()
  await add(page, 'You get', 'Crow')
  await expect(verdict(page)).toHaveText('Win')
  await expect(page.getByRole('status', { name: 'Verdict' })).toContainText('+6 (+6%)')
})

test('a three-for-two trade takes 8 taps from recent items', async ({ device }) => {
  const page = await device(null, '/calculator')
  await add(page, 'You give', 'Owl', 'Turtle', 'Cow', 'Parrot', 'Crow')
  await button(page, 'Clear trade').tap()

  const recent = (name) => button(grid(page, 'Recent'), new RegExp(name))
  const taps = [
    button(page, 'Add to You give'),
    ...['Owl', 'Turtle', 'Cow'].map(recent),
    page.getByRole('radio', { name: 'You get' }),
    ...['Parrot', 'Crow'].map(recent),
    button(page, 'Done'),
  ]
  for (const target of taps) await target.tap()
  expect(taps).toHaveLength(8)
  await expect(verdict(page)).toHaveText('Fair')
  for (const side of ['You give', 'You get']) await expect(grid(page, side)).toContainText('210')
})

test('the same trade takes one paste and one confirmation, and survives a reload', async ({ device }) => {
  const page = await device(null, '/calculator', CLIPBOARD)
  await page.evaluate(() => navigator.clipboard.writeText('Me: fr owl, fr turt + fr cow / Them: fr parrot and fr crow wfl?'))
  await button(page, 'Type or paste').tap()
  await expect(page.getByRole('textbox', { name: 'The trade' })).toBeFocused()
  await page.keyboard.press('ControlOrMeta+V')
  await expect(sheet(page).getByText('FR Turtle', { exact: true })).toBeVisible()
  await button(page, 'Check this trade').tap()
  await expect(verdict(page)).toHaveText('Fair')

  await page.reload()
  await expect(verdict(page)).toHaveText('Fair')
  await expect(button(grid(page, 'You give'), /^FR /)).toHaveCount(3)
})

test('offline at 360 x 640, the verdict and both grids are in view, and all but posting works', async ({ device }) => {
  const page = await device(null, '/calculator', SMALL_PHONE)
  await typeTrade(page, 'fr owl for fr crow')
  await expect(verdict(page)).toHaveText('Win')
  await page.context().setOffline(true)
  await typeTrade(page, 'fr owl for 4 fr turtles')

  await expect(verdict(page)).toHaveText('Lose')
  const card = page.getByRole('status', { name: 'Verdict' })
  for (const part of [page.getByText('Showing saved values').last(), card, grid(page, 'You give'), grid(page, 'You get')])
    await expect(part).toBeInViewport({ ratio: 1 })
  await expect(button(page, 'Post as trade')).toBeDisabled()

  await button(page, /^Ask them to add/)
    .last()
    .tap()
  await expect(verdict(page)).toHaveText('Fair')
  await expect(card).toBeInViewport({ ratio: 1 })
})

test('at 320 x 640, Build my offer and a reopened check’s verdict are in view, and no word is broken', async ({ device }) => {
  const page = await device(null, '/calculator', { viewport: { width: 320, height: 640 } })
  await add(page, 'You get', 'Brachiosaurus')
  for (const name of ['Build my offer', 'Clear trade']) await expect(button(page, name)).toBeInViewport({ ratio: 1 })
  expect((await grid(page, 'You get').getByText('Brachiosaurus').boundingBox()).height).toBeLessThan(20)

  await add(page, 'You give', 'Owl')
  await button(page, /^A closer look/).scrollIntoViewIfNeeded()
  await expect(verdict(page)).not.toBeInViewport()
  await button(page, 'Recent checks').tap()
  await page.getByTestId('check').tap()
  await expect(verdict(page)).toBeInViewport()
})

for (const [reducedMotion, swing] of [
  ['no-preference', '0.45s'],
  ['reduce', '0s'],
])
  test(`the needle leans to the verdict in ${swing} when the motion setting is ${reducedMotion}`, async ({ device }) => {
    const page = await device(null, '/calculator', { reducedMotion })
    const needle = page.getByTestId('needle')
    await typeTrade(page, 'fr turtle for fr owl')
    await expect(needle).toHaveAttribute('style', /rotate\(90deg\)/)
    await button(page, 'Swap sides').tap()
    await expect(needle).toHaveAttribute('style', /rotate\(-8\d/)
    await expect(needle).toHaveCSS('transition-duration', swing)
  })

test('a link waits for the server’s values, even with a full stop after it, and a damaged one gets a message', async ({
  server,
  device,
}) => {
  const sender = await device(null, '/calculator', CLIPBOARD)
  await typeTrade(sender, 'fr owl for fr crow')
  await expect(verdict(sender)).toHaveText('Win')
  await button(sender, 'Share').tap()
  await button(sender, 'Link').tap()
  await expectToast(sender, 'Copied')
  const link = await sender.evaluate(() => navigator.clipboard.readText())

  await storeValues(server, { Crow: 101 })
  const receiver = await device(null, '/api/health')
  const held = []
  await receiver.route('**/api/items', (route) => held.push(route), { times: 1 })
  await receiver.goto(`${link}.`)
  await expect(receiver.getByRole('heading', { name: 'Shared trade' })).toBeVisible()
  await expect.poll(() => held).toHaveLength(1)
  await expect(verdict(receiver)).toHaveCount(0)
  await held[0].continue()
  await expect(verdict(receiver)).toHaveText('Fair')
  await button(receiver, 'Open in calculator').tap()
  await expect(button(grid(receiver, 'You get'), 'FR Crow, 101')).toBeVisible()

  await receiver.goto(link.replace('crow', 'cow'))
  await expect(receiver.getByText('This link is damaged')).toBeVisible()
})

test('the picture downloads, drawn as its preview is', async ({ device }) => {
  const page = await device(null, '/calculator')
  await typeTrade(page, 'fr turtle for fr owl')
  await button(page, 'Share').tap()
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Image').tap()])
  const preview = await page.getByTestId('check-picture').screenshot()

  const meansOf = async (png) => (await sharp(png).removeAlpha().stats()).channels.slice(0, 3).map(({ mean }) => mean)
  const [drawn, shown] = await Promise.all([meansOf(await readFile(await download.path())), meansOf(preview)])
  drawn.forEach((mean, channel) => expect(Math.abs(mean - shown[channel])).toBeLessThan(3))
})

test('a values update re-prices the open trade and says so', async ({ server, device }) => {
  const page = await device(null, '/calculator')
  await typeTrade(page, 'fr owl for fr crow')
  await expect(verdict(page)).toHaveText('Win')
  await expect(page.getByText('just updated')).toBeHidden()

  await storeValues(server, { Crow: 80 })
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })))
  await expect(page.getByText('This trade went from Win to Lose.')).toBeVisible()
  await expect(verdict(page)).toHaveText('Lose')
})

test('Post as trade carries the trade to Create Trade', async ({ server, device }) => {
  const page = await device(await server.addPlayer(), '/calculator')
  await typeTrade(page, 'fr owl for fr crow')
  await button(page, 'Post as trade').tap()
  await expect(page).not.toHaveURL('/calculator')
  await expect(button(grid(page, 'You get'), 'FR Crow, 106')).toBeVisible()
})

test('each example of a typed trade is understood, and shows its verdict before it is entered', async ({ device }) => {
  const page = await device(null, '/calculator')
  await button(page, 'Type or paste').tap()
  for (const example of [/^fr frost/, /^Me:/, /^they offered/]) {
    await button(page, example).tap()
    await expect(sheet(page).getByRole('status', { name: 'Verdict so far' })).toContainText(/Win|Fair|Lose/)
    await expect(button(page, 'Check this trade')).toBeEnabled()
    await button(page, 'Start again').tap()
  }
})
