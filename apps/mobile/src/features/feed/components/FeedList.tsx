import { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import QueryList from '@/components/QueryList'
import type { FeedFilter } from '@/features/feed/api'
import { useFeed } from '@/features/feed/useFeed'
import { useSeenTrades } from '@/features/feed/useSeenTrades'
import { TradeCard } from '@/features/trades'
import { goTo } from '@/lib/navigation'

/** Other players' open trades. Those that come into view are counted for their owners. */
export default function FeedList({ filter, empty }: { filter: FeedFilter; empty: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const { listRef, query, first, hasNew } = useFeed(filter)
  const trades = query.data?.pages.flatMap((page) => page.trades)

  return (
    <View className="flex-1">
      <QueryList
        {...useSeenTrades(trades)}
        ref={listRef}
        query={query}
        rows={trades}
        empty={empty}
        offline={t('feed.offline')}
        keyExtractor={(trade) => trade.id}
        renderItem={({ item, index }) => (
          <>
            <TradeCard trade={item} />
            {first?.hasMoreBoosted && index === first.pinnedCount - 1 && (
              <Button
                variant="ghost"
                size="sm"
                icon="rocket-outline"
                label={t('feed.showAllBoosted')}
                onPress={() => goTo('BoostedTrades', filter)}
                className="mt-2"
              />
            )}
          </>
        )}
      />
      {hasNew && (
        <Button
          size="sm"
          icon="arrow-up"
          label={t('feed.showNew')}
          isBusy={query.isRefetching}
          onPress={query.refetch}
          className="shadow-floating absolute top-1 self-center rounded-full px-4"
        />
      )}
    </View>
  )
}
