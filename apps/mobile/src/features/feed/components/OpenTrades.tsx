import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import type { FeedFilter } from '@/features/feed/api'
import FeedList from './FeedList'
import ItemChip from './ItemChip'

/** The feed under its filters, which begin as given. */
export default function OpenTrades(initial: FeedFilter): ReactElement {
  const { t } = useTranslation()
  const [filter, setFilter] = useState(initial)
  const list = filter.has || filter.wants ? 'filtered' : filter.boosted ? 'boosted' : 'all'
  return (
    <>
      <View className="flex-row flex-wrap gap-x-1.5 px-4 pt-1">
        <ItemChip side="has" filter={filter} onChange={setFilter} />
        <ItemChip side="wants" filter={filter} onChange={setFilter} />
      </View>
      <FeedList
        key={`${filter.has} ${filter.wants}`}
        filter={filter}
        empty={<EmptyState icon="swap-horizontal-outline" title={t(`feed.none.${list}`)} hint={t(`feed.noneHint.${list}`)} />}
      />
    </>
  )
}
