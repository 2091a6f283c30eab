import type { Health } from '@pet-trade/core/api/system'
import { serverQuery } from './queries'

export const healthQuery = serverQuery<Health>('quiet', '/health')
