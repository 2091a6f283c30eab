import { DAY_MS, lineOf, SECOND_MS } from '@pet-trade/core'
import { wishLists } from '../apps/server/src/db/schema/wishes'
import { expect, test } from './support/fixtures'
import { signInOnScreen } from './support/signIn'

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
  await expect(owner.getByTestId('boost-preview')).toContainText(/Win.*Boosted/)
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

  await owner.goto(`/trades/${second.id}`)
  await expect(owner.getByText(/^The next is ready (today|tomorrow) at/)).toBeVisible()
  await expect(button(owner, 'Boost this trade')).toHaveCount(0)
})

test('a guest’s wish finds a boost, which counts their offer and runs on after a deal is called off', async ({
  server,
  device,
}) => {
  const [pro, fan] = [await server.addPlayer({ pro: true }), await server.addPlayer()]
  const trade = await server.addTrade(pro)
  const visitor = await device(null, '/items/frost-dragon')
  await visitor.getByRole('checkbox', { name: 'Wish for Frost Dragon' }).click()
  await visitor.goto('/wishes')
  await visitor.getByRole('button', { name: /^Sign in/ }).click()
  await signInOnScreen(visitor, fan.email)
  await expect.poll(() => server.db.$count(wishLists)).toBe(1)

  const owner = await device(pro, `/trades/${trade.id}`)
  await button(owner, 'Boost this trade').click()
  await expect(owner.getByText('1 player wishes for what you give')).toBeVisible()
  await button(owner, 'Boost now').click()
  await expect(owner.getByRole('timer')).toBeVisible()

  await visitor.goto('/inbox')
  await visitor.getByText('A boosted trade has Frost Dragon').click()
  await expect(button(visitor, 'Make Offer')).toBeVisible()
  const offer = (await server.call(`POST /trades/${trade.id}/offers`, { as: fan, body: { items: trade.get } })).body
  await server.call(`POST /offers/${offer.id}/accept`, { as: pro })
  const results = owner.getByTestId('boost-results')
  await expect(results).toContainText(/Boost ended early.*Reached1Opens1Offers1.*your boost runs on until/)
  await server.call(`POST /offers/${offer.id}/call-off`, { as: fan })
  await expect(results).toContainText(/Boost running23:5/)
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

test('pins hold still until the reader asks, obey the filter, and the other boosts are one tap away', async ({
  server,
  device,
}) => {
  const owner = await server.addPlayer()
  for (let n = 0; n < 7; n++) await server.addTrade(owner, { note: `Note ${n}`, boostedUntil: inMs(server, DAY_MS + n) })
  await server.addTrade(owner, { note: 'Note crow', get: [lineOf('crow', 'FR')] })
  const page = await device(await server.addPlayer(), '/trades', { viewport: { width: 390, height: 2000 } })
  await expect.poll(async () => (await notesOf(page))[5]).toBe('Note crow')

  const held = await notesOf(page)

  await button(page, 'Show all boosted').click()
  await expect.poll(() => notesOf(page)).toEqual([6, 5, 4, 3, 2, 1, 0].map((n) => `Note ${n}, Boosted`))

  await server.addTrade(owner, { note: 'Note new' })
  await button(page, 'Back').click()
  for (const name of ['Values', 'Trades']) await page.getByRole('tab', { name }).click()
  await expect(button(page, 'New trades')).toBeVisible()
  expect(await notesOf(page)).toEqual(held)
  await button(page, 'New trades').click()
  await expect.poll(async () => (await notesOf(page))[5]).toBe('Note new')
  await expect(button(page, 'New trades')).toBeHidden()

  await button(page, 'Who wants…').click()
  await page.getByRole('dialog').getByLabel('Search items').fill('crow')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Crow\b/ })
    .first()
    .click()
  await expect.poll(() => notesOf(page)).toEqual(['Note crow'])
})
