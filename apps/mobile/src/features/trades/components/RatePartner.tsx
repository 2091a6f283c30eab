import { MAX_STARS } from '@pet-trade/core'
import type { TradeDetail } from '@pet-trade/core/api/trades'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import { rateTrade } from '@/features/trades/api'
import ActionButton from './ActionButton'

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1)

export default function RatePartner({ trade, name }: { trade: TradeDetail; name: string }): ReactElement {
  const { t } = useTranslation()
  const [stars, setStars] = useState(0)
  if (trade.myRating !== null)
    return <Notice icon="star" message={t('trades.rating.given', { name, stars: trade.myRating, max: MAX_STARS })} />

  const title = t('trades.rating.title', { name })
  return (
    <Card>
      <Section title={title}>
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap justify-center">
          {STARS.map((count) => (
            <IconButton
              key={count}
              role="radio"
              aria-checked={count === stars}
              icon={count <= stars ? 'star' : 'star-outline'}
              color="brand"
              label={t('trades.rating.stars', { count })}
              onPress={() => setStars(count)}
            />
          ))}
        </View>
        <ActionButton
          label={t('trades.rating.send')}
          done={t('trades.rating.done')}
          disabled={stars === 0}
          send={() => rateTrade(trade.id, stars)}
        />
      </Section>
    </Card>
  )
}
