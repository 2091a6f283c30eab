import { comparisonOf } from '@pet-trade/core'
import type { Boost } from '@pet-trade/core/api/boosts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'

/** How the boost did beside a typical trade, in one sentence and two bars. */
export default function Comparison({ boost, isRunning }: { boost: Boost; isRunning: boolean }): ReactElement {
  const { t } = useTranslation()
  const people = comparisonOf(boost.during, boost.typical)
  if (!people) return <Text variant="meta">{t(isRunning ? 'boosts.results.tooSoon' : 'boosts.results.tooLittle')}</Text>
  return (
    <View className="gap-1">
      <Text variant="heading" className="mb-1">
        {t('boosts.results.compared', { count: people.boosted, typical: people.typical })}
      </Text>
      {(['boosted', 'typical'] as const).map((which) => (
        <View key={which} aria-hidden className="flex-row items-center gap-2">
          <Text variant="caption" className="w-[4rem]">
            {t(`boosts.results.bars.${which}`)}
          </Text>
          <ProgressBar
            share={people[which] / Math.max(people.boosted, people.typical)}
            color={which === 'boosted' ? 'boost' : 'subtle'}
            className="flex-1"
          />
        </View>
      ))}
    </View>
  )
}
