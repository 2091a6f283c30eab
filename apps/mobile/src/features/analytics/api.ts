import type { Analytics, ItemMarket } from '@pet-trade/core/api/analytics'
import { serverQuery } from '@/lib/api/queries'
import { STALE } from '@/lib/api/queryClient'

export const analyticsQuery = { ...serverQuery<Analytics>('trades', '/analytics'), refetchInterval: STALE.minute }

export const itemMarketQuery = (itemId: string) => serverQuery<ItemMarket>('trades', `/analytics/items/${itemId}`)
