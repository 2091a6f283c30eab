import type { Health } from '@pet-trade/core/api/system'
import { queryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'

export const healthQuery = queryOptions({ queryKey: ['health'], queryFn: () => dataOf(client.get<Health>('/health')) })
