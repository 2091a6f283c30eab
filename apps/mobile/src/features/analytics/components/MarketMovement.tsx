import type { Form } from '@pet-trade/core'
import type { ItemMarket } from '@pet-trade/core/api/analytics'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import QueryState from '@/components/QueryState'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { itemMarketQuery } from '@/features/analytics/api'
import { useCatalogue } from '@/features/items'
import { useIsPro } from '@/lib/session'
import MoveBadge from './MoveBadge'

function Row({ label, hint, children }: { label: string; hint?: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text>{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {children}
    </View>
  )
}

function Figures({ market, form, value }: { market: ItemMarket; form: Form; value?: number }): ReactElement {
  const { t } = useTranslation()
  const { offered, offeredBefore, wanted } = market
  const dayAgoValue = market.dayAgoValues[form]
  const change = offered - offeredBefore
  const trend = change > 0 ? 'more' : change < 0 ? 'fewer' : 'same'
  return (
    <Card className="gap-3">
      {offered + offeredBefore + wanted === 0 ? (
        <Text variant="meta">{t('analytics.market.noActivity')}</Text>
      ) : (
        <>
          <Row label={t('analytics.market.offered')} hint={t(`analytics.market.${trend}`, { change: Math.abs(change) })}>
            <Text variant="figure">{t('analytics.traders', { count: offered })}</Text>
          </Row>
          <Row label={t('analytics.market.wanted')}>
            <Text variant="figure">{t('analytics.traders', { count: wanted })}</Text>
          </Row>
        </>
      )}
      <Row label={t('analytics.market.value')}>
        {dayAgoValue && value !== undefined ? (
          <MoveBadge from={dayAgoValue} to={value} />
        ) : (
          <Text variant="meta">{t('analytics.market.noHistory')}</Text>
        )}
      </Row>
    </Card>
  )
}

/** For Pro, on Item Detail: the offer count and the 24-hour change. */
export default function MarketMovement({ itemId, form }: { itemId: string; form: Form }): ReactElement | null {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const query = useQuery({ ...itemMarketQuery(itemId), enabled: isPro })
  const value = useCatalogue().byId.get(itemId)?.values[form]
  if (!isPro) return null
  return (
    <Section title={t('analytics.market.title')} aside={<Text variant="meta">{t('analytics.lastDay')}</Text>}>
      {query.data ? <Figures market={query.data} form={form} value={value} /> : <QueryState query={query} rows={1} />}
    </Section>
  )
}
