import { MAX_UNITS, MINUTE_MS, type Form } from '@pet-trade/core'
import { lt, sql, type SQL } from 'drizzle-orm'
import type { Context, Job } from '#server/context'
import type { Db } from '#server/db/database'
import { catalogueState } from '#server/db/schema/catalogue'
import { CatalogueDraft, type DraftItem } from './draft'
import { inBatches, ITEMS_PER_READ } from './inTurns'

export const epochOf = (column: string): SQL => sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`)
export const timeOf = (field: string): SQL => sql.raw(`to_timestamp(${field}::float8 / 1000)`)

type FormRow = [itemId: string, Form, number | null, number | null, number | null, number | null, isEstimate: boolean]

/**
 * Reads every item, with the values of those in `valuesOf` or of all. It takes no lock and several statements,
 * so the draft may be saved only if the revision is still the same.
 */
export const readDraft = async (db: Db, { clock }: Pick<Context, 'clock'>, valuesOf?: string[]): Promise<CatalogueDraft> => {
  const { rows } = await db.execute<{ revision: number; items: DraftItem[] | null }>(sql`
    select (select revision from catalogue_state), json_agg(json_build_object(
      'id', id, 'name', name, 'category', category, 'kind', kind, 'rarity', rarity, 'demand', demand,
      'externalDemand', external_demand, 'isRetired', is_retired, 'isUndone', is_undone,
      'imageId', image_id, 'updatedAt', ${epochOf('updated_at')}
    )) as items from items`)
  const items = new Map(rows[0]!.items?.map((item): [string, DraftItem] => [item.id, { ...item, forms: {} }]))
  await inBatches(
    valuesOf ?? [...items.keys()],
    async (ids) => {
      const found = await db.execute<{ forms: FormRow[] | null }>(sql`
      select json_agg(json_build_array(
        item_id, form, value, ${epochOf('value_at')}, external_value, ${epochOf('external_at')}, is_estimate
      )) as forms from item_values where item_id in (select json_array_elements_text(${ids}))`)
      for (const [itemId, form, value, at, externalValue, externalAt, isEstimate] of found.rows[0]!.forms ?? []) {
        items.get(itemId)!.forms[form] = { own: { value, at }, external: { value: externalValue, at: externalAt }, isEstimate }
      }
    },
    ITEMS_PER_READ
  )
  return new CatalogueDraft(items, clock.now().getTime(), rows[0]!.revision)
}

/** Waits for any other change to the catalogue, in whichever process. Returns the revision. */
export const lockCatalogue = async (tx: Db): Promise<number | undefined> =>
  (await tx.select().from(catalogueState).for('update'))[0]?.revision

/** Reads a draft that nothing else can outdate before the transaction ends. */
export const openDraft: typeof readDraft = async (tx, context, valuesOf) => {
  await lockCatalogue(tx)
  return readDraft(tx, context, valuesOf)
}

/** Runs a statement on each batch of `records`, which it reads through the given source. */
const writeAll = (tx: Db, records: object[], statement: (source: SQL) => SQL): Promise<void> =>
  inBatches(records, (json) => tx.execute(statement(sql`json_to_recordset(${json})`)))

/** Writes a draft back. History is marked with the number of the import that writes it, so that it can be undone. */
export const saveDraft = async (tx: Db, draft: CatalogueDraft, importNumber: number | null = null): Promise<void> => {
  await writeAll(
    tx,
    [...draft.changedItems.keys()].map(({ forms, ...item }) => item),
    (source) => sql`
      insert into items (id, name, category, kind, rarity, demand, external_demand, is_retired, is_undone, image_id, updated_at)
      select id, name, category, kind, rarity, demand, "externalDemand", "isRetired", "isUndone", "imageId", ${timeOf('"updatedAt"')}
      from ${source} as (id text, name text, category text, kind text, rarity text, demand text, "externalDemand" text,
        "isRetired" boolean, "isUndone" boolean, "imageId" uuid, "updatedAt" bigint)
      on conflict (id) do update set (name, category, kind, rarity, demand, external_demand, is_retired, is_undone, image_id, updated_at) =
        (excluded.name, excluded.category, excluded.kind, excluded.rarity, excluded.demand, excluded.external_demand,
        excluded.is_retired, excluded.is_undone, excluded.image_id, excluded.updated_at)`
  )
  await writeAll(
    tx,
    [...draft.changedForms].map(([{ own, external, isEstimate }, { itemId, form }]) => ({
      itemId,
      form,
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
  await writeAll(
    tx,
    [...draft.historyFactors.values()],
    // It rounds as `rescaled` does, so that a chart still ends at the current value.
    (source) => sql`
      update value_points p set ${importNumber === null ? sql`` : sql`import_number = ${importNumber}, value_before = value,`}
        value = least(greatest(floor(value * factor + 0.5), sign(value)), ${MAX_UNITS})
      from ${source} as f ("itemId" text, form text, factor float8) where p.item_id = f."itemId" and p.form = f.form`
  )
  await writeAll(
    tx,
    draft.points,
    (source) => sql`
      insert into value_points as p (item_id, form, recorded_at, value, import_number)
      select "itemId", form, ${timeOf('at')}, value, ${importNumber}::int
      from ${source} as ("itemId" text, form text, at bigint, value bigint)
      on conflict (item_id, form, recorded_at) do update set value = excluded.value, import_number = excluded.import_number,
        value_before = case when p.import_number = excluded.import_number then p.value_before else p.value end`
  )
  if (draft.changesAnything) await tx.update(catalogueState).set({ revision: sql`${catalogueState.revision} + 1` })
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
