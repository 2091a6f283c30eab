import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Section from '@/components/Section'
import Text from '@/components/Text'
import type { Viewpoint } from '@/features/trades/viewpoint'
import OfferCard from './OfferCard'

const OFFERS_AT_A_TIME = 5

export default function Offers({ view }: { view: Viewpoint }): ReactElement | null {
  const { t } = useTranslation()
  const [shown, setShown] = useState(OFFERS_AT_A_TIME)
  const { offers, offerCount: total, status } = view.trade

  if (total === 0) {
    if (status !== 'open') return null
    return (
      <Section title={t('trades.offers.title')}>
        <Text variant="meta">{t(view.isOwner ? 'trades.offers.noneYours' : 'trades.offers.none')}</Text>
      </Section>
    )
  }
  return (
    <Section title={t('trades.offers.counted', { total })}>
      {offers.slice(0, shown).map((offer) => (
        <OfferCard key={offer.id} offer={offer} view={view} />
      ))}
      {shown < offers.length ? (
        <Button variant="soft" label={t('trades.offers.more')} onPress={() => setShown(shown + OFFERS_AT_A_TIME)} />
      ) : (
        total > offers.length && <Text variant="meta">{t('trades.offers.capped', { shown: offers.length, total })}</Text>
      )}
    </Section>
  )
}
