import type { TradeExplanation } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { TONES } from '@/components/tones'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { percentText, signedText } from '@/features/calculator/verdictText'
import { VERDICT_ICONS } from '@/features/sides'
import { cn } from '@/lib/cn'

export const toneOf = ({ verdict, noVerdict }: TradeExplanation): (typeof TONES)['win'] =>
  TONES[verdict ?? (noVerdict === 'unlisted' ? 'warn' : 'brand')]

/** The verdict in large letters, over the difference and the percentage. */
export default function VerdictWord({ trade: { explanation, reading } }: { trade: PricedTrade }): ReactElement {
  const { t } = useTranslation()
  const { verdict, noVerdict, difference, percent } = explanation
  const tone = toneOf(explanation)

  if (!verdict)
    return (
      <Text variant="display" className={cn('text-center', tone.text)}>
        {t(noVerdict === 'unlisted' ? 'trade.noVerdict' : 'calculator.verdict.waiting')}
      </Text>
    )
  return (
    <View className="items-center">
      <View className="flex-row items-center gap-1.5">
        <Icon name={VERDICT_ICONS[verdict]} size={30} color={tone.icon} />
        <Text testID="verdict" variant="display" className={cn('text-[2.5rem] leading-[2.75rem]', tone.text)}>
          {t(`trade.verdicts.${verdict}`)}
        </Text>
      </View>
      <Text variant="figure" className={cn('text-center text-base', tone.text)}>
        {signedText(difference, reading) + (percent === null ? '' : ` (${percentText(percent)})`)}
      </Text>
    </View>
  )
}
