import { DAILY_BOOSTS } from '@pet-trade/core'
import type { BoostAllowance } from '@pet-trade/core/api/boosts'
import type { Me } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import { useWhen } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import { i18n } from '@/lib/i18n'
import { useMe } from '@/lib/session'
import { boostAllowanceQuery } from './api'

type Obstacle = Record<'title' | 'hint', string>

/** Another boost is promised only to a player who will still have Pro when it comes. */
export const isNextBoostSure = (me: Me, { isBarred, resetsAt }: BoostAllowance): boolean =>
  !isBarred && me.proExpiresAt !== null && me.proExpiresAt > resetsAt

const obstacleOf = (me: Me, allowance: BoostAllowance, time: string): Obstacle | undefined => {
  const { t } = i18n
  if (allowance.isBarred) return { title: t('boosts.barred'), hint: t('boosts.barredWhy') }
  if (allowance.left > 0) return undefined
  return {
    title: t('boosts.used'),
    hint: t(isNextBoostSure(me, allowance) ? 'boosts.nextReady' : 'boosts.proEndsFirst', { time }),
  }
}

/** The signed-in player's allowance once it has loaded, with why they cannot boost now, if so. It refills by itself at 00:00 UTC. */
export const useBoostAllowance = (): (BoostAllowance & { obstacle?: Obstacle }) | undefined => {
  const me = useMe()
  const when = useWhen()
  const { data } = useQuery({ ...boostAllowanceQuery, enabled: me !== null })
  const isSameDay = useIsBefore(data?.resetsAt)
  if (!me || !data) return undefined
  const allowance = isSameDay ? data : { ...data, left: DAILY_BOOSTS }
  return { ...allowance, obstacle: obstacleOf(me, allowance, when(allowance.resetsAt)) }
}
