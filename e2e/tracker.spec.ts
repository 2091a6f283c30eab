import { randomUUID } from 'node:crypto'
import { expect, test } from './support/fixtures'

const addPet = async (server, as, fields) =>
  (await server.call('PUT /pets', { as, body: { id: randomUUID(), itemId: 'owl', stage: 'newborn', ...fields } })).body
const petsOf = async (server, as) => (await server.call('GET /pets', { as })).body.pets
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click()
const card = (page, name) => page.getByRole('group', { name, exact: true })

test('check 9: a reminder one minute ahead rings in the browser, and opens its pet', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const page = await device(player, '/', { permissions: ['notifications'], timezoneId: 'UTC' })
  await page.clock.install({ time: '2031-05-01T12:00:00Z' })
  await page.addInitScript(() => {
    const rung = (window.rung = [])
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details)
        rung.push(this)
      }
    }
  })
  await page.goto('/pets/new')
  await page.getByRole('dialog').getByRole('searchbox').fill('frost dragon')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Frost Dragon/ })
    .first()
    .click()
  await page.getByLabel('Nickname (optional)').fill('Frosty')
  await page.getByRole('radio', { name: 'Pick a time' }).click()
  await page.getByLabel('Date and time').fill('2031-05-01T11:59')
  await press(page, 'Add pet')
  await expect(page.getByText('That time has passed.')).toBeVisible()
  await page.clock.setSystemTime('2031-05-01T12:00:00Z')
  await page.getByLabel('Date and time').fill('2031-05-01T12:01')
  await press(page, 'Add pet')
  await expect(card(page, 'Frosty')).toBeVisible()

  const rung = () => page.evaluate(() => window.rung.map(({ title, body }) => [title, body]))
  expect(await rung()).toEqual([])
  await expect.poll(() => petsOf(server, player)).toHaveLength(1)
  await page.clock.fastForward('01:00')
  await expect.poll(rung).toEqual([['Time to check on Frosty', 'Next stage: Junior.']])
  await page.evaluate(() => window.rung[0].dispatchEvent(new Event('click')))
  await expect(page).toHaveURL(`/pets/${(await petsOf(server, player))[0].id}`)
  await press(page, 'Snooze 15 min')
  await expect.poll(async () => (await petsOf(server, player))[0].remindAt).toMatch(/T12:1[67]/)
})

test('ten offline edits, a restart and a reconnect lose nothing and double nothing', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const hoot = await addPet(server, player, { nickname: 'Hoot' })
  await addPet(server, player, { nickname: 'Spare' })
  const page = await device(player, '/pets')
  await expect(card(page, 'Hoot')).toBeVisible()

  let network = 'down'
  await page.route('**/api/**', async (route) => {
    if (network === 'down') return route.abort()
    if (network === 'up' || !route.request().url().endsWith('/pets/edits')) return route.continue()
    network = 'up'
    await route.fetch()
    await route.abort()
  })
  const taps = ['Finish stage', '+1 task', '+1 task', '+5 tasks', 'Age-Up Potion', '+5 tasks', 'Undo', '+1 task', '+1 task']
  for (const name of taps) await press(card(page, 'Hoot'), name)
  await card(page, 'Spare').getByRole('button').first().click()
  await press(page, 'Delete')
  await page.reload()
  await expect(page.getByText('10 to send')).toBeVisible()
  await expect(card(page, 'Hoot')).toContainText('Pre-Teen · 13/43')

  const elsewhere = { id: randomUUID(), edit: { type: 'log', petId: hoot.id, tasks: 17 } }
  await server.call('POST /pets/edits', { as: player, body: { edits: [elsewhere] } })
  // The server takes the first try, but its reply is lost.
  network = 'losing one reply'
  await expect(page.getByText('Saved', { exact: true })).toBeVisible({ timeout: 30_000 })
  await expect(card(page, 'Hoot')).toContainText('Pre-Teen · 15/43')
  expect(await petsOf(server, player)).toMatchObject([{ nickname: 'Hoot', stage: 'pre_teen', tasks: 15 }])
})

test('the last task readies a Neon, and combining can be undone', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  for (let made = 0; made < 3; made++) await addPet(server, player, { stage: 'full_grown' })
  await addPet(server, player, { nickname: 'Last', stage: 'post_teen', tasks: 118 })
  const page = await device(player, '/pets')
  await press(card(page, 'Last'), '+1 task')
  await page.getByRole('radio', { name: 'Projects' }).click()
  await press(page, 'Make a Neon')
  await press(page, 'Combine')
  await expect(card(page, 'Mega Owl')).toContainText('0 of 4 Luminous, 4,400 tasks to go')
  await expect.poll(() => petsOf(server, player)).toMatchObject([{ form: 'N' }])
  await press(page, 'Undo')
  await expect.poll(() => petsOf(server, player)).toHaveLength(4)
})

test('a moderator changes the growth table, and an open tracker follows', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  await addPet(server, player)
  const tracker = await device(player, '/pets')
  await expect(card(tracker, 'Owl')).toContainText('275 tasks or 10 potions to Full Grown')
  const editor = await device(await server.addPlayer({ moderator: true }), '/moderation/growth')
  await editor.getByLabel('Legendary Newborn').fill('lots')
  await press(editor, 'Save')
  await expect(editor.getByText('Use a whole number from 1 to 999.')).toBeVisible()
  await editor.getByLabel('Legendary Newborn').fill('10')
  await press(editor, 'Save')
  await expect(card(tracker, 'Owl')).toContainText('270 tasks or 9 potions to Full Grown')
})
