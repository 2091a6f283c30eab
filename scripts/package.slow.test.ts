import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { chromium } from '@playwright/test'
import { expect, onTestFinished, test } from 'vitest'
import { encodeTrade, lineOf } from '../packages/core/src'
import { CHROMIUM } from './chromium'

const ROOT = resolve(import.meta.dirname, '..')
/** A shell's environment, without what `npm run` and the test runner add to it. */
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV|VITEST)/.test(name)))

const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: Infinity })).stdout.trim()

const SOURCES = {
  'npm pack': async (folder) => join(folder, (await npm(ROOT, 'pack', '--pack-destination', folder)).split('\n').at(-1)),
  'a git URL': async () =>
    `git+${pathToFileURL(ROOT)}#${(await promisify(execFile)('git', ['rev-parse', 'HEAD'])).stdout.trim()}`,
}

test.each(Object.keys(SOURCES))('installed from %s, pet-trade serves a verdict', async (source) => {
  const folder = mkdtempSync(join(tmpdir(), 'pet-trade-install-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  writeFileSync(join(folder, 'package.json'), '{}')
  await npm(folder, 'install', await SOURCES[source](folder))

  const server = spawn(join(folder, 'node_modules/.bin/pet-trade'), {
    cwd: folder,
    env: { PATH: env.PATH, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(server, 'exit')
  const browser = await chromium.launch(CHROMIUM)
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exited])
    expect(line).toMatch(/^Pet Trade is running at \S+$/)
    const page = await browser.newPage()
    await page.goto(
      `${line.split(' ').at(-1)}/check/${encodeTrade({ give: [lineOf('shark')], get: [lineOf('frost-dragon', 'FR')] })}`
    )
    const verdict = page.getByRole('status', { name: 'Verdict' })
    await expect.poll(() => verdict.textContent(), { timeout: 60_000 }).toContain('Win')
  } finally {
    await browser.close()
    server.kill()
  }
  expect(await exited).toEqual([0, null])
})
