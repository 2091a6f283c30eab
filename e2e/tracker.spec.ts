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
  await expect.poll(rung).toEqual([['Time to check on Frosty', 'Next age: Junior.']])
  await page.evaluate(() => window.rung[0].dispatchEvent(new Event('click')))
  await expect(page).toHaveURL(`/pets/${(await petsOf(server, player))[0].id}`)
  await press(page, 'Snooze 15 min')
  await expect.poll(async () => (await petsOf(server, player))[0].remindAt).toMatch(/T12:1[67]/)
})

test('ten offline edits, a restart and a reconnect lose nothing and double nothing', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  await addPet(server, player, { nickname: 'Spare' })
  const hoot = await addPet(server, player, { nickname: 'Hoot' })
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
  const taps = ['It grew to Junior', '+1 task', '+1 task', '+5 tasks', 'XP Potion', '+5 tasks', 'Undo', '+1 task', '+1 task']
  for (const name of taps) await press(card(page, 'Hoot'), name)
  await page.getByRole('button', { name: /^Spare/ }).click()
  await press(page, 'Delete')
  await page.reload()
  await expect(page.getByText('10 to send')).toBeVisible()
  await expect(card(page, 'Hoot')).toContainText('Pre-Teen · 22/29')

  const elsewhere = { id: randomUUID(), edit: { type: 'log', petId: hoot.id, tasks: 17 } }
  await server.call('POST /pets/edits', { as: player, body: { edits: [elsewhere] } })
  // The server takes the first try, but its reply is lost.
  network = 'losing one reply'
  await expect(page.getByText('Saved', { exact: true })).toBeVisible({ timeout: 30_000 })
  await expect(card(page, 'Hoot')).toContainText('Teen · 0/48')
  expect(await petsOf(server, player)).toMatchObject([{ nickname: 'Hoot', stage: 'teen', tasks: 0 }])
})

test('a Mega with four ages set takes 15 taps or fewer, and a pet added during a search shows', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const page = await device(player, '/')
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true))
  await press(page, 'Pet Tracker')
  await press(page, 'Make a Mega')
  const sheet = page.getByRole('dialog')
  await sheet.getByRole('searchbox').click()
  await page.keyboard.type('cow')
  await sheet
    .getByRole('button', { name: /^Cow\b/ })
    .first()
    .click()
  for (const name of ['Full Grown', 'Full Grown', 'Teen', 'Junior']) {
    await page.getByRole('button', { name: 'Missing Cow' }).first().click()
    await sheet.getByRole('radio', { name, exact: true }).click()
  }
  await expect(page.getByText('Grow #3 to Post-Teen').last()).toBeVisible()
  await expect(page.getByRole('button', { name: 'Missing Cow' })).toHaveCount(12)
  await expect(page.getByText(/counts the 12 pets you still need.*do not count age/)).toBeVisible()
  expect(await page.evaluate(() => window.taps)).toBe(12)
  await expect
    .poll(async () => (await petsOf(server, player)).map(({ stage }) => stage))
    .toEqual(['full_grown', 'full_grown', 'teen', 'junior'])

  await page.getByRole('button', { name: 'Missing Cow' }).first().click()
  await press(sheet, 'Need one? Find it in open trades')
  await expect(page).toHaveURL('/find?has=cow')

  await page.goto('/pets')
  await page.getByRole('searchbox').fill('full grown')
  await expect(page.getByRole('button', { name: /^Cow/ })).toHaveText([/Cow #2.*Full Grown/, /Cow.*Full Grown/])
  await press(page, 'Add a pet')
  await sheet.getByRole('searchbox').fill('owl')
  await sheet
    .getByRole('button', { name: /^Owl\b/ })
    .first()
    .click()
  await press(page, 'Add pet')
  await page.getByRole('button', { name: /^Owl.*Newborn/ }).click()
  await page.getByRole('button', { name: /^Add to the calculator/ }).click()
  await expect(page).toHaveURL('/calculator')
  await expect(page.getByRole('button', { name: /^Owl, \d/ })).toBeVisible()
})

test('a goal gives the share for today, and combining finishes it and uses up My items, until undone', async ({
  server,
  device,
}) => {
  const player = await server.addPlayer({ pro: true })
  for (let made = 0; made < 3; made++) await addPet(server, player, { stage: 'full_grown' })
  await addPet(server, player, { nickname: 'Last', stage: 'post_teen', tasks: 39 })
  const edit = { type: 'goal', goal: { itemId: 'owl', variant: 'neon' }, fields: {} }
  await server.call('POST /pets/edits', { as: player, body: { edits: [{ id: randomUUID(), edit }] } })
  const changes = [{ itemId: 'owl', form: 'NP', by: 5 }]
  await server.call('POST /my-items/edits', { as: player, body: { edits: [{ id: randomUUID(), changes }] } })
  const listed = async () => (await server.call('GET /my-items', { as: player })).body.stacks
  const page = await device(player, '/pets')
  const goal = page.getByRole('button', { name: /^Neon Owl/ })
  await goal.click()
  await page.getByRole('button', { name: /^Finish date/ }).click()
  await page.getByRole('radio', { name: 'In a week' }).click()
  await press(page, 'Back')
  await press(card(page, 'Last'), '+1 task')
  await expect(goal).toContainText('Today: 1 of 5 tasks')
  await press(card(page, 'Last'), '+5 tasks')
  await expect(goal).toContainText('Done for today')
  await press(card(page, 'Last'), 'It grew to Full Grown')

  await goal.click()
  await press(page, 'I made the Neon')
  await expect(page.getByText('Your Neon Owl is done.')).toBeVisible()
  await expect.poll(() => petsOf(server, player)).toMatchObject([{ form: 'N' }])
  await expect.poll(listed).toMatchObject([{ qty: 1 }])
  await press(page, 'Undo')
  await expect.poll(() => petsOf(server, player)).toHaveLength(4)
  await expect.poll(listed).toMatchObject([{ qty: 5 }])
  await expect(page.getByRole('button', { name: 'I made the Neon' })).toBeVisible()
})

test('a moderator changes the growth table, and an open tracker follows', async ({ server, device }) => {
  const player = await server.addPlayer({ pro: true })
  const tracker = await device(player, `/pets/${(await addPet(server, player)).id}`)
  await expect(tracker.getByText('183 tasks or 7 XP Potions to Full Grown')).toBeVisible()
  const editor = await device(await server.addPlayer({ moderator: true }), '/moderation/growth')
  await editor.getByLabel('Legendary Newborn').fill('lots')
  await press(editor, 'Save')
  await expect(editor.getByText('Use a whole number from 1 to 999.')).toBeVisible()
  await editor.getByLabel('Legendary Newborn').fill('5')
  await press(editor, 'Save')
  await expect(tracker.getByText('178 tasks or 6 XP Potions to Full Grown')).toBeVisible()
})
