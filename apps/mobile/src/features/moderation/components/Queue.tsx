import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import OfflineNotice from '@/components/OfflineNotice'
import QueryList from '@/components/QueryList'
import UnderlineTabs from '@/components/UnderlineTabs'

interface QueueProps<Status extends string, Row> extends Pick<ComponentProps<typeof QueryList<Row>>, 'query' | 'rows'> {
  statuses: readonly Status[]
  status: Status
  labelOf: (status: Status) => string
  onStatus: (status: Status) => void
  cardOf: (row: Row) => ReactElement
}

/** Reports in one status, under the tabs that choose it. */
export default function Queue<Status extends string, Row extends { id: string }>(props: QueueProps<Status, Row>): ReactElement {
  const { t } = useTranslation()
  const { statuses, status, labelOf, onStatus, cardOf, query, rows } = props
  return (
    <QueryList
      query={query}
      rows={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <View key={item.id}>{cardOf(item)}</View>}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <UnderlineTabs label={t('moderation.show')} options={statuses} value={status} labelOf={labelOf} onChange={onStatus} />
          <OfflineNotice message={t('moderation.offline')} />
        </View>
      }
      empty={<EmptyState icon="file-tray-outline" title={t('moderation.empty')} hint={t('moderation.emptyHint')} />}
    />
  )
}
