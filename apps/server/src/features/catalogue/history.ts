import { DAY_MS, HISTORY_RANGE_DAYS, type HistoryRange } from '@pet-trade/core'
import type { ItemHistory } from '@pet-trade/core/api/history'
import { sql } from 'drizzle-orm'
import type { Context } from '#server/context'
import { notFound } from '#server/http/errors'

/** Each form's points in the range, led by the one that was in force when the range began. */
export const historyOf = async ({ db, clock }: Context, itemId: string, range: HistoryRange): Promise<ItemHistory> => {
  const days = HISTORY_RANGE_DAYS[range]
  const start = days ? new Date(clock.now().getTime() - days * DAY_MS).toISOString() : '-infinity'
  const { rows } = await db.execute<{ series: ItemHistory['series'] | null }>(sql`
    select (
      select json_object_agg(form, points) from item_values v, lateral (
        select json_agg(
          json_build_object('at', (date_part('epoch', recorded_at) * 1000)::bigint, 'value', p.value) order by recorded_at
        ) as points
        from value_points p
        where p.item_id = v.item_id and p.form = v.form and recorded_at >= coalesce((
          select max(recorded_at) from value_points
          where item_id = v.item_id and form = v.form and recorded_at <= ${start}
        ), '-infinity')
      ) found
      where v.item_id = items.id and points is not null
    ) as series
    from items where id = ${itemId}`)
  if (!rows[0]) throw notFound('item')
  return { series: rows[0].series ?? {} }
}
