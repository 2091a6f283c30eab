import type { Item } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/EmptyState'
import FeedList from './FeedList'

export default function OpenTrades({ wanted }: { wanted: Item | undefined }): ReactElement {
  const { t } = useTranslation()
  const empty = wanted ? (
    <EmptyState icon="funnel-outline" title={t('feed.noneWanting', { item: wanted.name })} hint={t('feed.noneWantingHint')} />
  ) : (
    <EmptyState icon="swap-horizontal-outline" title={t('feed.none')} hint={t('feed.noneHint')} />
  )
  return <FeedList filter={{ wants: wanted?.id }} empty={empty} />
}
