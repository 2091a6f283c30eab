import type { BoostAllowance } from '@pet-trade/core/api/boosts'
import { DAILY_BOOSTS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { boostAllowanceQuery } from '@/lib/api/boosts'
import { useMe } from '@/store/session'
import { useIsBefore } from './useIsBefore'

/** The signed-in player's allowance, once it has loaded. It refills by itself at 00:00 UTC. */
export const useBoostAllowance = (): BoostAllowance | undefined => {
  const { data } = useQuery({ ...boostAllowanceQuery, enabled: useMe() !== null })
  const isSameDay = useIsBefore(data?.resetsAt)
  return data && !isSameDay ? { ...data, left: DAILY_BOOSTS } : data
}
