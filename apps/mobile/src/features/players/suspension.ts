import type { Suspension } from '@pet-trade/core/api/users'
import { useEffect } from 'react'
import { confirm } from '@/lib/confirm'
import { clockText, dayText } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import { i18n } from '@/lib/i18n'
import { useMe } from '@/lib/session'

export const suspensionText = ({ reason, endsAt }: Suspension): string =>
  endsAt
    ? i18n.t('moderation.suspension.until', { day: dayText(endsAt), clock: clockText(endsAt), reason })
    : i18n.t('moderation.suspension.forGood', { reason })

/** What to tell the signed-in player while they are suspended. It ends on time with no word from the server. */
export const useSuspensionMessage = (): string | null => {
  const suspension = useMe()?.suspension
  const isRunning = useIsBefore(suspension?.endsAt) || suspension?.endsAt === null
  return suspension && isRunning ? `${suspensionText(suspension)}\n\n${i18n.t('moderation.suspension.meaning')}` : null
}

export const useIsSuspended = (): boolean => useSuspensionMessage() !== null

/** Says so at once, and each time the app is opened. */
export const useSuspensionAlert = (): void => {
  const message = useSuspensionMessage()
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
