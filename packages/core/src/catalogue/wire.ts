import { catalogueOf, type Catalogue, type Item } from './item'

/** The catalogue as it travels and is cached. */
export interface WireCatalogue {
  items: Item[]
}

export const encodeCatalogue = (items: Item[], { external }: { external: boolean }): WireCatalogue => ({
  items: external ? items : items.map((item) => ({ ...item, externalValues: {} })),
})

/** Throws when the data is not a catalogue. */
export const decodeCatalogue = (wire: unknown): Catalogue => catalogueOf((wire as WireCatalogue).items)
