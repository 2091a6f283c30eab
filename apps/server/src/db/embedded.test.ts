import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { recordedLog } from '#server/testing/mockServices'
import { openEmbedded } from './embedded'
import { lockFolder } from './folderLock'
import { doUpkeep } from './upkeep'

const folder = fs.mkdtempSync(join(tmpdir(), 'pet-trade-embedded-'))
const syncs = vi.spyOn(fs, 'fsyncSync')
let database, client

beforeAll(async () => {
  // What a first start leaves when it is cut short.
  fs.mkdirSync(join(folder, 'database.new'))
  fs.writeFileSync(join(folder, 'database.new/PG_VERSION'), '')
  database = await openEmbedded(folder, recordedLog().log, {})
  client = database.db.$client
  await client.exec('create table notes (text text); alter table notes alter text set storage plain')
})
afterAll(async () => {
  await database.close()
  syncs.mockRestore()
  fs.rmSync(folder, { recursive: true })
})

test('each commit is synced to the disk before it is acknowledged, and a read syncs nothing', async () => {
  syncs.mockClear()
  for (let commits = 1; commits <= 20; commits++) {
    await client.query("insert into notes values ('kept')")
    await client.query('select from notes')
    expect(syncs).toHaveBeenCalledTimes(commits)
  }
})

test('with upkeep, the log and a busy table stop growing, and the planner knows the table', async () => {
  await client.exec("insert into notes select repeat('x', 6000) from generate_series(1, 3000)")
  const sizes = []
  for (let round = 0; round < 6; round++) {
    await client.query('update notes set text = repeat($1, 6000)', [String(round)])
    await client.query('select pg_stat_force_next_flush()')
    await doUpkeep(client)
    sizes.push(
      (await client.query("select pg_relation_size('notes') as table, sum(size)::int as log from pg_ls_waldir()")).rows[0]
    )
  }
  expect(sizes.at(-1).table).toBeLessThanOrEqual(sizes[0].table * 1.1)
  expect(sizes.at(-1).log).toBeLessThanOrEqual(64 * 2 ** 20)
  expect((await client.query("select from pg_stats where tablename = 'notes'")).rows).toHaveLength(1)
})

test('a folder stays locked while its process is paused, however long, and is free the moment that is killed', async () => {
  const other = join(folder, 'other')
  const holding = `(await import('${new URL('folderLock.ts', import.meta.url)}')).lockFolder(process.argv[1])
    console.log('locked')
    process.stdin.resume()`
  const holder = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', holding, other])
  onTestFinished(() => void holder.kill('SIGKILL'))
  await once(holder.stdout, 'data')
  holder.kill('SIGSTOP')
  for (const name of fs.readdirSync(other)) fs.utimesSync(join(other, name), 0, 0)
  expect(() => lockFolder(other)).toThrow('is in use by another process')

  holder.kill('SIGKILL')
  await once(holder, 'exit')
  expect(() => lockFolder(other)()).not.toThrow()
})

test('an open database cannot be opened again, even by its own process', async () => {
  await expect(openEmbedded(folder, recordedLog().log, {})).rejects.toThrow(`The data folder ${folder} is in use`)
})
