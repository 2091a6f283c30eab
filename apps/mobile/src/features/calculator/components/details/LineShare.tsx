import { lineValueOf, type TradeLine } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import type { Reading } from '@/features/calculator/reading'
import { figureText, isEstimate } from '@/features/calculator/verdictText'
import { lineText } from '@/features/items'
import { LineTile } from '@/features/sides'

/** A line with its value and its part of its side, from 0 to 1. */
export default function LineShare({
  line,
  share,
  reading,
}: {
  line: TradeLine
  share: number | null
  reading: Reading
}): ReactElement {
  const { t } = useTranslation()
  const value = lineValueOf(line, reading.catalogue, reading.valueSet)
  const percent = share === null ? null : Math.min(Math.round(100 * share), share < 1 ? 99 : 100)
  const notes = [
    percent !== null && t(percent > 0 ? 'calculator.context.share' : 'calculator.context.tinyShare', { percent }),
    isEstimate(line, reading) && t('item.estimate'),
  ]

  return (
    <View className="flex-row items-center gap-3">
      <LineTile line={line} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label" className="w-[6rem] max-w-full grow">
            {lineText(line, reading.catalogue)}
          </Text>
          <Text variant="figure" className="text-sm">
            {value === undefined ? t('item.notListed') : figureText(value, reading)}
          </Text>
        </View>
        <ProgressBar share={share ?? 0} color="brand-soft" />
        <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  )
}
