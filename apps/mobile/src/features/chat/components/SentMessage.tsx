import type { Message } from '@pet-trade/core/api/chat'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { ScamLineWarning } from '@/features/scams'
import { cn } from '@/lib/cn'
import { clockText } from '@/lib/dates'
import Bubble from './Bubble'

interface SentMessageProps {
  message: Message
  isMine: boolean
  /** The date, on the first message of a day. */
  newDay: string | null
  endsRun: boolean
  onReport: (messageId: string) => void
}

export default function SentMessage({ message, isMine, newDay, endsRun, onReport }: SentMessageProps): ReactElement {
  const { t } = useTranslation()
  const { id, text, trade, isHidden, sentAt } = message
  const hasContent = Boolean(text ?? trade)
  const time = clockText(sentAt)

  return (
    <View className="gap-0.5">
      {newDay && (
        <Text variant="caption" className="bg-sunken my-2 self-center overflow-hidden rounded-full px-3 py-1">
          {newDay}
        </Text>
      )}
      <View className={cn('flex-row items-center', isMine && 'justify-end')}>
        {hasContent ? (
          <Bubble text={text} trade={trade} isMine={isMine} />
        ) : (
          <View className="bg-sunken shrink rounded-2xl px-3 py-2">
            <Text variant="meta">{t(isHidden ? 'chat.hidden' : 'chat.tradeGone')}</Text>
          </View>
        )}
        {hasContent && !isMine && (
          <IconButton
            icon="flag-outline"
            color="muted"
            label={t('chat.report')}
            className="opacity-70"
            onPress={() => onReport(id)}
          />
        )}
      </View>
      {endsRun && (
        <Text variant="caption" className={cn('px-1', isMine && 'text-right')}>
          {isMine ? t('chat.sentAt', { time }) : time}
        </Text>
      )}
      {text && !isMine ? <ScamLineWarning text={text} /> : null}
    </View>
  )
}
