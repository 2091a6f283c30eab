import type { Conversation } from '@pet-trade/core/api/chat'
import { useState, type ReactElement, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import type { Content } from '@/features/chat/outbox'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import MessageField, { type MessageFieldHandle } from './MessageField'
import PhraseBoard from './PhraseBoard'
import TradeSheet from './TradeSheet'
import UnblockButton from './UnblockButton'

interface ComposerProps {
  conversationId: string
  /** Undefined while the server cannot be reached. Messages can be queued even so. */
  conversation: Conversation | undefined
  isPhrasesOnly: boolean
  field: Ref<MessageFieldHandle>
  onSend: (content: Content) => void
}

export default function Composer({ conversationId, conversation, isPhrasesOnly, field, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation()
  const [isPicking, setIsPicking] = useState(false)

  if (useIsSuspended()) return <SuspensionNotice />
  if (conversation?.peer === null) return <Notice tone="neutral" message={t('chat.peerDeleted')} />
  if (conversation?.blockedBy)
    return (
      <Notice tone="neutral" icon="ban-outline" message={t(`chat.blockedBy.${conversation.blockedBy}`)}>
        {conversation.blockedBy === 'me' && <UnblockButton player={conversation.peer} />}
      </Notice>
    )

  const isWaiting = conversation?.isWaitingForReply
  const shared = {
    onSend: (text: string) => onSend({ text }),
    tradeButton: (
      <IconButton icon="swap-horizontal" label={t('chat.sendTrade')} className="bg-tint" onPress={() => setIsPicking(true)} />
    ),
  }
  return (
    <>
      {isWaiting && <Notice tone="neutral" icon="hourglass-outline" message={t('chat.waitForReply')} />}
      {/* Hidden and not removed, which keeps what is half typed. */}
      <View className="gap-2" style={isWaiting && { display: 'none' }}>
        {isPhrasesOnly ? <PhraseBoard {...shared} /> : <MessageField ref={field} {...shared} />}
      </View>
      {isPicking && (
        <TradeSheet conversationId={conversationId} onPick={(trade) => onSend({ trade })} onClose={() => setIsPicking(false)} />
      )}
    </>
  )
}
