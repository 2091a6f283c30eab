import { DAILY_BOOSTS } from '@pet-trade/core'
import type { BoostAllowance } from '@pet-trade/core/api/boosts'
import { useQuery } from '@tanstack/react-query'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import { useMe } from '@/lib/session'
import { boostAllowanceQuery } from './api'

/** The signed-in player's allowance, once it has loaded. It refills by itself at 00:00 UTC. */
export const useBoostAllowance = (): BoostAllowance | undefined => {
  const { data } = useQuery({ ...boostAllowanceQuery, enabled: useMe() !== null })
  const isSameDay = useIsBefore(data?.resetsAt)
  return data && !isSameDay ? { ...data, left: DAILY_BOOSTS } : data
}
