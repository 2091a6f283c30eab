import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { readConfig } from '#server/config'
import { images } from '#server/db/schema/system'
import { openContext } from '#server/openContext'
import { serverForTests } from '#server/testing/serverForTests'
import { blankDatabaseSettings, blankDataDir } from '#server/testing/templateDatabase'
import { startTestServer } from '#server/testing/testServer'
import { restoreBackup } from './restoreBackup'
import { writeBackup } from './writeBackup'

const NOTE = 'tab\t, "quotes", back\\slash,\nnew line, \u2028 and 🐉'
const PICTURE = Buffer.from([0, 255, 10, 92])

const server = serverForTests()
const folder = mkdtempSync(join(tmpdir(), 'pet-trade-backup-'))
const original = join(folder, 'original.gz')
let player, trade, image

const textOf = (path) => gunzipSync(readFileSync(path)).toString()
const contentOf = (path) => textOf(path).split('\n').sort()
const saved = (name, data) => (writeFileSync(join(folder, name), data), join(folder, name))

const emptyDatabase = async (settings) => {
  const { database } = await openContext(readConfig(settings ?? (await blankDatabaseSettings(folder))))
  onTestFinished(() => database.close())
  return database.db
}

beforeAll(async () => {
  player = await server.addPlayer({ pro: true })
  trade = await server.addTrade(player, { note: NOTE })
  ;[image] = await server.db.insert(images).values({ audience: 'public', data: PICTURE }).returning()
  await writeBackup(server.db, original)
})
afterAll(() => rmSync(folder, { recursive: true }))

test('a backup restores to identical data, through the embedded database and back', async () => {
  let previous = original
  for (const [step, settings] of [{ DATA_DIR: await blankDataDir(join(folder, 'data')) }, undefined].entries()) {
    const db = await emptyDatabase(settings)
    await restoreBackup(db, previous)
    previous = join(folder, `copy-${step}.gz`)
    await writeBackup(db, previous)
    expect(contentOf(previous)).toEqual(contentOf(original))
  }
})

test('a restored community carries on: sessions, pictures and numbering', async () => {
  const settings = await blankDatabaseSettings(folder)
  const { database } = await openContext(readConfig(settings))
  await restoreBackup(database.db, original)
  await database.close()

  const restored = await startTestServer(settings)
  onTestFinished(restored.stop)
  expect((await restored.call('GET /me', { as: player })).body).toMatchObject({ id: player.id, isPro: true })
  expect((await restored.call(`GET /images/${image.id}`)).body).toEqual(PICTURE)
  expect((await restored.addTrade(player)).seq).toBeGreaterThan(trade.seq)
})

test('overwrites neither a file nor a database', async () => {
  await expect(writeBackup(server.db, original)).rejects.toThrow('exists already')
  await expect(restoreBackup(server.db, original)).rejects.toThrow('not empty')
})

test('a missing, foreign, cut or newer file is refused and leaves nothing behind', async () => {
  const db = await emptyDatabase()
  const newer = textOf(original).replace(/"migrations":\d+/, '"migrations":9999')
  await expect(restoreBackup(db, join(folder, 'missing.gz'))).rejects.toThrow('ENOENT')
  await expect(restoreBackup(db, saved('sheet.csv', 'name,FR\nOwl,1'))).rejects.toThrow('Cannot read')
  await expect(restoreBackup(db, saved('other.gz', gzipSync('hello')))).rejects.toThrow('not a Pet Trade backup')
  await expect(restoreBackup(db, saved('cut.gz', readFileSync(original).subarray(0, -200)))).rejects.toThrow(
    'Nothing was restored'
  )
  await expect(restoreBackup(db, saved('newer.gz', gzipSync(newer)))).rejects.toThrow('newer release')
  expect(await restoreBackup(db, original)).toBe(contentOf(original).length - 2)
})
