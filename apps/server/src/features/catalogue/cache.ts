import { catalogueOf, DAY_MS, FORMS, type Catalogue, type Form, type Item } from '@pet-trade/core'
import { gt, min, sql, type SQL } from 'drizzle-orm'
import type { Clock } from '#server/context'
import type { Db } from '#server/db/database'
import { prepared } from '#server/db/prepared'
import { catalogueState, valuePoints } from '#server/db/schema/catalogue'
import { imageUrlOf } from '#server/plumbing/images'
import { inBatches, ITEMS_PER_READ } from './inTurns'

const WEEK_MS = 7 * DAY_MS

export interface CatalogueCache {
  /**
   * The catalogue as the database has it now, sorted by name, external values included. It is the same object until
   * something in it may have changed. Call it outside a transaction.
   */
  current: () => Promise<Catalogue>
}

type FormRow = [form: Form, value: number | null, externalValue: number | null, isEstimate: boolean, weekAgo: number | null]
type ItemRow = [
  item: [id: string, name: string, imageId: string | null, updatedAt: number, isRetired: boolean],
  classes: [Item['category'], Item['kind'], Item['rarity'], Item['demand'], external: Item['demand']],
  forms: FormRow[] | null,
]

const itemOf = ([
  [id, name, imageId, updatedAt, isRetired],
  [category, kind, rarity, demand, externalDemand],
  forms,
]: ItemRow): Item => {
  const sets: Pick<Item, 'values' | 'weekAgoValues' | 'externalValues'> = { values: {}, weekAgoValues: {}, externalValues: {} }
  const estimated = new Set<Form>()
  for (const [form, value, externalValue, isEstimate, weekAgo] of forms ?? []) {
    if (value !== null) sets.values[form] = value
    if (weekAgo !== null) sets.weekAgoValues[form] = weekAgo
    if (externalValue !== null) sets.externalValues[form] = externalValue
    if (isEstimate) estimated.add(form)
  }
  const estimatedForms = FORMS.filter((form) => estimated.has(form))
  return {
    id,
    name,
    category,
    kind,
    rarity,
    demand,
    ...(externalDemand && { externalDemand }),
    isRetired,
    imageUrl: imageUrlOf(imageId),
    updatedAt,
    ...sets,
    estimatedForms,
  }
}

const compareNames = new Intl.Collator('en').compare

/**
 * One JSON cell, which the drivers read far faster than rows. The time is compared as part of the key: by itself, just after an
 * import of older history, it leads the planner to search all of that history for every form.
 */
const readItems = async (db: Db, ids: SQL, weekAgo: Date): Promise<Item[]> => {
  const { rows } = await db.execute<{ items: ItemRow[] | null }>(sql`
    select json_agg(json_build_array(
      json_build_array(id, name, image_id, (extract(epoch from updated_at) * 1000)::bigint, is_retired),
      json_build_array(category, kind, rarity, demand, external_demand), forms
    )) as items
    from items, lateral (
      select json_agg(json_build_array(form, value, external_value, is_estimate,
        case when value is not null and not is_estimate then (
          select p.value from value_points p
          where p.item_id = v.item_id and p.form = v.form and (p.form, p.recorded_at) <= (v.form, ${weekAgo.toISOString()})
          order by p.recorded_at desc limit 1
        ) end
      )) as forms
      from item_values v where item_id = id
    ) listed where id in (select json_array_elements_text(${ids}))`)
  return (rows[0]!.items ?? []).map(itemOf)
}

const readState = prepared((db) => db.select().from(catalogueState).prepare('catalogue_revision'))
const revisionOf = async (db: Db): Promise<number> => (await readState(db).execute())[0]?.revision ?? 0

/** It reads in batches, so that other requests get their turn, and again if a change came between them. */
const readCatalogue = async (db: Db, weekAgo: Date): Promise<Catalogue> => {
  const revision = await revisionOf(db)
  const { rows } = await db.execute<{ ids: string[] | null }>(sql`select json_agg(id) as ids from items`)
  const items: Item[] = []
  await inBatches(rows[0]!.ids ?? [], async (ids) => items.push(...(await readItems(db, ids, weekAgo))), ITEMS_PER_READ)
  if (revision !== (await revisionOf(db))) return readCatalogue(db, weekAgo)
  return catalogueOf(items.sort((a, b) => compareNames(a.name, b.name) || compareNames(a.id, b.id)))
}

interface Loaded {
  catalogue: Catalogue
  /** When the next point of history turns a week old, and so changes a week-ago value. */
  staleAt: number
}

const load = async (db: Db, now: number): Promise<Loaded> => {
  const weekAgo = new Date(now - WEEK_MS)
  const [next] = await db
    .select({ at: min(valuePoints.recordedAt) })
    .from(valuePoints)
    .where(gt(valuePoints.recordedAt, weekAgo))
  return { catalogue: await readCatalogue(db, weekAgo), staleAt: next?.at ? next.at.getTime() + WEEK_MS : Infinity }
}

export const createCatalogueCache = (db: Db, clock: Clock): CatalogueCache => {
  // The promise is what is kept, so callers that arrive during a load share it.
  let cached: { revision: number; staleAt: number; catalogue: Promise<Catalogue> } | undefined

  const reload = (revision: number): Promise<Catalogue> => {
    const loading = load(db, clock.now().getTime())
    const entry = { revision, staleAt: Infinity, catalogue: loading.then(({ catalogue }) => catalogue) }
    loading.then(
      ({ staleAt }) => (entry.staleAt = staleAt),
      () => (entry.staleAt = -Infinity)
    )
    cached = entry
    return entry.catalogue
  }

  return {
    current: async () => {
      const revision = await revisionOf(db)
      return cached?.revision === revision && clock.now().getTime() < cached.staleAt ? cached.catalogue : reload(revision)
    },
  }
}
