import { MEASURES, totalOf, type Measure, type Tally } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { cn } from '@/lib/cn'
import { roomForText } from '@/lib/roomForText'

interface CountsProps {
  during: Tally
  before: Tally | null
  charted: Measure | null
  onChart: (measure: Measure) => void
}

/** The three counts. A tap on one draws it hour by hour. */
export default function Counts({ during, before, charted, onChart }: CountsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('boosts.results.chartOf')} className="flex-row flex-wrap gap-2">
      {MEASURES.map((measure) => (
        <Pressable
          key={measure}
          role="radio"
          aria-checked={measure === charted}
          onPress={() => onChart(measure)}
          className={cn('grow rounded-lg border px-2.5 py-2', measure === charted ? 'border-boost bg-boost-soft' : 'border-line')}
          style={roomForText(72)}
        >
          <Text variant="meta">{t(`boosts.results.measures.${measure}`)}</Text>
          <Text variant="figure" className="text-2xl">
            {totalOf(during, measure)}
          </Text>
          {before && (
            <Text variant="caption" className="text-muted">
              {t('boosts.results.before', { total: totalOf(before, measure) })}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  )
}
