import { HISTORY_RANGES, type Form, type HistoryRange } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/EmptyState'
import ChipGroup from '@/components/ChipGroup'
import QueryState from '@/components/QueryState'
import Section from '@/components/Section'
import { historyQuery } from '@/features/values/savedCharts'
import HistoryChart from './HistoryChart'

export default function HistoryPanel({ itemId, form }: { itemId: string; form: Form }): ReactElement {
  const { t } = useTranslation()
  const [range, setRange] = useState<HistoryRange>('30d')
  const query = useQuery(historyQuery(itemId, range))
  const points = query.data?.series[form] ?? []

  return (
    <Section
      title={t('values.history')}
      aside={
        <ChipGroup
          label={t('values.range')}
          options={HISTORY_RANGES}
          value={range}
          labelOf={(option) => t(`values.ranges.${option}`)}
          onChange={setRange}
          className="shrink"
        />
      }
    >
      {!query.data ? (
        <QueryState query={query} rows={2} />
      ) : points.length === 0 ? (
        <EmptyState icon="trending-up-outline" title={t('values.noHistory')} hint={t('values.noHistoryHint')} />
      ) : (
        <HistoryChart key={`${form}:${range}`} points={points} range={range} />
      )}
    </Section>
  )
}
