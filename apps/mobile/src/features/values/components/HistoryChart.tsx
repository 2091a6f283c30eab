import { displayValue, MINUTE_MS, type HistoryRange } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type GestureResponderEvent } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { nearestIndex, plotOf, type Point } from '@/features/values/chartGeometry'
import { utcDayText } from '@/lib/dates'
import { useNow } from '@/lib/hooks/useNow'
import { usePalette } from '@/styles/palette'

const HEIGHT = 160
/** Keeps the marker inside the picture. */
const INSET = 8
const STEPS = [{ name: 'increment' }, { name: 'decrement' }]

/** A value holds until the next one, so the line is drawn in steps. Touch or drag to read a point. */
export default function HistoryChart({ points, range }: { points: Point[]; range: HistoryRange }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const [width, setWidth] = useState(0)
  const [touched, setTouched] = useState(Infinity)
  const plot = plotOf(points, range, useNow(MINUTE_MS))
  const index = Math.max(Math.min(touched, plot.points.length - 1), 0)
  const shown = plot.points[index]!

  const left = (x: number): number => INSET + x * (width - 2 * INSET)
  const top = (y: number): number => INSET + y * (HEIGHT - 2 * INSET)
  const line = `${plot.points.map(({ x, y }, step) => (step === 0 ? `M${left(x)} ${top(y)}` : `H${left(x)}V${top(y)}`)).join('')}H${left(1)}`
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouched(nearestIndex(plot, (nativeEvent.locationX - INSET) / (width - 2 * INSET)))
  const extremes = t('values.extremes', { low: displayValue(plot.low), high: displayValue(plot.high) })

  return (
    <Card className="gap-1">
      <View testID="chart-readout" aria-live="polite" className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure">{displayValue(shown.value)}</Text>
        <Text variant="meta">{utcDayText(shown.at)}</Text>
      </View>
      <View
        accessible
        role="slider"
        aria-label={t('values.chart', { extremes })}
        aria-valuemin={0}
        aria-valuemax={plot.points.length - 1}
        aria-valuenow={index}
        aria-valuetext={`${displayValue(shown.value)}, ${utcDayText(shown.at)}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) => setTouched(index + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        pointerEvents="box-only"
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path d={`${line}V${HEIGHT}H${left(plot.points[0]!.x)}Z`} fill={palette.tint} />
            <Line x1={left(shown.x)} x2={left(shown.x)} y1={0} y2={HEIGHT} stroke={palette['brand-soft']} strokeDasharray="3 3" />
            <Path d={line} fill="none" stroke={palette.brand} strokeWidth={2} strokeLinejoin="round" />
            <Circle cx={left(shown.x)} cy={top(shown.y)} r={5} fill={palette.brand} stroke={palette.surface} strokeWidth={2} />
          </Svg>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{utcDayText(plot.start)}</Text>
        <Text variant="caption">{extremes}</Text>
        <Text variant="caption">{t('values.today')}</Text>
      </View>
    </Card>
  )
}
