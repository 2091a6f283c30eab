import { HOUR_MS, MAX_VIEW_AGE_MS, SECOND_MS } from '@pet-trade/core'
import type { BoostAllowance, BoostList, BoostTimes, BusyHours, ViewBatch, Wishers } from '@pet-trade/core/api/boosts'
import { infiniteQueryOptions } from '@tanstack/react-query'
import { client } from '@/lib/api/client'
import { pagedQuery, serverQuery } from '@/lib/api/queries'
import { sendOnce } from '@/lib/api/sendOnce'
import { serverNow } from '@/lib/serverClock'

const RESULTS_EVERY_MS = 20 * SECOND_MS

export const boostAllowanceQuery = serverQuery<BoostAllowance>('trades', '/boosts/allowance')

export const busyHoursQuery = { ...serverQuery<BusyHours>('trades', '/boosts/busy-hours'), staleTime: HOUR_MS / 4 }

export const wishersQuery = (tradeId: string) => serverQuery<Wishers>('trades', `/trades/${tradeId}/wishers`)

/** The player's boosts, or one trade's, newest first. Results are fetched again for as long as views can arrive. */
export const boostsQuery = (tradeId?: string) =>
  infiniteQueryOptions({
    ...pagedQuery<BoostList>('trades', '/boosts', { tradeId }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.boosts.some(({ endsAt }) => serverNow() < Date.parse(endsAt) + MAX_VIEW_AGE_MS)
        ? RESULTS_EVERY_MS
        : false,
  })

export const startBoost = (tradeId: string): Promise<BoostTimes> => sendOnce(`/trades/${tradeId}/boost`)

export const sendViews = (batch: ViewBatch): Promise<unknown> => client.post('/boosts/views', batch)
