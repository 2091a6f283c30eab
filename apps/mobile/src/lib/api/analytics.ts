import type { Analytics, ItemMarket } from '@pet-trade/core/api/analytics'
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'
import { STALE } from './queryClient'

export const analyticsQuery = queryOptions({
  queryKey: ['trades', 'analytics'],
  queryFn: () => dataOf(client.get<Analytics>('/analytics')),
  refetchInterval: STALE.minute,
})

export const itemMarketQuery = (itemId: string): UseQueryOptions<ItemMarket> => ({
  queryKey: ['trades', 'analytics', itemId],
  queryFn: () => dataOf(client.get<ItemMarket>(`/analytics/items/${itemId}`)),
})
