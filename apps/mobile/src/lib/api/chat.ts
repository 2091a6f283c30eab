import type {
  BlockedPage,
  Conversation,
  ConversationPage,
  MessagePage,
  OpenConversation,
  SendableTrades,
  Unread,
} from '@pet-trade/core/api/chat'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'

export const chatKeys = {
  all: ['chat'],
  unread: ['chat', 'unread'],
  conversations: ['chat', 'conversations'],
  blocked: ['chat', 'blocked'],
  conversation: (id: string) => ['chat', 'conversation', id],
  messages: (id: string) => ['chat', 'messages', id],
} as const

/** A refetch starts again from the newest page, so it brings whatever was missed and leaves no gap. */
const pagedQuery = <Page extends { nextCursor: number | null }>(queryKey: readonly string[], url: string) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam: cursor }) => dataOf(client.get<Page>(url, { params: { cursor } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })

export const conversationsQuery = pagedQuery<ConversationPage>(chatKeys.conversations, '/conversations')

export const blockedPlayersQuery = pagedQuery<BlockedPage>(chatKeys.blocked, '/blocks')

export const messagesQuery = (id: string) =>
  pagedQuery<MessagePage>(chatKeys.messages(id), `/conversations/${encodeURIComponent(id)}/messages`)

export const unreadQuery = queryOptions({
  queryKey: chatKeys.unread,
  queryFn: () => dataOf(client.get<Unread>('/conversations/unread')),
})

export const conversationQuery = (id: string) =>
  queryOptions({
    queryKey: chatKeys.conversation(id),
    queryFn: () => dataOf(client.get<Conversation>(`/conversations/${encodeURIComponent(id)}`)),
    staleTime: 0,
  })

export const sendableTradesQuery = (id: string) =>
  queryOptions({
    queryKey: ['trades', 'sendable', id],
    queryFn: () => dataOf(client.get<SendableTrades>(`/conversations/${encodeURIComponent(id)}/trades`)),
    staleTime: 0,
  })

/** Its key is outside the chat topic, so that news of a chat does not pin the trade again. */
export const openingQuery = (body: OpenConversation) =>
  queryOptions({
    queryKey: ['opening-chat', body],
    queryFn: () => dataOf(client.post<Conversation>('/conversations', body)),
    gcTime: 0,
  })

export const setBlocked = (userId: string, isBlocked: boolean): Promise<unknown> =>
  client[isBlocked ? 'put' : 'delete'](`/blocks/${userId}`)
