import { DAY_MS, lineOf, nextUtcMidnight } from '@pet-trade/core'
import { trades } from '../apps/server/src/db/schema/trades'
import { tradingOn } from '../apps/server/src/testing/trading'
import { expect, test } from './support/fixtures'
import { expectToast } from './support/toasts'

const TRADE = { give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'FR')] }

const button = (scope, name) => scope.getByRole('button', { name, exact: true })
const agree = (page, name) => button(page.getByRole('dialog'), name).click()
const statusOf = (page) => page.getByTestId('trade-status')

const addItem = async (page, side, name) => {
  await button(page, `Add to ${side}`).click()
  const picker = page.getByRole('dialog')
  await picker.getByLabel('Search items').fill(name)
  await picker.getByRole('button', { name: new RegExp(`^FR ${name} \\d`) }).click()
  await button(picker, 'Done').click()
}

const fillTrade = async (page) => {
  await addItem(page, 'You give', 'Frost Dragon')
  await addItem(page, 'You get', 'Owl')
}

const postSome = async (server, as, count) => {
  for (let posted = 0; posted < count; posted++) await server.call('POST /trades', { as, body: TRADE })
}

test('check 3: a free player with five posts today sees "Daily limit reached" on the sixth', async ({ server, device }) => {
  const player = await server.addPlayer()
  await postSome(server, player, 4)
  const page = await device(player, '/post')
  await expect(page.getByText('1 of 5 posts left today')).toBeVisible()
  await fillTrade(page)
  await button(page, 'Post').click()
  await expect(statusOf(page)).toHaveText('Open')

  await page.goto('/post')
  await fillTrade(page)
  await expect(page.getByText('Daily limit reached')).toBeVisible()
  await expect(button(page, 'Post')).toBeDisabled()
  expect(await server.db.$count(trades)).toBe(5)
})

test('check 5: accepting one offer makes the trade pending and declines the other', async ({ server, device }) => {
  const [a, b] = [await server.addPlayer(), await server.addPlayer()]
  const trade = await server.addTrade(a)
  const [pageA, pageB] = [await device(a, `/trades/${trade.id}`), await device(b, `/trades/${trade.id}`)]
  await expect(pageA.getByTestId('verdict')).toContainText('Lose')
  await expect(pageB.getByTestId('verdict')).toContainText('Win')

  await button(pageB, 'Accept as posted').click()
  await agree(pageB, 'Send offer')
  await button(pageB, 'Make Offer').click()
  await addItem(pageB, 'You give', 'Shadow Dragon')
  await button(pageB, 'Send offer').click()

  const offerOf = (page, item) => page.getByTestId('offer').filter({ hasText: item })
  await expect(offerOf(pageB, 'Shadow Dragon')).toContainText('Lose')
  await expect(offerOf(pageA, 'Shadow Dragon')).toContainText('Win')
  await button(offerOf(pageA, 'Shadow Dragon'), 'Accept').click()
  await agree(pageA, 'Accept')

  for (const page of [pageA, pageB]) {
    await expect(statusOf(page)).toHaveText('Pending')
    await expect(page.getByRole('heading', { name: 'Meet in the game' })).toBeInViewport()
    await expect(offerOf(page, 'Shadow Dragon')).toContainText('Accepted')
    await expect(offerOf(page, 'Owl')).toContainText('Declined')
  }
})

test('check 11: Post is disabled offline, and the trade waits', async ({ server, device }) => {
  const page = await device(await server.addPlayer(), '/post')
  await fillTrade(page)
  await page.getByLabel('Note (optional)').fill('Adds welcome')

  await page.context().setOffline(true)
  await expect(page.getByText('You are offline, so posting is off.')).toBeVisible()
  await expect(button(page, 'Post')).toBeDisabled()

  await page.context().setOffline(false)
  await button(page, 'Post').click()
  await expect(statusOf(page)).toHaveText('Open')
  await expect(page.getByText('Adds welcome')).toBeVisible()
})

test('a post whose reply was lost is stored once, though the app restarts before the retry', async ({ server, device }) => {
  const page = await device(await server.addPlayer(), '/post')
  await fillTrade(page)
  await page.route('**/api/trades', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Post').click()
  await expect(page.getByText('4 of 5 posts left today')).toBeVisible()

  await page.reload()
  await button(page, 'Post').click()
  await expect(statusOf(page)).toHaveText('Open')
  expect(await server.db.$count(trades)).toBe(1)
})

for (const [timezoneId, localMidnight] of [
  ['Pacific/Honolulu', '2:00 PM'],
  ['Asia/Kathmandu', '5:45 AM'],
])
  test(`the limit resets at 00:00 UTC on a device in ${timezoneId}`, async ({ server, device }) => {
    const untilMidnight = () => nextUtcMidnight(server.clock.now()) - server.clock.now()
    server.clock.advance(untilMidnight() + DAY_MS / 2)
    const player = await server.addPlayer()
    await postSome(server, player, 5)
    const page = await device(player, '/post', { timezoneId })
    await expect(page.getByText(`You can post again at ${localMidnight}.`)).toBeVisible()

    server.clock.advance(untilMidnight() - 4000)
    await page.reload()
    await expect(page.getByText('5 of 5 posts left today')).toBeVisible()
  })

test('both players rate a completed trade', async ({ server, device }) => {
  const { owner, visitor, trade } = await tradingOn(server).accepted()
  const pages = [await device(owner, `/trades/${trade.id}`), await device(visitor, `/trades/${trade.id}`)]
  await expect(pages[1].getByText(`Trade with @${owner.gameUsername}`)).toBeVisible()
  await button(pages[0], 'Mark completed').click()
  await agree(pages[0], 'Mark completed')

  for (const page of pages) {
    await page.getByRole('radio', { name: '4 stars' }).click()
    await button(page, 'Send rating').click()
  }
  for (const page of pages) await expect(page.getByText('★ 4.0 (1)')).toHaveCount(2)
})

test('a Pro player saves a trade, and shares a link that a guest can open', async ({ server, device }) => {
  const owner = await server.addPlayer()
  const trade = await server.addTrade(owner, { note: '<b>No rush</b>' })
  const permissions = ['clipboard-read', 'clipboard-write']
  const page = await device(await server.addPlayer({ pro: true }), `/trades/${trade.id}`, { permissions })
  await button(page, 'Save').click()
  await expect(button(page, 'Remove from Saved')).toBeVisible()
  await button(page, 'Share').click()
  await expectToast(page, 'Copied.')

  const link = (await page.evaluate(() => navigator.clipboard.readText())).split(' ').at(-1)
  await expect((await device(await server.addPlayer(), link)).getByText('<b>No rush</b>')).toBeVisible()

  await server.call(`POST /trades/${trade.id}/close`, { as: owner })
  await page.goto('/saved')
  await expect(page.getByTestId('trade-card')).toContainText('Closed')
})
