import { SIDES } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import type { PricedTrade } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/verdictText'
import { VerdictBadge } from '@/features/sides'
import LineShare from './LineShare'

/** What lies behind the verdict: last week's verdict and every line's value and share. */
export default function Breakdown({ trade: { sides, explanation, reading } }: { trade: PricedTrade }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {explanation.weekAgoVerdict && (
        <Card testID="week-ago" className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="meta">{t('calculator.context.weekAgo')}</Text>
          <VerdictBadge verdict={explanation.weekAgoVerdict} />
        </Card>
      )}
      {SIDES.filter((side) => sides[side].length > 0).map((side) => (
        <Card key={side} className="gap-2.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="meta">{t(`trade.sides.${side}`)}</Text>
            <Text variant="figure">{totalText(sides, side, explanation, reading)}</Text>
          </View>
          {sides[side].map((line, at) => (
            <LineShare key={at} line={line} share={explanation.shares[side][at] ?? null} reading={reading} />
          ))}
        </Card>
      ))}
    </>
  )
}
