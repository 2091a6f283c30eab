import { DAY_MS, formatValue, HOUR_MS } from '@pet-trade/core'
import { expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { exportSheet } from './exportSheet'
import { importSheet } from './importSheet'

const server = serverForTests()
const load = (text, options) => importSheet(server.context, text, options)
const itemOf = async (itemId) => (await server.context.catalogue.current()).byId.get(itemId)
const tag = async () => (await server.call('GET /items')).headers.get('etag')
const chartOf = async (itemId, form) =>
  (await server.call(`GET /items/${itemId}/history?range=all`)).body.series[form].map(({ value }) => formatValue(value))

test('any value replaces an estimate, whatever its date, and a blank or `none` changes nothing', async () => {
  const before = await itemOf('owl')
  const summary = await load('name,rarity,date,NP,FR\n  OWL! ,none,2020-01-01,,77')
  expect(summary).toMatchObject({ valuesChanged: 1, estimatesReplaced: 1, added: { count: 0 } })
  expect(await itemOf('owl')).toEqual({
    ...before,
    updatedAt: Date.UTC(2020, 0, 1),
    values: { ...before.values, FR: 7_700_000 },
    weekAgoValues: { FR: 7_700_000 },
    estimatedForms: before.estimatedForms.filter((form) => form !== 'FR'),
  })
})

test('a refused sheet and a dry run leave everything as it was', async () => {
  const before = await tag()
  await expect(load(`name,FR\nCrow,1\nNew Pet,2${'\nCow,lots'.repeat(6)}`)).rejects.toThrow(/^Row 4: "lots"/)
  await expect(load('name,date,FR\nCow,2028-01-01,3')).rejects.toThrow(/^Row 2: .*future/)
  await expect(load('name,category,NP\nCrow,toy,1')).rejects.toThrow(/^Row 2: .*only a pet/)
  const sheet = 'name,FR\nCrow,1\nNew Pet,2\nCrow,1'
  const preview = await load(sheet, { dryRun: true })
  expect(await tag()).toBe(before)
  expect(await load(sheet)).toEqual(preview)
})

test('the newest row is current, and older rows never replace a newer value', async () => {
  await load('name,date,FR\nCow,2026-03-01,30\nCow,2026-01-01,10')
  await load('name,FR\nCow,30')
  expect(await load('name,date,FR\nCow,2026-06-01,20')).toMatchObject({ valuesChanged: 0, newerValuesKept: 1 })
  expect(await chartOf('cow', 'FR')).toEqual(['10', '30', '20', '30'])

  server.clock.advance(HOUR_MS)
  await load('name,date,FR\nCow,2027-03-10,40')
  expect((await itemOf('cow')).values.FR).toBe(4_000_000)
})

test('a dated sheet stores only the values that changed', async () => {
  const pointsFrom = async (...rows) => (await load(['name,date,NP,FR', ...rows].join('\nTest Emu,'))).historyPoints
  expect(await pointsFrom('2027-01-01,1,2', '2027-01-02,1,2', '2027-01-04,1,3')).toBe(3)
  expect(await pointsFrom('2027-01-05,1,4')).toBe(1)
  expect(await pointsFrom('2027-01-02,1,2', '2027-01-03,1,2', '2027-01-05,1,4')).toBe(0)
  expect(await pointsFrom('2027-01-03,7,2')).toBe(2)
  expect([await chartOf('test-emu', 'NP'), await chartOf('test-emu', 'FR')]).toEqual([
    ['1', '7', '1'],
    ['2', '3', '4'],
  ])
})

test('repeated names are told apart by category and rarity', async () => {
  await load(
    'name,category,rarity,NP\nZither,toys,rare,1\nZither,toys,common,2\nzither,Toy,rare,1\nZither,toy,none,3\nZither,eggs,rare,'
  )
  const zithers = (await server.context.catalogue.current()).items.filter(({ name }) => name === 'Zither')
  expect(zithers.map(({ id, values }) => [id, values.NP])).toEqual([
    ['zither', 100_000],
    ['zither-2', 200_000],
    ['zither-3', 300_000],
    ['zither-4', undefined],
  ])
  await expect(load('name,NP\nZither,5')).rejects.toThrow(/^Row 2: Several items/)
  await load('name,rarity,NP\nZither,common,5')
  expect((await itemOf('zither-2')).values.NP).toBe(500_000)
})

test('a new item is a pet when it has a pet’s form, and remarks under the table are no items', async () => {
  const summary = await load('name,NP,N\nMoon Moth,1,4\nMoon Hat,1,\nTotal,2,4\nSource: our club')
  expect([(await itemOf('moon-moth')).category, (await itemOf('moon-hat')).category]).toEqual(['pet', 'other'])
  expect(summary.unplaced.names).toEqual(['Total', 'Source: our club'])
})

test('an external import adds no items and changes nothing else', async () => {
  const before = await tag()
  const summary = await load('name,category,NP\nOwl,pet,0.4\nNobody,pet,1\nCrow,sticker,9\nMoon Hat,food,0.0001', {
    external: true,
  })
  expect(summary.unplaced.names).toEqual(['Nobody', 'Crow'])
  expect([(await itemOf('moon-hat')).externalValues, await tag()]).toEqual([{ NP: 10 }, before])
})

test('an export holds no formula, and imports back with no change', async () => {
  await load('name,category,NP\n=SUM(A1),toy,1\n@here,toy,1\n"a;=1+1",toy,1')
  for (const external of [false, true]) {
    const sheet = await exportSheet(server.context, { external })
    expect(sheet).not.toMatch(/^"?[=+@-]|^a;/m)
    server.clock.advance(DAY_MS)
    expect(await load(sheet, { external, replace: true })).toMatchObject({ changesAnything: false, unplaced: { count: 0 } })
    expect(await exportSheet(server.context, { external })).toBe(sheet)
  }
})

test('imports at the same moment apply one after the other', async () => {
  const summaries = await Promise.all(['NP', 'F', 'R'].map((form) => load(`name,category,${form}\nTwin Star,pet,1`)))
  expect(summaries.map(({ added }) => added.count).sort()).toEqual([0, 0, 1])
  expect((await itemOf('twin-star')).values).toEqual({ NP: 100_000, F: 100_000, R: 100_000 })
})

test('with replace the sheet is the whole set, and items stay', async () => {
  await expect(load('name,FR\nOwl,', { replace: true })).rejects.toThrow(/nothing listed/)
  expect(await load('name,date,FR\nCow,2026-08-01,0.2', { replace: true })).toMatchObject({ estimatesLeft: 0 })
  expect((await itemOf('cow')).values).toEqual({ FR: 20_000 })
  expect((await chartOf('cow', 'FR')).at(-1)).toBe('0.2')
  const { values, weekAgoValues, externalValues } = await itemOf('owl')
  expect([values, weekAgoValues, externalValues]).toEqual([{}, {}, { NP: 40_000 }])
})

test('another known name of an item places its values, in either set, and adds no twin', async () => {
  const external = await load(
    'name,category,NP\nRide-A-Pet Potion,food,0.0065\nFly-A-Pet Potion,food,0.0125\nRide-A-Cow Potion,food,1',
    {
      external: true,
    }
  )
  expect(external.unplaced.names).toEqual(['Ride-A-Cow Potion'])
  expect((await itemOf('fly-a-pet-potion-forever')).externalValues).toEqual({ NP: 1250 })

  expect((await load('name,NP\nride potion,1.5')).added.count).toBe(0)
  expect(await itemOf('ride-a-pet-potion-forever')).toMatchObject({
    name: 'Ride A Pet Potion Forever',
    values: { NP: 150_000 },
    externalValues: { NP: 650 },
  })
  await expect(load('name,NP\nRide Potion,1\nRide A Pet Potion Forever,2')).rejects.toThrow(/Row 3: .*row 2 says 1/)
})

test('an item with the exact name comes before one with another name for it', async () => {
  const as = await server.addPlayer({ moderator: true })
  await server.call('POST /moderation/items', { as, body: { name: 'Fly-A-Pet Potion', category: 'food', rarity: null } })
  await load('name,NP\nFly-A-Pet Potion,7\nFly A Pet Potion Forever,8')
  expect((await itemOf('fly-a-pet-potion')).values).toEqual({ NP: 700_000 })
  expect((await itemOf('fly-a-pet-potion-forever')).values).toEqual({ NP: 800_000 })
})
