import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { serverForTests } from '#server/testing/serverForTests'
import { createCatalogueCache } from './cache'

const server = serverForTests()

test('old history that the statistics have not seen is read by item, and not searched by date for each', () =>
  server.db.transaction(async (tx) => {
    const addHistory = (date) =>
      tx.execute(sql`insert into value_points (item_id, form, recorded_at, value)
        select item_id, form, ${date}::timestamptz, 7 from item_values where not is_estimate`)
    const searchesByDate = async () =>
      (await tx.execute(sql`select pg_stat_get_xact_numscans('value_points_recorded_at_index'::regclass)::int as scans`)).rows[0]
        .scans
    await tx.execute(sql`update item_values set is_estimate = false where item_id like 'o%'`)
    await addHistory('2027-03-10')
    await tx.execute(sql`analyze value_points`)
    await addHistory('2027-02-01')

    const before = await searchesByDate()
    const { byId } = await createCatalogueCache(tx, server.clock).current()
    expect(byId.get('owl').weekAgoValues.FR).toBe(7)
    expect((await searchesByDate()) - before).toBeLessThan(50)
  }))
