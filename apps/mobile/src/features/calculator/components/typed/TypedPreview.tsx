import { lineValueOf, SIDES, type Side, type TradeLine, type TypedTrade, type UnderstoodEntry } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Section from '@/components/Section'
import Text from '@/components/Text'
import type { Reading } from '@/features/calculator/reading'
import { figureText } from '@/features/calculator/verdictText'
import { lineText } from '@/features/items'
import { LineTile } from '@/features/sides'
import TypedQuestion from './TypedQuestion'

function Understood({ entry: { line, text }, reading }: { entry: UnderstoodEntry; reading: Reading }): ReactElement {
  const { t } = useTranslation()
  const value = lineValueOf(line, reading.catalogue, reading.valueSet)
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <LineTile line={line} size={44} />
      <View className="w-[7rem] grow">
        <Text variant="label">{lineText(line, reading.catalogue)}</Text>
        {text ? <Text variant="caption">{t('calculator.typed.typedAs', { text })}</Text> : null}
      </View>
      <Text variant="figure" className="text-base">
        {value === undefined ? t('item.notListed') : figureText(value, reading)}
      </Text>
    </View>
  )
}

interface TypedPreviewProps {
  typed: TypedTrade
  reading: Reading
  onAnswer: (side: Side, index: number, line: TradeLine | null) => void
}

/** What was understood, beside the words that it came from, and a question for whatever was not. */
export default function TypedPreview({ typed, reading, onAnswer }: TypedPreviewProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {SIDES.map((side) => (
        <Section key={side} title={t(`trade.sides.${side}`)}>
          {typed[side].map((entry, at) =>
            entry.kind === 'line' ? (
              <Understood key={at} entry={entry} reading={reading} />
            ) : (
              <TypedQuestion key={at} entry={entry} onAnswer={(line) => onAnswer(side, at, line)} />
            )
          )}
        </Section>
      ))}
    </>
  )
}
