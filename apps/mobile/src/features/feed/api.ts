import { SECOND_MS } from '@pet-trade/core'
import type { FeedNews, FeedPage, FeedQuery, ItemFilter } from '@pet-trade/core/api/feed'
import { infiniteQueryOptions } from '@tanstack/react-query'
import { pagedQuery, serverQuery } from '@/lib/api/queries'

export type FeedFilter = Omit<FeedQuery, 'cursor' | 'mine'>

export const ownTradesQuery = { ...pagedQuery<FeedPage>('trades', '/trades', { mine: true }), staleTime: 0 }

/** Each reading pins other boosts, so a list that has loaded is never fetched again unasked. */
export const feedQuery = (filter: FeedFilter) =>
  infiniteQueryOptions({
    ...pagedQuery<FeedPage>('feed', '/trades', filter),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  })

export const feedNewsQuery = ({ has, wants }: ItemFilter, since: number) => ({
  ...serverQuery<FeedNews>('trades', '/feed/news', { has, wants, since }),
  staleTime: 0,
  refetchInterval: 30 * SECOND_MS,
})
