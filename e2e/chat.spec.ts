import { messages } from '../apps/server/src/db/schema/chat'
import { removeFolder, temporaryFolder } from '../apps/server/src/testing/folders'
import { startedDataDir } from '../apps/server/src/testing/templateDatabase'
import { startTestServer } from '../apps/server/src/testing/testServer'
import { spawnServer } from '../scripts/serverProcess'
import { signedInDevice } from '../scripts/signedInDevice'
import { expect, test } from './support/fixtures'
import { press } from './support/signIn'

const pairOn = async (server) => {
  const [ann, ben] = [await server.addPlayer({ displayName: 'Ann' }), await server.addPlayer({ displayName: 'Ben' })]
  const { id } = (await server.call('POST /conversations', { as: ann, body: { userId: ben.id } })).body
  return { ann, ben, id, path: `/chat/thread?conversationId=${id}` }
}

const field = (page) => page.getByRole('textbox', { name: 'Message' })
const bubbles = (page) => page.getByTestId('message-text')
const say = async (page, text) => {
  await field(page).fill(text)
  await field(page).press('Enter')
  await expect(field(page)).toHaveValue('')
}

/** The list reuses its rows, so their order on screen is not their order in the page. */
const textsTopDown = (page) =>
  bubbles(page).evaluateAll((all) =>
    all.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map(({ textContent }) => textContent)
  )

test('check 6: a message sent on one device appears on the other within 2 seconds', async ({ server, device }) => {
  const { ann, ben, path } = await pairOn(server)
  const [annPage, benPage] = [await device(ann, path), await device(ben, path)]
  for (const page of [annPage, benPage]) await expect(page.getByText('Say hello')).toBeVisible()

  await say(annPage, 'Frost for your owl?')
  await expect(bubbles(benPage)).toHaveText(['Frost for your owl?'], { timeout: 2000 })

  const markup = '<img src=x onerror=alert(1)> <b>deal</b> {{count}} $t(common.back)'
  await say(benPage, markup)
  await expect(annPage.getByText(markup, { exact: true })).toBeVisible({ timeout: 2000 })
  await expect(annPage.locator('img[src=x]')).toHaveCount(0)
  await benPage.getByRole('button', { name: 'Back' }).click()
  await benPage.getByRole('tab', { name: 'Chat' }).click()
  await expect(benPage.getByText(`You: ${markup}`, { exact: true })).toBeVisible()
})

test('a chat about a trade pins it, raises the badge, carries a card and can be blocked', async ({ server, device }) => {
  const { ann, ben } = await pairOn(server)
  const trade = await server.addTrade(ben)
  const benPage = await device(ben, '/chat')
  await expect(benPage.getByText('No chats yet')).toBeVisible()
  const annPage = await device(ann, `/chat/thread?userId=${ben.id}&tradeId=${trade.id}`)
  await expect(annPage.getByTestId('pinned-trade')).toContainText('You get FR Frost Dragon')

  await say(annPage, 'Is this still on?')
  await annPage.getByRole('button', { name: 'Send a trade' }).click()
  await annPage.getByRole('button', { name: /Ben’s trade/ }).click()
  await expect(benPage.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible()
  await benPage.getByRole('button', { name: /^Ann .* 2 unread/ }).click()
  await expect(benPage.getByTestId('pinned-trade')).toContainText('You give FR Frost Dragon')
  await expect(benPage.getByTestId('trade-card')).toBeVisible()

  await benPage.getByRole('button', { name: 'Block', exact: true }).click()
  await benPage.getByRole('dialog').getByRole('button', { name: 'Block' }).click()
  await expect(annPage.getByText('This player is not taking messages from you.')).toBeVisible()

  await benPage.getByRole('button', { name: 'Back' }).click()
  await expect(benPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible()
  await benPage.getByRole('button', { name: 'Blocked players' }).click()
  await benPage.getByRole('button', { name: 'Unblock Ann' }).click()
  await expect(benPage.getByText('Nobody is blocked')).toBeVisible()
  await expect(field(annPage)).toBeVisible()
})

test('a player says she is ten, and haggles with phrases', async ({ server, device }) => {
  const [kid, adult] = [await server.addPlayer({ childUntil: null }), await server.addPlayer()]
  const trade = await server.addTrade(adult, { note: 'Adds welcome' })
  const page = await device(kid, `/chat/thread?userId=${adult.id}&tradeId=${trade.id}`)
  await page.getByRole('radio', { name: 'Jan' }).click()
  await page.getByLabel('Year of birth').fill(String(new Date().getFullYear() - 10))
  await press(page, 'Save')
  await press(page, 'That is right')

  await page.getByRole('button', { name: 'Hi!' }).dblclick()
  await press(page, 'Is this trade still open?')
  await page.getByRole('radio', { name: 'Haggle' }).click()
  await press(page, 'I can give …')
  await page.getByRole('dialog').getByLabel('Search items').fill('crow')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\bCrow\b/ })
    .first()
    .click()
  await expect(page.getByText('You can send more once this player replies.')).toBeVisible()

  const other = await device(adult, `/chat/thread?userId=${kid.id}`)
  await other.getByRole('radio', { name: 'Answer' }).click()
  await press(other, 'Deal!')
  for (const one of [page, other]) {
    await expect.poll(() => textsTopDown(one)).toEqual(['Hi!', 'Is this trade still open?', 'I can give FR Crow', 'Deal!'])
    await expect(one.getByRole('radio', { name: 'Swap' })).toBeVisible()
    await expect(field(one)).toHaveCount(0)
  }
})

test('a long thread pages back to its first message, flags a new one unread, and returns on sending', async ({
  server,
  device,
}) => {
  const { ann, ben, id, path } = await pairOn(server)
  const row = (_, index) => ({
    conversationId: id,
    senderId: [ann, ben][index % 2].id,
    text: `offer ${index}`,
    sentAt: new Date(),
  })
  await server.db.insert(messages).values(Array.from({ length: 130 }, row))
  const page = await device(ann, path)
  await expect(page.getByText('offer 129', { exact: true })).toBeInViewport()

  const seen = new Set()
  await page.getByText('offer 128', { exact: true }).hover()
  await expect(async () => {
    for (const text of await bubbles(page).allTextContents()) seen.add(text)
    await page.mouse.wheel(0, -400)
    expect(seen).toContain('offer 0')
  }).toPass({ intervals: [200] })
  expect(seen.size).toBe(130)

  await say(await device(ben, path), 'still there?')
  const unread = async () => (await server.call('GET /conversations/unread', { as: ann })).body.total
  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible()
  expect(await unread()).toBe(1)
  await press(page, '1 new message')
  await expect(page.getByText('still there?')).toBeInViewport()
  await expect.poll(unread).toBe(0)

  await page.getByText('still there?').hover()
  await page.mouse.wheel(0, -2000)
  await expect(page.getByText('still there?')).not.toBeInViewport()
  await say(page, 'deal')
  await expect(page.getByText('deal', { exact: true })).toBeInViewport()
})

test('three messages queued offline arrive once each, in order, after the app and the server both restart', async ({
  browser,
}) => {
  test.slow()
  const DATA_DIR = await startedDataDir(temporaryFolder())
  const seeding = await startTestServer({ DATA_DIR })
  const { ann, ben, id, path } = await pairOn(seeding).finally(seeding.stop)
  let server = await spawnServer({ DATA_DIR })
  const { url } = server
  const [annPhone, benPhone] = await Promise.all(
    [ann, ben].map(async ({ token }) => browser.newContext({ storageState: await signedInDevice(url, token) }))
  )
  const launch = async (phone) => {
    const page = await phone.newPage()
    await page.goto(url + path)
    return page
  }

  try {
    const [annPage, benPage] = [await launch(annPhone), await launch(benPhone)]
    for (const page of [annPage, benPage]) await expect(page.getByText('Say hello')).toBeVisible()
    await server.stop()
    for (const text of ['one', 'two', 'three']) await say(annPage, text)
    await expect(annPage.getByText('Sending…')).toHaveCount(3)
    await annPage.close()

    server = await spawnServer({ DATA_DIR, PORT: new URL(url).port })
    const relaunched = await launch(annPhone)
    for (const page of [benPage, relaunched])
      await expect.poll(() => textsTopDown(page), { timeout: 20_000 }).toEqual(['one', 'two', 'three'])
    await expect(relaunched.getByText('Sending…')).toHaveCount(0)
    const stored = await fetch(`${url}/api/conversations/${id}/messages`, { headers: { authorization: `Bearer ${ben.token}` } })
    expect((await stored.json()).messages.map(({ text }) => text)).toEqual(['three', 'two', 'one'])
  } finally {
    await Promise.all([annPhone.close(), benPhone.close(), server.stop()])
    removeFolder(DATA_DIR)
  }
})
