import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/QueryState'
import ReloadNotice from '@/components/ReloadNotice'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useTimeAgo } from '@/lib/dates'
import { analyticsQuery } from './api'
import HourHeatmap from './components/HourHeatmap'
import Movers from './components/Movers'
import Ranking from './components/Ranking'
import VerdictShares from './components/VerdictShares'

function Figures(): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const query = useQuery(analyticsQuery)
  if (!query.data) return <QueryState query={query} />
  const { countedAt, mostOffered, mostWanted, verdicts, posts, risers, fallers } = query.data
  return (
    <>
      <ReloadNotice query={query} />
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
      <Figures />
    </Screen>
  )
}
