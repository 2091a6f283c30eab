import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { useIsOffline } from '@/lib/connection'
import Button from './Button'
import OfflineNotice from './OfflineNotice'
import type { QueryStatus } from './QueryState'
import Text from './Text'

interface ReloadNoticeProps {
  query: QueryStatus & { isRefetchError?: boolean }
  /** Said instead while offline, on a screen where that means more than old data. */
  offline?: string
  className?: string
}

/** Says that the data on screen is old, because fetching it again failed. */
export default function ReloadNotice({ query, offline, className }: ReloadNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  if (useIsOffline() && offline) return <OfflineNotice message={offline} className={className} />
  if (!query.isRefetchError) return null
  return (
    <View role="alert" className={cn('bg-warn-soft flex-row items-center rounded-lg pl-3', className)}>
      <Text variant="meta" className="text-warn flex-1 py-1.5">
        {t('common.notReloaded')}
      </Text>
      <Button
        variant="ghost"
        size="sm"
        label={t('common.tryAgain')}
        isBusy={query.isFetching}
        onPress={() => query.refetch()}
        className="max-w-[45%]"
      />
    </View>
  )
}
