import { once } from 'node:events'
import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { connectChat } from '#server/testing/chatClient'
import { pictureForm, thingsOf } from '#server/testing/ownedThings'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()

/** What a deletion does to each table's rows. A table that is missing here fails the test. */
const FATES = {
  deleted: `blocks boosts conversation_members flags images moderation_cases notices offers pet_edit_receipts pet_steps
    pet_edit_series pet_trackers pets
    owned_edit_receipts owned_lists
    partner_ratings ratings saved_trades scam_evidence scam_statements sessions subscriptions trades username_history users
    trade_items wish_lists`,
  anonymised: 'conversations messages moderation_log scam_reports',
  // These hold hashes alone, and are dropped when their time is up.
  expiring: 'admitted_guests daily_counters rate_windows sign_in_codes viewer_marks',
  // These are kept by person for as long as they apply: see moderation/returning.test.ts.
  outlasting: 'departed_children profile_removals refused_texts suspensions',
  impersonal: `activity_snapshot catalogue_state growth_rows hourly_activity item_values items job_runs last_import person_key
    pen_rates socket_io_attachments value_points`,
}
const tablesThatAre = (...fates) => fates.flatMap((fate) => FATES[fate].split(/\s+/)).sort()

const rowsOf = async (query) => (await server.db.execute(sql.raw(query))).rows

/** Every row of every table, as text. */
const dump = async () => {
  const tables = {}
  for (const { tablename } of await rowsOf(`select tablename from pg_tables where schemaname = 'public'`)) {
    tables[tablename] = (await rowsOf(`select to_jsonb(t)::text as row from "${tablename}" t`)).map(({ row }) => row)
  }
  return tables
}

const WORDS = { bio: 'Leaver bio', note: 'Leaver note', nickname: 'Leaver pet', story: 'Leaver story of what happened' }

/** Has the player use every feature. Returns the paths of their pictures, and what the other player keeps. */
const liveALife = async (my) => {
  const { player, peer, call } = my
  await call(player, 'POST /billing/verify', { store: 'local', productId: 'pro_monthly' })
  await call(player, `POST /users/${player.id}/clear`)
  await call(player, 'PUT /me', { displayName: 'Leaver name', gameUsername: 'leaver_new', bio: WORDS.bio })
  await call(player, 'POST /auth/email', { email: player.email })

  const [tradeId, peerTradeId] = [await my.trade(WORDS.note), await my.peerTrade()]
  await call(player, `POST /trades/${tradeId}/boost`)
  await call(player, `PUT /trades/${peerTradeId}/saved`)
  await call(peer, `PUT /trades/${tradeId}/saved`)
  await call(player, 'POST /boosts/views', { views: [{ tradeId: peerTradeId, isOpened: true }] })
  await call(player, 'POST /wishes', { add: ['owl'] })
  await server.call('POST /boosts/views', { body: { deviceId: randomUUID(), views: [{ tradeId, isOpened: true }] } })
  await my.offerReceived()
  const agreed = await my.offerMade('accept')
  const completed = await my.offerMade('accept', 'complete')
  await call(player, `POST /trades/${completed.tradeId}/rating`, { stars: 4 })
  await call(peer, `POST /trades/${completed.tradeId}/rating`, { stars: 5 })

  await call(player, 'POST /my-items/edits', { edits: [{ id: randomUUID(), changes: [{ itemId: 'owl', form: 'FR', by: 1 }] }] })
  const pet = await my.pet({ nickname: WORDS.nickname })
  for (const series of [undefined, { id: randomUUID(), number: 1 }])
    await call(player, 'POST /pets/edits', { edits: [{ id: randomUUID(), series, edit: { type: 'remove', petId: pet.id } }] })

  await my.messageSent({ tradeId })
  const { conversationId } = await my.messageSent({ text: 'See you in the game' })
  await my.flag('message', (await my.messageReceived({ text: 'Bye' })).messageId)
  await call(player, `POST /moderation/cases/${await my.flag('trade', tradeId, peer)}/dismiss`)
  await call(player, `PUT /blocks/${peer.id}`)

  const [confirmed, pending] = [await my.report('cheat', WORDS.story), await my.report('suspect', WORDS.story)]
  await call(player, `POST /moderation/reports/${confirmed.id}/decision`, { to: 'confirmed' })
  const { imageUrl } = await call(player, 'PUT /moderation/items/owl/picture', await pictureForm())
  return {
    pictures: [await my.avatar(), confirmed.imagePath, pending.imagePath],
    keptPictures: [await my.avatar(peer), (await my.peerReport()).imagePath, imageUrl.replace('/api', '')],
    tradeId,
    agreedTradeId: agreed.tradeId,
    conversationId,
  }
}

test('deleting an account leaves no trace of it in any table or picture, and harms nobody else', async () => {
  const player = await server.addPlayer({ email: 'leaver@example.com', gameUsername: 'leaver_old', moderator: true })
  const peer = await server.addPlayer({ pro: true })
  const life = await liveALife(thingsOf(server, player, peer))
  const asPeer = (path) => server.call(`GET ${path}`, { as: peer })
  expect(JSON.stringify((await server.call('GET /trades')).body)).toContain(life.tradeId)

  const before = await dump()
  const { socket } = await connectChat(server, player)
  await Promise.all([once(socket, 'disconnect'), server.call('DELETE /me', { as: player })])
  const after = await dump()

  const changed = Object.keys(before).filter((table) => before[table].some((row) => !after[table].includes(row)))
  expect(Object.keys(after).sort()).toEqual(tablesThatAre(...Object.keys(FATES)))
  expect(changed.sort()).toEqual(tablesThatAre('deleted', 'anonymised'))
  const linked = await rowsOf(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`
  )
  expect(changed).toEqual(expect.arrayContaining(linked.map(({ name }) => name)))

  for (const trace of [player.id, player.email, 'Leaver name', 'leaver_old', 'leaver_new', ...Object.values(WORDS)]) {
    const holding = (tables) => Object.keys(tables).filter((table) => tables[table].some((row) => row.includes(trace)))
    expect([holding(before).length > 0, holding(after)], trace).toEqual([true, []])
  }

  for (const path of life.pictures) expect((await asPeer(path)).status).toBe(404)
  for (const path of life.keptPictures) expect((await asPeer(path)).status).toBe(200)
  expect(after.images).toHaveLength(life.keptPictures.length)

  expect((await server.call('GET /me', { as: player })).status).toBe(401)
  for (const path of [`/users/${player.id}`, `/trades/${life.tradeId}`]) expect((await asPeer(path)).status).toBe(404)
  expect(JSON.stringify((await server.call('GET /trades')).body)).not.toContain(player.id)
  expect((await asPeer('/me')).body).toMatchObject({ completedTrades: 1, rating: 4 })
  expect((await asPeer(`/conversations/${life.conversationId}/messages`)).body.messages).toMatchObject([
    { senderId: peer.id, text: 'Bye' },
    { senderId: null, text: 'See you in the game' },
    { senderId: null, trade: null },
  ])
  expect((await asPeer('/scammers?username=cheat')).body.results).toMatchObject([{ status: 'confirmed', imageUrls: [] }])
  expect((await asPeer(`/trades/${life.agreedTradeId}`)).body.status).toBe('open')

  server.clock.advance(2 * DAY_MS)
  await server.runJobs()
  const later = await dump()
  for (const table of tablesThatAre('expiring')) expect([after[table].length > 0, later[table]], table).toEqual([true, []])
})

test('every reference that a deletion follows has an index, so that it scans no table', async () => {
  const unindexed = await rowsOf(`
    select conname from pg_constraint c
    where contype = 'f' and confrelid::regclass::text in ('${tablesThatAre('deleted', 'anonymised').join("','")}')
      and not exists (select from pg_index i where i.indrelid = c.conrelid and i.indkey[0] = c.conkey[1])`)
  expect(unindexed).toEqual([])
})
