import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/commons/QueryState'
import Screen from '@/components/commons/Screen'
import Text from '@/components/commons/Text'
import ProFirst from '@/components/user/ProFirst'
import { analyticsQuery } from '@/lib/api/analytics'
import { timeAgo } from '@/lib/dates'
import HourHeatmap from './components/HourHeatmap'
import Movers from './components/Movers'
import Ranking from './components/Ranking'
import VerdictShares from './components/VerdictShares'

function Figures(): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(analyticsQuery)
  if (!query.data) return <QueryState query={query} />
  const { countedAt, mostOffered, mostWanted, verdicts, posts, risers, fallers } = query.data
  return (
    <>
      <Text variant="meta">{t('analytics.countedAt', { ago: timeAgo(countedAt) })}</Text>
      <Ranking title={t('analytics.mostOffered')} ranking={mostOffered} />
      <Ranking title={t('analytics.mostWanted')} ranking={mostWanted} />
      <VerdictShares verdicts={verdicts} />
      <HourHeatmap posts={posts} />
      <Movers movers={[...risers, ...fallers]} />
    </>
  )
}

export default function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('analytics.title')}>
      <ProFirst hint={t('analytics.proHint')}>
        <Figures />
      </ProFirst>
    </Screen>
  )
}
