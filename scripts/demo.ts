import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { OperatorError, readConfig } from '../apps/server/src/config'
import { startServer } from '../apps/server/src/server'
import { fillWithSamples, sampleSettings } from './sample/fill'
import { CHILD_EMAIL, FREE_EMAIL, MODERATOR_EMAIL, PRO_EMAIL } from './sample/stage'
import { ensureWebBuild } from './webBuild'

const dataDir = mkdtempSync(join(tmpdir(), 'pet-trade-demo-'))
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }))
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit())

try {
  const { PORT, HOST, LOG_LEVEL } = process.env
  const config = readConfig({ ...sampleSettings(dataDir), PORT, HOST, LOG_LEVEL })
  await ensureWebBuild()
  console.log('Making up sample traders, trades and history...')
  await fillWithSamples(dataDir)
  const { url } = await startServer(config)
  console.log(`Pet Trade is running at ${url} (sample data, dropped when it stops)

Sign in from the Profile tab with one of these. The code shows on the screen and in this log.
  A Pro trader:   ${PRO_EMAIL}
  A free trader:  ${FREE_EMAIL}
  A child of 10:  ${CHILD_EMAIL}
  A moderator:    ${MODERATOR_EMAIL}
`)
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
