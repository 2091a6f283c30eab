import { buildOffers, roundedUp, spareLinesOf, withLine, type TradeLine } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { priceTrade } from '@/features/calculator/pricedTrade'
import { plainReading, type Reading } from '@/features/calculator/reading'
import { amountText, sentenceOf } from '@/features/calculator/verdictText'
import { useCatalogue } from '@/features/items'
import { useHoldings } from '@/features/picker'
import { goTo } from '@/lib/navigation'
import OfferCard from './OfferCard'

interface OffersProps {
  wanted: TradeLine[]
  /** Gets the offer in slots. */
  onChoose: (give: TradeLine[]) => void
}

function Offers({ wanted, reading, onChoose }: OffersProps & { reading: Reading }): ReactElement {
  const { t } = useTranslation()
  const holdings = useHoldings()
  const owned = spareLinesOf(holdings)
  const { sides, explanation } = priceTrade({ give: [], get: wanted }, reading)
  const { offers, short } = buildOffers(sides, reading.catalogue, { owned, valueSet: reading.valueSet })

  if (explanation.noVerdict === 'unlisted')
    return <EmptyState icon="help-circle-outline" title={t('trade.noVerdict')} hint={sentenceOf(explanation, reading)} />
  if (offers.length === 0) {
    const why = owned.length === 0 ? 'nothing' : short > 0 ? 'short' : 'noMix'
    return (
      <EmptyState
        icon="bag-handle-outline"
        title={t(`calculator.offers.${why}`, { amount: amountText(roundedUp(short), reading) })}
        hint={t(`calculator.offers.${why}Hint`)}
      >
        <Button label={t('calculator.offers.toMyItems')} onPress={() => goTo('MyItems')} />
      </EmptyState>
    )
  }
  return (
    <>
      <Text variant="meta">{t('calculator.offers.intro', { amount: amountText(explanation.get, reading) })}</Text>
      {offers.map((offer) => (
        <OfferCard key={offer.units} offer={offer} reading={reading} onPress={() => onChoose(offer.lines.reduce(withLine, []))} />
      ))}
      <Text variant="caption">{t('calculator.offers.leftOut')}</Text>
    </>
  )
}

/** "Build my offer", and the Fair offers from My items that it opens. They are read in points unless `reading` says otherwise. */
export default function OfferBuilder({
  wanted,
  reading,
  onChoose,
  className,
}: OffersProps & { reading?: Reading; className?: string }): ReactElement {
  const { t } = useTranslation()
  const plain = plainReading(useCatalogue())
  const [isOpen, setIsOpen] = useState(false)
  const choose = (give: TradeLine[]): void => {
    setIsOpen(false)
    onChoose(give)
  }
  return (
    <>
      <Button
        icon="sparkles-outline"
        label={t('calculator.offers.build')}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && (
        <Sheet title={t('calculator.offers.build')} onClose={() => setIsOpen(false)}>
          <Offers wanted={wanted} reading={reading ?? plain} onChoose={choose} />
        </Sheet>
      )}
    </>
  )
}
