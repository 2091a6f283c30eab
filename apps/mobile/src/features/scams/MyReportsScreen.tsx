import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/commons/Button'
import EmptyState from '@/components/commons/EmptyState'
import QueryList from '@/components/commons/QueryList'
import Screen from '@/components/commons/Screen'
import Text from '@/components/commons/Text'
import ScamReportCard from '@/components/safety/ScamReportCard'
import SignInFirst from '@/components/user/SignInFirst'
import { useMyReports } from '@/lib/api/scams'
import { goTo } from '@/lib/navigation'

function ReportList(): ReactElement {
  const { t } = useTranslation()
  const query = useMyReports()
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
      <SignInFirst hint={t('scams.mine.signIn')}>
        <ReportList />
      </SignInFirst>
    </Screen>
  )
}
