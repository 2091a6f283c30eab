import { lineOf } from '@pet-trade/core'
import { thingsOf } from '../apps/server/src/testing/ownedThings'
import { tradingOn } from '../apps/server/src/testing/trading'
import { expect, test } from './support/fixtures'

const button = (scope, name) => scope.getByRole('button', { name, exact: true })

test('the owner of a post that takes offers hears of one, and every open screen follows the deal', async ({ server, device }) => {
  const [owner, visitor] = [await server.addPlayer(), await server.addPlayer({ pro: true })]
  const trade = await server.addTrade(owner, { get: [] })
  await server.call(`PUT /trades/${trade.id}/saved`, { as: visitor })
  const own = await device(owner, '/', { permissions: ['clipboard-read', 'clipboard-write'] })
  const [feed, saved] = [await device(null, '/trades'), await device(visitor, '/saved')]
  const cards = [feed, saved].map((page) => page.getByTestId('trade-card'))
  for (const card of cards) await expect(card).toContainText('Taking offers')
  const feedReads = []
  feed.on('request', (request) => request.url().includes('/api/trades') && feedReads.push(request.url()))

  await tradingOn(server).offer(visitor, trade, { items: [lineOf('giraffe', 'FR')] })
  await button(own, 'Inbox, 1 new').click()
  await own.getByTestId('notice').click()
  await button(own, 'Accept').click()
  await button(own.getByRole('dialog'), 'Accept').click()
  await button(own, 'Copy username').click()
  await expect.poll(() => own.evaluate(() => navigator.clipboard.readText())).toBe(visitor.gameUsername)
  for (const card of cards) await expect(card).toContainText(/Pending.*FR Giraffe/)
  expect(feedReads).toEqual([])

  await cards[0].click()
  await expect(feed.getByTestId('trade-status')).toHaveText('Pending')
  await server.call(`POST /trades/${trade.id}/complete`, { as: owner })
  await expect(feed.getByTestId('trade-status')).toHaveText('Completed')

  await server.call('DELETE /me', { as: visitor })
  await expect(own.getByText('The other player has deleted their account.')).toBeVisible()
  await expect(own.getByTestId('verdict')).toContainText('Win')
  await expect(own.getByRole('group', { name: 'You get' })).toContainText('FR Giraffe')
})

test('an open chat shows a hidden trade, a confirmed scammer and a deleted account as they happen', async ({
  server,
  device,
}) => {
  const [player, peer] = [await server.addPlayer({ pro: true }), await server.addPlayer()]
  const moderator = await server.addPlayer({ moderator: true })
  const [my, stranger] = [thingsOf(server, player, peer), thingsOf(server, await server.addPlayer(), peer)]
  const trade = await server.addTrade(peer, { note: 'Quick trade please' })
  const page = await device(player, `/chat/thread?userId=${peer.id}&tradeId=${trade.id}`)
  await page.getByRole('button', { name: /Send a trade/ }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Frost Dragon/ })
    .click()
  await expect(page.getByText('Quick trade please')).toBeVisible()

  await my.call(moderator, `POST /moderation/cases/${await stranger.flag('trade', trade.id)}/hide`)
  await expect(page.getByText('Quick trade please')).toBeHidden()
  await expect(page.getByTestId('pinned-trade')).toBeHidden()

  const report = await stranger.report(peer.gameUsername)
  await my.call(moderator, `POST /moderation/reports/${report.id}/decision`, { to: 'confirmed' })
  await expect(page.getByRole('alert').filter({ hasText: peer.gameUsername })).toBeVisible()

  await server.call('DELETE /me', { as: peer })
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible()
})
