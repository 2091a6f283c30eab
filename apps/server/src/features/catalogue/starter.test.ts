import { readFileSync } from 'node:fs'
import { brotliCompressSync, constants } from 'node:zlib'
import { decodeCatalogue, FORMS, formsOf, parseValue } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { STARTER_SHEET } from '#server/paths'
import { serverForTests } from '#server/testing/serverForTests'

const server = serverForTests()

// After a change to starter.csv, `npx vitest run starter -u` writes the app's copy again.
test('the catalogue inside the app is the one that a fresh server serves', async () => {
  const { body } = await server.call('GET /items')
  await expect(JSON.stringify(body)).toMatchFileSnapshot(STARTER_SHEET.replace(/csv$/, 'json'))
})

test('every starter value is an estimate, with no history and no external value', async () => {
  const { items } = decodeCatalogue((await server.call('GET /items', { as: await server.addPlayer({ pro: true }) })).body)
  const rows = readFileSync(STARTER_SHEET, 'utf8').trim().split('\n').slice(1)
  expect(items.length).toBe(rows.length)
  for (const item of items) {
    expect([item.estimatedForms, item.weekAgoValues, item.externalValues]).toEqual([Object.keys(item.values), {}, {}])
  }
  expect((await server.call('GET /items/owl/history?range=all')).body).toEqual({ series: {} })
})

test('the starter prices nearly everything, in Sharks, with a Mega above a Neon above a normal pet', async () => {
  const { items, byId } = decodeCatalogue((await server.call('GET /items')).body)
  expect(items.filter((item) => formsOf(item).every((form) => item.values[form] > 0)).length).toBeGreaterThan(3500)
  expect(byId.get('shark').values.NP).toBe(parseValue('1'))
  expect(byId.get('safari-egg')).toMatchObject({ category: 'other', kind: 'egg', rarity: 'legendary' })
  expect(items.filter(({ values }) => FORMS.slice(4).some((form, index) => values[form] < values[FORMS[index]]))).toEqual([])
})

test('it is under 60 KB in Brotli', () => {
  const json = readFileSync(STARTER_SHEET.replace(/csv$/, 'json'))
  expect(brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }).length).toBeLessThan(60_000)
})
