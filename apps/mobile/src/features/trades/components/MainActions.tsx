import type { UserSummary } from '@pet-trade/core/api/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import type { Viewpoint } from '@/features/trades/viewpoint'
import { useIsOffline } from '@/lib/connection'
import { goTo } from '@/lib/navigation'
import ChatButton from './ChatButton'
import EndButton from './EndButton'

export default function MainActions({
  view: { trade, isOwner },
  contact,
}: {
  view: Viewpoint
  contact: UserSummary
}): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  if (useIsSuspended()) return <SuspensionNotice />
  return (
    <View className="flex-row flex-wrap gap-2">
      <ChatButton user={contact} tradeId={trade.id} />
      {isOwner && trade.status === 'pending' && <EndButton tradeId={trade.id} ending="complete" />}
      {!isOwner && trade.status === 'open' && (
        <Button
          label={t('trades.offer.title')}
          disabled={isOffline}
          onPress={() => goTo('MakeOffer', { tradeId: trade.id })}
          className="grow-[3]"
        />
      )}
    </View>
  )
}
