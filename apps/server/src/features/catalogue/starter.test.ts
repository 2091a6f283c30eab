import { decodeCatalogue, formsOf } from '@pet-trade/core'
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
  const pets = items.filter(({ category }) => category === 'pet')
  expect(pets.length).toBeGreaterThanOrEqual(300)
  expect(items.length - pets.length).toBeGreaterThanOrEqual(80)
  for (const item of items) {
    expect([item.estimatedForms, item.weekAgoValues, item.externalValues]).toEqual([formsOf(item), {}, {}])
  }
  expect((await server.call('GET /items/owl/history?range=all')).body).toEqual({ series: {} })
})
