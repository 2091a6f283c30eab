import { BOOST_MS, boostEndOf, SECOND_MS } from '@pet-trade/core'
import type { TradeSummary } from '@pet-trade/core/api/tradeSummary'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import { lengthText } from '@/features/boosts/lengthText'
import { TradeFace } from '@/features/sides'
import { useNow } from '@/lib/hooks/useNow'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import BoostAction from './BoostAction'
import BoostedBadge from './BoostedBadge'
import BoostFacts from './BoostFacts'
import VisitorVerdict from './VisitorVerdict'
import Wishers from './Wishers'

/** All that a player should know before spending a boost. Free players see the same, and a way to Pro. */
export default function BoostSheet({ trade, onClose }: { trade: TradeSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const now = useNow(10 * SECOND_MS)
  const endsAt = boostEndOf(now, Date.parse(trade.closesAt))
  const shortLength = endsAt - now < BOOST_MS ? lengthText(endsAt - now) : undefined

  const action = isPro ? (
    <BoostAction trade={trade} shortLength={shortLength} onDone={onClose} />
  ) : (
    <Button icon="diamond-outline" label={t('boosts.sheet.getPro')} onPress={() => goTo('Paywall')} />
  )

  return (
    <Sheet title={t('boosts.boostTrade')} onClose={onClose} footer={action}>
      {shortLength && (
        <Notice tone="warn" icon="hourglass-outline" message={t('boosts.sheet.closesFirst', { length: shortLength })} />
      )}
      <Wishers tradeId={trade.id} />
      <Section title={t('boosts.sheet.preview')}>
        <VisitorVerdict trade={trade} onLeave={onClose} />
        <TradeFace testID="boost-preview" trade={trade} viewerId={undefined} boostBadge={<BoostedBadge />} />
      </Section>
      <BoostFacts now={now} endsAt={endsAt} />
    </Sheet>
  )
}
