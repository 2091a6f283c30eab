import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/commons/EmptyState'
import QueryList from '@/components/commons/QueryList'
import Screen from '@/components/commons/Screen'
import SignInFirst from '@/components/user/SignInFirst'
import { boostsQuery } from '@/lib/api/boosts'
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
      empty={<EmptyState icon="rocket-outline" title={t('boosts.mine.none')} hint={t('boosts.mine.noneHint')} />}
    />
  )
}

export default function MyBoostsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('boosts.mine.title')} scrolls={false}>
      <SignInFirst hint={t('boosts.mine.signInHint')}>
        <Boosts />
      </SignInFirst>
    </Screen>
  )
}
