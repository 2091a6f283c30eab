import { sql } from 'drizzle-orm'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { chattingPair, threadOf } from '#server/testing/chatClient'
import { startedDatabase } from '#server/testing/templateDatabase'
import { POSTGRES_URL } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'

const PATIENTLY = { timeout: 20_000 }

describe.skipIf(!POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let one, two
  beforeAll(async () => {
    const settings = { ...(await startedDatabase()).settings, LOG_LEVEL: 'silent' }
    one = await startTestServer(settings)
    two = await startTestServer(settings)
  })
  afterAll(() => Promise.all([one.stop(), two.stop()]))

  test('messages cross both ways, once each', async () => {
    const { id, ann, ben } = await chattingPair(one, two)
    const { message } = await ann.send(id, { text: '猫'.repeat(1000) })
    const { message: reply } = await ben.send(id, { text: 'deal' })
    for (const player of [ann, ben])
      await expect
        .poll(() => player.received('message:new').toSorted((a, b) => a.seq - b.seq), PATIENTLY)
        .toEqual([message, reply])
  })

  test('a block made on one server holds on the other', async () => {
    const { id, ann, ben } = await chattingPair(one, two)
    await one.call(`PUT /blocks/${ben.id}`, { as: ann })
    expect((await ben.send(id, { text: 'hi' })).error.code).toBe('blocked')
    await expect.poll(() => ben.received('data:changed'), PATIENTLY).toContain('chat')
  })

  test('signing out on one server ends that session’s socket on the other', async () => {
    const { ann, ben } = await chattingPair(one, two)
    expect((await one.call('POST /auth/sign-out', { as: ben })).status).toBe(200)
    await expect.poll(() => ben.socket.connected, PATIENTLY).toBe(false)
    expect(ann.socket.connected).toBe(true)
  })

  test('when the relay has been down, apps are made to reconnect, and it carries messages again', async () => {
    const { id, ann, ben } = await chattingPair(one, two)
    const reconnects = [ann, ben].map(({ socket }) => new Promise((resolve) => socket.once('connect', resolve)))
    await one.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query ~* '^(listen |select 1$)'`
    )
    await ann.send(id, { text: 'in the gap' })
    await Promise.all(reconnects)
    expect(await threadOf(two, ben, id)).toMatchObject([{ text: 'in the gap' }])

    const { message } = await ann.send(id, { text: 'after it' })
    await expect.poll(() => ben.received('message:new'), PATIENTLY).toEqual([message])
  })
})
