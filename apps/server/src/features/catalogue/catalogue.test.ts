import { DAY_MS, decodeCatalogue, MAX_SHEET_BYTES } from '@pet-trade/core'
import sharp from 'sharp'
import { beforeAll, expect, test, vi } from 'vitest'
import { moderationLog } from '#server/db/schema/safety'
import { serverForTests } from '#server/testing/serverForTests'
import { importSheet } from './importSheet'

const server = serverForTests()
let moderator
beforeAll(async () => void (moderator = await server.addPlayer({ moderator: true })))

const act = (route, body) => server.call(route, { as: moderator, body })
const served = async (itemId, as) => decodeCatalogue((await server.call('GET /items', { as })).body).byId.get(itemId)
const lastLogged = async () => (await server.db.select().from(moderationLog).orderBy(moderationLog.seq)).at(-1)
const upload = (field, data) => {
  const form = new FormData()
  form.append(field, new Blob([data]), 'file')
  return form
}

test('external values reach Pro alone, under a tag of their own that no shared cache may keep', async () => {
  await importSheet(server.context, 'name,FR\nOwl,0.77', { external: true })
  const [pro, free] = [await server.addPlayer({ pro: true }), await server.addPlayer()]
  expect((await served('owl', pro)).externalValues).toEqual({ FR: 77_000 })
  for (const as of [free, undefined]) expect((await served('owl', as)).externalValues).toEqual({})

  const { headers } = await server.call('GET /items', { as: pro })
  expect([headers.get('cache-control'), headers.get('vary')]).toEqual(['private, no-cache', 'authorization, accept-encoding'])
  const statusFor = async (as) =>
    (await server.call('GET /items', { as, headers: { 'if-none-match': headers.get('etag') } })).status
  expect([await statusFor(pro), await statusFor(free)]).toEqual([304, 200])
})

test.each([
  ['gzip, br', 'br'],
  ['br;q=0, gzip;q=0.5', 'gzip'],
  ['identity', null],
])('a caller that accepts %s gets %s', async (accepted, encoding) => {
  const { headers, body } = await server.call('GET /items', { headers: { 'accept-encoding': accepted } })
  expect([headers.get('content-encoding'), decodeCatalogue(body).byId.has('owl')]).toEqual([encoding, true])
})

test('a range starts with the point in force, and week-ago values roll with the clock', async () => {
  await importSheet(server.context, 'name,date,FR\nCow,2026-01-01,1\nCow,2027-02-20,2\nCow,2027-03-04,3\nCow,2027-03-09,4')
  const valuesIn = async (range) =>
    (await server.call(`GET /items/cow/history?range=${range}`)).body.series.FR.map(({ value }) => value / 100_000)
  expect(await valuesIn('7d')).toEqual([2, 3, 4])
  expect(await valuesIn('30d')).toEqual([1, 2, 3, 4])
  expect((await server.call('GET /items/nothing/history')).status).toBe(404)

  expect((await served('cow')).weekAgoValues).toEqual({ FR: 200_000 })
  server.clock.advance(DAY_MS / 2)
  expect((await served('cow')).weekAgoValues).toEqual({ FR: 300_000 })
})

test('a change of more than 50% needs confirming, and is logged and announced', async () => {
  const refresh = vi.spyOn(server.context.live, 'refresh')
  expect((await act('PUT /moderation/items/cow', { values: { FR: 600_000 } })).status).toBe(200)
  for (const FR of [900_001, 299_999, null]) {
    expect((await act('PUT /moderation/items/cow', { values: { FR } })).body.code).toBe('big_change')
  }
  await act('PUT /moderation/items/cow', { values: { FR: null }, confirmBigChanges: true })
  expect((await served('cow')).values.FR).toBeUndefined()
  expect(await lastLogged()).toMatchObject({
    moderatorId: moderator.id,
    at: server.clock.now(),
    detail: 'Cow: FR from 6 to Not listed.',
  })
  expect(refresh.mock.calls).toEqual(Array(2).fill(['everyone', 'catalogue']))
})

test('confirming an estimate makes it real, and a new name keeps the id', async () => {
  const { values, externalValues } = (await act('GET /moderation/items/owl')).body
  expect(externalValues).toEqual({ FR: 77_000 })
  const { body } = await act('PUT /moderation/items/owl', { name: 'Wise  Owl', values: { NP: values.NP } })
  expect([body.id, body.name, body.estimatedForms.includes('NP')]).toEqual(['owl', 'Wise Owl', false])
  expect((await server.call('GET /items/owl/history')).body.series).toMatchObject({ NP: [{ value: values.NP }] })
})

test('an item is added once, with the forms of its category, and takes a picture', async () => {
  const kite = { name: 'Señor Kite', category: 'toy', rarity: null }
  expect((await act('POST /moderation/items', { ...kite, values: { FR: 1 } })).status).toBe(400)
  expect((await act('POST /moderation/items', kite)).body.id).toBe('senor-kite')
  expect((await act('POST /moderation/items', kite)).body.code).toBe('item_exists')

  const path = '/moderation/items/senor-kite/picture'
  const picture = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer()
  expect((await act(`PUT ${path}`, upload('picture', 'text'))).body.code).toBe('not_an_image')
  const fetchPicture = `GET ${(await act(`PUT ${path}`, upload('picture', picture))).body.imageUrl.replace('/api', '')}`
  expect((await server.call(fetchPicture)).status).toBe(200)
  await act(`DELETE ${path}`)
  expect([(await server.call(fetchPicture)).status, (await served('senor-kite')).imageUrl]).toEqual([404, null])
})

test('an uploaded sheet is previewed, confirmed and logged, and a wrong file is refused', async () => {
  const send = (query, data = 'name,FR\nCrow,99999') => act(`POST /moderation/sheets?${query}`, upload('sheet', data))
  expect((await send('dryRun=true')).body).toMatchObject({ bigChanges: 1 })
  expect((await send('')).body.code).toBe('big_change')
  expect((await send('dryrun=true&confirmBigChanges=true')).status).toBe(400)
  expect((await send('confirmBigChanges=true')).body.valuesChanged).toBe(1)
  expect((await lastLogged()).action).toBe('sheet.import')

  expect((await send('', Buffer.alloc(MAX_SHEET_BYTES + 1))).body.message).toMatch(/20 MB/)
  expect((await send('', Buffer.from('name,NP\nTió,1', 'latin1'))).body.message).toMatch(/UTF-8/)
  expect((await act('POST /moderation/sheets', {})).status).toBe(400)
})

test('open apps hear of an import that another process made', async () => {
  const refresh = vi.spyOn(server.context.live, 'refresh').mockClear()
  await importSheet(server.context, 'name,FR\nCrow,5')
  await server.runJobs()
  expect(refresh).toHaveBeenCalledWith('everyone', 'catalogue')
})
