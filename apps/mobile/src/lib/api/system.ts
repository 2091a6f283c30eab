import type { Benefits, Health } from '@pet-trade/core/api/system'
import { useQuery } from '@tanstack/react-query'
import { serverQuery } from './queries'

export const healthQuery = serverQuery<Health>('quiet', '/health')

/** Whether Pro would bring any external values on this server. False until it is known. */
export const useHasExternalValues = (): boolean =>
  useQuery(serverQuery<Benefits>('catalogue', '/benefits')).data?.hasExternalValues ?? false
