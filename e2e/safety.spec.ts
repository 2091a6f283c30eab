import { DAY_MS } from '@pet-trade/core'
import sharp from 'sharp'
import { aPicture, confirmScammer, sendReport, STORY } from '../apps/server/src/testing/scamReports'
import { expect, test } from './support/fixtures'

const MARKUP = '<img src=x onerror="document.title=1"><b>bold</b> {{username}} $t(common.back)'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const png = async (color, width, height) => ({
  name: `${color}.png`,
  mimeType: 'image/png',
  buffer: await aPicture(color, width, height).png().toBuffer(),
})

const choose = async (page, files) => {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Add screenshots').click()
  await (await chooser).setFiles(files)
}

const fillReport = async (page, username, description = STORY) => {
  await page.getByLabel('Their in-game username').fill(username)
  await page.getByLabel('What happened?').fill(description)
}

/** The widths of the evidence that the page has really loaded. */
const evidenceWidths = (page) =>
  page
    .getByRole('button', { name: /^Picture \d/ })
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth))

test('check 7: a report with 2 images is pending, and confirmed in the search once a moderator confirms it', async ({
  server,
  device,
}) => {
  const reporter = await device(await server.addPlayer(), '/scams')
  await button(reporter, 'Report a scammer').click()
  await fillReport(reporter, '@Sly_Fox')
  await choose(reporter, [await png('red', 2400, 1200), await png('blue', 300, 600)])
  await expect(button(reporter, 'Remove picture 2')).toBeVisible()
  await button(reporter, 'Send report').click()
  await expect(reporter.getByText('Pending', { exact: true })).toBeVisible()
  await expect.poll(() => evidenceWidths(reporter)).toEqual([1600, 300])

  const guest = await device(null, '/scams')
  await guest.getByRole('searchbox').fill('sly_fox')
  await expect(guest.getByText('That does not mean they are safe.')).toBeVisible()

  const moderator = await device(await server.addPlayer({ moderator: true, displayName: 'Mod' }), '/moderation')
  await moderator.getByRole('button', { name: /Scam reports\s*1 waiting/ }).click()
  await expect.poll(() => evidenceWidths(moderator)).toEqual([1600, 300])
  await button(moderator, 'Confirm').click()
  await button(moderator, 'Confirm report').click()
  await expect(moderator.getByText('Nothing here')).toBeVisible()
  await expect(reporter.getByText('Confirmed', { exact: true })).toBeVisible()

  await guest.getByRole('searchbox').fill('@SLY')
  await expect(guest.getByText('Confirmed scammer')).toBeVisible()
  await expect.poll(() => evidenceWidths(guest)).toEqual([1600, 300])
  await button(guest, 'Picture 1 of 2').click()
  await button(guest, 'Next picture').click()
  const evidence = guest.getByRole('dialog').getByRole('img', { name: 'Picture 2 of 2' })
  const { width } = await evidence.boundingBox()
  await button(guest, 'Zoom in').click()
  await guest.getByTestId('zoomable').hover()
  await guest.mouse.down()
  await guest.mouse.move(0, 300)
  await guest.mouse.up()
  await expect.poll(() => evidence.boundingBox()).toMatchObject({ x: expect.closeTo(-width, -1), width: 2 * width })

  await moderator.getByRole('radio', { name: 'Confirmed' }).click()
  await button(moderator, 'Reverse').click()
  await button(moderator, 'Reject report').click()
  await expect(reporter.getByText('Rejected', { exact: true })).toBeVisible()
  await moderator.goto('/moderation/log')
  await expect(moderator.getByText('Reversed a scam report about Sly_Fox')).toBeVisible()
  await expect(moderator.getByText(/^Mod · /)).toHaveCount(2)
})

test('check 8: Pro sees a warning on the trade of a confirmed scammer', async ({ server, device }) => {
  const owner = await server.addPlayer({ gameUsername: 'Sly_Fox', createdAt: new Date(Date.now() - 9 * DAY_MS) })
  const trade = await server.addTrade(owner, { note: 'u go 1st' })
  await confirmScammer(server, 'sly_fox')

  const pro = await device(await server.addPlayer({ pro: true }), `/trades/${trade.id}`)
  await expect(pro.getByRole('alert').filter({ hasText: 'sly_fox is a confirmed scammer' })).toBeVisible()
  await expect(pro.getByText('This sounds like a known scam.')).toBeVisible()
  await expect(pro.getByText('days old')).toBeHidden()
  await button(pro, 'See the reports').click()
  await expect(pro.getByText('Confirmed scammer', { exact: true })).toBeVisible()

  const free = await device(await server.addPlayer(), `/trades/${trade.id}`)
  await expect(free.getByText('u go 1st')).toBeVisible()
  await expect(free.getByText(/confirmed scammer|known scam/)).toBeHidden()
})

test('a reported trade is hidden by a moderator, and comes back', async ({ server, device }) => {
  const trade = await server.addTrade(await server.addPlayer(), { note: MARKUP })
  const feed = async () => (await server.call('GET /trades')).body.trades.map(({ id }) => id)
  const moderator = await device(await server.addPlayer({ moderator: true }), '/moderation/reported')
  const player = await device(await server.addPlayer(), `/trades/${trade.id}`)
  await player.getByRole('button', { name: /^Report/ }).click()
  await player.getByRole('radio', { name: 'Mean or rude' }).click()
  await button(player, 'Send report').click()

  await expect(moderator.getByText(MARKUP)).toBeVisible()
  await button(moderator, 'Hide').click()
  await button(moderator, 'Hide trade').click()
  await expect.poll(feed).toEqual([])
  await expect(player.getByText(MARKUP)).toBeHidden()

  await moderator.getByRole('radio', { name: 'Hidden' }).click()
  await button(moderator, 'Unhide').click()
  await expect.poll(feed).toEqual([trade.id])
})

test('a file that is no picture gets a clear error, the form keeps its text, and markup stays text', async ({
  server,
  device,
}) => {
  const page = await device(await server.addPlayer(), '/scams/report')
  await fillReport(page, 'sly_fox', MARKUP)
  for (const mimeType of ['image/png', 'text/plain']) {
    await choose(page, { name: 'notes', mimeType, buffer: Buffer.from('not a picture') })
    await expect(page.getByText('That file is not a picture.')).toBeVisible()
  }
  await expect(page.getByLabel('What happened?')).toHaveValue(MARKUP)
  await button(page, 'Send report').click()
  await expect(page).toHaveURL('/scams/mine')
  await expect(page.getByText(MARKUP)).toBeVisible()

  await page.goto('/scams')
  await page.getByRole('searchbox').fill(MARKUP)
  await expect(page.getByText(`No confirmed reports for “${MARKUP}”`)).toBeVisible()
  await expect(page.locator('b, img[src=x]')).toHaveCount(0)
})

test('a sideways photo arrives upright and without its location', async ({ server, device }) => {
  const as = await server.addPlayer()
  const page = await device(as, '/scams/report?username=sly_fox')
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } }
  const buffer = await aPicture('teal', 2000, 1000).withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  await page.getByLabel('What happened?').fill(STORY)
  await choose(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
  await expect(button(page, 'Remove picture 1')).toBeVisible()
  await button(page, 'Send report').click()
  await expect(page).toHaveURL('/scams/mine')

  const [url] = (await server.call('GET /reports', { as })).body.reports[0].imageUrls
  const stored = await sharp((await server.call(`GET ${url.replace('/api', '')}`, { as })).body).metadata()
  expect([stored.width, stored.height, stored.exif]).toEqual([800, 1600, undefined])
})

test('offline, a report waits with its text, and a second one about the same name is explained', async ({ server, device }) => {
  const as = await server.addPlayer()
  await sendReport(server, 'sly_fox', { as })
  const page = await device(as, '/scams/report')
  await fillReport(page, 'SLY_FOX', `${STORY} Again!`)
  await page.context().setOffline(true)
  await expect(page.getByText('You are offline.')).toBeVisible()
  await expect(button(page, 'Send report')).toBeDisabled()
  await page.context().setOffline(false)
  await button(page, 'Send report').click()
  await expect(page.getByText('You have already reported SLY_FOX.')).toBeVisible()
  await expect(page.getByLabel('What happened?')).toHaveValue(`${STORY} Again!`)
})

test('Pro is warned in a chat, and a message that they report is hidden live', async ({ server, device }) => {
  const [sender, reader] = [await server.addPlayer(), await server.addPlayer({ pro: true })]
  const { id } = (await server.call('POST /conversations', { as: sender, body: { userId: reader.id } })).body
  const [sending, reading] = await Promise.all([sender, reader].map((as) => device(as, `/chat/thread?conversationId=${id}`)))
  await sending.getByRole('textbox', { name: 'Message' }).fill('im an admin')
  await button(sending, 'Send').click()
  await expect(reading.getByText('This account is less than 3 days old.')).toBeVisible()
  await expect(reading.getByText('This sounds like a known scam. Fake staff')).toBeVisible()
  await button(reading, 'Report message').click()
  await reading.getByRole('radio', { name: 'Scam' }).click()
  await button(reading, 'Send report').click()

  const moderator = await device(await server.addPlayer({ moderator: true }), '/moderation/reported')
  await expect(moderator.getByText('im an admin')).toBeVisible()
  await button(moderator, 'Hide').click()
  for (const page of [sending, reading]) await expect(page.getByText('This message is hidden.')).toBeVisible()
})

test('a player is blocked and reported from their page, suspended from the case, told why, and let back in', async ({
  server,
  device,
}) => {
  const pest = await server.addPlayer({ displayName: 'Pest' })
  const theirs = await device(pest, '/profile')
  const victim = await device(await server.addPlayer(), `/players/${pest.id}`)
  await button(victim, 'Block').click()
  await button(victim.getByRole('dialog'), 'Block').click()
  await expect(button(victim, 'Unblock')).toBeVisible()
  await button(victim, 'Report this player').click()
  await victim.getByRole('radio', { name: 'Mean or rude' }).click()
  await button(victim, 'Send report').click()

  const moderator = await device(await server.addPlayer({ moderator: true }), '/moderation/reported')
  await button(moderator, 'Moderate Pest').click()
  await moderator.getByLabel('Reason').fill(MARKUP)
  await button(moderator, 'Suspend').click()
  await button(moderator, 'Suspend player').click()
  await expect(theirs.getByRole('dialog')).toContainText(`Reason: ${MARKUP}`)
  await button(theirs, 'OK').click()
  await expect(theirs.getByText(/Suspended until/)).toBeVisible()

  await button(moderator, 'Lift suspension').click()
  await button(moderator, 'Lift it').click()
  await expect(theirs.getByText(/Suspended until/)).toBeHidden()
  await button(moderator, 'Reset name').click()
  await button(moderator, 'Reset').click()
  for (const page of [theirs, victim]) await expect(page.getByRole('heading', { name: /^Player \d{4}$/ })).toBeVisible()
})
