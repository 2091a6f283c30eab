import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useQuestion } from '@/lib/confirm'
import Button from './Button'
import Overlay from './Overlay'
import Text from './Text'

/** Draws the question that `confirm` asks. */
export default function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation()
  const question = useQuestion(({ current }) => current)
  if (!question) return null
  const { title, message, action, isDestructive, isNews, answer } = question

  return (
    <Overlay label={title} onClose={() => answer(false)} kind="dialog">
      <ScrollView className="bg-surface rounded-2xl" contentContainerClassName="gap-2 p-5">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text className="text-muted">{message}</Text> : null}
        <View className="mt-3 flex-row flex-wrap gap-3">
          {!isNews && <Button variant="secondary" label={t('common.cancel')} onPress={() => answer(false)} className="grow" />}
          <Button variant={isDestructive ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} className="grow" />
        </View>
      </ScrollView>
    </Overlay>
  )
}
