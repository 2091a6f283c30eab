import type { FeedPage, FeedQuery } from '@pet-trade/core/api/feed'
import { infiniteQueryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'

export type FeedFilter = Omit<FeedQuery, 'cursor'>

export const feedQuery = (filter: FeedFilter) =>
  infiniteQueryOptions({
    queryKey: ['trades', 'feed', filter],
    queryFn: ({ pageParam: cursor }) => dataOf(client.get<FeedPage>('/trades', { params: { ...filter, cursor } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
  })
