import { MINUTE_MS } from '@pet-trade/core'
import type { InboxRow } from '@pet-trade/core/api/inbox'
import { AppState } from 'react-native'
import { i18n } from '@/lib/i18n'
import { navigationRef } from '@/lib/navigation'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { serverNow } from '@/lib/serverClock'
import { currentMe } from '@/lib/session'
import { createSavedStore } from '@/lib/storage/savedStore'
import { toast } from '@/lib/toasts'
import { fetchInbox } from './api'
import { noticeOf } from './notices'

const MAX_AT_ONCE = 5

/** The unread rows that this device has already told the player about. */
const useAnnounced = createSavedStore<{ ids: number[] }>('announced-notices', { ids: [] })

const isOnScreen = ({ tradeId }: InboxRow): boolean => {
  const route = navigationRef.current?.getCurrentRoute()
  return route?.name === 'TradeDetail' && (route.params as { tradeId: string }).tradeId === tradeId
}

/** Tells the player of each new row once: with a toast while the app is in front, and otherwise with a notification. */
export const announce = async (rows: InboxRow[], open?: (row: InboxRow) => void): Promise<void> => {
  const me = currentMe()
  const unread = rows.filter(({ isRead }) => !isRead)
  const [before, ids] = [useAnnounced.getState().ids, unread.map(({ id }) => id)]
  if (!me || before.join() === ids.join()) return
  useAnnounced.setState({ ids })

  const isInFront = AppState.currentState === 'active'
  for (const row of unread
    .filter(({ id }) => !before.includes(id))
    .slice(0, MAX_AT_ONCE)
    .reverse()) {
    const { title, body, path = '/inbox', setting = 'inbox' } = noticeOf(row)
    if (!isInFront) await pushGateway.send(me.id, title, body, undefined, { kind: setting, id: `notice-${row.id}`, path })
    // For older news, the bell is enough.
    else if (serverNow() - Date.parse(row.createdAt) < MINUTE_MS)
      toast.info(title, open && !isOnScreen(row) ? { label: i18n.t('inbox.open'), run: () => open(row) } : undefined)
  }
  // These have been read, or have joined a newer row.
  for (const id of before) if (!ids.includes(id)) await pushGateway.cancel(`notice-${id}`)
}

/** For the background fetch, which must not end before all is shown and saved. */
export const checkInbox = async (): Promise<void> => {
  await announce(await fetchInbox())
  await useAnnounced.written()
}

/** A player who has just posted or offered wants to hear the answer, so that is the moment to ask. */
export const askToAnnounce = (): void => {
  const me = currentMe()
  if (me && useNotificationSettings.getState().inbox) void pushGateway.register(me.id)
}
