import { lineOf } from '@pet-trade/core'
import { expect, test } from './support/fixtures'
import { addPets } from './support/pets'

/** Runs in the page: how far the screen in view is scrolled. */
const scrolled = () =>
  Math.max(
    ...[...document.querySelectorAll('div')].map((node) =>
      node.checkVisibility({ visibilityProperty: true }) ? node.scrollTop : 0
    )
  )

const expectBackToKeepThePlace = async (
  page,
  target,
  goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click()
) => {
  await page.mouse.move(200, 300)
  await expect(async () => {
    await page.mouse.wheel(0, 250)
    await expect(target).toBeInViewport({ ratio: 0.9, timeout: 150 })
  }).toPass({ intervals: [0] })
  await target.click({ trial: true })
  const [offset, place, url] = [await page.evaluate(scrolled), await target.boundingBox(), page.url()]
  expect(offset).toBeGreaterThan(100)

  await target.click()
  await expect(page).not.toHaveURL(url)
  await page.waitForTimeout(300)
  await goBack()
  await expect(target).toBeVisible()
  await page.waitForTimeout(300)
  expect(await target.boundingBox()).toEqual(place)
}

test('Back returns to the same place in the feed, Mine, the tracker and a plain screen', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const notes = [...'abcdefghijklmn'].map((letter) => `Nice pet ${letter}`)
  for (const [n, note] of notes.entries()) {
    const give = [{ ...lineOf(n < 7 ? 'crow' : 'turtle', 'FR'), qty: (n % 7) + 1 }]
    await server.call('POST /trades', { as: player, body: { give, get: [lineOf('owl', 'FR')], note } })
  }
  await addPets(server, player, 20)
  const eleventh = (page) => page.getByRole('button').filter({ hasText: notes[3] })

  const feed = await device(await server.addPlayer(), '/trades')
  await expectBackToKeepThePlace(feed, eleventh(feed), () => feed.goBack())

  const page = await device(player, '/trades')
  await page.getByRole('radio', { name: 'Mine' }).click()
  await expectBackToKeepThePlace(page, eleventh(page))

  await page.goto('/pets')
  await expectBackToKeepThePlace(page, page.getByText('Pet 9', { exact: true }).filter({ visible: true }))

  await page.setViewportSize({ width: 390, height: 480 })
  await page.goto('/profile')
  await expectBackToKeepThePlace(page, page.getByRole('button', { name: /Scam Database/ }))
})

test('a list survives a search that is typed and erased as fast as keys repeat', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  await addPets(server, player, 40)
  const page = await device(player, '/pets')
  const search = page.getByRole('searchbox')
  await search.focus()
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 2 })
  for (let round = 0; round < 12; round++) {
    const delay = 4 * round
    await page.keyboard.type('pet 12xx', { delay })
    for (let key = 0; key < 8; key++) await page.keyboard.press('Backspace', { delay })
  }
  await expect(search).toHaveValue('')
  await expect(page.getByText('Pet 39', { exact: true })).toBeVisible()
})

test('a link to a screen above the tabs draws no values under it, and Back draws one screenful', async ({ server, device }) => {
  const [player, other] = [await server.addPlayer(), await server.addPlayer()]
  expect((await server.context.catalogue.current()).items.length).toBeGreaterThan(3000)
  for (const link of ['/post', `/chat/thread?userId=${other.id}`]) {
    const page = await device(player, link)
    await expect(page.getByRole('textbox')).toBeVisible()
    const rows = page.getByTestId('value-row')
    await expect(rows).toHaveCount(0)
    await page.getByRole('button', { name: 'Back', exact: true }).click()
    await expect(rows.first()).toBeVisible()
    expect(await rows.count()).toBeLessThan(30)
  }
})

test('Tab goes on through rows that were not drawn, and a reused row opens the item that it shows', async ({ device }) => {
  const page = await device()
  const focused = page.locator('[data-testid=value-row]:focus')
  await page.getByTestId('value-row').first().focus()
  const names = new Set()
  for (let row = 0; row < 25; row++) {
    await expect(focused.locator('xpath=../following-sibling::*').first()).toBeAttached()
    await page.keyboard.press('Tab')
    names.add((await focused.innerText()).replace(/^FR\n/, '').split('\n')[0])
  }
  expect(names.size).toBe(25)
  await page.keyboard.press('Enter')
  await expect(page.getByRole('heading', { name: [...names].at(-1), exact: true })).toBeVisible()
})
