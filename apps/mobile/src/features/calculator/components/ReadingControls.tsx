import { tradeUnitsOf } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Chip from '@/components/Chip'
import ChipGroup from '@/components/ChipGroup'
import { useReading, useReadingChoice } from '@/features/calculator/reading'
import { useHasExternalValues } from '@/lib/api/system'
import { whenPro } from '@/lib/gates'
import { useIsPro } from '@/lib/session'

/** The unit of the totals, and the Pro switch to the external values. */
export default function ReadingControls(): ReactElement {
  const { t } = useTranslation()
  const { catalogue, valueSet, unit } = useReading()
  const isPro = useIsPro()
  const isExternal = valueSet === 'externalValues'
  const isOffered = useHasExternalValues() || isPro
  return (
    <View className="-my-1 flex-row flex-wrap justify-between gap-x-1.5">
      <ChipGroup
        label={t('calculator.units.label')}
        options={tradeUnitsOf(catalogue, valueSet)}
        value={unit}
        labelOf={(option) => t(`calculator.units.names.${option}`)}
        onChange={(chosen) => useReadingChoice.setState({ unit: chosen })}
        className="shrink"
      />
      {isOffered && (
        <Chip
          role="checkbox"
          icon={!isPro ? 'lock-closed-outline' : isExternal ? 'checkmark-circle' : 'ellipse-outline'}
          label={t('calculator.external.name')}
          isOn={isExternal}
          onPress={() => whenPro(() => useReadingChoice.setState({ isExternal: !isExternal }))}
        />
      )}
    </View>
  )
}
