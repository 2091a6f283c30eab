import { SECOND_MS } from '@pet-trade/core'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { keyOf } from '@/lib/api/queries'
import { useMe } from '@/lib/session'
import { fetchFigures, GROWTH_TABLE_KEY } from './api'
import { useGrowthFigures, usePetQueue } from './store'
import { syncPets } from './syncPets'

const RETRY_MS = 10 * SECOND_MS

/** Syncs at launch, sign-in, renewal, reconnection and return to the app, and when the server reports a change. */
export const usePetSync = (): UseQueryResult<null> => {
  const me = useMe()
  return useQuery({
    queryKey: keyOf('pets', '/pets', { userId: me?.id, isPro: me?.isPro }),
    queryFn: () => syncPets().then(() => null),
    enabled: me !== null,
    refetchInterval: () => usePetQueue.getState().edits.length > 0 && RETRY_MS,
  })
}

/** Keeps the device's copy of the growth table fresh while a screen needs it. */
export const useGrowthTableSync = (refetchOnMount: true | 'always' = true): UseQueryResult<null> =>
  useQuery({
    queryKey: GROWTH_TABLE_KEY,
    refetchOnMount,
    queryFn: async () => {
      const figures = await fetchFigures()
      if (JSON.stringify(figures) !== JSON.stringify(useGrowthFigures.getState())) useGrowthFigures.setState(figures)
      return null
    },
  })
