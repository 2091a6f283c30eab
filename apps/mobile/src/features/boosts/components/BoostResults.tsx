import { BOOST_MS } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import { dayAndClockText } from '@/lib/dates'
import { useIsBefore } from '@/lib/hooks/useIsBefore'
import Countdown from './Countdown'
import HourlyChart from './HourlyChart'
import ResultsTable from './ResultsTable'

interface BoostResultsProps {
  boost: Boost
  /** Names the trade, where it is not on screen. */
  subject?: string
  hasChart?: boolean
  children?: ReactNode
}

/** What a boost has done, in plain counts. */
export default function BoostResults({ boost, subject, hasChart = true, children }: BoostResultsProps): ReactElement {
  const { t } = useTranslation()
  const isRunning = useIsBefore(boost.endsAt)
  const wasShort = Date.parse(boost.endsAt) - Date.parse(boost.startedAt) < BOOST_MS

  return (
    <Card testID="boost-results" className={cn('gap-3', isRunning && 'border-boost-line bg-boost-soft')}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row items-center gap-1.5">
            <Icon name={isRunning ? 'rocket' : 'rocket-outline'} size={18} color={isRunning ? 'boost' : 'muted'} />
            <Text variant="heading" role="heading" aria-level={2} className={cn('shrink', isRunning && 'text-boost')}>
              {t(`boosts.results.${isRunning ? 'running' : wasShort ? 'endedEarly' : 'ended'}`)}
            </Text>
          </View>
          {isRunning && <Countdown endsAt={boost.endsAt} />}
        </View>
        {subject ? (
          <Text variant="label" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        <Text variant="caption">
          {t('boosts.results.period', { from: dayAndClockText(boost.startedAt), to: dayAndClockText(boost.endsAt) })}
        </Text>
      </View>
      <ResultsTable before={boost.before} during={boost.during} />
      {hasChart && (
        <>
          <HourlyChart boost={boost} isRunning={isRunning} />
          <Text variant="caption">
            {[t('boosts.results.how'), !boost.isFirst && t('boosts.results.beforeFirst')].filter(Boolean).join(' ')}
          </Text>
        </>
      )}
      {children}
    </Card>
  )
}
