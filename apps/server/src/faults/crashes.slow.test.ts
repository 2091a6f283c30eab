import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { PATIENTLY, postgresForTests, processForTest } from '#server/testing/processes'
import { startedDataDir } from '#server/testing/templateDatabase'
import { createPostgresDatabase } from '#server/testing/testDatabase'
import { expectTrafficToSurvive } from '#server/testing/traffic'

const postgres = postgresForTests()
const DATA_DIR = mkdtempSync(join(tmpdir(), 'pet-trade-crash-'))
afterAll(() => rmSync(DATA_DIR, { recursive: true }))

const killAndReplace = (server, settings) => async () => {
  expect(await server.stop('SIGKILL')).toBeNull()
  await processForTest({ ...settings, PORT: new URL(server.url).port })
}

test('kill -9 in mid-traffic loses and doubles nothing on the embedded database', async () => {
  const server = await processForTest({ DATA_DIR })
  await expectTrafficToSurvive([server], killAndReplace(server, { DATA_DIR }))
})

test('on a full disk the embedded database exits, and with room again has lost and doubled nothing', async () => {
  const settings = { DATA_DIR: await startedDataDir(join(DATA_DIR, 'full')), LOG_LEVEL: 'silent' }
  const server = await processForTest({
    ...settings,
    NODE_OPTIONS: `--import ${new URL('../testing/fullDisk.js', import.meta.url)}`,
  })
  await expectTrafficToSurvive([server], async () => {
    expect(await server.stop('SIGUSR2')).toBe(1)
    await processForTest({ ...settings, PORT: new URL(server.url).port })
  })
})

test('kill -9 of one of two servers in mid-traffic loses and doubles nothing on PostgreSQL', async () => {
  const settings = { DATABASE_URL: await createPostgresDatabase(postgres.url) }
  const servers = await Promise.all([processForTest(settings), processForTest(settings)])
  await expectTrafficToSurvive(servers, killAndReplace(servers[0], settings))
})

test('two servers answer 503 while PostgreSQL is down, and then carry on with nothing lost or doubled', async () => {
  const settings = { DATABASE_URL: await createPostgresDatabase(postgres.url), LOG_LEVEL: 'silent' }
  const servers = await Promise.all([processForTest(settings), processForTest(settings)])
  await expectTrafficToSurvive(servers, async (failures) => {
    postgres.crash()
    try {
      for (const { call } of servers)
        expect(await call('GET /health')).toMatchObject({ status: 503, body: { code: 'unavailable' } })
      await expect.poll(() => failures.filter((code) => code === 'unavailable').length, PATIENTLY).toBeGreaterThan(200)
    } finally {
      postgres.recover()
    }
  })
})
