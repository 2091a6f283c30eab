import { usernameKeyOf } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import Notice from '@/components/Notice'
import QueryList from '@/components/QueryList'
import Text from '@/components/Text'
import { scammersQuery } from '@/features/scams/api'
import ScammerCard from './ScammerCard'

export default function SearchResults({ username }: { username: string }): ReactElement {
  const { t } = useTranslation()
  const query = useQuery(scammersQuery(username))
  // After a failed look-up, an earlier "not listed" must not pass for today's.
  const results = query.isError ? undefined : query.data?.results
  const [closest] = results ?? []
  const notListed = t('scams.notListed', { username })

  return (
    <QueryList
      query={query}
      rows={results}
      keyExtractor={(scammer) => scammer.gameUsername}
      renderItem={({ item }) => <ScammerCard scammer={item} />}
      empty={<EmptyState icon="help-outline" title={notListed} hint={t('scams.notSafe')} />}
      ListHeaderComponent={
        closest && usernameKeyOf(closest.gameUsername) !== usernameKeyOf(username) ? (
          <View className="gap-2 pb-2">
            <Notice message={`${notListed}. ${t('scams.notSafe')}`} />
            <Text variant="label">{t('scams.otherNames')}</Text>
          </View>
        ) : null
      }
      ListFooterComponent={
        results && query.data?.hasMore ? (
          <Text variant="meta" className="pt-3 text-center">
            {t('scams.more')}
          </Text>
        ) : null
      }
    />
  )
}
