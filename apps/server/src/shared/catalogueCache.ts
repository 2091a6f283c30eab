import { catalogueOf, type Catalogue, type Form, type Item } from '@pet-trade/core'
import type { Clock } from '#server/context'
import type { Db } from '#server/db/database'
import { catalogueState, items, itemValues } from '#server/db/schema/catalogue'
import { imageUrlOf } from './images'

export interface CatalogueCache {
  /** The catalogue as the database has it now, external values included. Call it outside a transaction. */
  current: () => Promise<Catalogue>
}

const load = async (db: Db): Promise<Catalogue> => {
  const rows = await db.select().from(items)
  const catalogue = catalogueOf(
    rows.map(({ imageId, updatedAt, ...item }): Item => ({
      ...item,
      imageUrl: imageUrlOf(imageId),
      updatedAt: updatedAt.getTime(),
      values: {},
      weekAgoValues: {},
      externalValues: {},
      estimatedForms: [],
    }))
  )
  for (const { itemId, form, value, externalValue, isEstimate } of await db.select().from(itemValues)) {
    const item = catalogue.byId.get(itemId)!
    if (value !== null) item.values[form] = value
    if (externalValue !== null) item.externalValues[form] = externalValue
    if (isEstimate) (item.estimatedForms as Form[]).push(form)
  }
  return catalogue
}

export const createCatalogueCache = (db: Db, _clock: Clock): CatalogueCache => {
  let cached: { revision?: number; catalogue: Catalogue } | undefined
  return {
    current: async () => {
      const [{ revision } = {}] = await db.select().from(catalogueState)
      if (!cached || cached.revision !== revision) cached = { revision, catalogue: await load(db) }
      return cached.catalogue
    },
  }
}
