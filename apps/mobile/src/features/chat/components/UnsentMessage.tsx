import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { dropMessage, retryMessage, type Unsent } from '@/features/chat/outbox'
import Bubble from './Bubble'

interface UnsentMessageProps {
  unsent: Unsent
  /** Takes a refused text back for mending, where the player can type. */
  onEdit?: (text: string) => void
}

export default function UnsentMessage({ unsent, onEdit }: UnsentMessageProps): ReactElement {
  const { t } = useTranslation()
  const { clientId, content, isRefused, isUnsafe, reason = '' } = unsent
  const edit = (): void => {
    onEdit?.(content.text!)
    dropMessage(clientId)
  }
  return (
    <View className="gap-0.5">
      <View className="flex-row justify-end">
        <Bubble {...content} isMine />
      </View>
      {isRefused ? (
        <Notice tone="lose" icon="alert-circle-outline" message={t('chat.notSentBecause', { reason })} className="mt-1">
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button variant="secondary" size="sm" label={t('common.delete')} onPress={() => dropMessage(clientId)} />
            {isUnsafe ? (
              onEdit && <Button variant="secondary" size="sm" label={t('chat.edit')} onPress={edit} />
            ) : (
              <Button variant="secondary" size="sm" label={t('common.tryAgain')} onPress={() => retryMessage(clientId)} />
            )}
          </View>
        </Notice>
      ) : (
        <Text variant="caption" className="px-1 text-right">
          {reason ? t('chat.sendingSoon') : t('chat.sending')}
        </Text>
      )}
    </View>
  )
}
