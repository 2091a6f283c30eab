import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import type { Viewpoint } from '@/features/trades/viewpoint'
import { useIsOffline } from '@/lib/connection'
import { goTo } from '@/lib/navigation'
import ChatButton from './ChatButton'
import EndButton from './EndButton'

export const hasMainActions = ({ trade, isOwner, partner }: Viewpoint): boolean =>
  trade.status !== 'hidden' && (!isOwner || partner !== undefined)

export default function MainActions({ view: { trade, isOwner, partner } }: { view: Viewpoint }): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  return (
    <View className="flex-row flex-wrap gap-2">
      <ChatButton user={partner ?? trade.owner} tradeId={trade.id} />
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
