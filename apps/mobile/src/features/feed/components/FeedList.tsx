import { useInfiniteQuery } from '@tanstack/react-query'
import { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import QueryList from '@/components/QueryList'
import { feedQuery, type FeedFilter } from '@/features/feed/api'
import { useSeenTrades } from '@/features/feed/useSeenTrades'
import { TradeCard } from '@/features/trades'
import { goTo } from '@/lib/navigation'

/** Other players' open trades. Those that come into view are counted for their owners. */
export default function FeedList({ filter, empty }: { filter: FeedFilter; empty: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(feedQuery(filter))
  const trades = query.data?.pages.flatMap((page) => page.trades)
  const first = query.data?.pages[0]

  return (
    <QueryList
      {...useSeenTrades(trades)}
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
              variant="soft"
              size="sm"
              icon="rocket-outline"
              label={t('feed.showAllBoosted')}
              onPress={() => goTo('BoostedTrades', { wants: filter.wants })}
              className="mt-2"
            />
          )}
        </>
      )}
    />
  )
}
