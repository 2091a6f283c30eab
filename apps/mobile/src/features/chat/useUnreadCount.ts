import { useQuery } from '@tanstack/react-query'
import { unreadQuery } from '@/lib/api/chat'
import { useMe } from '@/store/session'

/** Undefined until the server has said. */
export const useKnownUnreadCount = (): number | undefined =>
  useQuery({ ...unreadQuery, enabled: useMe()?.hasProfile ?? false }).data?.total

export const useUnreadCount = (): number => useKnownUnreadCount() ?? 0
