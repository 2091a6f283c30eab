import { setTimeout as sleep } from 'node:timers/promises'
import { HOUR_MS, MAX_IMAGE_BYTES } from '@pet-trade/core'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { scamEvidence, scamReports, scamStatements } from '#server/db/schema/safety'
import { images } from '#server/db/schema/system'
import { aPicture, confirmScammer, decide, reportForm, searchScammers, sendReport, STORY } from '#server/testing/scamReports'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()
const picture = await aPicture().jpeg().toBuffer()

const reportsOf = async (as) => (await server.call('GET /reports', { as })).body.reports
const fetchPicture = (url, as) => server.call(`GET ${url.replace('/api', '')}`, { as })
const stored = () => Promise.all([scamReports, scamStatements, scamEvidence, images].map((table) => server.db.$count(table)))
const deleteAccount = (as) => server.call('DELETE /me', { as })

test('a report is pending, and only its reporter sees it, with its pictures in order', async () => {
  const as = await server.addPlayer()
  const wide = await aPicture('red', 3200, 800).png().toBuffer()
  const { body } = await sendReport(server, ' @Sly_Fox ', { as, images: [wide, picture] })
  expect(body).toEqual({ id: expect.any(String), status: 'pending' })
  const [report] = await reportsOf(as)
  expect(report).toMatchObject({ ...body, gameUsername: 'Sly_Fox', description: STORY })
  const widthOf = async (url) => (await sharp((await fetchPicture(url, as)).body).metadata()).width
  expect(await Promise.all(report.imageUrls.map(widthOf))).toEqual([1600, 64])
  expect(await reportsOf(await server.addPlayer())).toEqual([])
})

test("a photo's location data is gone", async () => {
  const as = await server.addPlayer()
  const exif = { IFD0: { Make: 'SecretPhone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } }
  const photo = await aPicture().withExif(exif).jpeg().toBuffer()
  expect((await sharp(photo).metadata()).exif.includes('SecretPhone')).toBe(true)
  await sendReport(server, 'located', { as, images: [photo] })
  const { body } = await fetchPicture((await reportsOf(as))[0].imageUrls[0], as)
  const { exif: kept, xmp, format } = await sharp(body).metadata()
  expect([kept, xmp, format, body.includes('SecretPhone')]).toEqual([undefined, undefined, 'webp', false])
})

const formWith = (name, value) => {
  const form = reportForm('somebody')
  form.append(name, value)
  return form
}
const withImages = (...files) => reportForm('somebody', { images: files })
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'

test.each([
  ['a fifth picture', () => withImages(...Array(5).fill(picture)), 400, /at most 4 pictures/],
  ['an oversized picture', () => withImages(picture, Buffer.alloc(MAX_IMAGE_BYTES + 1)), 413, /10 MB/],
  ['too many pixels', async () => withImages(await aPicture('red', 8000, 5001).png().toBuffer()), 413, /40 megapixels/],
  ['a file that is no picture', () => withImages(picture, Buffer.from('hello')), 400, /not a picture/],
  ['an empty file', () => withImages(Buffer.alloc(0)), 400, /not a picture/],
  ['a cut-off picture', () => withImages(picture.subarray(0, 200)), 400, /not a picture/],
  ['an SVG', () => withImages(Buffer.from(SVG)), 400, /not a picture/],
  ['text in place of a picture', () => formWith('images', 'picture.jpg'), 400, /^images: /],
  ['a picture in another field', () => formWith('photo', new Blob([picture])), 400, /^photo: /],
  ['JSON', () => ({ gameUsername: 'somebody', description: STORY }), 415, /multipart/],
  ['no body', () => undefined, 415, /multipart/],
  ['an empty form', () => new FormData(), 400, /^gameUsername: /],
  ['markup as a username', () => reportForm('<b>me</b>'), 400, /^gameUsername: /],
  ['19 characters', () => reportForm('somebody', { description: 'x'.repeat(19) }), 400, /^description: .*20/],
  ['1,001 characters', () => reportForm('somebody', { description: 'x'.repeat(1001) }), 400, /^description: .*1000/],
  ['a null character', () => reportForm('somebody', { description: `${STORY}\0!` }), 400, /^description: /],
])('%s gets a clear error and stores nothing', async (_what, body, status, message) => {
  const before = await stored()
  const reply = await server.call('POST /reports', { as: await server.addPlayer(), body: await body() })
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(message) } })
  expect(await stored()).toEqual(before)
})

test('a picture that is cut off at the size limit, just between two packets, is refused and not stored short', async () => {
  const field = (name, more = '') => `--x\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`
  async function* packets() {
    yield Buffer.from(
      `${field('gameUsername')}somebody\r\n${field('description')}${STORY}\r\n${field('images', '; filename="a.jpg"')}`
    )
    // What fits is a picture that opens.
    yield Buffer.concat([picture], MAX_IMAGE_BYTES)
    await sleep(300)
    yield Buffer.from('the rest\r\n--x--\r\n')
  }
  const before = await stored()
  const headers = {
    authorization: `Bearer ${(await server.addPlayer()).token}`,
    'content-type': 'multipart/form-data; boundary=x',
  }
  const reply = await fetch(`${server.url}/api/reports`, { method: 'POST', headers, body: packets(), duplex: 'half' })
  expect([reply.status, await reply.json()]).toEqual([
    413,
    { code: 'image_too_large', message: 'That picture is larger than 10 MB.' },
  ])
  expect(await stored()).toEqual(before)
})

test.each(['multipart/form-data', 'multipart/form-data; boundary=x'])('a damaged %s body is refused', async (type) => {
  const headers = { authorization: `Bearer ${(await server.addPlayer()).token}`, 'content-type': type }
  const body = '--x\r\nContent-Disposition: form-data; name="images"; filename="a.jpg"\r\n\r\ncut off'
  expect((await fetch(`${server.url}/api/reports`, { method: 'POST', headers, body })).status).toBe(400)
})

test('line breaks count once, and markup and quotes are kept as typed', async () => {
  const as = await server.addPlayer()
  const description = `<img src=x onerror="alert(1)">'; drop table users; --${'\nline'.repeat(100)}`.padEnd(1000, '!')
  await sendReport(server, 'roblox_user_1234567890', { as, description })
  expect(await reportsOf(as)).toMatchObject([{ description, gameUsername: 'roblox_user_1234567890' }])
})

test('one person reporting three times makes nobody suspected, also in a race', async () => {
  const as = await server.addPlayer()
  const replies = await Promise.all(
    ['Victim', '@victim', 'VICTIM'].map((name, turn) => sendReport(server, name, { as, description: `${STORY} ${turn}` }))
  )
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409])
  await sendReport(server, 'victim')
  expect(await searchScammers(server, 'victim')).toEqual([])
  await sendReport(server, 'victim')
  expect(await searchScammers(server, 'victim')).toMatchObject([{ status: 'suspected', reportCount: 3, confirmedReports: 0 }])
})

test('a retry gets the same report, at once or after the decision', async () => {
  const as = await server.addPlayer()
  const send = async () => (await sendReport(server, 'retried', { as, images: [picture] })).body
  const [first, ...others] = await Promise.all([send(), send(), send()])
  expect(others).toEqual([first, first])
  await decide(server, first.id, 'confirmed')
  expect(await send()).toEqual({ id: first.id, status: 'confirmed' })
  expect(await reportsOf(as)).toMatchObject([{ imageUrls: [expect.any(String)] }])
})

test('deleting and re-making an account does not count as three people, and leaves nothing', async () => {
  const before = await stored()
  for (let life = 0; life < 3; life++) {
    const as = await server.addPlayer({ email: 'again@example.com' })
    await sendReport(server, 'framed', { as, images: [picture] })
    expect(await searchScammers(server, 'framed')).toEqual([])
    await deleteAccount(as)
  }
  expect(await stored()).toEqual(before)
})

test("a confirmed entry outlives its reporter's account, without their words or pictures", async () => {
  const as = await server.addPlayer()
  const [reports, ...personal] = await stored()
  const id = await confirmScammer(server, 'stays', { as, images: [picture] })
  await deleteAccount(as)
  expect(await stored()).toEqual([reports + 1, ...personal])
  expect(await searchScammers(server, 'stays')).toMatchObject([{ status: 'confirmed', imageUrls: [] }])
  await decide(server, id, 'rejected', 'confirmed')
  expect(await searchScammers(server, 'stays')).toEqual([])
})

test('evidence is public only while its report is confirmed', async () => {
  const [as, moderator, stranger] = await Promise.all([{}, { moderator: true }, {}].map(server.addPlayer))
  const { id } = (await sendReport(server, 'shown', { as, images: [picture] })).body
  const [url] = (await reportsOf(as))[0].imageUrls
  const answers = () =>
    Promise.all([as, moderator, stranger, undefined].map(async (who) => (await fetchPicture(url, who)).status))
  expect(await answers()).toEqual([200, 200, 404, 404])
  expect((await fetchPicture(url.replace('evidence', 'images'))).status).toBe(404)

  await decide(server, id, 'confirmed')
  await sendReport(server, 'shown', { images: [picture] })
  expect(await answers()).toEqual([200, 200, 200, 200])
  expect((await fetchPicture(url)).headers.get('cache-control')).toBe('no-store')
  expect(await searchScammers(server, 'shown')).toEqual([
    { gameUsername: 'shown', status: 'confirmed', reportCount: 2, confirmedReports: 1, imageUrls: [url] },
  ])

  await decide(server, id, 'rejected', 'confirmed')
  expect(await answers()).toEqual([200, 200, 404, 404])
  expect(await searchScammers(server, 'shown')).toEqual([])
})

test('a player sends 20 reports an hour, and reads them in pages', async () => {
  const as = await server.addPlayer()
  for (let count = 1; count <= 20; count++) await sendReport(server, `many${count}`, { as })
  expect((await sendReport(server, 'many21', { as })).status).toBe(429)
  server.clock.advance(HOUR_MS)
  await sendReport(server, 'many21', { as })
  const { reports, nextCursor } = (await server.call('GET /reports', { as })).body
  expect([reports.length, reports[0].gameUsername]).toEqual([20, 'many21'])
  const { body } = await server.call(`GET /reports?cursor=${nextCursor}`, { as })
  expect(body).toMatchObject({ reports: [{ gameUsername: 'many1' }], nextCursor: null })
})
