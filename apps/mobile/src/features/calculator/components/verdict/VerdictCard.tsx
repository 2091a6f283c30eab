import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { sentenceOf, usesEstimates } from '@/features/calculator/verdictText'
import { cn } from '@/lib/cn'
import Gauge from './Gauge'
import VerdictWord, { toneOf } from './VerdictWord'

export default function VerdictCard({ trade }: { trade: PricedTrade }): ReactElement {
  const { t } = useTranslation()
  const { sides, explanation, reading } = trade
  const isExternal = reading.valueSet === 'externalValues'

  return (
    <View
      role="status"
      aria-label={t('calculator.verdict.label')}
      className={cn('gap-1 rounded-xl px-2 pt-2.5 pb-2', toneOf(explanation).ground)}
    >
      <View className="flex-row flex-wrap items-center justify-evenly pl-1">
        <Gauge position={explanation.gauge} verdict={explanation.verdict} />
        <View className="w-[8.25rem] max-w-full grow items-center">
          <VerdictWord trade={trade} />
          {(isExternal || (explanation.verdict && usesEstimates(sides, reading))) && (
            <Text variant="caption">{t(isExternal ? 'calculator.verdict.byExternal' : 'calculator.verdict.estimated')}</Text>
          )}
        </View>
      </View>
      <Text variant="meta" className="text-ink text-center">
        {sentenceOf(explanation, reading)}
      </Text>
    </View>
  )
}
