import { MESSAGES_BEFORE_REPLY } from '@pet-trade/core'
import type { Message } from '@pet-trade/core/api/chat'
import { CONVERSATION_READ, MESSAGE_NEW } from '@pet-trade/core/api/chatEvents'
import type { QueryKey } from '@tanstack/react-query'
import { create } from 'zustand'
import { queryClient } from '@/lib/api/queryClient'
import { socket } from '@/lib/api/socket'
import { i18n } from '@/lib/i18n'
import { goTo } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import { conversationQuery, conversationsQuery, unreadQuery } from './api'
import { runOutbox, type Unsent } from './outbox'

interface LiveChat {
  /** Messages that came over the socket, by conversation. Kept apart from fetched pages, a slow fetch cannot overwrite them. */
  arrivals: Record<string, Message[]>
  /** The conversation that the player is looking at. */
  viewedId: string | null
}

export const useLiveChat = create<LiveChat>(() => ({ arrivals: {}, viewedId: null }))

/** A first fetch that is under way may predate the news, and invalidating alone would let it stand. */
const refetch = async ({ queryKey }: { queryKey: QueryKey }): Promise<void> => {
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}

const refetchChat = (): void => void refetch({ queryKey: ['chat'] })

const refetchCounts = (): void => void Promise.all([refetch(conversationsQuery), refetch(unreadQuery)])

const tellRefusal = ({ conversationId, peerName }: Unsent): void => {
  void refetch(conversationQuery(conversationId))
  if (useLiveChat.getState().viewedId === conversationId) return
  toast.error(i18n.t('chat.notSentTo', { name: peerName }), {
    label: i18n.t('chat.open'),
    run: () => goTo('Thread', { conversationId }),
  })
}

/** Takes in the player's messages and sends their outbox. Returns a function that stops it. */
export const runLiveChat = (myId: string): (() => void) => {
  const takeIn = (message: Message): void => {
    const { arrivals, viewedId } = useLiveChat.getState()
    const earlier = arrivals[message.conversationId] ?? []
    if (earlier.some(({ id }) => id === message.id)) return
    useLiveChat.setState({ arrivals: { ...arrivals, [message.conversationId]: [...earlier, message] } })
    // The first few may start or end the wait for a reply.
    if (earlier.length <= MESSAGES_BEFORE_REPLY) void refetch(conversationQuery(message.conversationId))
    if (message.senderId === myId) void refetch(conversationsQuery)
    // One that is in view is about to be marked as read, which refetches the counts.
    else if (message.conversationId !== viewedId) refetchCounts()
  }

  socket.on(MESSAGE_NEW, takeIn).on(CONVERSATION_READ, refetchCounts).on('connect', refetchChat)
  const stopOutbox = runOutbox({ onSent: takeIn, onRefused: tellRefusal })
  return () => {
    stopOutbox()
    socket.off(MESSAGE_NEW, takeIn).off(CONVERSATION_READ, refetchCounts).off('connect', refetchChat)
    useLiveChat.setState({ arrivals: {} })
  }
}
