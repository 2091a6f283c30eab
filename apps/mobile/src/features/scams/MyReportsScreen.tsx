import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { goTo } from '@/lib/navigation'
import { myReportsQuery } from './api'
import ScamReportCard from './components/ScamReportCard'

function ReportList(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(myReportsQuery)
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.reports)}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => (
        <ScamReportCard report={item}>
          <Text variant="meta">{t(`scams.mine.${item.status}`)}</Text>
        </ScamReportCard>
      )}
      empty={
        <EmptyState icon="document-text-outline" title={t('scams.mine.empty')} hint={t('scams.mine.emptyHint')}>
          <Button variant="secondary" label={t('scams.report')} onPress={() => goTo('ReportScam')} />
        </EmptyState>
      }
    />
  )
}

export default function MyReportsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('scams.myReports')} scrolls={false}>
      <ReportList />
    </Screen>
  )
}
