import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/commons/EmptyState'
import { useMe } from '@/store/session'

export default function ModeratorOnly({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  if (useMe()?.role === 'moderator') return <>{children}</>
  return (
    <View className="p-4">
      <EmptyState icon="lock-closed-outline" title={t('common.moderatorsOnly')} />
    </View>
  )
}
