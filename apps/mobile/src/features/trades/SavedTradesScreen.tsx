import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/commons/Button'
import EmptyState from '@/components/commons/EmptyState'
import QueryList from '@/components/commons/QueryList'
import Screen from '@/components/commons/Screen'
import TradeCard from '@/components/trade/TradeCard'
import ProFirst from '@/components/user/ProFirst'
import { savedTradesQuery } from '@/lib/api/trades'
import { goToTab } from '@/lib/navigation'

function SavedList(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(savedTradesQuery)
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.trades)}
      keyExtractor={(trade) => trade.id}
      renderItem={({ item }) => <TradeCard trade={item} />}
      empty={
        <EmptyState icon="bookmark-outline" title={t('trades.saved.none')} hint={t('trades.saved.noneHint')}>
          <Button variant="secondary" label={t('trades.detail.browse')} onPress={() => goToTab('Trades')} />
        </EmptyState>
      }
    />
  )
}

export default function SavedTradesScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('trades.saved.title')} scrolls={false}>
      <ProFirst hint={t('trades.saved.proHint')}>
        <SavedList />
      </ProFirst>
    </Screen>
  )
}
