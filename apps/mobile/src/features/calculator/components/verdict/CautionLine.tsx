import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { shownItem } from '@/features/items'

/** The one caution that matters most, under a verdict. */
export default function CautionLine({ trade, hasAge }: { trade: PricedTrade; hasAge?: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const { verdict, caution } = trade.explanation
  if (!caution && !(verdict && hasAge)) return null
  const name = caution ? shownItem(caution.itemId, trade.reading.catalogue).name : ''
  return (
    <Notice
      tone="warn"
      icon="alert-circle-outline"
      message={t(`calculator.cautions.${caution?.kind ?? 'age'}`, { name })}
      className="-mt-1 py-1"
    />
  )
}
