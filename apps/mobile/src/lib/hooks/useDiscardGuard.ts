import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '@/lib/confirm'

/** Asks before a screen with unsaved input is left. Call the returned function just before leaving after a save. */
export const useDiscardGuard = (hasUnsavedInput: boolean): (() => void) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSaved = useRef(false)
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = { title: t('common.discardTitle'), action: t('common.discard'), isDestructive: true }
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action)
  })
  return () => void (isSaved.current = true)
}
