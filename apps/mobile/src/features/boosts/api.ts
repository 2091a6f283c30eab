import { HOUR_MS, SECOND_MS } from '@pet-trade/core'
import type { BoostAllowance, BoostList, BoostTimes, BusyHours, ViewBatch } from '@pet-trade/core/api/boosts'
import { infiniteQueryOptions } from '@tanstack/react-query'
import { client } from '@/lib/api/client'
import { pagedQuery, serverQuery } from '@/lib/api/queries'
import { sendOnce } from '@/lib/api/sendOnce'

const RESULTS_EVERY_MS = 20 * SECOND_MS

export const boostAllowanceQuery = serverQuery<BoostAllowance>('trades', '/boosts/allowance')

export const busyHoursQuery = { ...serverQuery<BusyHours>('trades', '/boosts/busy-hours'), staleTime: HOUR_MS / 4 }

/** The player's boosts, or one trade's, newest first. Results are fetched again until they cover the whole boost. */
export const boostsQuery = (tradeId?: string) =>
  infiniteQueryOptions({
    ...pagedQuery<BoostList>('trades', '/boosts', { tradeId }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.boosts.some(({ startedAt, endsAt, during }) => Date.parse(startedAt) + during.ms < Date.parse(endsAt))
        ? RESULTS_EVERY_MS
        : false,
  })

export const startBoost = (tradeId: string): Promise<BoostTimes> => sendOnce(`/trades/${tradeId}/boost`)

export const sendViews = (batch: ViewBatch): Promise<unknown> => client.post('/boosts/views', batch)
