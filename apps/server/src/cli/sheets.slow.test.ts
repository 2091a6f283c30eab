import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { afterAll, expect, test } from 'vitest'

const folder = mkdtempSync(join(tmpdir(), 'pet-trade-sheets-'))
afterAll(() => rmSync(folder, { recursive: true }))

const cli = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', fileURLToPath(new URL('main.ts', import.meta.url)), ...args], {
    env: { DATA_DIR: join(folder, 'data') },
    encoding: 'utf8',
  })

const importText = (text, ...options) => {
  writeFileSync(join(folder, 'sheet.csv'), text)
  return cli('import', join(folder, 'sheet.csv'), ...options)
}

test('import spells out the option for a question and then prints what changed, and export prints the sheet', () => {
  const sheet = 'name,regular\nOwl,1.2k'
  expect(importText(sheet, '--dry-run')).toMatchObject({ status: 1, stderr: expect.stringContaining('--answer potions=FR ') })
  expect(importText(sheet, '--answer', 'potions=FR')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Owl FR: .* -> 1,200/),
  })
  expect(cli('export').stdout).toMatch(/^Owl,pet,legendary,([\d.]+,){3}1200,/m)
})

test('a refusal exits with 1 and its cause', () => {
  expect(importText('name,FR\nOwl,lots')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Row 2: .*\nNothing was imported/),
  })
  expect(cli('import', join(folder, 'missing.csv'))).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Cannot read/) })
})
