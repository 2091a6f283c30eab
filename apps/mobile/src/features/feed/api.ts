import type { FeedPage, FeedQuery } from '@pet-trade/core/api/feed'
import { pagedQuery } from '@/lib/api/queries'

export type FeedFilter = Omit<FeedQuery, 'cursor'>

export const feedQuery = (filter: FeedFilter) => ({ ...pagedQuery<FeedPage>('trades', '/trades', filter), staleTime: 0 })
