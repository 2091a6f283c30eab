import { fileURLToPath } from 'node:url'
import { decodeCatalogue, FORMS } from '@pet-trade/core'
import wire from '@pet-trade/core/data/starter.json'
import { sql } from 'drizzle-orm'
import { beforeAll, expect, test } from 'vitest'
import { restoreBackup } from '#server/backup/restoreBackup'
import { readConfig } from '#server/config'
import { valuePoints } from '#server/db/schema/catalogue'
import { openContext } from '#server/openContext'
import { removeFolder, temporaryFolder } from '#server/testing/folders'
import { blankDatabaseSettings } from '#server/testing/templateDatabase'
import { seedCatalogue } from './seed'

const starter = decodeCatalogue(wire)

/** As moderators leave the first release's rows: it imported a list on another scale, and left its estimates on the old one. */
const MODERATORS_WORK = [
  `update item_values set value = value / 100 where item_id not in ('owl', 'crow', 'parrot', 'cow')`,
  `update item_values set is_estimate = true, value_at = null where item_id in ('owl', 'crow', 'parrot', 'cow')`,
  `delete from value_points where item_id in ('owl', 'crow', 'parrot', 'cow')`,
  `update item_values set is_estimate = false, value = null where item_id = 'parrot'`,
  `update items set name = 'Raven King', rarity = 'rare' where id = 'crow'`,
  `update items set is_retired = true where id = 'cow'`,
  `insert into items (id, name, category, updated_at) values ('black-dog', 'Black Dog', 'pet', now())`,
  `insert into item_values (item_id, form, value, value_at) values ('black-dog', 'FR', 777, now())`,
]

let context, before, after, pointsBefore
beforeAll(async () => {
  const folder = temporaryFolder()
  const opened = await openContext(readConfig(await blankDatabaseSettings(folder)))
  context = opened.context
  await restoreBackup(context.db, fileURLToPath(new URL('../../backup/fixtures/first-release.gz', import.meta.url)))
  for (const statement of MODERATORS_WORK) await context.db.execute(sql.raw(statement))
  before = (await context.catalogue.current()).byId
  pointsBefore = await context.db.$count(valuePoints)
  await Promise.all([1, 2, 3].map(() => seedCatalogue(context)))
  after = (await context.catalogue.current()).byId
  return () => opened.database.close().then(() => removeFolder(folder))
})

test("the starter still has every one of the first release's ids", () =>
  expect([before.size, [...before.keys()].filter((id) => !starter.byId.has(id))]).toEqual([459, ['black-dog']]))

test('servers that start at once add each new item once, and no twin of one under another name', () => {
  expect(after.size).toBe(starter.items.length)
  expect(after.get('safari-egg').kind).toBe('egg')
})

test("old and new estimates are on the scale of the moderators' values", () => {
  for (const [id, form] of [
    ['owl', 'FR'],
    ['crow', 'MFR'],
    ['jester-dragon', 'NFR'],
  ]) {
    expect(after.get(id).estimatedForms).toEqual(FORMS)
    expect(Math.abs(Math.log((after.get(id).values[form] * 100) / starter.byId.get(id).values[form]))).toBeLessThan(0.4)
  }
  expect(after.get('black-dog').estimatedForms).toEqual(FORMS.filter((form) => form !== 'FR'))
})

test('nothing that a moderator set changes', () => {
  expect(after.get('parrot').values).toEqual({})
  expect(after.get('crow')).toMatchObject({ name: 'Raven King', rarity: 'rare' })
  expect(after.get('cow').isRetired).toBe(true)
  for (const { kind, estimatedForms, ...item } of before.values()) {
    if (estimatedForms.length === 0) expect(after.get(item.id)).toMatchObject(item)
  }
})

test('a new estimate is no price move, and the next start changes nothing', async () => {
  expect([after.get('owl').weekAgoValues, await context.db.$count(valuePoints)]).toEqual([{}, pointsBefore])
  await seedCatalogue(context)
  expect((await context.catalogue.current()).byId).toBe(after)
})
