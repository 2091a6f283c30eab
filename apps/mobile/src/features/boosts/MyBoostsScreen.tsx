import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Screen from '@/components/Screen'
import { boostsQuery } from './api'
import BoostRow from './components/BoostRow'
import NextBoost from './components/NextBoost'

function Boosts(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery({ ...boostsQuery(), subscribed: useIsFocused() })
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.boosts)}
      keyExtractor={(boost) => boost.id}
      renderItem={({ item, index }) => <BoostRow key={item.id} boost={item} isLatest={index === 0} />}
      ListHeaderComponent={NextBoost}
      ListHeaderComponentStyle={{ paddingTop: 8, paddingBottom: 16 }}
      empty={<EmptyState icon="rocket-outline" title={t('boosts.mine.none')} hint={t('boosts.mine.noneHint')} />}
    />
  )
}

export default function MyBoostsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('boosts.mine.title')} scrolls={false}>
      <Boosts />
    </Screen>
  )
}
