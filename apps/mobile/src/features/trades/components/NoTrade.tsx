import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import type { LoadedTrade } from '@/features/trades/useTrade'
import { goToTab } from '@/lib/navigation'

export default function NoTrade({ isGone, query }: Omit<LoadedTrade, 'trade'>): ReactElement {
  const { t } = useTranslation()
  if (!isGone) return <QueryState query={query} />
  return (
    <EmptyState icon="swap-horizontal" title={t('trades.detail.gone')} hint={t('trades.detail.goneHint')}>
      <Button variant="secondary" label={t('trades.detail.browse')} onPress={() => goToTab('Trades')} />
    </EmptyState>
  )
}
