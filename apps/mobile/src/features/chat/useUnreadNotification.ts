import { useEffect, useRef } from 'react'
import { i18n } from '@/lib/i18n'
import { pushGateway } from '@/lib/platform/pushGateway'
import { useKnownUnreadCount } from './useUnreadCount'

const OPTIONS = { kind: 'chat', id: 'unread-chat', path: '/chat' } as const

/** Shows one notification when the unread count rises. It holds no names or text, since a locked screen shows it. */
export const useUnreadNotification = (myId: string | undefined): void => {
  const count = useKnownUnreadCount()
  const previous = useRef(count)

  useEffect(() => {
    if (count === 0) void pushGateway.cancel(OPTIONS.id)
    else if (myId && count && count > (previous.current ?? count))
      void pushGateway.send(myId, i18n.t('chat.notificationTitle'), i18n.t('chat.notification', { count }), undefined, OPTIONS)
    previous.current = count
  }, [count, myId])
}
