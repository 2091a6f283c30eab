import { FAIR_PERCENT, GAUGE_BAND, type Verdict } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { cubicBezier, MovingView, useReducedMotion } from '@/lib/platform/motion'
import { usePalette } from '@/styles/palette'

const SIZE = 132
const MIDDLE = SIZE / 2
const THICKNESS = 14
const RADIUS = MIDDLE - THICKNESS / 2
const NEEDLE = { length: RADIUS - 2, width: 7, hub: 14 }
/** The turn from the middle to either end, in degrees. */
const SWEEP = 90
const SEAM = 0.012
const TOP = 15
const BOTTOM = 17
const ARC_BOX = { top: TOP, left: 0 }
const NEEDLE_BOX = {
  position: 'absolute',
  top: TOP + MIDDLE - NEEDLE.length,
  height: 2 * NEEDLE.length,
  width: NEEDLE.hub,
  alignItems: 'center',
} as const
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

const LABEL = 'text-muted font-strong absolute text-[11px] leading-[14px]'

const Needle = memo(function Needle({ isIdle }: { isIdle: boolean }): ReactElement {
  const ground = isIdle ? 'bg-line-strong' : 'bg-ink'
  return (
    <>
      <View className={`${ground} border-surface rounded-full border`} style={{ width: NEEDLE.width, height: NEEDLE.length }} />
      <View className={`${ground} rounded-full`} style={{ width: NEEDLE.hub, height: NEEDLE.hub, marginTop: -NEEDLE.hub / 2 }} />
    </>
  )
})

/** Each arc is a picture of its own, so that a new verdict redraws none of them. */
const Arc = memo(function Arc({ part, path }: { part: Verdict; path: string }): ReactElement {
  const palette = usePalette()
  return (
    <Svg width={SIZE} height={MIDDLE}>
      <Path d={path} fill="none" stroke={palette[part]} strokeWidth={THICKNESS} />
    </Svg>
  )
})

const Labels = memo(function Labels(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Text allowFontScaling={false} className={`${LABEL} top-0`}>
        {t('calculator.verdict.band', { percent: FAIR_PERCENT })}
      </Text>
      <Text allowFontScaling={false} className={`${LABEL} bottom-0 left-0`}>
        {t('trade.verdicts.lose')}
      </Text>
      <Text allowFontScaling={false} className={`${LABEL} right-0 bottom-0`}>
        {t('trade.verdicts.win')}
      </Text>
    </>
  )
})

/** Decorative: the words beside it say the same. `position` runs from -1 to 1. */
export default function Gauge({ position, verdict }: { position: number; verdict: Verdict | null }): ReactElement {
  const isStill = useReducedMotion()
  return (
    <View aria-hidden className="items-center" style={{ width: SIZE, height: TOP + MIDDLE + BOTTOM }}>
      <Labels />
      {ARCS.map(([part, path]) => (
        <View key={part} className={part === verdict ? 'absolute' : 'absolute opacity-35'} style={ARC_BOX}>
          <Arc part={part} path={path} />
        </View>
      ))}
      <MovingView testID="needle" style={{ ...NEEDLE_BOX, ...(!isStill && SWING), transform: `rotate(${position * SWEEP}deg)` }}>
        <Needle isIdle={!verdict} />
      </MovingView>
    </View>
  )
}
