import { appraise, type Appraisal, type TradeSides, type ValueSet } from '@pet-trade/core'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { useCatalogueStore } from '@/features/items'

/** Says that a values update changed the open trade's totals, until the trade is next changed. */
export default function RepricedNotice({ trade: { sides, reading, explanation } }: { trade: PricedTrade }): ReactElement | null {
  const { t } = useTranslation()
  const { valueSet } = reading
  const [old, setOld] = useState<{ sides: TradeSides; valueSet: ValueSet; appraisal: Appraisal } | null>(null)

  useEffect(
    () =>
      useCatalogueStore.subscribe((next, previous) => {
        // The server's first answer is no update, and neither is the external set arriving with Pro.
        if (!previous.etag || (valueSet === 'externalValues' && previous.hasExternalValues !== next.hasExternalValues)) return
        const appraisal = appraise(sides, previous.catalogue, valueSet)
        const { give, get } = appraise(sides, next.catalogue, valueSet)
        if (give !== appraisal.give || get !== appraisal.get) setOld({ sides, valueSet, appraisal })
      }),
    [sides, valueSet]
  )

  if (old?.sides !== sides || old.valueSet !== valueSet) return null
  const [before, now] = [old.appraisal.verdict, explanation.verdict]
  const message =
    before && now && before !== now
      ? t('calculator.repricedFrom', { before: t(`trade.verdicts.${before}`), now: t(`trade.verdicts.${now}`) })
      : t('calculator.repriced')
  return <Notice tone="brand" icon="refresh" message={message} />
}
