import { SECOND_MS } from '@pet-trade/core'
import type { PostAllowance } from '@pet-trade/core/api/trades'
import { useQuery } from '@tanstack/react-query'
import { serverNow } from '@/lib/serverClock'
import { useMe } from '@/lib/session'
import { postAllowanceQuery } from './api'

/** The posts left today, asked again when they reset and when Pro starts or ends. Undefined for a guest. */
export const usePostAllowance = (): PostAllowance | undefined => {
  const me = useMe()
  return useQuery({
    ...postAllowanceQuery(me?.isPro ?? false),
    enabled: me?.hasProfile ?? false,
    refetchInterval: ({ state: { data } }) => (data ? Math.max(Date.parse(data.resetsAt) - serverNow(), 0) + SECOND_MS : false),
  }).data
}
