import { catalogueOf, type Catalogue } from '@pet-trade/core'
import { create } from 'zustand'

export const useCatalogueStore = create<{ catalogue: Catalogue }>(() => ({ catalogue: catalogueOf([]) }))

/** Every item and its values. Always there, offline too. A values update brings a new object. */
export const useCatalogue = (): Catalogue => useCatalogueStore(({ catalogue }) => catalogue)

export const currentCatalogue = (): Catalogue => useCatalogueStore.getState().catalogue
