import { spawnSync } from 'node:child_process'
import { startScratchPostgres } from './postgres'

const postgres = await startScratchPostgres()
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server']
const { status } = spawnSync('vitest', ['run', '--project', 'quick', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
})
postgres.stop()
process.exitCode = status ?? 1
