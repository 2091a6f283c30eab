import type { InboxRow } from '@pet-trade/core/api/inbox'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import Icon from '@/components/Icon'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { TONES } from '@/components/tones'
import { ItemTile, shownItem, useCatalogue } from '@/features/items'
import { cn } from '@/lib/cn'
import { useTimeAgo } from '@/lib/dates'
import { goToTab } from '@/lib/navigation'
import { useInbox } from './api'
import { noticeOf } from './notices'
import { useReading } from './useReading'

function Row({ row, onPress }: { row: InboxRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const catalogue = useCatalogue()
  const { icon, tone, title, body } = noticeOf(row, catalogue)
  const { itemId } = row.facts
  return (
    <Card
      testID="notice"
      onPress={onPress}
      className={cn('flex-row items-center gap-4', !row.isRead && 'border-tint-strong bg-tint')}
    >
      <View>
        {itemId && <ItemTile item={shownItem(itemId, catalogue)} size={48} />}
        <View
          className={cn(
            'border-line bg-surface items-center justify-center rounded-full border',
            itemId ? 'absolute -right-1.5 -bottom-1.5 size-6' : 'size-12'
          )}
        >
          <Icon name={icon} size={itemId ? 14 : 24} color={TONES[tone].icon} />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="meta">{body}</Text>
        <Text variant="caption" className={cn(!row.isRead && 'text-brand')}>
          {row.isRead ? timeAgo(row.createdAt) : `${t('inbox.isNew')} · ${timeAgo(row.createdAt)}`}
        </Text>
      </View>
    </Card>
  )
}

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useInbox()
  const { mark, open } = useReading()
  const newest = query.data?.find(({ isRead }) => !isRead)
  const readAll = newest && (
    <Button variant="ghost" size="sm" label={t('inbox.readAll')} onPress={() => mark({ id: newest.id, andAllBefore: true })} />
  )

  return (
    <Screen title={t('inbox.title')} scrolls={false} actions={readAll}>
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <Row row={item} onPress={() => open(item)} />}
        empty={
          <EmptyState icon="notifications-outline" title={t('inbox.none')} hint={t('inbox.noneHint')}>
            <Button variant="secondary" label={t('inbox.browse')} onPress={() => goToTab('Trades')} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
