import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { i18n } from '@/lib/i18n'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { serverNow } from '@/lib/serverClock'
import { useMe } from '@/lib/session'
import { boostAllowanceQuery } from './api'
import { isNextBoostSure } from './useBoostAllowance'

const READY = { kind: 'boosts', id: 'boost-ready', path: '/boosts' } as const

/** Keeps "next boost ready" true to the server, whichever device used the boost. A boost's end is the inbox's news. */
export const useReadyNotification = (): void => {
  const me = useMe()
  const isOn = useNotificationSettings(({ boosts }) => boosts)
  const { data, dataUpdatedAt } = useQuery({ ...boostAllowanceQuery, enabled: isOn && Boolean(me?.proExpiresAt) })

  useEffect(() => {
    if (!me || !data || !isOn) return
    // The device rings by its own clock, which may be wrong.
    const waitMs = Date.parse(data.resetsAt) - serverNow()
    if (data.left > 0 || waitMs <= 0) return
    if (!isNextBoostSure(me, data)) return void pushGateway.cancel(READY.id)
    void pushGateway.send(me.id, i18n.t('boosts.push.title'), i18n.t('boosts.push.body'), new Date(Date.now() + waitMs), READY)
  }, [me, data, dataUpdatedAt, isOn])
}
