import type { Inbox, InboxMark, InboxRow } from '@pet-trade/core/api/inbox'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { client, dataOf } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'
import { useMe } from '@/lib/session'
import { isKnown } from './notices'

export const fetchInbox = async (): Promise<InboxRow[]> =>
  (await dataOf(client.get<Inbox>('/notifications'))).notifications.filter(isKnown)

export const useInbox = (): UseQueryResult<InboxRow[]> =>
  useQuery({ queryKey: keyOf('inbox', '/notifications'), queryFn: fetchInbox, enabled: useMe() !== null })

export const markRead = (mark: InboxMark): Promise<unknown> => client.post('/notifications/read', mark)
