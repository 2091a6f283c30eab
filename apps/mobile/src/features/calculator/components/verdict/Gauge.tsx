import { GAUGE_BAND, type Verdict } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import Text from '@/components/Text'
import { cubicBezier, MovingView, useReducedMotion } from '@/lib/platform/motion'
import { usePalette } from '@/styles/palette'

const MIDDLE = 60
const THICKNESS = 11
const RADIUS = MIDDLE - THICKNESS / 2
/** The turn from the middle to either end, in degrees. */
const SWEEP = 90
/** Room for the round ends of two arcs. */
const SEAM = 0.075
/** It turns about its centre, which is the dial's. */
const NEEDLE_BOX = { position: 'absolute', top: 14, height: 2 * (MIDDLE - 14), alignItems: 'center' } as const
/** Swings a little past its mark. */
const SWING = {
  transitionProperty: 'transform',
  transitionDuration: '450ms',
  transitionTimingFunction: cubicBezier(0.3, 1.35, 0.5, 1),
} as const

const pointAt = (position: number): string => {
  const angle = (position * SWEEP * Math.PI) / 180
  return `${MIDDLE + RADIUS * Math.sin(angle)} ${MIDDLE - RADIUS * Math.cos(angle)}`
}

const arc = (from: number, to: number): string => `M ${pointAt(from)} A ${RADIUS} ${RADIUS} 0 0 1 ${pointAt(to)}`

const ARCS: [Verdict, string][] = [
  ['lose', arc(-1, -GAUGE_BAND - SEAM)],
  ['fair', arc(-GAUGE_BAND + SEAM, GAUGE_BAND - SEAM)],
  ['win', arc(GAUGE_BAND + SEAM, 1)],
]

/** Decorative: the words beside it say the same. `position` runs from -1 to 1. */
export default function Gauge({ position, verdict }: { position: number; verdict: Verdict | null }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const isStill = useReducedMotion()
  return (
    <View aria-hidden className="items-center px-1.5">
      <Svg width={2 * MIDDLE} height={MIDDLE + THICKNESS / 2} fill="none" strokeWidth={THICKNESS} strokeLinecap="round">
        {ARCS.map(([part, path]) => (
          <Path key={part} d={path} stroke={palette[part]} opacity={part === verdict ? 1 : 0.25} />
        ))}
      </Svg>
      <View className="-mx-1.5 flex-row justify-between self-stretch">
        {(['lose', 'win'] as const).map((end) => (
          <Text key={end} variant="caption">
            {t(`trade.verdicts.${end}`)}
          </Text>
        ))}
      </View>
      <MovingView testID="needle" style={{ ...NEEDLE_BOX, ...(!isStill && SWING), transform: `rotate(${position * SWEEP}deg)` }}>
        <View className={`h-1/2 w-1 rounded-full ${verdict ? 'bg-ink' : 'bg-brand-soft'}`} />
        <View className={`-mt-1.5 size-3 rounded-full ${verdict ? 'bg-ink' : 'bg-brand-soft'}`} />
      </MovingView>
    </View>
  )
}
