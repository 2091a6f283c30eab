import { ACTIVITY_WEEKS, MIN_COMPLETED_TRADES, percentagesOf, VERDICTS } from '@pet-trade/core'
import type { Activity } from '@pet-trade/core/api/analytics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import { VerdictBadge } from '@/features/sides'
import { usePalette } from '@/styles/palette'
import Panel from './Panel'

export default function VerdictShares({ verdicts }: Pick<Activity, 'verdicts'>): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const total = verdicts.win + verdicts.fair + verdicts.lose
  const percentages = percentagesOf(VERDICTS.map((verdict) => verdicts[verdict]))
  return (
    <Panel
      title={t('analytics.verdicts')}
      period={t('analytics.lastWeeks', { weeks: ACTIVITY_WEEKS })}
      lack={total < MIN_COMPLETED_TRADES && t('analytics.needsCompleted', { needed: MIN_COMPLETED_TRADES, total })}
    >
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {VERDICTS.filter((verdict) => verdicts[verdict] > 0).map((verdict) => (
          <View key={verdict} style={{ flex: verdicts[verdict], backgroundColor: palette[verdict] }} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {VERDICTS.map((verdict, index) => (
          <View key={verdict} accessible className="items-center gap-1">
            <VerdictBadge verdict={verdict} />
            <Text variant="figure">{`${percentages[index]}%`}</Text>
          </View>
        ))}
      </View>
      <Text variant="meta">{t('analytics.verdictsOf', { total })}</Text>
    </Panel>
  )
}
