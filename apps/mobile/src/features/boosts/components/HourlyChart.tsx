import { hoursIn, type Measure } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import { useWhen } from '@/lib/dates'

/** The chart is never shorter than this, so that one person is not drawn as a tower. */
const MIN_SCALE = 4

/** A bar for each of the boost's hours. Those still to come are grey. With no count, or one hour, there is nothing to draw. */
export default function HourlyChart({ boost, measure }: { boost: Boost; measure: Measure }): ReactElement | null {
  const { t } = useTranslation()
  const when = useWhen()
  const counts = boost.during[measure]
  const most = Math.max(...counts)
  const name = t(`boosts.results.measures.${measure}`)
  const hours = hoursIn(Date.parse(boost.endsAt) - Date.parse(boost.startedAt))
  if (!counts.some(Boolean) || hours < 2) return null

  return (
    <View accessible role="img" aria-label={t('boosts.results.chart', { name, counts: counts.join(', ') })} className="gap-1">
      <Text variant="caption">{t('boosts.results.peak', { name, most })}</Text>
      <View className="h-16 flex-row items-end justify-around gap-0.5">
        {Array.from({ length: hours }, (_, hour) => (
          <View
            key={hour}
            className={cn(
              'min-h-0.5 max-w-10 flex-1 rounded-t-sm',
              hour >= counts.length ? 'bg-line' : most > 0 && counts[hour] === most ? 'bg-boost' : 'bg-boost-line'
            )}
            style={{ height: `${(100 * (counts[hour] ?? 0)) / Math.max(most, MIN_SCALE)}%` }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{when(boost.startedAt)}</Text>
        <Text variant="caption">{when(boost.endsAt)}</Text>
      </View>
    </View>
  )
}
