import type {
  BlockedPage,
  Conversation,
  ConversationPage,
  MessagePage,
  OpenConversation,
  SendableTrades,
  Unread,
} from '@pet-trade/core/api/chat'
import { queryOptions } from '@tanstack/react-query'
import { client, dataOf } from '@/lib/api/client'
import { keyOf, pagedQuery, serverQuery } from '@/lib/api/queries'

const pathOf = (id: string): string => `/conversations/${encodeURIComponent(id)}`

export const conversationsQuery = pagedQuery<ConversationPage>('chat', '/conversations')

export const blockedPlayersQuery = pagedQuery<BlockedPage>('chat', '/blocks')

export const messagesQuery = (id: string) => pagedQuery<MessagePage>('chat', `${pathOf(id)}/messages`)

export const unreadQuery = serverQuery<Unread>('chat', '/conversations/unread')

export const conversationQuery = (id: string) => ({ ...serverQuery<Conversation>('chat', pathOf(id)), staleTime: 0 })

export const sendableTradesQuery = (id: string) => ({
  ...serverQuery<SendableTrades>('trades', `${pathOf(id)}/trades`),
  staleTime: 0,
})

/** Its key is outside the chat topic, so that news of a chat does not pin the trade again. */
export const openingQuery = (body: OpenConversation) =>
  queryOptions({
    queryKey: keyOf('quiet', '/conversations', body),
    queryFn: () => dataOf(client.post<Conversation>('/conversations', body)),
    gcTime: 0,
  })
