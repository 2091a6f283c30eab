import type { MyOffer } from '@pet-trade/core/api/trades'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/EmptyState'
import QueryList from '@/components/QueryList'
import { TradeFace } from '@/features/sides'
import { myOffersQuery } from '@/features/trades/api'
import { offerStatusOf, withOffer } from '@/features/trades/viewpoint'
import { goTo } from '@/lib/navigation'

function MyOfferCard({ offer }: { offer: MyOffer }): ReactElement {
  const { items, status, createdAt, trade } = offer
  const asOffered = { ...withOffer(trade, items), status: status === 'pending' ? 'open' : 'closed' } as const
  const shown = status === 'accepted' ? trade : asOffered
  return (
    <TradeFace
      testID="my-offer"
      trade={{ ...shown, createdAt, note: null }}
      viewerId={undefined}
      status={shown.status === 'completed' ? 'completed' : offerStatusOf(offer)}
      onPress={() => goTo('TradeDetail', { tradeId: trade.id })}
    />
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
