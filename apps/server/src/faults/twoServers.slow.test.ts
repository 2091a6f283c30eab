import { DAILY_POSTS, decodeCatalogue, HOUR_MS } from '@pet-trade/core'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { runDueJobs } from '#server/plumbing/jobs'
import { COSTLY_READS_A_MINUTE } from '#server/plumbing/readLimit'
import { connectChat } from '#server/testing/chatClient'
import { fileForm, pictureForm, SIDES } from '#server/testing/ownedThings'
import { avoidMidnight, PATIENTLY, postgresForTests, signUp, spawnCallable } from '#server/testing/processes'
import { createPostgresDatabase } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'

const MODERATOR_EMAILS = 'moderator@example.com'

const postgres = postgresForTests()
let servers
beforeAll(async () => {
  await avoidMidnight()
  const settings = { DATABASE_URL: await createPostgresDatabase(postgres.url), MODERATOR_EMAILS }
  servers = await Promise.all([spawnCallable(settings), spawnCallable(settings)])
})
afterAll(() => Promise.all(servers.map(({ stop }) => stop())))

/** Makes the calls all at once, half on each server. */
const statusesOf = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, (_, n) => call(servers[n % 2], n)))).map(({ status }) => status).toSorted()
const allowed = (count, refused) => [...Array(count).fill(200), ...Array(refused).fill(429)]
const itemsOn = async ({ call }) => decodeCatalogue((await call('GET /items')).body).items

/** Two servers on a new database, with one clock that the test moves. */
const pairOnOneClock = async () => {
  const shared = { DATABASE_URL: await createPostgresDatabase(postgres.url) }
  const first = await startTestServer(shared)
  const pair = [first, await startTestServer(shared, { clock: first.clock })]
  onTestFinished(() => Promise.all(pair.map(({ stop }) => stop())))
  return pair
}

test('servers that start at once on an empty database share one starter catalogue', async () => {
  const together = { DATABASE_URL: await createPostgresDatabase(postgres.url) }
  const pair = await Promise.all([startTestServer(together), startTestServer(together)])
  onTestFinished(() => Promise.all(pair.map(({ stop }) => stop())))
  const [first, ...others] = await Promise.all(
    [...pair, ...servers].map(async (server) => (await itemsOn(server)).map(({ id }) => id))
  )
  expect(first.filter((id) => /^frost-dragon(-\d+)?$/.test(id))).toEqual(['frost-dragon'])
  expect(others).toEqual([first, first, first])
})

test('daily limits count across both', async () => {
  const [free, pro] = [await signUp(servers[0]), await signUp(servers[1], { pro: true })]
  expect(await statusesOf(12, ({ call }) => call('POST /trades', { as: free, body: SIDES }))).toEqual(
    allowed(DAILY_POSTS.free, 7)
  )

  const trades = await Promise.all([...servers, ...servers].map(({ call }) => call('POST /trades', { as: pro, body: SIDES })))
  expect(await statusesOf(4, ({ call }, n) => call(`POST /trades/${trades[n].body.id}/boost`, { as: pro }))).toEqual(
    allowed(1, 3)
  )
})

test('rate limits count across both', async () => {
  const askForCode = ({ call }) => call('POST /auth/email', { body: { email: 'eager@example.com' } })
  expect(await statusesOf(12, askForCode)).toEqual(allowed(5, 7))
})

test('read limits count across both, and each read has its own', async () => {
  const pair = await pairOnOneClock()
  const statuses = []
  for (let n = 0; n < COSTLY_READS_A_MINUTE + 2; n++) statuses.push((await pair[n % 2].call('GET /items/owl/history')).status)
  expect(statuses).toEqual(allowed(COSTLY_READS_A_MINUTE, 2))
  expect((await pair[0].call('GET /scammers?username=sample')).status).toBe(200)
})

test('a picture uploaded to one is served by the other, until it is removed', async () => {
  const [one, two] = servers
  const as = await signUp(one)
  const route = `GET ${(await one.call('PUT /me/avatar', { as, body: await pictureForm() })).body.avatarUrl.replace('/api', '')}`
  expect(await two.call(route)).toMatchObject({ status: 200, body: (await one.call(route)).body })
  await one.call('DELETE /me/avatar', { as })
  expect((await two.call(route)).status).toBe(404)
})

test('a sheet imported on one is served at once by the other, whose apps are told', async () => {
  const [one, two] = servers
  const as = await signUp(one, { email: MODERATOR_EMAILS })
  const app = await connectChat(two, as)
  const etagOn = async ({ call }) => (await call('GET /items')).headers.get('etag')
  const before = await etagOn(two)

  expect((await one.call('POST /moderation/sheets', { as, body: fileForm('sheet', 'name,NP\nTest Gnu,2') })).status).toBe(200)
  expect((await itemsOn(two)).map(({ id }) => id)).toContain('test-gnu')
  expect([(await etagOn(two)) === before, await etagOn(two)]).toEqual([false, await etagOn(one)])
  await expect.poll(() => app.received('data:changed'), PATIENTLY).toContain('catalogue')
})

test('each turn of a timed job runs on one server only', async () => {
  const pair = await pairOnOneClock()
  let runs = 0
  const job = { name: 'sample', everyMs: HOUR_MS, run: async () => void runs++ }

  for (let turn = 1; turn <= 10; turn++) {
    await Promise.all([...pair, ...pair].map(({ context }) => runDueJobs(context, [job])))
    expect(runs).toBe(turn)
    pair[0].clock.advance(HOUR_MS)
  }
})
