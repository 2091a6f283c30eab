import { HOUR_MS, SECOND_MS } from '@pet-trade/core'
import type { BoostAllowance, BoostList, BoostTimes, BusyHours, ViewBatch } from '@pet-trade/core/api/boosts'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'

const RESULTS_EVERY_MS = 20 * SECOND_MS

export const boostAllowanceQuery = queryOptions({
  queryKey: ['trades', 'boost-allowance'],
  queryFn: () => dataOf(client.get<BoostAllowance>('/boosts/allowance')),
})

export const busyHoursQuery = queryOptions({
  queryKey: ['trades', 'busy-hours'],
  queryFn: () => dataOf(client.get<BusyHours>('/boosts/busy-hours')),
  staleTime: HOUR_MS / 4,
})

/** The player's boosts, or one trade's, newest first. Results are fetched again until they cover the whole boost. */
export const boostsQuery = (tradeId?: string) =>
  infiniteQueryOptions({
    queryKey: ['trades', 'boosts', tradeId ?? 'all'],
    queryFn: ({ pageParam: cursor }) => dataOf(client.get<BoostList>('/boosts', { params: { tradeId, cursor } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.boosts.some(({ startedAt, endsAt, during }) => Date.parse(startedAt) + during.ms < Date.parse(endsAt))
        ? RESULTS_EVERY_MS
        : false,
  })

export const startBoost = (tradeId: string, key: string): Promise<BoostTimes> =>
  dataOf(client.post(`/trades/${tradeId}/boost`, undefined, { headers: { 'Idempotency-Key': key } }))

export const sendViews = (batch: ViewBatch): Promise<unknown> => client.post('/boosts/views', batch)
