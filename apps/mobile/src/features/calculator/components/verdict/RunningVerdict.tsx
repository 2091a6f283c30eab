import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { percentText, sentenceOf } from '@/features/calculator/verdictText'
import { VERDICT_ICONS } from '@/features/sides'
import { cn } from '@/lib/cn'
import { toneOf } from './VerdictWord'

/** The verdict in one line, for a sheet that covers the card. */
export default function RunningVerdict({ trade, className }: { trade: PricedTrade; className?: string }): ReactElement {
  const { t } = useTranslation()
  const { verdict, percent } = trade.explanation
  const tone = toneOf(trade.explanation)
  return (
    <View
      role="status"
      aria-label={t('calculator.verdict.running')}
      className={cn(
        'min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-lg px-2',
        tone.ground,
        className
      )}
    >
      {verdict ? (
        <>
          <Icon name={VERDICT_ICONS[verdict]} size={22} color={tone.icon} />
          <Text variant="display" className={tone.text}>
            {t(`trade.verdicts.${verdict}`)}
          </Text>
          <Text variant="figure" className={cn('text-base', tone.text)}>
            {percent !== null && percentText(percent)}
          </Text>
        </>
      ) : (
        <Text variant="meta" numberOfLines={2} className={cn('shrink text-center', tone.text)}>
          {trade.explanation.noVerdict === 'empty' ? t('calculator.verdict.pick') : sentenceOf(trade.explanation, trade.reading)}
        </Text>
      )}
    </View>
  )
}
