import { formOf } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '@/components/Notice'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { formedName, shownItem } from '@/features/items'

export default function Falling({ trade: { explanation, reading } }: { trade: PricedTrade }): ReactElement[] {
  const { t } = useTranslation()
  return explanation.falling.map(({ side, line, percent }, at) => {
    const name = formedName(shownItem(line.itemId, reading.catalogue), formOf(line))
    const message = t(`calculator.context.falling.${side}`, { name, percent })
    return <Notice key={at} tone={side === 'get' ? 'warn' : 'brand'} icon="trending-down" message={message} />
  })
}
