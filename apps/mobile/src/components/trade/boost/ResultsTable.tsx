import { MEASURES, totalOf, type Tally } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/commons/Text'
import { lengthText } from './lengthText'

const COLUMNS = ['before', 'during'] as const

/** The two stretches seldom have the same length, so each column says its own, and no rise is worked out from them. */
export default function ResultsTable(tallies: Record<(typeof COLUMNS)[number], Tally>): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      <View className="flex-row justify-end pb-1">
        {COLUMNS.map((column) => (
          <View key={column} accessible className="w-1/2 max-w-22 items-end">
            <Text variant="label">{t(`boosts.results.${column}`)}</Text>
            <Text variant="caption" className="text-right">
              {lengthText(tallies[column].ms)}
            </Text>
          </View>
        ))}
      </View>
      {MEASURES.map((measure) => {
        const name = t(`boosts.results.measures.${measure}`)
        const [before, during] = [totalOf(tallies.before, measure), totalOf(tallies.during, measure)]
        return (
          <View
            key={measure}
            accessible
            role="group"
            aria-label={t('boosts.results.row', { measure: name, before, during })}
            className="border-line flex-row flex-wrap items-center border-t py-1"
          >
            <Text variant="meta" className="text-ink min-w-24 grow">
              {name}
            </Text>
            <Text variant="figure" className="text-muted w-1/2 max-w-22 text-right text-base">
              {before}
            </Text>
            <Text variant="figure" className="w-1/2 max-w-22 text-right">
              {during}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
