import { hoursIn, MEASURES, type Measure } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import ChipGroup from '@/components/ChipGroup'
import Text from '@/components/Text'
import { clockText } from '@/lib/dates'
import { usePalette } from '@/styles/palette'

const HEIGHT = 88
/** An hour with nothing in it shows as a sliver, which an hour still to come lacks. */
const SLIVER = 2
/** The chart is never shorter than this, so that one person is not drawn as a tower. */
const MIN_SCALE = 4
const MIN_SLOTS = 12

function Key({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View className="size-2.5 rounded-sm" style={{ backgroundColor: color }} />
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  )
}

/** A bar for each hour, those before the boost and then its own. */
export default function HourlyChart({ boost, isRunning }: { boost: Boost; isRunning: boolean }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const [measure, setMeasure] = useState<Measure>('reached')
  const [before, during] = [boost.before[measure], boost.during[measure]]
  const counts = [...before, ...during]
  const most = Math.max(...counts)
  const slots = Math.max(MIN_SLOTS, before.length + hoursIn(Date.parse(boost.endsAt) - Date.parse(boost.startedAt)))
  const across = (slot: number): `${number}%` => `${(100 * slot) / slots}%`
  const [beforeColor, duringColor] = [palette['line-strong'], palette.brand]

  return (
    <View className="gap-1">
      <ChipGroup
        label={t('boosts.results.chartOf')}
        options={MEASURES}
        value={measure}
        labelOf={(option) => t(`boosts.results.short.${option}`)}
        onChange={setMeasure}
      />
      <Text variant="caption">
        {most > 0 ? t('boosts.results.peak', { most }) : t(isRunning ? 'boosts.results.nothing' : 'boosts.results.nothingAtAll')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('boosts.results.chart', { measure: t(`boosts.results.measures.${measure}`), counts: during.join(', ') })}
      >
        <Svg width="100%" height={HEIGHT}>
          <Line x1="0" x2="100%" y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={beforeColor} />
          <Line
            x1={across(before.length)}
            x2={across(before.length)}
            y1={0}
            y2={HEIGHT}
            stroke={beforeColor}
            strokeDasharray="3 3"
          />
          {counts.map((count, slot) => {
            const height = SLIVER + ((HEIGHT - SLIVER) * count) / Math.max(most, MIN_SCALE)
            const fill = slot < before.length ? beforeColor : duringColor
            return (
              <Rect
                key={slot}
                x={across(slot + 0.15)}
                width={across(0.7)}
                y={HEIGHT - height}
                height={height}
                rx={1.5}
                fill={fill}
              />
            )
          })}
        </Svg>
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <Key color={beforeColor} label={t('boosts.results.before')} />
        <Key color={duringColor} label={t('boosts.results.since', { time: clockText(boost.startedAt) })} />
      </View>
    </View>
  )
}
