import { BOOST_MS } from '@pet-trade/core'
import type { BoostAllowance } from '@pet-trade/core/api/boosts'
import type { Me } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { serverNow } from '@/lib/serverClock'
import { useMe } from '@/lib/session'
import { boostAllowanceQuery } from './api'

const READY_ID = 'boost-ready'

const schedule = (userId: string, name: 'ended' | 'ready', id: string, time: string): Promise<void> => {
  // The device rings by its own clock, which may be wrong.
  const at = new Date(Date.parse(time) - serverNow() + Date.now())
  const [title, body] = [i18n.t(`boosts.push.${name}Title`), i18n.t(`boosts.push.${name}Body`)]
  return pushGateway.send(userId, title, body, at, { kind: 'boosts', id, path: '/boosts' })
}

const setNotifications = (me: Me, { left, resetsAt, isBarred, recent }: BoostAllowance): void => {
  const isAhead = (time: string): boolean => Date.parse(time) > serverNow()
  for (const { id, startedAt, endsAt } of recent) {
    const endedEarly = Date.parse(endsAt) < Date.parse(startedAt) + BOOST_MS
    if (isAhead(endsAt)) void schedule(me.id, 'ended', `boost-ended-${id}`, endsAt)
    else if (endedEarly) void pushGateway.cancel(`boost-ended-${id}`)
  }
  if (left > 0 || !isAhead(resetsAt)) return
  const mayBoostThen = !isBarred && me.proExpiresAt !== null && me.proExpiresAt > resetsAt
  void (mayBoostThen ? schedule(me.id, 'ready', READY_ID, resetsAt) : pushGateway.cancel(READY_ID))
}

/** Keeps "boost ended" and "next boost ready" true to the server, whichever device started or ended the boost. */
export const useBoostNotifications = (): void => {
  const me = useMe()
  const isOn = useNotificationSettings(({ boosts }) => boosts)
  // A boost outlasts Pro, so anyone who has ever had Pro may have one running.
  const { data, dataUpdatedAt } = useQuery({ ...boostAllowanceQuery, enabled: isOn && Boolean(me?.proExpiresAt) })

  useEffect(() => {
    if (me && data && isOn) setNotifications(me, data)
  }, [me, data, dataUpdatedAt, isOn])
}
