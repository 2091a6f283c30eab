import { SIDES } from '../apps/server/src/testing/ownedThings'
import { expect, test } from './support/fixtures'
import { addPets } from './support/pets'

const button = (page, name) => page.getByRole('button', { name, exact: true })

/**
 * Taps one spot, whatever is there by then. Playwright's own `tap` would wait for the control.
 * As on a phone, a tap carries the time when it was made, however late the app hears of it.
 */
const tapSpot = async (control, gaps, { across = 0.5, lateMs = 0 } = {}) => {
  const page = control.page()
  await control.tap({ trial: true })
  const { x, y, width, height } = await control.boundingBox()
  const touch = await page.context().newCDPSession(page)
  const sent = []
  let madeAt = Date.now()
  for (const [n, gap] of [0, ...gaps].entries()) {
    await new Promise((resolve) => setTimeout(resolve, gap && gap + lateMs))
    madeAt += gap
    const point = { x: x + width * across + n, y: y + height / 2, button: 'left', clickCount: 1, timestamp: madeAt / 1000 }
    for (const type of ['mousePressed', 'mouseReleased']) sent.push(touch.send('Input.dispatchMouseEvent', { type, ...point }))
  }
  await Promise.all(sent)
  await page.waitForTimeout(500)
}

test('in the tracker, a double tap on Save or Yes is one action, and +1 takes every tap', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const stored = async () => (await server.call('GET /pets', { as: player })).body.pets
  const [pet] = await addPets(server, player, 4, { pen: { stage: 'pre_teen', at: new Date().toISOString() } })
  const page = await device(player, `/pets/${pet.id}`)

  for (const gap of [120, 250]) {
    await button(page, 'Edit').tap()
    await tapSpot(button(page, 'Save'), [gap], { across: 0.2 })
    await expect(page).toHaveURL(`/pets/${pet.id}`)
  }

  await tapSpot(button(page, '+1 task'), [60, 120, 60])
  await expect.poll(async () => (await stored()).find(({ id }) => id === pet.id).tasks).toBe(4)

  await page.goto('/pets')
  for (const gap of [120, 250]) await tapSpot(button(page, 'Yes').first(), [gap])
  await expect(button(page, 'Yes')).toHaveCount(2)
  await expect.poll(async () => (await stored()).filter(({ stage }) => stage === 'pre_teen')).toHaveLength(2)
})

test('a double tap on Dismiss leaves the next case waiting, on a busy phone too', async ({ server, device }) => {
  const reporter = await server.addPlayer()
  for (let n = 0; n < 4; n++) {
    const trade = (await server.call('POST /trades', { as: await server.addPlayer(), body: SIDES })).body
    await server.call('POST /flags', { as: reporter, body: { kind: 'trade', targetId: trade.id, reason: 'scam' } })
  }
  const page = await device(await server.addPlayer({ moderator: true }), '/moderation/reported', {
    viewport: { width: 390, height: 1400 },
  })
  for (const lateMs of [0, 600]) await tapSpot(button(page, 'Dismiss').first(), [250], { lateMs })
  await page.reload()
  await expect(button(page, 'Dismiss')).toHaveCount(2)
})

test('a double tap on a fix opens no slot, and one that opens a sheet leaves it open', async ({ device }) => {
  const page = await device(null, '/calculator')
  await tapSpot(button(page, 'Type or paste'), [150])
  await page.getByRole('dialog').getByRole('textbox').fill('fr crow for fr turtle')
  await button(page, 'Check this trade').tap()
  const fix = page.getByRole('button', { name: /^Ask them to add/ }).first()
  await fix.evaluate((node) => node.scrollIntoView({ block: 'center' }))
  await tapSpot(fix, [200], { across: 0.2 })
  await expect(page.getByTestId('verdict')).toHaveText('Fair')
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('quick taps on neighbours all count, and so do quick keys', async ({ device }) => {
  const page = await device(null, '/calculator')
  await button(page, 'Add to You give').first().tap()
  const [fly, ride] = ['Fly', 'Ride'].map((name) => page.getByRole('checkbox', { name }))
  await fly.tap({ trial: true })
  for (const { x, y, width, height } of [await fly.boundingBox(), await ride.boundingBox()])
    await page.touchscreen.tap(x + width / 2, y + height / 2)
  await expect(fly).not.toBeChecked()
  await expect(ride).not.toBeChecked()

  for (const checked of [true, false, true]) {
    await ride.press('Enter')
    await expect(ride).toBeChecked({ checked })
  }
})
