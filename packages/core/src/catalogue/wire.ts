import { catalogueOf, CATEGORIES, DEMANDS, ITEM_KINDS, RARITIES, type Catalogue, type Item } from './item'
import { formsInMask, maskOf, packValues, valueReader, type PackedValues } from './wireValues'

/**
 * Phones store the catalogue in this form, so any change to its meaning, or to the order of an enum, needs a new number.
 * An optional column does not: older apps pass over it, and older copies open without it.
 */
const FORMAT = 1

/** One entry per item in each list. Like stands beside like, which is what makes it compress. */
interface Columns {
  names: string[]
  /** Empty where the id is the name in lower case with hyphens. */
  ids: string[]
  images: string[]
  categories: number[]
  /** -1 where there is none. */
  rarities: number[]
  kinds?: number[]
  demands?: number[]
  /** 1 where it is retired. */
  retired?: number[]
  /** The step from the item before. */
  updatedAt: number[]
  estimatedForms: number[]
  values: PackedValues
  weekAgoValues: PackedValues
  externalValues: PackedValues
}

/** The catalogue as it travels and is cached. */
export interface WireCatalogue {
  format: number
  checksum: number
  columns: Columns
}

const usualIdOf = (name: string): string => name.toLowerCase().replace(/ /g, '-')

/** FNV-1a. A damaged digit still parses as JSON, and would shift every value that is stored as a step from it. */
const checksumOf = (columns: Columns): number => {
  const text = JSON.stringify(columns)
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return hash >>> 0
}

/** To keep a catalogue whole, pass every item of its `byId`. */
export const encodeCatalogue = (items: Item[], { external }: { external: boolean }): WireCatalogue => {
  const values = items.map((item) => item.values)
  const weekAgoValues = items.map((item) => item.weekAgoValues)
  const columns: Columns = {
    names: items.map(({ name }) => name),
    ids: items.map(({ id, name }) => (id === usualIdOf(name) ? '' : id)),
    images: items.map(({ imageUrl }) => imageUrl ?? ''),
    categories: items.map(({ category }) => CATEGORIES.indexOf(category)),
    rarities: items.map(({ rarity }) => (rarity ? RARITIES.indexOf(rarity) : -1)),
    kinds: items.map(({ kind }) => (kind ? ITEM_KINDS.indexOf(kind) : -1)),
    demands: items
      .map((item) => item.demand ?? (external && item.externalDemand))
      .map((demand) => (demand ? DEMANDS.indexOf(demand) : -1)),
    retired: items.map(({ isRetired }) => (isRetired ? 1 : 0)),
    updatedAt: items.map(({ updatedAt }, index) => updatedAt - (items[index - 1]?.updatedAt ?? 0)),
    estimatedForms: items.map(({ estimatedForms }) => maskOf((form) => estimatedForms.includes(form))),
    values: packValues(values),
    weekAgoValues: packValues(weekAgoValues, values),
    externalValues: packValues(items.map((item) => (external ? item.externalValues : {}))),
  }
  return { format: FORMAT, checksum: checksumOf(columns), columns }
}

/** Throws when the data is not an intact catalogue of this format. */
export const decodeCatalogue = (wire: unknown): Catalogue => {
  const { format, checksum, columns } = (wire ?? {}) as Partial<WireCatalogue>
  if (format !== FORMAT || !columns) throw new Error(`This is not a catalogue of format ${FORMAT}.`)
  if (checksum !== checksumOf(columns)) throw new Error('The catalogue is damaged.')

  const nextValues = valueReader(columns.values)
  const nextWeekAgoValues = valueReader(columns.weekAgoValues)
  const nextExternalValues = valueReader(columns.externalValues)
  let updatedAt = 0
  return catalogueOf(
    columns.names.map((name, index): Item => {
      const values = nextValues()
      updatedAt += columns.updatedAt[index]!
      return {
        id: columns.ids[index] || usualIdOf(name),
        name,
        category: CATEGORIES[columns.categories[index]!]!,
        rarity: RARITIES[columns.rarities[index]!] ?? null,
        kind: ITEM_KINDS[columns.kinds?.[index] ?? -1] ?? null,
        demand: DEMANDS[columns.demands?.[index] ?? -1] ?? null,
        isRetired: columns.retired?.[index] === 1,
        imageUrl: columns.images[index] || null,
        updatedAt,
        values,
        weekAgoValues: nextWeekAgoValues(values),
        externalValues: nextExternalValues(),
        estimatedForms: formsInMask(columns.estimatedForms[index]!),
      }
    })
  )
}
