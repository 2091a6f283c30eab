import { appraise } from '@pet-trade/core'
import type { MyOffer } from '@pet-trade/core/api/trades'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'
import { UserLine } from '@/features/players'
import { SidesSummary, StatusBadge, VerdictBadge } from '@/features/sides'
import { myOffersQuery } from '@/features/trades/api'
import { useTimeAgo } from '@/lib/dates'
import { goTo } from '@/lib/navigation'

function MyOfferCard({ offer: { items, status, createdAt, trade } }: { offer: MyOffer }): ReactElement {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo()
  const sides = { give: items, get: trade.give }
  const { verdict } = appraise(sides, useCatalogue())
  const isLive = status === 'pending' || (status === 'accepted' && trade.status === 'pending')

  return (
    <Card testID="my-offer" onPress={() => goTo('TradeDetail', { tradeId: trade.id })} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <UserLine user={trade.owner} detail={timeAgo(createdAt)} />
        <View className="flex-row flex-wrap gap-1">
          {isLive && <VerdictBadge verdict={verdict} />}
          <StatusBadge status={status === 'accepted' && !isLive ? trade.status : status} />
        </View>
      </View>
      <SidesSummary sides={sides} />
      {status === 'accepted' && isLive && <Text variant="meta">{t('trades.myOffers.accepted')}</Text>}
    </Card>
  )
}

/** The signed-in player's offers, newest first. It fills its parent and scrolls by itself. */
export default function MyOffersList(): ReactElement {
  const { t } = useTranslation()
  const query = useInfiniteQuery(myOffersQuery)
  return (
    <QueryList
      query={query}
      rows={query.data?.pages.flatMap((page) => page.offers)}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item }) => <MyOfferCard offer={item} />}
      empty={<EmptyState icon="hand-left-outline" title={t('trades.myOffers.none')} hint={t('trades.myOffers.noneHint')} />}
    />
  )
}
