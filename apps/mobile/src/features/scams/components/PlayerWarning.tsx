import { NEW_ACCOUNT_DAYS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { playerWarningsQuery } from '@/features/scams/api'
import { useRefetchOn } from '@/lib/api/watch'
import { cn } from '@/lib/cn'
import { useIsOffline } from '@/lib/connection'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** For Pro viewers: whether this player is listed as a scammer or the account is new. No answer never passes for a clean one. */
export default function PlayerWarning({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation()
  const me = useMe()
  const isOffline = useIsOffline()
  const isWanted = Boolean(me?.isPro) && me?.id !== userId
  const { data, isError, isFetching, refetch } = useQuery({ ...playerWarningsQuery(userId), enabled: isWanted })
  useRefetchOn(isWanted ? `player:${userId}` : null, refetch)
  if (!isWanted) return null

  const { listing, isNewAccount } = data ?? {}
  if (!listing && (isOffline || isError))
    return (
      <Notice tone="warn" icon="help-circle-outline" message={t('scams.warnings.notChecked')}>
        {!isOffline && (
          <Button variant="secondary" size="sm" label={t('common.tryAgain')} isBusy={isFetching} onPress={() => refetch()} />
        )}
      </Notice>
    )
  // A clean result takes the same line as the wait for it, so that no button moves under a thumb.
  if (!listing && !isNewAccount)
    return (
      <View className="flex-row items-center gap-1.5">
        <Icon name={data ? 'shield-outline' : 'hourglass-outline'} size={14} color={data ? 'subtle' : 'warn'} />
        <Text variant="caption" className={cn('shrink', !data && 'text-warn')}>
          {t(data ? 'scams.warnings.notListed' : 'scams.warnings.checking')}
        </Text>
      </View>
    )
  return (
    <View className="gap-2">
      {listing && (
        <Notice
          tone={listing.status === 'confirmed' ? 'lose' : 'warn'}
          icon="warning-outline"
          message={t(`scams.warnings.${listing.status}`, { username: listing.gameUsername })}
        >
          <Button
            variant="secondary"
            size="sm"
            label={t('scams.warnings.seeReports')}
            onPress={() => goTo('Scams', { username: listing.gameUsername })}
          />
        </Notice>
      )}
      {isNewAccount && (
        <Notice tone="warn" icon="time-outline" message={t('scams.warnings.newAccount', { days: NEW_ACCOUNT_DAYS })} />
      )}
    </View>
  )
}
