import { NEW_ACCOUNT_DAYS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { playerWarningsQuery } from '@/features/scams/api'
import { useIsOffline } from '@/lib/connection'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

/** For Pro viewers: a banner when this player is listed as a scammer or the account is new. */
export default function PlayerWarning({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation()
  const me = useMe()
  const isOffline = useIsOffline()
  const isWanted = Boolean(me?.isPro) && me?.id !== userId
  const { data, isError } = useQuery({ ...playerWarningsQuery(userId), enabled: isWanted })
  if (!isWanted) return null
  // Silence would read as "nothing found". Offline, the screen already says why nothing loads.
  if (!data) return isError && !isOffline ? <Notice tone="neutral" message={t('scams.warnings.notChecked')} /> : null

  const { listing, isNewAccount } = data
  if (!listing && !isNewAccount) return null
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
