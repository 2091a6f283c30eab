import { BOOST_MS, MEASURES, totalOf, type Measure } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { lengthText } from '@/features/boosts/lengthText'
import { cn } from '@/lib/cn'
import { useWhen } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import Comparison from './Comparison'
import Countdown from './Countdown'
import Counts from './Counts'
import HourlyChart from './HourlyChart'

interface BoostResultsProps {
  boost: Boost
  /** False leaves the chart out until a count is tapped. */
  hasChart?: boolean
  /** Names the trade, where it is not on screen. */
  subject?: ReactNode
}

export default function BoostResults({ boost, hasChart = true, subject }: BoostResultsProps): ReactElement {
  const { t } = useTranslation()
  const when = useWhen()
  const [charted, setCharted] = useState<Measure | null>(hasChart ? 'reached' : null)
  const isRunning = useIsBefore(boost.endsAt)
  const wasShort = Date.parse(boost.endsAt) - Date.parse(boost.startedAt) < BOOST_MS
  const before = MEASURES.some((measure) => totalOf(boost.before, measure) > 0) ? boost.before : null

  return (
    <Card testID="boost-results" className={cn('overflow-hidden p-0', isRunning && 'border-boost-line')}>
      <View
        className={cn(
          'min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5 px-3 py-2',
          isRunning ? 'bg-boost-soft' : 'bg-sunken'
        )}
      >
        <Icon name={isRunning ? 'rocket' : 'rocket-outline'} size={18} color={isRunning ? 'boost' : 'muted'} />
        <Text variant="label" role="heading" aria-level={2} className={cn('shrink grow', isRunning && 'text-boost')}>
          {t(`boosts.results.${isRunning ? 'running' : wasShort ? 'endedEarly' : 'ended'}`)}
        </Text>
        {isRunning ? (
          <Countdown endsAt={boost.endsAt} />
        ) : (
          <Text variant="caption" className="text-muted">
            {when(boost.endsAt)}
          </Text>
        )}
      </View>
      {subject}
      <View className="gap-3 p-3">
        <Comparison boost={boost} isRunning={isRunning} />
        <Counts during={boost.during} before={before} charted={charted} onChart={setCharted} />
        {boost.resumesUntil && (
          <Notice tone="boost" icon="refresh" message={t('boosts.results.resumes', { time: when(boost.resumesUntil) })} />
        )}
        {charted && <HourlyChart boost={boost} measure={charted} />}
        {charted && (
          <Text variant="caption">
            {t('boosts.results.how')}
            {before && ` ${t('boosts.results.beforeWas', { length: lengthText(before.ms) })}`}
          </Text>
        )}
      </View>
    </Card>
  )
}
