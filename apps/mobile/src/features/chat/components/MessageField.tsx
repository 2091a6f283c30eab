import { zodResolver } from '@hookform/resolvers/zod'
import { messageFormSchema } from '@pet-trade/core/api/chat'
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { messageInputProps } from '@/lib/platform/messageInput'
import { usePalette } from '@/styles/palette'

export interface MessageFieldHandle {
  /** Puts a refused text back, ahead of anything typed since. */
  restore: (text: string) => void
}

interface MessageFieldProps {
  ref: Ref<MessageFieldHandle>
  tradeButton: ReactNode
  onSend: (text: string) => void
}

export default function MessageField({ ref, tradeButton, onSend }: MessageFieldProps): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { text: '' },
  })
  const {
    field: { ref: inputRef, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' })
  const hasText = value.trim() !== ''
  useDiscardGuard(hasText)
  useImperativeHandle(ref, () => ({
    restore: (text) => {
      onChange(`${text} ${value}`.trim())
      setFocus('text')
    },
  }))

  const submit = handleSubmit(({ text }) => {
    onSend(text)
    reset()
  })
  const send = (): void => void (hasText && submit())

  return (
    <>
      {error && hasText && (
        <Text role="alert" variant="meta" className="text-lose">
          {error.message}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {tradeButton}
        <TextInput
          ref={inputRef}
          value={value}
          onChangeText={onChange}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.muted}
          {...messageInputProps(send)}
          className={cn(
            'web:outline-fill bg-surface text-ink font-body web:field-sizing-content web:resize-none max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl border px-4 py-2.5 text-[1rem]',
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
    </>
  )
}
