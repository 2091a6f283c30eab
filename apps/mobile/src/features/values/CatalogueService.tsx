import { decodeCatalogue } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { client, dataOf } from '@/lib/api/client'
import { useCatalogueStore } from '@/store/catalogue'
import { useIsPro } from '@/store/session'

// PENDING: lead
export default function CatalogueService(): null {
  useQuery({
    queryKey: ['catalogue', useIsPro()],
    queryFn: async () => {
      useCatalogueStore.setState({ catalogue: decodeCatalogue(await dataOf(client.get('/items'))) })
      return null
    },
  })
  return null
}
