import type { Topic } from '@pet-trade/core/api/live'
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { client, dataOf } from './client'

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>

/** A list that the server sends in pages, each with the cursor of the next. */
export const usePages = <Page extends { nextCursor: number | null }>(topic: Topic, path: string, params = {}): Pages<Page> =>
  useInfiniteQuery({
    queryKey: [topic, path, params],
    queryFn: ({ pageParam }) => dataOf(client.get<Page>(path, { params: { ...params, cursor: pageParam } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  })
