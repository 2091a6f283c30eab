import { expect, test } from './support/fixtures'
import { addPets } from './support/pets'

const SMALL_PHONE = { viewport: { width: 320, height: 568 } }

const enlargeText = (page) => page.evaluate(() => (document.documentElement.style.fontSize = '200%'))

/** A finger that drags from a point by a distance. */
const swipe = async (page, { x, y }, xDistance, yDistance) => {
  const touch = await page.context().newCDPSession(page)
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] })
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ x: x + (xDistance * step) / 10, y: y + (yDistance * step) / 10 }]
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test('Tab follows a long list from top to bottom, and back', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  await addPets(server, player, 26)
  const page = await device(player, '/pets')
  const rowOf = (n) => page.getByRole('button').filter({ has: page.getByText(`Pet ${n}`, { exact: true }) })
  await rowOf(24).focus()

  for (const [key, numbers] of [
    ['Tab', Array.from({ length: 24 }, (_, n) => 23 - n)],
    ['Shift+Tab', Array.from({ length: 24 }, (_, n) => n + 1)],
  ])
    for (const n of numbers) {
      await expect(rowOf(n)).toBeAttached()
      await page.keyboard.press(key)
      await expect(rowOf(n)).toBeFocused({ timeout: 2000 })
    }
})

test('in large text on a small phone, a guest can scroll to Sign in', async ({ device }) => {
  const page = await device(null, '/chat', SMALL_PHONE)
  const signIn = page.getByRole('button', { name: 'Sign in' })
  await signIn.waitFor()
  await enlargeText(page)
  await swipe(page, { x: 160, y: 350 }, 0, -250)
  await expect(signIn).toBeInViewport({ ratio: 1 })
  await signIn.tap()
  await expect(page).toHaveURL('/sign-in')
})

test('a toast stays clear of pinned buttons that large text has made taller', async ({ device }) => {
  const page = await device(null, '/items/frost-dragon', SMALL_PHONE)
  const add = page.getByRole('button').filter({ hasText: 'You give' })
  await add.waitFor()
  await enlargeText(page)
  await add.tap()
  const toast = page.getByRole('status').filter({ has: page.getByRole('button') })
  await expect(async () => {
    const { y, height } = await toast.boundingBox()
    expect(y + height).toBeLessThan((await add.boundingBox()).y)
  }).toPass({ timeout: 15_000 })
})

test('a toast covers no control', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const [pet] = await addPets(server, player, 8)
  const page = await device(player, `/pets/${pet.id}`)
  await page.getByRole('button', { name: 'Delete' }).tap()
  const toast = await page.getByTestId('toast').boundingBox()
  const add = await page.getByRole('button', { name: 'Add a pet' }).boundingBox()
  expect(add.y + add.height).toBeLessThan(toast.y)
  const covered = await page.evaluate(
    ({ x, y }) => document.elementsFromPoint(x + 60, y + 24).filter((node) => node.closest('button, [role=group]')).length,
    toast
  )
  expect(covered).toBe(0)
})

test('a sheet takes the focus, and gives it back on Escape', async ({ device }) => {
  const page = await device()
  const filter = page.getByRole('button', { name: 'Filter' })
  await filter.press('Enter')
  await expect(page.getByRole('dialog')).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(filter).toBeFocused()
})

test('the banner makes way for search results while a keyboard shrinks the window', async ({ device }) => {
  const page = await device(null, '/')
  const banner = page.getByRole('button', { name: /^Ad: / })
  await expect(banner).toBeVisible()
  await page.setViewportSize({ width: 390, height: 420 })
  await expect(banner).toBeHidden()
})

test('a sheet closes when it is pulled down by its title, and comes back from a nudge', async ({ device }) => {
  const page = await device(null, '/', { reducedMotion: 'reduce' })
  await page.getByRole('button', { name: 'Filter' }).tap()
  const title = page.getByRole('heading', { name: 'Filter and sort' })
  const place = await title.boundingBox()

  await swipe(page, place, 0, 20)
  await expect.poll(() => title.boundingBox()).toEqual(place)
  await swipe(page, place, 0, 200)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
