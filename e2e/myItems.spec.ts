import { importSheet } from '../apps/server/src/features/catalogue/importSheet'
import { expect, test } from './support/fixtures'
import { press, signInOnScreen } from './support/signIn'

const SHEET = 'name,category,FR\nFrost Dragon,pet,100\nOwl,pet,96\nCrow,pet,80\nParrot,pet,105\nTurtle,pet,20'
test.beforeEach(({ server }) => importSheet(server.context, SHEET, { answers: { scale: 'same' } }))

const button = (page, name) => page.getByRole('button', { name })
const worth = (page) => page.getByTestId('worth')
const lock = (page, name) => page.getByRole('checkbox', { name: `Never trade ${name}` })

const paste = async (page, text) => {
  await press(page, 'Paste a list')
  await page.getByLabel('Your items').fill(text)
  await press(page, 'Add to My items')
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('a guest lists their items, locks one, and has an offer built', async ({ device }) => {
  const page = await device(null, '/calculator')
  await press(page, 'Add to You get')
  await page.getByRole('searchbox').fill('frost')
  await page.keyboard.press('Enter')
  await press(page, 'Done')
  await press(page, 'Build my offer')
  await press(page, 'Open My items')
  await paste(page, 'fr owl, fr crow\nfr parrot')
  await press(page, 'Add items')
  await page.getByLabel('Search items').fill('turtle')
  await page.keyboard.press('Enter')
  await press(page, 'Done')
  await expect(worth(page)).toHaveText('301')
  await press(page, 'Back')
  const offers = page.getByTestId('built-offer')
  await expect(offers).toHaveText([/^Cheapest.*96.*FR Owl/, /^Even.*100.*FR Crow, FR Turtle/, /^Most.*105.*FR Parrot/])

  await page.goto('/my-items')
  await lock(page, 'FR Owl').click()
  await page.goto('/calculator')
  await press(page, 'Build my offer')
  await expect(offers).toHaveCount(2)
  await offers.first().click()
  await expect(page.getByTestId('verdict')).toHaveText('Fair')
  await expect(page.getByRole('group', { name: 'You give' })).toContainText(/Crow.*Turtle/)
})

test('a guest’s items join the account once, and offline edits on two devices all count', async ({ server, device }) => {
  const player = await server.addPlayer()
  const phone = await device(player, '/my-items')
  await paste(phone, 'fr owl, fr turtle')
  const tablet = await device(null, '/my-items')
  await paste(tablet, 'fr owl, fr crow')
  await tablet.goto('/profile')
  await press(tablet, 'Sign in')
  await signInOnScreen(tablet, player.email)
  await button(tablet, /^My items/).click()
  const both = [phone, tablet]
  for (const page of both) await expect(worth(page)).toHaveText('196')

  for (const page of both) {
    await page.context().setOffline(true)
    await button(page, /^FR Turtle/).click()
    await press(page, 'One more')
    await press(page, page === phone ? 'Done' : 'Close')
  }
  await lock(phone, 'FR Owl').click()
  await button(tablet, /^FR Crow/).click()
  await press(tablet, 'Remove')
  await phone.route('**/my-items/edits', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  for (const page of both) await page.context().setOffline(false)
  for (const page of both) await expect(worth(page)).toHaveText('156')
  await expect(lock(tablet, 'FR Owl')).toBeChecked()

  await paste(phone, '2 fr turtles')
  await phone.goto(`/trades/${(await server.addTrade(await server.addPlayer())).id}/offer`)
  await press(phone, 'Build my offer')
  await button(phone, /FR Turtle ×5/).click()
  await expect(button(phone, 'FR Turtle ×5, 100')).toBeVisible()
})
