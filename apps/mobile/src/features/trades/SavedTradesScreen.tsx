import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import { goToTab } from '@/lib/navigation'
import { savedTradesQuery } from './api'
import TradeCard from './components/TradeCard'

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
      <SavedList />
    </Screen>
  )
}
