import { appraisalFor, itemsKeyOf, SIDES, sidesFor } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { setDraft } from '@/features/calculator'
import { linesText, useCatalogue } from '@/features/items'
import { ScamLineWarning } from '@/features/scams'
import { sendOffer } from '@/features/trades/useTradeAction'
import type { Viewpoint } from '@/features/trades/viewpoint'
import { dayAndClockText, dayText } from '@/lib/dates'
import { goToTab } from '@/lib/navigation'
import ActionButton from './ActionButton'
import SideList from './SideList'
import VerdictBanner from './VerdictBanner'

function AcceptAsPosted({ view: { trade, viewerId } }: { view: Viewpoint }): ReactElement | null {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const isSent = trade.offers.some(
    ({ from, status, items }) => from.id === viewerId && status === 'pending' && itemsKeyOf(items) === itemsKeyOf(trade.get)
  )
  if (isSent || trade.get.length === 0) return null

  const terms = { give: linesText(trade.get, catalogue), get: linesText(trade.give, catalogue), name: trade.owner.displayName }
  return (
    <ActionButton
      variant="soft"
      size="sm"
      icon="checkmark"
      label={t('trades.offer.asPosted')}
      done={t('trades.offer.done')}
      question={{
        title: t('trades.offer.asPostedTitle'),
        message: t('trades.offer.asPostedMessage', terms),
        action: t('trades.offer.send'),
      }}
      send={() => sendOffer(trade.id, trade.get)}
      className="grow"
    />
  )
}

/** What changes hands, from the viewer's side, with the verdict and the owner's note. */
export default function Terms({ view }: { view: Viewpoint }): ReactElement {
  const { t } = useTranslation()
  const { trade, viewerId, isOwner } = view
  const sides = sidesFor(trade, viewerId)
  const appraisal = appraisalFor(trade, viewerId, useCatalogue())
  const kept = trade.completedTotals && appraisal
  const check = (): void => {
    setDraft(sides)
    goToTab('Calculator')
  }

  return (
    <View className="gap-2">
      {(kept || !trade.completedAt) && <VerdictBanner appraisal={appraisal} />}
      {SIDES.map((side) => (
        <SideList
          key={side}
          title={t(`trade.sides.${side}`)}
          lines={sides[side]}
          kept={trade.completedAt ? { total: kept?.[side] } : undefined}
        />
      ))}
      {trade.note ? (
        <>
          <Card className="py-2">
            <Text variant="caption">{t(isOwner ? 'trades.detail.ownNote' : 'trades.detail.note')}</Text>
            <Text>{trade.note}</Text>
          </Card>
          {!isOwner && <ScamLineWarning text={trade.note} />}
        </>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {trade.status === 'open' && !isOwner && <AcceptAsPosted view={view} />}
        <Button
          variant="soft"
          size="sm"
          icon="calculator-outline"
          label={t('trades.detail.check')}
          onPress={check}
          className="max-w-full grow"
        />
      </View>
      {trade.status === 'open' && (
        <Text variant="caption">{t('trades.detail.closes', { time: dayAndClockText(trade.closesAt) })}</Text>
      )}
      {trade.completedAt && (
        <Text variant="caption">
          {t(kept ? 'trades.detail.keptValues' : 'trades.detail.completedOn', { day: dayText(trade.completedAt) })}
        </Text>
      )}
    </View>
  )
}
