import { appraisalFor, DAY_MS, MINUTE_MS } from '@pet-trade/core'
import type { TradeOffer } from '@pet-trade/core/api/trades'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { linesText, useCatalogue, valueText } from '@/features/items'
import { PlayerWarning } from '@/features/scams'
import { StatusBadge, VerdictBadge } from '@/features/sides'
import { answerOffer } from '@/features/trades/api'
import { offerStatusOf, withOffer, type Viewpoint } from '@/features/trades/viewpoint'
import { cn } from '@/lib/cn'
import { dayAndClockText } from '@/lib/dates'
import { useNow } from '@/lib/hooks/useNow'
import ActionButton from './ActionButton'
import ChatButton from './ChatButton'
import ItemRows from './ItemRows'
import PlayerRow from './PlayerRow'

interface OfferCardProps {
  offer: TradeOffer
  view: Viewpoint
}

function Answers({ offer, view: { trade, viewerId, isOwner } }: OfferCardProps): ReactElement | null {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const closesSoon = Date.parse(trade.closesAt) - useNow(MINUTE_MS) < DAY_MS
  const button = (answer: 'accept' | 'decline' | 'withdraw') =>
    ({
      size: 'sm',
      className: 'grow',
      label: t(`trades.${answer}.action`),
      done: t(`trades.${answer}.done`),
      send: () => answerOffer(offer.id, answer),
    }) as const

  if (offer.from.id === viewerId) return <ActionButton {...button('withdraw')} variant="secondary" />
  if (!isOwner) return null
  const terms = t('trades.accept.message', { give: linesText(trade.give, catalogue), get: linesText(offer.items, catalogue) })
  const message = closesSoon ? `${terms}\n\n${t('trades.accept.soon', { time: dayAndClockText(trade.closesAt) })}` : terms
  return (
    <View className="flex-row flex-wrap gap-2">
      <ChatButton user={offer.from} tradeId={trade.id} size="sm" />
      <ActionButton {...button('decline')} variant="secondary" />
      <ActionButton
        {...button('accept')}
        question={{ title: t('trades.accept.title'), message, action: t('trades.accept.action') }}
      />
    </View>
  )
}

/** An offer with its verdict: the owner's side for the owner, and the maker's side for everyone else. */
export default function OfferCard({ offer, view }: OfferCardProps): ReactElement {
  const { t } = useTranslation()
  const { trade, viewerId, isOwner } = view
  const { give, get, verdict } = appraisalFor(withOffer(trade, offer.items), viewerId, useCatalogue())
  const isWaiting = offer.status === 'pending'
  const isMine = offer.from.id === viewerId
  const totals = { give: valueText(give), get: valueText(get) }

  return (
    <Card testID="offer" className={cn('gap-2', !isWaiting && offer !== view.deal && 'bg-sunken')}>
      <PlayerRow user={offer.from} since={offer.createdAt}>
        <StatusBadge status={offerStatusOf(offer)} />
      </PlayerRow>
      {isWaiting && !isMine && <PlayerWarning userId={offer.from.id} />}
      <ItemRows lines={offer.items} hasValues={isWaiting} />
      {isWaiting && (
        <>
          <View className="flex-row flex-wrap items-center gap-2">
            <VerdictBadge verdict={verdict} />
            {verdict && (
              <Text variant="meta" className="shrink">
                {t(isOwner || isMine ? 'trades.offers.yourTotals' : 'trades.offers.theirTotals', totals)}
              </Text>
            )}
          </View>
          <Answers offer={offer} view={view} />
        </>
      )}
    </Card>
  )
}
