import { latestArrivalOf } from '@pet-trade/core'
import type { FeedTrade } from '@pet-trade/core/api/feed'
import { DATA_CHANGED, type Topic } from '@pet-trade/core/api/live'
import { useIsFocused } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef } from 'react'
import { queryClient } from '@/lib/api/queryClient'
import { socket } from '@/lib/api/socket'
import { feedNewsQuery, feedQuery, type FeedFilter } from './api'

/** A list that holds still until its reader asks for new trades, or posts, boosts or blocks. */
export const useFeed = (filter: FeedFilter) => {
  const listRef = useRef<FlashListRef<FeedTrade>>(null)
  const query = useInfiniteQuery(feedQuery(filter))
  const first = query.data?.pages[0]
  const news = feedNewsQuery(filter, latestArrivalOf(first?.trades ?? []))
  const hasNew = useQuery({ ...news, enabled: useIsFocused() && first !== undefined && !filter.boosted }).data?.hasNew

  const restart = async (): Promise<void> => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
    queryClient.setQueryData(
      feedQuery(filter).queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    )
    if ((await query.refetch()).isSuccess) queryClient.setQueryData(news.queryKey, { hasNew: false })
  }

  const onTopic = useEffectEvent((topic: Topic) => void (topic === 'feed' && restart()))
  useEffect(() => {
    const listener = (topic: Topic): void => onTopic(topic)
    // What is cached from an earlier visit shows only until this answers.
    listener('feed')
    socket.on(DATA_CHANGED, listener)
    return () => void socket.off(DATA_CHANGED, listener)
  }, [])

  // An empty list has nothing to hold still.
  const isEmpty = first?.trades.length === 0
  useEffect(() => void (hasNew && isEmpty && onTopic('feed')), [hasNew, isEmpty])

  return { listRef, query: { ...query, refetch: restart }, first, hasNew: Boolean(hasNew) && !isEmpty && !filter.boosted }
}
