import { decodeCatalogue, encodeCatalogue } from '@pet-trade/core'
import starter from '@pet-trade/core/data/starter.json'
import { PUBLIC_PREFIX } from '@/lib/storage/deviceStorage'
import { readLarge, removeLarge, writeLarge } from '@/lib/storage/largeRows'
import { useCatalogueStore } from './store'

const KEY = `${PUBLIC_PREFIX}catalogue`

interface SavedCatalogue {
  wire: unknown
  etag: string | null
  hasExternalValues: boolean
}

const show = ({ wire, etag, hasExternalValues }: SavedCatalogue): void =>
  useCatalogueStore.setState({ catalogue: decodeCatalogue(wire), etag, hasExternalValues })

/** Shows the saved values. With none, or damaged ones, it shows the starter set, whose missing tag brings a full fetch. */
export const restoreCatalogue = (): void => {
  try {
    show(JSON.parse(readLarge(KEY) ?? ''))
  } catch {
    void removeLarge(KEY)
    show({ wire: starter, etag: null, hasExternalValues: false })
  }
}

/** Shows new values and saves them. A full disk costs only the next offline launch, so it is not reported. */
export const keepCatalogue = (saved: SavedCatalogue): void => {
  show(saved)
  writeLarge(KEY, JSON.stringify(saved)).catch(() => {})
}

export const dropExternalValues = (): void => {
  const { catalogue, hasExternalValues } = useCatalogueStore.getState()
  if (hasExternalValues)
    keepCatalogue({
      wire: encodeCatalogue([...catalogue.byId.values()], { external: false }),
      etag: null,
      hasExternalValues: false,
    })
}
