import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import type { InboxEntry } from '@/features/chat/inboxEntries'
import { Avatar, ModeratorBadge } from '@/features/players'
import { refresh } from '@/lib/api/queries'
import { useRefetchOn } from '@/lib/api/watch'
import { cn } from '@/lib/cn'
import { useTimeAgo } from '@/lib/dates'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

const refreshChat = (): Promise<void> => refresh('chat')

export default function ConversationCard({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const { conversationId, peer, preview, sentAt, unreadCount, mark } = entry
  useRefetchOn(peer.id ? `player:${peer.id}` : null, refreshChat)
  const markText = mark && t(`chat.${mark}`)
  const time = sentAt && timeAgo(sentAt)

  return (
    <Card onPress={() => goTo('Thread', { conversationId })} className="flex-row items-center gap-3">
      <Avatar user={peer} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" numberOfLines={1} className="shrink grow" style={roomForText(96)}>
            {peer.displayName}
          </Text>
          {peer.isModerator && <ModeratorBadge />}
          {markText ? (
            <Badge tone={mark === 'notSent' ? 'lose' : 'neutral'} label={markText} />
          ) : (
            <Text variant="caption">{time}</Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="meta" numberOfLines={1} className={cn('flex-1', unreadCount > 0 && 'text-ink font-strong')}>
            {preview}
          </Text>
          {unreadCount > 0 && (
            <Text
              role="img"
              aria-label={t('chat.unread', { count: unreadCount })}
              variant="label"
              className="bg-fill text-on-fill min-w-5 overflow-hidden rounded-full px-1.5 py-0.5 text-center text-xs"
            >
              {unreadCount}
            </Text>
          )}
        </View>
      </View>
    </Card>
  )
}
