import { rescaled, type Form } from '@pet-trade/core'
import { sql } from 'drizzle-orm'
import type { Db } from '#server/db/database'
import { keyOf, type CatalogueDraft, type Point } from './draft'
import { epochOf, timeOf } from './draftStore'
import { inBatches, inTurns } from './inTurns'
import { addTo } from './sheet/placeRows'

type StoredPoint = [itemId: string, form: Form, at: number, value: number]

/** Of a draft's points, which come oldest first for each form, those that differ from the value in force at their time. */
export const newPointsOf = async (db: Db, draft: CatalogueDraft): Promise<Point[]> => {
  const stated = new Map<string, Point[]>()
  await inTurns(draft.points, (point) => addTo(stated, keyOf(point), point))
  const hasHistory = ({ itemId, form }: Point): boolean => {
    const entry = draft.items.get(itemId)!.forms[form]!
    return (draft.changedForms.get(entry)?.before ?? entry).own.at !== null
  }

  const stored = new Map<string, Pick<Point, 'at' | 'value'>[]>()
  const spans = [...stated.values()]
    .filter(([first]) => hasHistory(first!))
    .map((points) => ({ ...points[0], until: points.at(-1)!.at }))
  await inBatches(spans, async (json) => {
    const { rows } = await db.execute<{ points: StoredPoint[] | null }>(sql`
      select json_agg(json_build_array("itemId", form, ${epochOf('recorded_at')}, value)) as points
      from json_to_recordset(${json}) as s ("itemId" text, form text, at bigint, until bigint), lateral (
        (select recorded_at, value from value_points
          where item_id = "itemId" and form = s.form and recorded_at <= ${timeOf('at')} order by recorded_at desc limit 1)
        union all
        (select recorded_at, value from value_points
          where item_id = "itemId" and form = s.form and recorded_at > ${timeOf('at')} and recorded_at <= ${timeOf('until')}
          order by recorded_at)
      ) found`)
    for (const [itemId, form, at, value] of rows[0]!.points ?? []) {
      const key = keyOf({ itemId, form })
      addTo(stored, key, { at, value: rescaled(value, draft.historyFactors.get(key)?.factor ?? 1) })
    }
  })

  const changes: Point[] = []
  await inTurns(stated, ([key, points]) => {
    let inForce: number | undefined
    for (const point of [...(stored.get(key) ?? []), ...points].sort((a, b) => a.at - b.at)) {
      if ('itemId' in point && point.value !== inForce) changes.push(point as Point)
      inForce = point.value
    }
  })
  return changes
}
