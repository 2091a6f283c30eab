import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { clockText, dayText } from '@/lib/dates'
import { moderationLogQuery } from './api'

export default function ModerationLogScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(moderationLogQuery)
  return (
    <Screen title={t('moderation.log')} scrolls={false}>
      <QueryList
        query={query}
        rows={query.data?.pages.flatMap((page) => page.entries)}
        keyExtractor={(entry) => String(entry.seq)}
        renderItem={({ item: { detail, moderator, player, at } }) => (
          <Card className="gap-1">
            <Text>{detail}</Text>
            {player && <Text variant="meta">{t('moderation.logPlayer', { name: player.displayName })}</Text>}
            <Text variant="caption">
              {t('moderation.logLine', { who: moderator ?? t('moderation.nobody'), day: dayText(at), clock: clockText(at) })}
            </Text>
          </Card>
        )}
        empty={<EmptyState icon="time-outline" title={t('moderation.logEmpty')} hint={t('moderation.logEmptyHint')} />}
      />
    </Screen>
  )
}
