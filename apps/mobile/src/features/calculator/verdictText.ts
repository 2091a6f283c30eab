import {
  displayValue,
  FAIR_PERCENT,
  formOf,
  inTradeUnit,
  stacksOf,
  UNITS_PER_POINT,
  type Appraisal,
  type Side,
  type TradeExplanation,
  type TradeLine,
  type TradeSides,
} from '@pet-trade/core'
import { linesText } from '@/features/items'
import { i18n } from '@/lib/i18n'
import type { Reading } from './reading'

const { t } = i18n

const counted = (units: number, { unit, catalogue, valueSet }: Reading): number => inTradeUnit(units, unit, catalogue, valueSet)!

/** "12 points", "1 Shark". */
export const amountText = (units: number, reading: Reading): string => {
  const amount = counted(units, reading)
  return amount === UNITS_PER_POINT
    ? t(`calculator.units.single.${reading.unit}`)
    : t(`calculator.units.many.${reading.unit}`, { amount: displayValue(amount) })
}

/** Points go without their name, as they do all over the app. */
export const figureText = (units: number, reading: Reading): string =>
  reading.unit === 'points' || units === 0 ? displayValue(units) : amountText(units, reading)

const signOf = (amount: number): string => (amount > 0 ? '+' : amount < 0 ? '−' : '')

export const signedText = (units: number, reading: Reading): string => signOf(units) + figureText(Math.abs(units), reading)

export const percentText = (percent: number): string => `${signOf(percent)}${Math.abs(percent)}%`

export const totalText = (sides: TradeSides, side: Side, appraisal: Appraisal, reading: Reading): string =>
  sides[side].some((line) => appraisal.unlisted.includes(line)) ? t('item.notListed') : figureText(appraisal[side], reading)

/** The one sentence that explains the verdict, or why there is none. */
export const sentenceOf = ({ verdict, noVerdict, difference, unlisted }: TradeExplanation, reading: Reading): string => {
  if (noVerdict === 'unlisted') {
    const names = linesText(stacksOf(unlisted), reading.catalogue)
    return t(reading.valueSet === 'values' ? 'calculator.verdict.unlisted' : 'calculator.verdict.unavailable', { names })
  }
  if (!verdict) return t(`calculator.verdict.${noVerdict ?? 'empty'}`)
  if (difference === 0) return t('calculator.verdict.even')
  return t(`calculator.verdict.${verdict}`, { amount: amountText(Math.abs(difference), reading), percent: FAIR_PERCENT })
}

/** "Win. You get 6 points more than you give." */
export const spokenOf = (explanation: TradeExplanation, reading: Reading): string => {
  const sentence = sentenceOf(explanation, reading)
  const { verdict } = explanation
  return verdict ? t('calculator.verdict.spoken', { verdict: t(`trade.verdicts.${verdict}`), sentence }) : sentence
}

export const isEstimate = (line: TradeLine, { catalogue, valueSet }: Reading): boolean =>
  valueSet === 'values' && Boolean(catalogue.byId.get(line.itemId)?.estimatedForms.includes(formOf(line)))

export const usesEstimates = ({ give, get }: TradeSides, reading: Reading): boolean =>
  [...give, ...get].some((line) => isEstimate(line, reading))
