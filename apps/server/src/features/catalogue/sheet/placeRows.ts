import { nameKeyOf, type Category, type ItemKind, type Rarity } from '@pet-trade/core'
import type { DraftItem } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import { knownKeyOf } from './otherNames'
import type { SheetRow } from './readSheet'

/** The rows of a sheet that are about one item. */
export interface Entry {
  /** The number of its first row. */
  number: number
  name: string
  category?: Category
  kind?: ItemKind | null
  rarity?: Rarity | null
  rows: SheetRow[]
  /** The item that the catalogue has for it. */
  item?: DraftItem
  /** Set when several items have its name and nothing in its rows chooses between them. */
  isAmbiguous?: boolean
}

type Details = Pick<Entry, 'category' | 'kind' | 'rarity'>

const detailsIn = ({ category, kind, rarity }: Details): number =>
  [category, kind, rarity].filter((detail) => detail !== undefined).length

const fits = (vaguer: Details, fuller: Details): boolean =>
  (vaguer.category === undefined || vaguer.category === fuller.category) &&
  (!vaguer.kind || !fuller.kind || vaguer.kind === fuller.kind) &&
  (vaguer.rarity === undefined || vaguer.rarity === fuller.rarity)

const definedIn = ({ category, kind, rarity }: Details): Details => ({
  ...(category && { category }),
  ...(kind && { kind }),
  ...(rarity !== undefined && { rarity }),
})

/** Joins a row that leaves its category or rarity blank to the one entry of its name that it can mean. */
const mergeVague = (namesakes: Entry[]): Entry[] => {
  const merged: Entry[] = []
  for (const entry of namesakes.toSorted((a, b) => detailsIn(b) - detailsIn(a))) {
    const meant = merged.filter((other) => !other.isAmbiguous && fits(entry, { ...entry, ...definedIn(other) }))
    if (meant.length !== 1) merged.push({ ...entry, isAmbiguous: meant.length > 1 })
    else Object.assign(meant[0]!, definedIn(entry), { rows: meant[0]!.rows.concat(entry.rows) })
  }
  return merged.sort((a, b) => a.number - b.number)
}

const isExact = (entry: Entry, item: DraftItem): boolean => entry.category === item.category && entry.rarity === item.rarity

/** From the surest match to the loosest. A rarity that one side does not know is no difference. */
const MATCHES: ((entry: Entry, item: DraftItem) => boolean)[] = [
  (entry, item) => isExact(entry, item) && (entry.kind ?? null) === item.kind,
  (entry, item) => isExact(entry, item) && fits(entry, item),
  fits,
  (entry, item) => fits({ category: entry.category, kind: entry.kind }, item) && (!entry.rarity || !item.rarity),
]

const matchNamesakes = (entries: Entry[], items: DraftItem[]): void => {
  if (entries.length === 1 && items.length === 1) return void (entries[0]!.item = items[0])
  const free = new Set(items)
  for (const matches of MATCHES) {
    for (const entry of entries.filter(({ item, isAmbiguous }) => !item && !isAmbiguous)) {
      const candidates = [...free].filter((item) => matches(entry, item))
      if (candidates.length > 1) entry.isAmbiguous = true
      else if (free.delete(candidates[0]!)) entry.item = candidates[0]
    }
  }
}

export const addTo = <Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void =>
  void (groups.get(key)?.push(value) ?? groups.set(key, [value]))

/** Groups rows by item, and finds each item by name, then by category and rarity where names repeat. Items in use come before retired ones. */
export const placeRows = async (rows: SheetRow[], items: Iterable<DraftItem>): Promise<Entry[]> => {
  const [inUse, retired] = [new Map<string, DraftItem[]>(), new Map<string, DraftItem[]>()]
  await inTurns(items, (item) => addTo(item.isRetired ? retired : inUse, nameKeyOf(item.name), item))

  const entriesByName = new Map<string, Entry[]>()
  await inTurns(rows, (row) => {
    const { number, name, category, kind, rarity } = row
    const itemKey = knownKeyOf(row.nameKey, inUse)
    const nameKey = inUse.has(itemKey) ? itemKey : knownKeyOf(itemKey, entriesByName)
    const entry = entriesByName
      .get(nameKey)
      ?.find((other) => other.category === category && other.kind === kind && other.rarity === rarity)
    if (entry) entry.rows.push(row)
    else addTo(entriesByName, nameKey, { number, name, category, kind, rarity, rows: [row] })
  })

  const entries: Entry[] = []
  await inTurns(entriesByName, ([nameKey, namesakes]) => {
    const merged = mergeVague(namesakes)
    matchNamesakes(merged, inUse.get(nameKey) ?? [])
    const rest = merged.filter(({ item, isAmbiguous }) => !item && !isAmbiguous)
    matchNamesakes(rest, retired.get(knownKeyOf(nameKey, retired)) ?? [])
    // Nobody can choose between items that no list shows.
    for (const entry of rest) entry.isAmbiguous = false
    entries.push(...merged)
  })
  return entries
}
