import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import UnderlineTabs from '@/components/UnderlineTabs'

interface QueueProps<Status extends string, Row> extends Pick<ComponentProps<typeof QueryList<Row>>, 'query' | 'rows'> {
  title: string
  statuses: readonly Status[]
  status: Status
  labelOf: (status: Status) => string
  onStatus: (status: Status) => void
  cardOf: (row: Row) => ReactElement
}

/** A screen of reports in one status, under the tabs that choose it. */
export default function Queue<Status extends string, Row extends { id: string }>(props: QueueProps<Status, Row>): ReactElement {
  const { t } = useTranslation()
  const { title, statuses, status, labelOf, onStatus, cardOf, query, rows } = props
  const tabs = (
    <UnderlineTabs label={t('moderation.show')} options={statuses} value={status} labelOf={labelOf} onChange={onStatus} />
  )
  return (
    <Screen title={title} tabs={tabs} scrolls={false}>
      <QueryList
        key={status}
        query={query}
        rows={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <View key={item.id}>{cardOf(item)}</View>}
        offline={t('moderation.offline')}
        empty={<EmptyState icon="file-tray-outline" title={t('moderation.empty')} hint={t('moderation.emptyHint')} />}
      />
    </Screen>
  )
}
