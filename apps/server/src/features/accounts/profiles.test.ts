import { DAY_MS } from '@pet-trade/core'
import { eq } from 'drizzle-orm'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { usernameHistory } from '#server/db/schema/accounts'
import { images } from '#server/db/schema/system'
import { fileForm } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests({ CONTACT_EMAIL: 'help@example.com' })

const NAMES = { displayName: 'Frost Fan', gameUsername: 'frost_fan' }
const edit = (as, fields) => server.call('PUT /me', { as, body: { ...NAMES, ...fields } })
const pageOf = async ({ id }) => (await server.call(`GET /users/${id}`, { as: await server.addPlayer() })).body

const photo = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer()

const upload = (as, data) => server.call('PUT /me/avatar', { as, body: fileForm('image', data) })

test('choosing names finishes the first sign-in, and only then is there a page', async () => {
  const player = await server.addPlayer({ displayName: '', gameUsername: '' })
  expect((await pageOf(player)).code).toBe('not_found')
  const { body } = await edit(player, { displayName: '  Frost Fan 🐉 ', gameUsername: ' @Frost_Fan' })
  expect(body).toMatchObject({ id: player.id, hasProfile: true, displayName: 'Frost Fan 🐉', gameUsername: 'Frost_Fan' })
})

test.each([
  [
    'displayName',
    ['ab', 'x'.repeat(21), 'see scam.com', 'me@example.com', '555 123 4567', 'a\nb c', '\u200b\u200b\u3164', 'a\0bc', 7],
  ],
  ['gameUsername', ['ab', 'x'.repeat(21), '_abc', 'abc_', 'a_b_c', 'a b c', 'émile', null]],
  ['bio', ['x'.repeat(161), 'join discord.gg/abc']],
  ['bannerColor', ['red', '#12345', 'url(x)']],
])('a bad %s is refused by name', async (field, values) => {
  const player = await server.addPlayer({ pro: true })
  for (const value of values) {
    expect(await edit(player, { [field]: value })).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(`^${field}: `) },
    })
  }
})

test('a player cannot write their own Pro, role, rating or address', async () => {
  const player = await server.addPlayer()
  const { body } = await edit(player, {
    isPro: true,
    proExpiresAt: '2099-01-01',
    role: 'moderator',
    ratingCount: 9,
    email: 'x@example.com',
  })
  expect(body).toMatchObject({ isPro: false, role: 'user', ratingCount: 0, email: player.email })
})

test('every game username an account has had is remembered', async () => {
  const player = await server.addPlayer({ gameUsername: 'first' })
  for (const gameUsername of ['Second', 'FIRST', 'third']) await edit(player, { gameUsername })
  const rows = await server.db.select().from(usernameHistory).where(eq(usernameHistory.personId, player.personId))
  expect(rows.map(({ usernameKey }) => usernameKey).sort()).toEqual(['first', 'second', 'third'])
})

test('a page shows trades and rating, and never the address', async () => {
  const player = await server.addPlayer({ completedTrades: 3, ratingSum: 9, ratingCount: 2 })
  const page = await pageOf(player)
  expect(page).toMatchObject({ completedTrades: 3, rating: 4.5, ratingCount: 2 })
  expect(JSON.stringify(page)).not.toContain('@')
})

test('the bio and banner are for Pro, hidden when it ends, and back when it is renewed', async () => {
  const player = await server.addPlayer()
  const look = { bio: '<b>Owls</b> wanted', bannerColor: '#f9c6d7' }
  const buy = () => server.call('POST /billing/verify', { as: player, body: { store: 'local', productId: 'pro_monthly' } })
  expect((await edit(player, look)).body.code).toBe('not_pro')
  await buy()
  await edit(player, look)
  expect(await pageOf(player)).toMatchObject(look)

  server.clock.advance(30 * DAY_MS)
  await edit(player, { displayName: 'Renamed' })
  expect(await pageOf(player)).toMatchObject({ isPro: false, bio: null, bannerColor: null })
  await buy()
  expect(await pageOf(player)).toMatchObject(look)
  expect((await edit(player, { bio: ' ', bannerColor: null })).body).toMatchObject({ bio: null, bannerColor: null })
})

test('a picture is shrunk and loses its location, and only the latest is kept', async () => {
  const player = await server.addPlayer()
  const stored = () => server.db.$count(images, eq(images.ownerId, player.id))
  const data = await photo()
  await Promise.all([upload(player, data), upload(player, data), upload(player, data)])
  const served = await server.call(`GET ${(await pageOf(player)).avatarUrl.replace('/api', '')}`)
  const { width, exif } = await sharp(served.body).metadata()
  expect([width, exif, await stored()]).toEqual([256, undefined, 1])

  expect((await server.call('DELETE /me/avatar', { as: player })).body.avatarUrl).toBeNull()
  expect(await stored()).toBe(0)
})

test('a bad upload is refused and the picture stays', async () => {
  const player = await server.addPlayer()
  const { avatarUrl } = (await upload(player, await photo())).body
  expect((await upload(player, 'not a picture')).body.code).toBe('not_an_image')
  expect((await upload(player, Buffer.alloc(11 * 1024 * 1024))).status).toBe(413)
  for (const body of [{}, new FormData()]) expect((await server.call('PUT /me/avatar', { as: player, body })).status).toBe(400)
  expect((await pageOf(player)).avatarUrl).toBe(avatarUrl)
})

test('a moderator removes a picture and bio', async () => {
  const player = await server.addPlayer({ pro: true, bio: 'Rude words' })
  await upload(player, await photo())
  await server.call(`POST /users/${player.id}/clear`, { as: await server.addPlayer({ moderator: true }) })
  expect(await pageOf(player)).toMatchObject({ avatarUrl: null, bio: null })
})

test.each(['terms', 'privacy'])('the %s page is HTML for anyone, with the operator’s contact', async (name) => {
  const { headers, body } = await server.call(`GET /legal/${name}`)
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8')
  expect(String(body)).toMatch(new RegExp(`<h1>Pet Trade ${name}.*help@example.com`, 's'))
})
