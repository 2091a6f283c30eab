import type { Topic } from '@pet-trade/core/api/live'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'
import { queryClient } from './queryClient'

/** The server names a topic over the socket when its data changes. It never names `quiet`. */
type KeyTopic = Topic | 'quiet'

/** Every query's key: the topic, the path under /api, and the parameters. */
export const keyOf = (topic: KeyTopic, path: string, params: object = {}) => [topic, path, params] as const

export const serverQuery = <Reply>(topic: KeyTopic, path: string, params?: object) =>
  queryOptions({
    queryKey: keyOf(topic, path, params),
    queryFn: () => dataOf(client.get<Reply>(path, { params })),
  })

type Cursor = string | number

/** A list that the server sends in pages. A refetch starts again from the first, so it leaves no gap. */
export const pagedQuery = <Page extends { nextCursor: Cursor | null }>(topic: KeyTopic, path: string, params?: object) =>
  infiniteQueryOptions({
    queryKey: keyOf(topic, path, params),
    queryFn: ({ pageParam: cursor }) => dataOf(client.get<Page>(path, { params: { ...params, cursor } })),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: ({ nextCursor }): Cursor | null => nextCursor,
  })

/** Fetches again what is on screen of these topics, and the rest of them when it is next shown. */
export const refresh = async (...topics: Topic[]): Promise<void> =>
  void (await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] }))))
