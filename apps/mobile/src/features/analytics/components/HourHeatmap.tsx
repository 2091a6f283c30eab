import { ACTIVITY_WEEKS, MIN_POSTED_TRADES, postsByLocalHour } from '@pet-trade/core'
import type { Activity } from '@pet-trade/core/api/analytics'
import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Rect, Text as SvgText } from 'react-native-svg'
import Text from '@/components/Text'
import { usePalette } from '@/styles/palette'
import Panel from './Panel'

const [CELL_WIDTH, CELL_HEIGHT, GAP] = [12.5, 18, 1.5]
const LABEL_WIDTH = 32
const [WIDTH, HEIGHT] = [LABEL_WIDTH + 24 * CELL_WIDTH, 8 * CELL_HEIGHT]
const LABELLED_HOURS = [0, 6, 12, 18]
const LEGEND = [0, 1 / 3, 2 / 3, 1]

/** 1 January 2024 was a Monday. */
const timeText = (day: number, hour: number, pattern: string): string => format(new Date(2024, 0, 1 + day, hour), pattern)

const opacityOf = (share: number): number => (share === 0 ? 0.07 : 0.2 + 0.8 * share)

export default function HourHeatmap({ posts }: Pick<Activity, 'posts'>): ReactElement {
  const { t } = useTranslation()
  const { brand, muted } = usePalette()
  const days = postsByLocalHour(posts)
  const cells = days.flatMap((hours, day) => hours.map((count, hour) => ({ day, hour, count })))
  const total = cells.reduce((sum, { count }) => sum + count, 0)
  const peak = cells.reduce((best, cell) => (cell.count > best.count ? cell : best))
  const label = { fill: muted, fontSize: 12, fontFamily: 'Pretendard' }

  return (
    <Panel
      title={t('analytics.hours')}
      period={t('analytics.lastWeeks', { weeks: ACTIVITY_WEEKS })}
      lack={total < MIN_POSTED_TRADES && t('analytics.needsPosts', { needed: MIN_POSTED_TRADES, total })}
    >
      <Text>{t('analytics.busiest', { day: timeText(peak.day, 12, 'EEEE'), hour: timeText(0, peak.hour, 'h a') })}</Text>
      <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {days.map((_, day) => (
            <SvgText key={day} x={0} y={(day + 0.68) * CELL_HEIGHT} {...label}>
              {timeText(day, 12, 'EEE')}
            </SvgText>
          ))}
          {cells.map(({ day, hour, count }) => (
            <Rect
              key={`${day}:${hour}`}
              x={LABEL_WIDTH + hour * CELL_WIDTH}
              y={day * CELL_HEIGHT}
              width={CELL_WIDTH - GAP}
              height={CELL_HEIGHT - GAP}
              rx={2}
              fill={brand}
              fillOpacity={opacityOf(count / peak.count)}
            />
          ))}
          {LABELLED_HOURS.map((hour) => (
            <SvgText key={hour} x={LABEL_WIDTH + hour * CELL_WIDTH} y={HEIGHT - 4} {...label}>
              {timeText(0, hour, 'h a')}
            </SvgText>
          ))}
        </Svg>
      </View>
      <View aria-hidden className="flex-row items-center justify-end gap-1">
        <Text variant="caption">{t('analytics.quiet')}</Text>
        {LEGEND.map((share) => (
          <View key={share} className="bg-brand size-3 rounded-sm" style={{ opacity: opacityOf(share) }} />
        ))}
        <Text variant="caption">{t('analytics.busy')}</Text>
      </View>
    </Panel>
  )
}
