import type { Suspension } from '@pet-trade/core/api/users'
import { useEffect } from 'react'
import { confirm } from '@/lib/confirm'
import { clockText, dayText } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import { i18n } from '@/lib/i18n'
import { useMe } from '@/lib/session'

export const suspendedUntilText = ({ endsAt }: Suspension): string =>
  endsAt
    ? i18n.t('moderation.suspension.until', { day: dayText(endsAt), clock: clockText(endsAt) })
    : i18n.t('moderation.suspension.forGood')

export const suspensionText = (suspension: Suspension): string =>
  `${suspendedUntilText(suspension)}\n${i18n.t('moderation.suspension.reason', { reason: suspension.reason })}`

/** The signed-in player's. It ends on time with no word from the server. */
export const useSuspension = (): Suspension | null => {
  const suspension = useMe()?.suspension
  const isRunning = useIsBefore(suspension?.endsAt) || suspension?.endsAt === null
  return suspension && isRunning ? suspension : null
}

export const useIsSuspended = (): boolean => useSuspension() !== null

/** Says so at once, and each time the app is opened. */
export const useSuspensionAlert = (): void => {
  const suspension = useSuspension()
  const message = suspension && `${suspensionText(suspension)}\n\n${i18n.t('moderation.suspension.meaning')}`
  useEffect(() => {
    if (message)
      void confirm({
        title: i18n.t('moderation.suspension.title'),
        message,
        action: i18n.t('moderation.suspension.ok'),
        isNews: true,
      })
  }, [message])
}
