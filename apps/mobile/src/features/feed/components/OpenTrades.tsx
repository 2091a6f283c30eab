import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import type { FeedFilter } from '@/features/feed/api'
import FeedList from './FeedList'
import ItemChip from './ItemChip'

/** The feed under its filters, which begin as given. */
export default function OpenTrades(initial: FeedFilter): ReactElement {
  const { t } = useTranslation()
  const [filter, setFilter] = useState(initial)
  const [reading, setReading] = useState(0)
  const list = filter.has || filter.wants ? 'filtered' : filter.boosted ? 'boosted' : 'all'
  return (
    <>
      <View className="flex-row pt-1 pr-1.5 pl-4">
        <View className="flex-1 flex-row flex-wrap gap-x-1.5">
          <ItemChip side="has" filter={filter} onChange={setFilter} />
          <ItemChip side="wants" filter={filter} onChange={setFilter} />
        </View>
        <IconButton icon="refresh-outline" color="muted" label={t('feed.refresh')} onPress={() => setReading(reading + 1)} />
      </View>
      <FeedList
        key={`${filter.has} ${filter.wants} ${reading}`}
        filter={filter}
        empty={<EmptyState icon="swap-horizontal-outline" title={t(`feed.none.${list}`)} hint={t(`feed.noneHint.${list}`)} />}
      />
    </>
  )
}
