import type { ConversationRow } from '@pet-trade/core/api/chat'
import type { UserSummary } from '@pet-trade/core/api/users'
import { i18n } from '@/lib/i18n'
import type { Unsent } from './outbox'

export interface InboxEntry {
  conversationId: string
  peer: Pick<UserSummary, 'displayName' | 'avatarUrl'> & Partial<UserSummary>
  preview: string
  sentAt?: string
  unreadCount: number
  /** The state of what the outbox holds for this conversation. */
  mark?: 'sending' | 'notSent'
}

const previewOf = (text: string | null | undefined, isMine: boolean): string => {
  const shown = text ?? i18n.t('chat.tradeCard')
  return isMine ? i18n.t('chat.fromMe', { text: shown }) : shown
}

/** The conversation list. One with an unsent message is always in it, though the server lacks it or cannot be reached. */
export const inboxEntriesOf = (conversations: ConversationRow[], unsent: Unsent[], myId: string | undefined): InboxEntry[] => {
  const entries = new Map<string, InboxEntry>()
  for (const { conversationId, peerName, content, isRefused } of unsent)
    if (entries.get(conversationId)?.mark !== 'notSent')
      entries.set(conversationId, {
        conversationId,
        peer: { displayName: peerName, avatarUrl: null },
        preview: previewOf(content.text, true),
        unreadCount: 0,
        mark: isRefused ? 'notSent' : 'sending',
      })

  for (const { id, peer, unreadCount, lastMessage } of conversations) {
    const waiting = entries.get(id)
    const latest = lastMessage.isHidden ? i18n.t('chat.hidden') : previewOf(lastMessage.text, lastMessage.senderId === myId)
    entries.set(id, {
      conversationId: id,
      peer: peer ?? { displayName: i18n.t('chat.deletedUser'), avatarUrl: null },
      preview: waiting && unreadCount === 0 ? waiting.preview : latest,
      sentAt: lastMessage.sentAt,
      unreadCount,
      mark: waiting?.mark,
    })
  }
  return [...entries.values()]
}
