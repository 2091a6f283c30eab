import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/commons/Card'
import EmptyState from '@/components/commons/EmptyState'
import QueryList from '@/components/commons/QueryList'
import Screen from '@/components/commons/Screen'
import Text from '@/components/commons/Text'
import ModeratorOnly from '@/components/user/ModeratorOnly'
import { useModerationLog } from '@/lib/api/moderation'
import { clockText, dayText } from '@/lib/dates'

function Log(): ReactElement {
  const { t } = useTranslation()
  const query = useModerationLog()
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.entries)}
      keyExtractor={(entry) => String(entry.seq)}
      renderItem={({ item: { detail, moderator, at } }) => (
        <Card className="gap-1">
          <Text>{detail}</Text>
          <Text variant="caption">
            {t('moderation.logLine', { who: moderator ?? t('moderation.nobody'), day: dayText(at), clock: clockText(at) })}
          </Text>
        </Card>
      )}
      empty={<EmptyState icon="time-outline" title={t('moderation.logEmpty')} hint={t('moderation.logEmptyHint')} />}
    />
  )
}

export default function ModerationLogScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.log')} scrolls={false}>
      <ModeratorOnly>
        <Log />
      </ModeratorOnly>
    </Screen>
  )
}
