import { MINUTE_MS } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { runDueJobs } from '#server/plumbing/jobs'
import { limitRate } from '#server/plumbing/rateLimit'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()

test('answers a health check with its clock', async () => {
  const { status, headers } = await server.call('GET /health')
  expect([status, Number(headers.get('x-server-time'))]).toEqual([200, server.clock.now().getTime()])
})

test('describes its routes in OpenAPI, from the shared schemas', async () => {
  const { body } = await server.call('GET /openapi.json')
  expect(body.paths['/api/images/{id}'].get.parameters).toMatchObject([{ name: 'id', schema: { format: 'uuid' } }])
})

test('errors carry a code and a message that names the field', async () => {
  expect(await server.call('GET /images/nope')).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringMatching(/^id: /) },
  })
  expect(await server.call('GET /nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } })
})

test('an unknown token is refused even where guests are welcome', async () => {
  expect((await server.call('GET /items', { as: { token: 'stale' } })).status).toBe(401)
  expect((await server.call('GET /items', { as: await server.addPlayer() })).status).toBe(200)
})

test('a rate is counted per caller and starts again with the next window', async () => {
  const count = (who) => limitRate(server.context, { name: 'test', max: 2, windowMs: MINUTE_MS }, who)
  await Promise.all([count('a'), count('a'), count('b')])
  await expect(count('a')).rejects.toMatchObject({ status: 429 })
  server.clock.advance(MINUTE_MS)
  await expect(count('a')).resolves.toBeUndefined()
})

test('each turn of a job runs once, however many try it', async () => {
  let runs = 0
  const tryIt = () => runDueJobs(server.context, [{ name: 'count', everyMs: MINUTE_MS, run: async () => void runs++ }])
  await Promise.all([tryIt(), tryIt(), tryIt()])
  server.clock.advance(MINUTE_MS)
  await Promise.all([tryIt(), tryIt()])
  expect(runs).toBe(2)
})
