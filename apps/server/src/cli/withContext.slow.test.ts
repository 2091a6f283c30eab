import { execFile } from 'node:child_process'
import { mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { afterAll, expect, test } from 'vitest'
import { postgresForTests } from '#server/testing/processes'
import { CLI } from '../../../../scripts/serverProcess'

const postgres = postgresForTests()
const cwd = realpathSync(mkdtempSync(join(tmpdir(), 'pet-trade-wrong-folder-')))
afterAll(() => rmSync(cwd, { recursive: true }))

const cli = (args, env = {}) => promisify(execFile)(process.execPath, [...CLI, ...args], { cwd, env })
const noneIn = (place) => expect.stringContaining(`no Pet Trade database in ${place}`)

test('where there is no database, backup fails and export says so, and only a command that writes makes one', async () => {
  const [backup, stderr] = [['backup', 'community.gz'], noneIn(join(cwd, '.data/main'))]
  await expect(cli(backup)).rejects.toMatchObject({ code: 1, stderr })
  await expect(cli(backup, { DATABASE_URL: postgres.url })).rejects.toMatchObject({ code: 1, stderr: noneIn('PostgreSQL') })
  expect(await cli(['export'])).toEqual({ stdout: expect.stringMatching(/^Owl,pet,/m), stderr })
  expect(readdirSync(cwd)).toEqual([])

  const { stdout } = await cli(['restore', fileURLToPath(new URL('../backup/fixtures/first-release.gz', import.meta.url))])
  expect([stdout, readdirSync(cwd)]).toEqual([expect.stringMatching(/^Restored [1-9]/), ['.data']])
})
