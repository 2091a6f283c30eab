import { lineKeyOf, SIDES, stacksOf } from '@pet-trade/core'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import VerdictWord, { toneOf } from '@/features/calculator/components/verdict/VerdictWord'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { sentenceOf, totalText, usesEstimates } from '@/features/calculator/verdictText'
import { lineText } from '@/features/items'
import { LineTile } from '@/features/sides'
import { cn } from '@/lib/cn'
import { dayText } from '@/lib/dates'
import { serverNow } from '@/lib/serverClock'

/** The check as it is shared in a picture. */
export default function CheckPicture({ trade, ref }: { trade: PricedTrade; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation()
  const { sides, explanation, reading } = trade
  const notes = [dayText(serverNow()), usesEstimates(sides, reading) && t('calculator.verdict.estimated')]

  return (
    <View ref={ref} testID="check-picture" collapsable={false} className="bg-surface gap-2 p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="display" className="text-brand text-xl">
          {t('common.appName')}
        </Text>
        <Text variant="caption" className="shrink">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className={cn('gap-1 rounded-xl p-3', toneOf(explanation).ground)}>
        <VerdictWord trade={trade} />
        <Text variant="meta" className="text-ink text-center">
          {sentenceOf(explanation, reading)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {SIDES.map((side) => (
          <View key={side} className="border-line w-[9.5rem] max-w-full grow gap-2 rounded-xl border p-2">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
              <Text variant="label">{t(`trade.sides.${side}`)}</Text>
              <Text variant="figure">{totalText(sides, side, explanation, reading)}</Text>
            </View>
            {stacksOf(sides[side]).map((line) => (
              <View key={lineKeyOf(line)} className="flex-row items-center gap-2">
                <LineTile line={line} size={44} />
                <Text variant="caption" className="text-ink flex-1">
                  {lineText(line, reading.catalogue)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  )
}
