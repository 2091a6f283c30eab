import { MINUTE_MS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useIsPro } from '@/lib/session'
import { fetchCatalogue, itemKeys } from './api'
import { dropExternalValues, keepCatalogue } from './savedCatalogue'
import { useCatalogueStore } from './store'

/** Keeps the values current. Signed-in players also hear of a change over the socket; guests rely on the timer. */
export default function CatalogueService(): null {
  const isPro = useIsPro()

  useEffect(() => {
    if (!isPro) dropExternalValues()
  }, [isPro])

  const { isFetched } = useQuery({
    queryKey: itemKeys.catalogue(isPro),
    queryFn: async ({ signal }) => {
      const fetched = await fetchCatalogue(useCatalogueStore.getState().etag, signal)
      if (fetched) keepCatalogue({ ...fetched, hasExternalValues: isPro })
      return null
    },
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  })
  useEffect(() => void (isFetched && useCatalogueStore.setState({ isChecked: true })), [isFetched])
  return null
}
