import { DAY_MS, lineOf, SECOND_MS } from '@pet-trade/core'
import { viewerMarks } from '../apps/server/src/db/schema/boosts'
import { expect, test } from './support/fixtures'

const button = (scope, name) => scope.getByRole('button', { name, exact: true })
const inMs = (server, ms) => new Date(server.clock.now().getTime() + ms)

/** The notes of the cards on screen, from the top. The list reuses its rows, so their order in the page says nothing. */
const notesOf = (page) =>
  page
    .getByTestId('trade-card')
    .filter({ visible: true })
    .evaluateAll((cards) =>
      cards
        .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => /Note \w+/.exec(card.innerText)?.[0] + (card.innerText.includes('Boosted') ? ', Boosted' : ''))
    )

test('check 4: a boosted trade is first for everyone, and a second boost that day is refused', async ({ server, device }) => {
  const [pro, other] = [await server.addPlayer({ pro: true }), await server.addPlayer()]
  const owner = await device(pro, '/trades')
  await button(owner, 'Post a trade').click()
  for (const [side, name] of [
    ['You give', 'Frost Dragon'],
    ['You get', 'Owl'],
  ]) {
    await button(owner, `Add to ${side}`).click()
    await owner.getByLabel('Search items').filter({ visible: true }).fill(name)
    await owner.getByRole('button', { name: new RegExp(`^FR ${name} \\d`) }).click()
    await button(owner.getByRole('dialog'), 'Done').click()
  }
  await owner.getByLabel('Note (optional)').fill('Note first')
  await button(owner, 'Post').click()
  await expect(owner.getByText('Want more traders to see it?')).toBeVisible()
  const second = await server.addTrade(pro, { note: 'Note second' })
  await server.addTrade(other, { note: 'Note newest' })

  await button(owner, 'Boost this trade').click()
  await expect(owner.getByTestId('boost-preview')).toContainText(/Boosted.*Win/)
  await button(owner, 'Boost now').click()
  await expect(owner.getByRole('timer')).toHaveText(/^23:59:\d\d left$/)

  await button(owner, 'Back').click()
  for (const page of [owner, await device(other, '/trades')])
    await expect.poll(() => notesOf(page)).toEqual(['Note first, Boosted', 'Note newest', 'Note second'])

  await owner.getByRole('radio', { name: 'Mine' }).click()
  await button(owner, 'Boost').click()
  await expect(owner.getByText("You have used today's boost. The next is ready")).toBeVisible()
  await expect(button(owner, 'Boost now')).toBeDisabled()
  expect((await server.call(`POST /trades/${second.id}/boost`, { as: pro })).body.code).toBe('boost_used')
})

test('the owner sees who a boost reached: a player who opened it and a guest who did not', async ({ server, device }) => {
  const pro = await server.addPlayer({ pro: true })
  const trade = await server.addTrade(pro)
  await server.call(`POST /trades/${trade.id}/boost`, { as: pro })

  const [player, guest] = [await device(await server.addPlayer(), '/trades'), await device(null, '/trades')]
  await expect(guest.getByTestId('trade-card')).toBeVisible()
  await player.getByTestId('trade-card').click()
  await expect.poll(() => server.db.$count(viewerMarks), { timeout: 45 * SECOND_MS }).toBe(2)

  const owner = await device(pro, '/boosts')
  await expect(owner.getByLabel('People reached: 0 before, 2 boosted')).toBeVisible()
  await expect(owner.getByLabel('Opens: 0 before, 1 boosted')).toBeVisible({ timeout: 45 * SECOND_MS })
})

test('a label vanishes on time without a refresh, on a device whose clock is days out', async ({ server, device }) => {
  server.clock.advance(3 * DAY_MS)
  const owner = await server.addPlayer()
  const page = await device(null, '/')
  const tab = page.getByRole('tab', { name: 'Trades' })
  await tab.waitFor()
  await server.addTrade(owner, { boostedUntil: inMs(server, 6 * SECOND_MS) })
  let reads = 0
  page.on('request', (request) => (reads += request.url().endsWith('/api/trades')))
  await tab.click()

  await expect(page.getByTestId('trade-card')).toContainText('Boosted')
  await expect(page.getByTestId('trade-card')).not.toContainText('Boosted', { timeout: 10 * SECOND_MS })
  expect(reads).toBe(1)
})

test('pins obey the filter, and the rest of the boosts are one tap away', async ({ server, device }) => {
  const owner = await server.addPlayer()
  for (let n = 0; n < 7; n++) await server.addTrade(owner, { note: `Note ${n}`, boostedUntil: inMs(server, DAY_MS + n) })
  await server.addTrade(owner, { note: 'Note crow', get: [lineOf('crow', 'FR')] })
  const page = await device(await server.addPlayer(), '/trades', { viewport: { width: 390, height: 2000 } })
  await expect.poll(async () => (await notesOf(page))[5]).toBe('Note crow')

  await button(page, 'Show all boosted').click()
  await expect.poll(() => notesOf(page)).toEqual([6, 5, 4, 3, 2, 1, 0].map((n) => `Note ${n}, Boosted`))

  await button(page, 'Back').click()
  await button(page, 'Filter by wanted item').click()
  await page.getByRole('dialog').getByLabel('Search items').fill('crow')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Crow\b/ })
    .first()
    .click()
  await expect.poll(() => notesOf(page)).toEqual(['Note crow'])
})
