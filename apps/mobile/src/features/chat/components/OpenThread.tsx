import { useQuery } from '@tanstack/react-query'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '@/components/Screen'
import { conversationQuery } from '@/features/chat/api'
import { queueMessage, useOutbox, type Content } from '@/features/chat/outbox'
import { handleOf } from '@/features/players'
import { ApiError } from '@/lib/api/errors'
import { useRefetchOn } from '@/lib/api/watch'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { pushGateway } from '@/lib/platform/pushGateway'
import { currentMe, useMe } from '@/lib/session'
import Composer from './Composer'
import type { MessageFieldHandle } from './MessageField'
import MessageList from './MessageList'
import NoThread from './NoThread'
import PeerActions from './PeerActions'
import ThreadTop from './ThreadTop'

/** A player who has just written wants to hear of the reply, so that is the moment to ask. */
const askToNotify = (): void => {
  const me = currentMe()
  if (me && useNotificationSettings.getState().chat) void pushGateway.register(me.id)
}

export default function OpenThread({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(conversationQuery(conversationId))
  const conversation = query.data
  useRefetchOn(conversation?.peer ? `player:${conversation.peer.id}` : null, query.refetch)
  const queuedName = useOutbox(({ unsent }) => unsent.find((entry) => entry.conversationId === conversationId)?.peerName)
  const peerName = conversation ? (conversation.peer?.displayName ?? t('chat.deletedUser')) : (queuedName ?? t('chat.title'))
  const isChild = useMe()?.isChild
  const isPhrasesOnly = conversation?.isPhrasesOnly ?? isChild ?? false
  const canType = conversation?.peer && !conversation.blockedBy && !isPhrasesOnly
  const field = useRef<MessageFieldHandle>(null)

  const send = (content: Content): void => {
    queueMessage({ conversationId, peerName, content })
    askToNotify()
  }

  if (!conversation && !queuedName && query.error instanceof ApiError && !query.error.isPassing)
    return (
      <Screen title={peerName}>
        <NoThread query={query} />
      </Screen>
    )

  return (
    <Screen
      title={peerName}
      subtitle={conversation?.peer ? handleOf(conversation.peer) : undefined}
      scrolls={false}
      actions={conversation?.peer && <PeerActions peer={conversation.peer} canBlock={conversation.blockedBy !== 'me'} />}
      footer={
        <Composer
          conversationId={conversationId}
          conversation={conversation}
          isPhrasesOnly={isPhrasesOnly}
          field={field}
          onSend={send}
        />
      }
    >
      <ThreadTop conversation={conversation} />
      <MessageList conversationId={conversationId} onEdit={canType ? (text) => field.current?.restore(text) : undefined} />
    </Screen>
  )
}
