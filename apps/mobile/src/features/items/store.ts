import { catalogueOf, type Catalogue } from '@pet-trade/core'
import { create } from 'zustand'

export interface HeldCatalogue {
  catalogue: Catalogue
  /** The server's tag for these values. The starter set that ships with the app has none. */
  etag: string | null
  hasExternalValues: boolean
  /** The first request for values since the app started has ended, well or badly. */
  isChecked: boolean
}

export const useCatalogueStore = create<HeldCatalogue>(() => ({
  catalogue: catalogueOf([]),
  etag: null,
  hasExternalValues: false,
  isChecked: false,
}))

/** Every item and its values. Always there, offline too. A values update brings a new object. */
export const useCatalogue = (): Catalogue => useCatalogueStore(({ catalogue }) => catalogue)

export const currentCatalogue = (): Catalogue => useCatalogueStore.getState().catalogue
