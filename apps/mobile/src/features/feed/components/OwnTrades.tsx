import type { FeedTrade } from '@pet-trade/core/api/feed'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import { boostEndTimeOf, BoostSheet, Countdown, useIsBoosted } from '@/features/boosts'
import { ownTradesQuery } from '@/features/feed/api'
import { TradeCard } from '@/features/trades'
import { goTo } from '@/lib/navigation'

function OwnTrade({ trade, onBoost }: { trade: FeedTrade; onBoost: () => void }): ReactElement {
  const { t } = useTranslation()
  const isBoosted = useIsBoosted(trade)
  return (
    <View className="bg-sunken rounded-xl">
      <TradeCard trade={trade} />
      {trade.status === 'open' && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-3">
          <View className="shrink grow flex-row flex-wrap items-center gap-x-2 py-2">
            {trade.waitingOffers ? <Badge tone="warn" label={t('feed.waitingOffers', { count: trade.waitingOffers })} /> : null}
            {isBoosted && <Countdown endsAt={boostEndTimeOf(trade)!} />}
          </View>
          {isBoosted ? (
            <Button variant="ghost" size="sm" label={t('boosts.results.see')} onPress={() => goTo('MyBoosts')} />
          ) : (
            <Button variant="ghost" size="sm" icon="rocket-outline" label={t('boosts.boost')} onPress={onBoost} />
          )}
        </View>
      )}
    </View>
  )
}

export default function OwnTrades(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(ownTradesQuery)
  const [boosting, setBoosting] = useState<FeedTrade>()
  return (
    <>
      <QueryList
        query={query}
        rows={query.data?.pages.flatMap((page) => page.trades)}
        keyExtractor={(trade) => trade.id}
        renderItem={({ item }) => <OwnTrade trade={item} onBoost={() => setBoosting(item)} />}
        empty={<EmptyState icon="swap-horizontal-outline" title={t('feed.noneOwn')} hint={t('feed.noneOwnHint')} />}
      />
      {boosting && <BoostSheet trade={boosting} onClose={() => setBoosting(undefined)} />}
    </>
  )
}
