import { zodResolver } from '@hookform/resolvers/zod'
import { messageFormSchema, type Conversation } from '@pet-trade/core/api/chat'
import { useState, type ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import type { Content } from '@/features/chat/outbox'
import { cn } from '@/lib/cn'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { messageInputProps } from '@/lib/platform/messageInput'
import { usePalette } from '@/styles/palette'
import TradeSheet from './TradeSheet'
import UnblockButton from './UnblockButton'

interface ComposerProps {
  conversationId: string
  /** Undefined while the server cannot be reached. Messages can be queued even so. */
  conversation: Conversation | undefined
  onSend: (content: Content) => void
}

export default function Composer({ conversationId, conversation, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const [isPicking, setIsPicking] = useState(false)
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(messageFormSchema), defaultValues: { text: '' } })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' })
  const hasText = value.trim() !== ''
  useDiscardGuard(hasText && conversation?.peer !== null && !conversation?.blockedBy)

  const submit = handleSubmit((content) => {
    onSend(content)
    reset()
  })
  const send = (): void => void (hasText && submit())

  if (conversation?.peer === null) return <Notice tone="neutral" message={t('chat.peerDeleted')} />
  if (conversation?.blockedBy)
    return (
      <Notice tone="neutral" icon="ban-outline" message={t(`chat.blockedBy.${conversation.blockedBy}`)}>
        {conversation.blockedBy === 'me' && <UnblockButton player={conversation.peer} />}
      </Notice>
    )

  return (
    <>
      {error && hasText && (
        <Text role="alert" variant="meta" className="text-lose">
          {error.message}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton icon="swap-horizontal" label={t('chat.sendTrade')} className="bg-tint" onPress={() => setIsPicking(true)} />
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.muted}
          {...messageInputProps(send)}
          className={cn(
            'bg-surface text-ink font-body web:field-sizing-content web:resize-none max-h-32 min-h-11 min-w-0 flex-1 rounded-2xl border px-3 py-2.5 text-[1rem]',
            error && hasText ? 'border-lose' : 'border-line-strong focus:border-fill'
          )}
        />
        <IconButton
          icon="arrow-up"
          color="on-fill"
          label={t('chat.send')}
          className="bg-fill"
          disabled={!hasText}
          onPress={send}
        />
      </View>
      {isPicking && (
        <TradeSheet conversationId={conversationId} onPick={(trade) => onSend({ trade })} onClose={() => setIsPicking(false)} />
      )}
    </>
  )
}
