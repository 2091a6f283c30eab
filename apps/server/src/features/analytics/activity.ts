import { MINUTE_MS } from '@pet-trade/core'
import type { Activity, ItemActivity } from '@pet-trade/core/api/analytics'
import { sql } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import type { Db } from '#server/db/database'
import { activitySnapshot } from '#server/db/schema/analytics'
import { countActivity, countItems, type Counts } from './countActivity'

/** Up to this many trades and offers are counted afresh for each request. More are served from a snapshot. */
export const MAX_LIVE_ROWS = 1000
/** A count is followed by a rest this many times as long, so that it never takes much of the database's time. */
const REST_FACTOR = 20
const NO_ACTIVITY: ItemActivity = { offered: 0, offeredBefore: 0, wanted: 0 }

const isSmall = async (db: Db): Promise<boolean> => {
  const { rows } = await db.execute(sql`select 1 from trades union all select 1 from offers offset ${MAX_LIVE_ROWS} limit 1`)
  return rows.length === 0
}

const takeSnapshot = async ({ db, clock }: Context): Promise<Counts> => {
  const [now, started] = [clock.now().getTime(), performance.now()]
  const counts = await countActivity(db, now)
  const row = { ...counts, recountAt: new Date(now + (performance.now() - started) * REST_FACTOR) }
  await db.insert(activitySnapshot).values(row).onConflictDoUpdate({ target: activitySnapshot.id, set: row })
  return counts
}

const snapshotsUnderWay = new WeakMap<Db, Promise<Counts>>()

/** Requests that find no snapshot wait for the same count. */
const sharedSnapshot = (context: Context): Promise<Counts> => {
  const snapshot = snapshotsUnderWay.get(context.db) ?? takeSnapshot(context).finally(() => snapshotsUnderWay.delete(context.db))
  snapshotsUnderWay.set(context.db, snapshot)
  return snapshot
}

export const recountActivity: Job = {
  name: 'recount-activity',
  everyMs: MINUTE_MS,
  run: async (context) => {
    const { db, clock } = context
    if (await isSmall(db)) return void (await db.delete(activitySnapshot))
    const [last] = await db.select({ recountAt: activitySnapshot.recountAt }).from(activitySnapshot)
    if (!last || last.recountAt <= clock.now()) await sharedSnapshot(context)
  },
}

export const overviewOf = async (context: Context): Promise<Activity> => {
  const { db, clock } = context
  const [saved] = await db.select({ overview: activitySnapshot.overview }).from(activitySnapshot)
  if (saved) return saved.overview
  return (await ((await isSmall(db)) ? countActivity(db, clock.now().getTime()) : sharedSnapshot(context))).overview
}

export const itemActivityOf = async (context: Context, itemId: string): Promise<ItemActivity> => {
  const { db, clock } = context
  const counts = sql<ItemActivity | null>`${activitySnapshot.items} -> ${itemId}::text`
  const [saved] = await db.select({ counts }).from(activitySnapshot)
  if (saved) return saved.counts ?? NO_ACTIVITY
  const items = (await isSmall(db)) ? await countItems(db, clock.now().getTime()) : (await sharedSnapshot(context)).items
  return Object.hasOwn(items, itemId) ? items[itemId]! : NO_ACTIVITY
}
