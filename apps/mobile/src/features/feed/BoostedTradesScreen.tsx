import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Badge from '@/components/Badge'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useCatalogue } from '@/features/items'
import type { ScreenProps } from '@/lib/navigation'
import FeedList from './components/FeedList'

export default function BoostedTradesScreen({ route: { params } }: ScreenProps<'BoostedTrades'>): ReactElement {
  const { t } = useTranslation()
  const wanted = useCatalogue().byId.get(params?.wants ?? '')
  return (
    <Screen title={t('feed.boostedTitle')} scrolls={false}>
      {wanted && (
        <Badge
          tone="brand"
          icon="funnel-outline"
          label={t('feed.filter.chosen', { item: wanted.name })}
          className="mx-4 mt-2 self-start"
        />
      )}
      <FeedList
        filter={{ boosted: true, wants: wanted?.id }}
        empty={<EmptyState icon="rocket-outline" title={t('feed.noneBoosted')} hint={t('feed.noneBoostedHint')} />}
      />
    </Screen>
  )
}
