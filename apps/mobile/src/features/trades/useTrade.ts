import type { TradeDetail } from '@pet-trade/core/api/trades'
import { useQuery } from '@tanstack/react-query'
import type { QueryStatus } from '@/components/QueryState'
import { ApiError } from '@/lib/api/errors'
import { useRefetchOn } from '@/lib/api/watch'
import { tradeQuery } from './api'

export interface LoadedTrade {
  /** Undefined while loading, and once the trade is gone. It stays when only the connection is. */
  trade: TradeDetail | undefined
  /** Deleted, hidden, or behind a damaged link. */
  isGone: boolean
  query: QueryStatus
}

export const useTrade = (tradeId: string): LoadedTrade => {
  const query = useQuery(tradeQuery(tradeId))
  const { data, refetch } = query
  const deal = data?.offers.find(({ status }) => status === 'accepted')
  useRefetchOn(data ? `trade:${data.id}` : null, refetch)
  useRefetchOn(data ? `player:${data.owner.id}` : null, refetch)
  useRefetchOn(deal ? `player:${deal.from.id}` : null, refetch)
  const isGone = query.error instanceof ApiError && [400, 404].includes(query.error.status)
  return { trade: isGone ? undefined : query.data, isGone, query }
}
