import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { CHILDHOOD_OVER } from '@pet-trade/core'
import { drizzle as overPostgres } from 'drizzle-orm/node-postgres'
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator'
import { drizzle as overEmbedded } from 'drizzle-orm/pglite'
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { readConfig } from '#server/config'
import { users } from '#server/db/schema/accounts'
import { openContext } from '#server/openContext'
import { MIGRATIONS_DIR } from '#server/paths'
import { connectChat, threadOf } from '#server/testing/chatClient'
import { SIDES } from '#server/testing/ownedThings'
import { blankDatabaseSettings, openDataDir } from '#server/testing/templateDatabase'
import { POSTGRES_URL } from '#server/testing/testDatabase'
import { startTestServer } from '#server/testing/testServer'
import { restoreBackup } from './restoreBackup'
import { writeBackup } from './writeBackup'

/** Sample data as the first release backed it up, at the time that the test clock shows. It is never made again. */
const FIXTURE = fileURLToPath(new URL('fixtures/first-release.gz', import.meta.url))
const PRO = { token: 'sample-session' }

/** Now kept by person, which moderation/migration.test.ts checks. */
const MIGRATED = `blocks.blocked_id daily_counters.user_id flags.reporter_id scam_reports.goes_with_id username_history.user_id
  users.rating_sum users.rating_count`.split(/\s+/)

const folder = mkdtempSync(join(tmpdir(), 'pet-trade-release-'))
afterAll(() => rmSync(folder, { recursive: true }))

const contentOf = (path) => {
  const [header, ...lines] = gunzipSync(readFileSync(path)).toString().trimEnd().split('\n')
  const tables = {}
  for (const [table, row] of lines.map((line) => line.split('\t'))) (tables[table] ??= []).push(JSON.parse(row))
  return { sequences: JSON.parse(header).sequences, tables }
}

const firstMigrationOnly = () => {
  const migrationsFolder = join(folder, 'migrations')
  cpSync(MIGRATIONS_DIR, migrationsFolder, { recursive: true })
  const path = join(migrationsFolder, 'meta/_journal.json')
  const journal = JSON.parse(readFileSync(path, 'utf8'))
  writeFileSync(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }))
  return { migrationsFolder }
}

const expectCommunityIn = async (settings) => {
  const server = await startTestServer(settings)
  onTestFinished(server.stop)
  const moderator = await server.addPlayer({ moderator: true })
  const call = async (route, as = PRO, body = undefined) => {
    const reply = await server.call(route, { as, body })
    expect(reply.status, route).toBe(200)
    return reply.body
  }
  const read = (path, as) => call(`GET ${path.replace('/api', '')}`, as)

  // What players wrote is hidden until they give their ages.
  expect(await read('/me')).toMatchObject({ hasAge: false, isChild: true, bio: null, avatarUrl: null })
  await server.db.update(users).set({ childUntil: CHILDHOOD_OVER })
  const me = await read('/me')
  expect(me).toMatchObject({ displayName: 'Sample Trader 1', isPro: true, ratingCount: 2 })
  const { pets } = await read('/pets')
  expect(pets).toContainEqual(expect.objectContaining({ nickname: 'Sample Frosty', stage: 'teen' }))
  expect(pets.filter(({ itemId }) => itemId === 'turtle').map(({ number }) => number)).toEqual([1, 2, 3, 4])
  expect(await read('/growth-table')).toMatchObject({ common: [4, 7, 12, 17, 22], legendary: [10, 17, 29, 48, 79] })
  expect((await read('/items/frost-dragon/history?range=1y')).series.FR.length).toBeGreaterThan(5)
  expect((await read('/scammers?username=sample_scammer')).results).toMatchObject([{ status: 'confirmed' }])
  expect((await read('/blocks')).players).toMatchObject([{ displayName: 'Sample Scammer' }])
  expect((await read('/boosts')).boosts).toHaveLength(2)
  const feed = await read('/trades')
  expect(feed.pinnedCount).toBe(4)
  for (const { id, give, get, boostedUntil } of feed.trades) {
    const filter = `has=${give[0].itemId}&wants=${get.at(-1).itemId}&boosted=${boostedUntil !== null}`
    expect((await read(`/trades?${filter}`)).trades).toContainEqual(expect.objectContaining({ id }))
  }
  const { trades } = await read('/trades?mine=true')
  expect(trades.some(({ agreed }) => agreed)).toBe(true)
  for (const { id, give, agreed } of trades) {
    const page = await read(`/trades/${id}`)
    expect([page.give, page.offers.find(({ status }) => status === 'accepted')?.items ?? null]).toEqual([give, agreed])
  }
  for (const path of ['/me/offers', '/me/saved-trades', '/moderation/cases', '/moderation/log', '/moderation/reports'])
    expect(Object.values(await read(path, path.startsWith('/me/') ? PRO : moderator))[0], path).not.toEqual([])
  expect((await read('/analytics')).mostOffered).not.toEqual([])

  const [report] = (await read('/reports')).reports
  expect(report.description).toContain('tab\t, "quotes", back\\slash and 🐉')
  for (const url of [me.avatarUrl, report.imageUrls[0], (await read('/moderation/items/owl', moderator)).imageUrl])
    expect((await read(url)).toString('latin1', 8, 12)).toBe('WEBP')

  // New rows take their places after the old ones.
  const { id: tradeId } = await call('POST /trades', PRO, SIDES)
  expect((await read('/trades?mine=true')).trades[0].id).toBe(tradeId)
  const [{ id }] = (await read('/conversations')).conversations
  await (await connectChat(server, PRO)).send(id, { text: 'Still here' })
  const texts = (await threadOf(server, PRO, id)).map(({ text }) => text)
  expect([texts.length, texts[0], texts.at(-1)]).toEqual([5, 'Hi! Is this one still up?', 'Still here'])
}

test('the fixture holds a row of every table of the first release', () => {
  const { tables } = JSON.parse(readFileSync(join(MIGRATIONS_DIR, 'meta/0000_snapshot.json'), 'utf8'))
  expect(Object.keys(contentOf(FIXTURE).tables).sort()).toEqual(
    Object.values(tables)
      .map(({ name }) => name)
      .sort()
  )
})

test('a backup from the first release restores to the same rows, and serves them', async () => {
  const settings = await blankDatabaseSettings(folder)
  const { database } = await openContext(readConfig(settings))
  await restoreBackup(database.db, FIXTURE)
  await writeBackup(database.db, join(folder, 'again.gz'))
  await database.close()

  const [before, after] = [FIXTURE, join(folder, 'again.gz')].map(contentOf)
  expect(after.sequences).toMatchObject(before.sequences)
  for (const [table, rows] of Object.entries(before.tables)) {
    // A later release may have added columns.
    const columns = Object.keys(rows[0]).filter((column) => !MIGRATED.includes(`${table}.${column}`))
    const textsOf = (some) => some.map((row) => JSON.stringify(columns.map((column) => row[column]))).sort()
    expect(textsOf(after.tables[table]), table).toEqual(textsOf(rows))
  }
  await expectCommunityIn(settings)
})

test('a database of the first release migrates, and serves its rows', async () => {
  const settings = await blankDatabaseSettings(folder)
  const db = POSTGRES_URL ? overPostgres(settings.DATABASE_URL) : overEmbedded(await openDataDir(settings.DATA_DIR))
  await (POSTGRES_URL ? migratePostgres : migrateEmbedded)(db, firstMigrationOnly())
  await restoreBackup(db, FIXTURE)
  await (POSTGRES_URL ? db.$client.end() : db.$client.close())
  await expectCommunityIn(settings)
})
