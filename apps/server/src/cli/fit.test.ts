import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { lineOf, parseValue } from '@pet-trade/core'
import { afterAll, expect, test } from 'vitest'
import { fitOwnTrades, fittedSheetOf, fitTradesFile, importSheet } from '#features/catalogue'
import { serverForTests } from '#server/testing/serverForTests'
import { tradingOn } from '#server/testing/trading'

const server = serverForTests()
const folder = mkdtempSync(join(tmpdir(), 'pet-trade-fit-'))
afterAll(() => rmSync(folder, { recursive: true }))

const fileOf = (content, name = 'trades.jsonl') => {
  writeFileSync(join(folder, name), content)
  return join(folder, name)
}
const lineFor = (give, get = [[4, 'NP', 'Shark']], date = '2027-01-05') => `${JSON.stringify({ date, give, get })}\r\n`

test('fit prints a sheet in Sharks for a gzipped file, with spellings merged and names kept as text', () => {
  const lines = [
    lineFor([[2, 'NP', 'Ride Potion']]),
    lineFor([[2, 'NP', 'Ride-A-Pet Potion']]),
    lineFor([[1, 'NP', '=Moon']]),
    lineFor([]),
  ]
  const file = fileOf(gzipSync(`\ufeff${lines.join('').repeat(10)}`), 'trades.jsonl.gz')
  const main = fileURLToPath(new URL('main.ts', import.meta.url))
  const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', main, 'fit', file], { encoding: 'utf8' })
  expect([status, ...stdout.trim().split('\n')]).toEqual([
    0,
    'name,category,rarity,NP,F,R,FR,N,NF,NR,NFR,M,MF,MR,MFR',
    "'=Moon,,,4,,,,,,,,,,,",
    'Ride-A-Pet Potion,,,2,,,,,,,,,,,',
    expect.stringMatching(/^Shark,,,1(,[\d.]+){11}$/),
  ])
})

test.each([
  [`${lineFor([[1, 'NP', 'Owl']])}{"date":`, /^Line 2: Each line is one trade in JSON/],
  [lineFor([[1, 'Neon', 'Owl']]), /^Line 1, "give": A form is one of NP, F/],
  [lineFor([[0, 'NP', 'Owl']]), /A quantity is a whole number/],
  [lineFor([[1, 'NP', ' ']]), /A name is/],
  [lineFor([['Owl']]), /Each entry is \[quantity, form, name\]/],
  [lineFor([], [], '1/9/2027'), /"date": Write it as 2027-01-31/],
  ['\n', /holds no trade/],
])('a bad file is refused with its cause: %j', (content, message) =>
  expect(fitTradesFile(fileOf(content))).rejects.toThrow(message)
)

test('so is one that is missing, cut short or too large once unpacked', async () => {
  const packed = gzipSync(Buffer.alloc(60_000_000, ' '), { level: 1 })
  await expect(fitTradesFile(join(folder, 'missing'))).rejects.toThrow(/^Cannot read/)
  await expect(fitTradesFile(fileOf(packed.subarray(0, 99), 'a.gz'))).rejects.toThrow(/^Cannot read/)
  await expect(fitTradesFile(fileOf(packed, 'a.gz'))).rejects.toThrow(/more than 50 MB/)
})

test("the server's own trades move a value once enough different people agree, and the sheet imports", async () => {
  await importSheet(server.context, 'name,FR\nCrow,100')
  const { offer, answer } = tradingOn(server)
  const tradeFrostForCrows = async (count, emails = []) => {
    const [owner, partner] = await Promise.all([0, 1].map((turn) => server.addPlayer(emails[turn] && { email: emails[turn] })))
    const trade = await server.addTrade(owner)
    await answer(owner, (await offer(partner, trade, { items: [lineOf('crow', 'FR', count)] })).body.id, 'accept')
    expect((await server.call(`POST /trades/${trade.id}/complete`, { as: owner })).status).toBeLessThan(300)
  }

  for (let turn = 0; turn < 6; turn++) await tradeFrostForCrows(9, [`ann+${turn}@example.com`, `bo+${turn}@example.com`])
  expect(await fitOwnTrades(server.context)).toEqual([])

  for (let turn = 0; turn < 6; turn++) await tradeFrostForCrows(3)
  const summary = await importSheet(server.context, fittedSheetOf(await fitOwnTrades(server.context)))
  expect(summary).toMatchObject({ rows: 2, changes: [{ name: 'Frost Dragon', form: 'FR', to: parseValue('300') }] })
})
