import { useQuery } from '@tanstack/react-query'
import { useMe } from '@/lib/session'
import { unreadQuery } from './api'

/** Undefined until the server has said. */
export const useKnownUnreadCount = (): number | undefined =>
  useQuery({ ...unreadQuery, enabled: useMe()?.hasProfile ?? false }).data?.total

export const useUnreadCount = (): number => useKnownUnreadCount() ?? 0
