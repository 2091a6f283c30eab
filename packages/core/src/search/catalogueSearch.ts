import type { Catalogue, Item } from '../catalogue/item'
import { searchIn, type Search } from './createSearch'
import { indexNames, type NameIndex } from './nameIndex'

/** Builds on first use, and keeps the result for as long as that catalogue object lives. */
export const perCatalogue = <T extends object>(build: (catalogue: Catalogue) => T): ((catalogue: Catalogue) => T) => {
  const built = new WeakMap<Catalogue, T>()
  return (catalogue) => {
    if (!built.has(catalogue)) built.set(catalogue, build(catalogue))
    return built.get(catalogue)!
  }
}

/** Pets are compared as Fly+Ride, the form in which they are mostly traded. */
const worthOf = ({ values }: Item): number => values.FR ?? values.NP ?? Object.values(values)[0] ?? -1

/** The catalogue's items, most valuable first and unlisted last. Shared between callers: copy it before sorting. */
export const byValue: (catalogue: Catalogue) => Item[] = perCatalogue(({ items }) =>
  items
    .map((item) => ({ item, worth: worthOf(item) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ item }) => item)
)

export const nameIndexOf: (catalogue: Catalogue) => NameIndex<Item> = perCatalogue((catalogue) => indexNames(byValue(catalogue)))

/** The search that every picker shares. */
export const searchOf: (catalogue: Catalogue) => Search<Item> = perCatalogue((catalogue) =>
  searchIn(nameIndexOf(catalogue), byValue(catalogue))
)
