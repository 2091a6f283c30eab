import { MEASURES, totalOf, type Tally } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Text from '@/components/Text'
import { lengthText } from '@/features/boosts/lengthText'
import { cn } from '@/lib/cn'

const COLUMNS = ['before', 'during'] as const
/** From this text size the two columns need a line to themselves. */
const LARGE_TEXT = 1.3

/** The two stretches seldom have the same length, so each column says its own, and no rise is worked out from them. */
export default function ResultsTable(tallies: Record<(typeof COLUMNS)[number], Tally>): ReactElement {
  const { t } = useTranslation()
  const columns = cn('ml-auto max-w-full flex-row', useWindowDimensions().fontScale >= LARGE_TEXT ? 'w-full' : 'w-[10rem]')
  return (
    <View>
      <View className={cn(columns, 'pb-1')}>
        {COLUMNS.map((column) => (
          <View key={column} accessible className="flex-1 items-end">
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
            <Text variant="meta" className="text-ink">
              {name}
            </Text>
            <View className={cn(columns, 'items-center')}>
              <Text variant="figure" className="text-muted flex-1 text-right text-base">
                {before}
              </Text>
              <Text variant="figure" className="flex-1 text-right">
                {during}
              </Text>
            </View>
          </View>
        )
      })}
    </View>
  )
}
