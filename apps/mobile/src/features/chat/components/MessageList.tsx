import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View, type NativeScrollEvent } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import FloatingButton from '@/components/FloatingButton'
import List from '@/components/List'
import QueryState from '@/components/QueryState'
import Spinner from '@/components/Spinner'
import { useOutbox } from '@/features/chat/outbox'
import type { ThreadRow } from '@/features/chat/threadRows'
import { useThread } from '@/features/chat/useThread'
import { ReportSheet } from '@/features/reporting'
import SentMessage from './SentMessage'
import UnsentMessage from './UnsentMessage'

const FOLLOW_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25, animateAutoScrollToBottom: false }

/** Whether the list is near enough to its end to follow a new message. */
const isNearEnd = ({ contentSize, contentOffset, layoutMeasurement: { height } }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - height <= height * FOLLOW_NEWEST.autoscrollToBottomThreshold

interface MessageListProps {
  conversationId: string
  onEdit?: (text: string) => void
}

export default function MessageList({ conversationId, onEdit }: MessageListProps): ReactElement {
  const { t } = useTranslation()
  const [isAtEnd, setIsAtEnd] = useState(true)
  const { query, rows, unseenCount } = useThread(conversationId, isAtEnd)
  const [reportedId, setReportedId] = useState<string | null>(null)
  const list = useRef<FlashListRef<ThreadRow>>(null)

  // Sending brings the newest into view, however far back the player has scrolled.
  useEffect(
    () =>
      useOutbox.subscribe((now, before) => {
        if (now.unsent.length > before.unsent.length) requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }))
      }),
    []
  )

  // The list is laid out from the bottom once, so it waits for the first answer.
  if (rows.length === 0 || !query.isFetched)
    return (
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="p-4">
        {query.data ? (
          <EmptyState icon="chatbubbles-outline" title={t('chat.threadEmptyTitle')} hint={t('chat.threadEmptyHint')} />
        ) : (
          <QueryState query={query} rows={3} />
        )}
      </ScrollView>
    )

  const loadOlder = (): unknown => (query.data ? query.fetchNextPage() : query.refetch())
  const showNewest = (): void => list.current?.scrollToEnd({ animated: false })

  return (
    // The keyboard and the phrases take room from the list, which must not push the newest out of view.
    <View className="flex-1" onLayout={() => isAtEnd && list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })}>
      <List
        ref={list}
        testID="messages"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onStartReached={() => query.hasNextPage && !query.isFetching && !query.isFetchNextPageError && loadOlder()}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          query.hasNextPage || !query.data ? (
            <View className="min-h-13 items-center justify-center">
              {query.isFetching ? (
                <Spinner />
              ) : (
                <Button variant="ghost" size="sm" label={t('chat.loadOlder')} onPress={loadOlder} />
              )}
            </View>
          ) : null
        }
        renderItem={({ item }) =>
          item.kind === 'unsent' ? (
            <UnsentMessage unsent={item.unsent} onEdit={onEdit} />
          ) : (
            <SentMessage
              message={item.message}
              isMine={item.isMine}
              newDay={item.newDay}
              endsRun={item.endsRun}
              onReport={setReportedId}
            />
          )
        }
      />
      {unseenCount > 0 && (
        <FloatingButton icon="arrow-down" label={t('chat.newMessages', { count: unseenCount })} onPress={showNewest} />
      )}
      {reportedId && <ReportSheet kind="message" targetId={reportedId} onClose={() => setReportedId(null)} />}
    </View>
  )
}
