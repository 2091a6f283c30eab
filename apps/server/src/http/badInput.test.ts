import { randomUUID } from 'node:crypto'
import { inspect } from 'node:util'
import { outgoingMessageSchema, readMarkSchema } from '@pet-trade/core/api/chat'
import { WATCH } from '@pet-trade/core/api/live'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import * as z from 'zod'
import { jobs } from '#server/server'
import { ACCESS_TABLE } from '#server/testing/accessTable'
import { badRequestsFor } from '#server/testing/badRequests'
import { badValue, damaged, edgeValue } from '#server/testing/badValues'
import { chattingPair, threadOf } from '#server/testing/chatClient'
import { SIDES, thingsOf } from '#server/testing/ownedThings'
import { serverWithFewItems } from '#server/testing/serverForTests'

const REFUSAL = { code: expect.any(String), message: expect.any(String) }
const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me']

const server = serverWithFewItems()
let paths
beforeAll(async () => void ({ paths } = (await server.call('GET /openapi.json')).body))

const forgetLimits = () => server.db.execute(sql`with windows as (delete from rate_windows) delete from daily_counters`)
const idsIn = (value) => JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? []
const describe = (value) => inspect(value, { depth: 6, maxStringLength: 60, breakLength: Infinity })
const addCaller = () => server.addPlayer({ pro: true, moderator: true })

// The access tests prove that this table lists every route of the OpenAPI document.
test.for(ACCESS_TABLE.filter(([route]) => !route.includes('(')))('bad input to %s', async ([route, , prepare]) => {
  const [method, pattern] = route.split(' ')
  const [player, peer] = [await addCaller(), await server.addPlayer()]
  const { query = '', body, path, ...named } = (await prepare?.(thingsOf(server, player, peer), player)) ?? {}
  const valid = { params: path ? { id: idsIn(path)[0] } : named, query, body }
  const ids = [...idsIn(valid), ...idsIn(valid), player.id, peer.id, randomUUID(), randomUUID()]

  const faults = []
  for (const change of badRequestsFor(method, paths[`/api${pattern}`][method.toLowerCase()], valid, ids)) {
    const { params, query, ...sent } = { ...valid, ...change }
    const url = pattern.replace(/{(\w+)}/g, (_, name) => params[name])
    const as = ENDS_THE_SESSION.includes(route) ? await addCaller() : player
    let reply = await server.call(`${method} ${url}?${query}`, { as, ...sent })
    if (reply.status === 429) reply = await forgetLimits().then(() => server.call(`${method} ${url}?${query}`, { as, ...sent }))
    const isClear = reply.status < 400 || (reply.status < 500 && Object.keys(reply.body).join() === 'code,message')
    if (!isClear) faults.push(`${reply.status} for ${describe(change.body instanceof Blob ? await change.body.text() : change)}`)
  }
  expect(faults).toEqual([])
})

test('what was stored from bad input can still be read, and the timed jobs get through it', async () => {
  const as = await addCaller()
  for (const job of jobs) await job.run(server.context)
  for (const path of [
    '/items',
    '/trades',
    '/analytics',
    '/growth-table',
    '/moderation/log',
    '/moderation/reports',
    '/moderation/cases',
  ])
    expect((await server.call(`GET ${path}`, { as })).status, path).toBe(200)
  expect({}.a).toBeUndefined()
})

test('a post whose note ends in half an emoji can be retried', async () => {
  const post = { as: await addCaller(), body: { ...SIDES, note: 'Cut 🐉'.slice(0, -1) }, headers: { 'idempotency-key': 'half' } }
  const { body } = await server.call('POST /trades', post)
  expect(await server.call('POST /trades', post)).toMatchObject({ status: 200, body })
})

const EVENTS = [
  ['message:send', outgoingMessageSchema, { clientId: 'first', text: 'Hello' }],
  ['conversation:read', readMarkSchema, { seq: 1 }],
]

test('the socket events below are all that the server answers', async () => {
  const { ann } = await chattingPair(server)
  const heard = server.context.live.io.sockets.sockets.get(ann.socket.id).eventNames()
  expect(heard.filter((name) => name !== 'error' && name !== WATCH)).toEqual(EVENTS.map(([event]) => event))
})

test.for(EVENTS)('bad input to the event %s', async ([event, schema, fields]) => {
  const { id, ann, ben } = await chattingPair(server)
  await ben.send(id, { text: 'Hello' })
  const valid = { conversationId: id, ...fields }
  const edge = edgeValue(z.toJSONSchema(schema, { io: 'input' }), [id, id, ben.id, (await server.addTrade(ann)).id])
  const binary = fc.constantFrom(Buffer.from([0]), { ...valid, text: Buffer.from('hi') })
  const payloads = fc.sample(
    fc.oneof(
      damaged(valid),
      edge,
      edge.map((some) => ({ ...some, conversationId: id })),
      badValue,
      binary
    ),
    200
  )

  for (const [index, payload] of payloads.entries()) {
    await forgetLimits()
    const reply = await ann.socket.emitWithAck(
      event,
      payload?.clientId === 'owl' ? { ...payload, clientId: `n${index}` } : payload
    )
    if (reply.ok) continue
    expect(reply.error, describe(payload)).toEqual(REFUSAL)
    expect(reply.error.code, describe(payload)).not.toBe('server_error')
  }
  expect((await ann.socket.emitWithAck(event)).error).toEqual(REFUSAL)
  for (const name of [event, 'unknown', 'error', '__proto__', 7]) ann.socket.emit(name, null, 'no acknowledgement')
  await ann.send(id, { text: 'Still here' })
  expect((await threadOf(server, ben, id)).at(-1).text).toBe('Still here')
})

test.for(
  ['', 'x', '2', '2{}', '2["connect"]', '0/other,', '0{"token":{}}', '59-["message:send"]', '3999[]', 'x'.repeat(30_000)].map(
    (packet) => [packet.slice(0, 20), packet]
  )
)('the packet "%s" harms no other socket', async ([, packet]) => {
  const { id, ann, ben } = await chattingPair(server)
  await new Promise((resolve) => ann.socket.io.engine.write(packet, {}, resolve))
  expect((await ben.send(id, { text: 'Still here' })).ok).toBe(true)
})
