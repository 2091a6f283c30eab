import { setImmediate } from 'node:timers/promises'
import { MINUTE_MS, type Form } from '@pet-trade/core'
import { inArray, lt, sql, type SQL } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import type { Db } from '#server/db/database'
import { catalogueState, itemValues } from '#server/db/schema/catalogue'
import { CatalogueDraft, type DraftItem } from './draft'

/** The embedded database runs on the server's own thread, so each statement is kept short. */
const BATCH_ROWS = 5000

const epochOf = (column: string): SQL => sql.raw(`(extract(epoch from ${column}) * 1000)::bigint`)
const timeOf = (field: string): SQL => sql.raw(`to_timestamp(${field} / 1000.0)`)

type FormRow = [itemId: string, Form, number | null, number | null, number | null, number | null, isEstimate: boolean]

/** Waits for any other change to the catalogue, in whichever process, and then reads it: every item, with the values of those in `valuesOf` or of all. */
export const openDraft = async (tx: Db, { clock }: Pick<Context, 'clock'>, valuesOf?: string[]): Promise<CatalogueDraft> => {
  await tx.select().from(catalogueState).for('update')
  const { rows } = await tx.execute<{ items: DraftItem[] | null; forms: FormRow[] | null }>(sql`
    select (
      select json_agg(json_build_object(
        'id', id, 'name', name, 'category', category, 'kind', kind, 'rarity', rarity, 'demand', demand,
        'isRetired', is_retired, 'isUndone', is_undone, 'imageId', image_id, 'updatedAt', ${epochOf('updated_at')}
      )) from items
    ) as items, (
      select json_agg(json_build_array(
        item_id, form, value, ${epochOf('value_at')}, external_value, ${epochOf('external_at')}, is_estimate
      )) from item_values where ${valuesOf ? inArray(itemValues.itemId, valuesOf) : sql`true`}
    ) as forms`)
  const items = new Map(rows[0]!.items?.map((item): [string, DraftItem] => [item.id, { ...item, forms: {} }]))
  for (const [itemId, form, value, at, externalValue, externalAt, isEstimate] of rows[0]!.forms ?? []) {
    items.get(itemId)!.forms[form] = { own: { value, at }, external: { value: externalValue, at: externalAt }, isEstimate }
  }
  return new CatalogueDraft(items, clock.now().getTime())
}

/** Runs an insert on each batch of `records`, which it reads through the given source. Returns how many rows it wrote. */
const writeAll = async (tx: Db, records: object[], insert: (source: SQL) => SQL): Promise<number> => {
  let written = 0
  for (let start = 0; start < records.length; start += BATCH_ROWS) {
    const source = sql`json_to_recordset(${JSON.stringify(records.slice(start, start + BATCH_ROWS))}::text::json)`
    const { rows } = await tx.execute<{ count: number }>(
      sql`with written as (${insert(source)} returning 1) select count(*)::int from written`
    )
    written += rows[0]!.count
    await setImmediate()
  }
  return written
}

/** Writes a draft back. Returns how many points of history were new or corrected. */
export const saveDraft = async (tx: Db, draft: CatalogueDraft): Promise<number> => {
  await writeAll(
    tx,
    [...draft.changedItems].map(({ forms, ...item }) => item),
    (source) => sql`
      insert into items (id, name, category, kind, rarity, demand, is_retired, is_undone, image_id, updated_at)
      select id, name, category, kind, rarity, demand, "isRetired", "isUndone", "imageId", ${timeOf('"updatedAt"')}
      from ${source} as (id text, name text, category text, kind text, rarity text, demand text,
        "isRetired" boolean, "isUndone" boolean, "imageId" uuid, "updatedAt" bigint)
      on conflict (id) do update set (name, category, kind, rarity, demand, is_retired, is_undone, image_id, updated_at) =
        (excluded.name, excluded.category, excluded.kind, excluded.rarity, excluded.demand,
        excluded.is_retired, excluded.is_undone, excluded.image_id, excluded.updated_at)`
  )
  await writeAll(
    tx,
    [...draft.changedForms].map(([{ own, external, isEstimate }, key]) => ({
      ...key,
      ...own,
      externalValue: external.value,
      externalAt: external.at,
      isEstimate,
    })),
    (source) => sql`
      insert into item_values (item_id, form, value, value_at, external_value, external_at, is_estimate)
      select "itemId", form, value, ${timeOf('at')}, "externalValue", ${timeOf('"externalAt"')}, "isEstimate"
      from ${source}
        as ("itemId" text, form text, value bigint, at bigint, "externalValue" bigint, "externalAt" bigint, "isEstimate" boolean)
      on conflict (item_id, form) do update set (value, value_at, external_value, external_at, is_estimate) =
        (excluded.value, excluded.value_at, excluded.external_value, excluded.external_at, excluded.is_estimate)`
  )
  const points = await writeAll(
    tx,
    draft.points,
    (source) => sql`
      insert into value_points (item_id, form, recorded_at, value)
      select "itemId", form, ${timeOf('at')}, value from ${source} as ("itemId" text, form text, at bigint, value bigint)
      on conflict (item_id, form, recorded_at) do update set value = excluded.value where value_points.value <> excluded.value`
  )
  if (draft.isChanged || points > 0) await tx.update(catalogueState).set({ revision: sql`${catalogueState.revision} + 1` })
  return points
}

/** Tells open apps to fetch the catalogue, if it has changed since they were last told. */
export const announceChanges = async ({ db, live }: Context): Promise<void> => {
  const announced = await db
    .update(catalogueState)
    .set({ announcedRevision: catalogueState.revision })
    .where(lt(catalogueState.announcedRevision, catalogueState.revision))
    .returning()
  if (announced.length > 0) live.refresh('everyone', 'catalogue')
}

/** The `import` command runs in a process of its own, which has no sockets. */
export const announceImports: Job = { name: 'announce-imports', everyMs: MINUTE_MS / 4, run: announceChanges }
