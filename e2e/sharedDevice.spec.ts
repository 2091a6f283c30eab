import { randomUUID } from 'node:crypto'
import { threadOf } from '../apps/server/src/testing/chatClient'
import { expect, test } from './support/fixtures'
import { press, signInOnScreen } from './support/signIn'

const twoTabs = async (device, player, path) => {
  const first = await device(player, path)
  const second = await first.context().newPage()
  await second.goto(path)
  return [first, second]
}

/** Closes every tab while offline, then opens one online. */
const restart = async (tabs) => {
  const context = tabs[0].context()
  await Promise.all(tabs.map((tab) => tab.close()))
  await context.setOffline(false)
  await (await context.newPage()).goto('/')
}

test('two tabs keep each other’s unsent messages', async ({ server, device }) => {
  const [ann, ben] = [await server.addPlayer(), await server.addPlayer()]
  const { id } = (await server.call('POST /conversations', { as: ann, body: { userId: ben.id } })).body
  const tabs = await twoTabs(device, ann, `/chat/thread?conversationId=${id}`)
  const fields = tabs.map((tab) => tab.getByRole('textbox', { name: 'Message' }))
  await fields[0].fill('one')
  await fields[1].fill('two')

  await tabs[0].context().setOffline(true)
  server.context.live.disconnect(ann.id)
  await Promise.all(fields.map((field) => field.press('Enter')))
  for (const tab of tabs) await expect(tab.getByTestId('message-text')).toHaveCount(2)
  const texts = async () => (await threadOf(server, ben, id)).map(({ text }) => text).sort()
  expect(await texts()).toEqual([])

  await restart(tabs)
  await expect.poll(texts).toEqual(['one', 'two'])
})

test('two tabs keep each other’s pet edits', async ({ server, device }) => {
  const as = await server.addPlayer({ pro: true })
  const id = randomUUID()
  await server.call('PUT /pets', { as, body: { id, itemId: 'owl', stage: 'newborn' } })
  const tabs = await twoTabs(device, as, `/pets/${id}`)
  const buttons = tabs.map((tab) => tab.getByRole('button', { name: /^\+1/ }).first())
  for (const button of buttons) await expect(button).toBeVisible()

  await tabs[0].context().setOffline(true)
  for (let round = 0; round < 4; round++) await Promise.all(buttons.map((button) => button.click()))

  await restart(tabs)
  await expect.poll(async () => (await server.call('GET /pets', { as })).body.pets[0].tasks).toBe(8)
})

test('signing out in one tab signs out the other', async ({ server, device }) => {
  const [first, second] = await twoTabs(device, await server.addPlayer({ displayName: 'Owl Fan' }), '/profile')
  await expect(second.getByText('Owl Fan')).toBeVisible()
  await first.goto('/settings')
  await press(first, 'Sign out')
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(second.getByText('You are a guest')).toBeVisible()
})

for (const [path, label] of [
  ['/scams/report', 'What happened'],
  ['/post', 'Note'],
])
  test(`after a session expires, the next player never sees what was typed at ${path}`, async ({ server, device }) => {
    const [first, next] = [await server.addPlayer(), await server.addPlayer()]
    const page = await device(first, path)
    await page.getByLabel(label).fill('Only my own words')
    await server.call('POST /auth/sign-out', { as: first })
    await signInOnScreen(page, next.email)

    await expect(page.getByRole('tab', { name: 'Values' })).toBeVisible()
    await expect(page.locator('textarea')).toHaveCount(0)
    await page.goto(path)
    await expect(page.getByLabel(label)).toHaveValue('')
  })
