import type { MessagePage } from '@pet-trade/core/api/chat'
import { CONVERSATION_READ } from '@pet-trade/core/api/chatEvents'
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { socket } from '@/lib/api/socket'
import { useIsInView } from '@/lib/hooks/useIsInView'
import { useMe } from '@/lib/session'
import { messagesQuery } from './api'
import { useLiveChat } from './liveChat'
import { useOutbox } from './outbox'
import { mergeMessages, threadRowsOf, type ThreadRow } from './threadRows'

export interface Thread {
  query: UseInfiniteQueryResult<InfiniteData<MessagePage>>
  rows: ThreadRow[]
  /** How many messages have come since the player scrolled back. */
  unseenCount: number
}

/** While the end of the thread is in view, marks it as read up to `seq`. */
const useReadMark = (conversationId: string, seq: number | undefined, isAtEnd: boolean): void => {
  const isInView = useIsInView() && isAtEnd

  useEffect(() => {
    if (!isInView) return
    useLiveChat.setState({ viewedId: conversationId })
    return () => useLiveChat.setState({ viewedId: null })
  }, [conversationId, isInView])

  useEffect(() => {
    if (!isInView || !seq) return
    const mark = (): void => void socket.emit(CONVERSATION_READ, { conversationId, seq })
    if (socket.connected) mark()
    socket.on('connect', mark)
    return () => void socket.off('connect', mark)
  }, [conversationId, isInView, seq])
}

export const useThread = (conversationId: string, isAtEnd: boolean): Thread => {
  const myId = useMe()?.id
  const query = useInfiniteQuery({ ...messagesQuery(conversationId), staleTime: 0 })
  const arrivals = useLiveChat((state) => state.arrivals[conversationId])
  const { unsent } = useOutbox()

  const messages = mergeMessages(query.data?.pages.flatMap((page) => page.messages) ?? [], arrivals ?? [])
  const unsentHere = unsent.filter((entry) => entry.conversationId === conversationId)
  const rows = threadRowsOf(messages, unsentHere, myId)

  const received = messages.filter(({ senderId }) => senderId !== myId)
  const newestSeq = received[received.length - 1]?.seq ?? 0
  const [seenSeq, setSeenSeq] = useState(newestSeq)
  if (isAtEnd && seenSeq !== newestSeq) setSeenSeq(newestSeq)

  // Until a fetch has caught up, the player has not seen what came before the newest arrival.
  const isCaughtUp = query.data && !query.isRefetching && !query.isRefetchError
  useReadMark(conversationId, isCaughtUp ? newestSeq : undefined, isAtEnd)
  return { query, rows, unseenCount: received.filter(({ seq }) => seq > seenSeq).length }
}
