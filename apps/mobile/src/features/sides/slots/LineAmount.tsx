import { formOf, lineValueOf, type TradeLine, type ValueSet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Stepper from '@/components/Stepper'
import Text from '@/components/Text'
import { useCatalogue, valueText } from '@/features/items'
import LineTile from '@/features/sides/LineTile'

interface LineAmountProps {
  line: TradeLine
  valueSet: ValueSet
  min?: number
  max: number
  onChange: (qty: number) => void
}

/** A line's picture and value, with the stepper for its quantity. */
export default function LineAmount({ line, valueSet, ...stepper }: LineAmountProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const isEstimate = valueSet === 'values' && catalogue.byId.get(line.itemId)?.estimatedForms.includes(formOf(line))
  return (
    <View className="flex-row flex-wrap items-center gap-3 pt-1">
      <LineTile line={line} size={60} />
      <View className="grow items-start">
        <Text variant="figure" className="text-2xl">
          {valueText(lineValueOf(line, catalogue, valueSet))}
        </Text>
        {isEstimate && <Badge label={t('item.estimate')} />}
      </View>
      <Stepper
        label={t('trade.side.quantity')}
        fewerLabel={t('trade.side.fewer')}
        moreLabel={t('trade.side.more')}
        value={line.qty}
        {...stepper}
      />
    </View>
  )
}
