import { answerEntry, isQuestion, moveEntry, SIDES, type TradeLine, type TypedTrade } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Chip from '@/components/Chip'
import { lineText, useCatalogue } from '@/features/items'
import TypedQuestion from './TypedQuestion'

interface TradeQuestionProps {
  /** Has a question. */
  typed: TypedTrade
  onChange: (typed: TypedTrade) => void
  onRetype: (text: string) => void
}

/** A trade's first open question, with the answers that only a trade has: its sides, and another trade. */
export default function TradeQuestion({ typed, onChange, onRetype }: TradeQuestionProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const side = typed.give.some(isQuestion) ? 'give' : 'get'
  const entry = typed[side].find(isQuestion)!
  const index = typed[side].indexOf(entry)
  const answered = (line: TradeLine | null): TypedTrade => answerEntry(typed, side, index, line)
  const chip = (label: string, onPress: () => void, key = 0): ReactElement => (
    <Chip isOn key={key} label={label} onPress={onPress} className="max-w-full" />
  )

  const answersOf = (): ReactElement[] | undefined => {
    const { give, get } = answered(null)
    const line = entry.options[0]!
    if (entry.reason === 'otherTrade') return [chip(t('calculator.typed.useOther'), () => onRetype(entry.text))]
    if (entry.reason === 'whichSide')
      return SIDES.map((to, at) =>
        chip(t(`trade.sides.${to}`), () => onChange(to === side ? answered(line) : moveEntry(typed, side, index, line)), at)
      )
    if (entry.reason !== 'whichWay') return undefined
    return [
      { give, get },
      { give: get, get: give },
    ].map((way, at) => {
      const [first] = way.give
      return chip(
        t('calculator.typed.iGive', {
          name: first?.kind === 'line' ? lineText(first.line, catalogue) : t('calculator.typed.nothing'),
        }),
        () => onChange(way),
        at
      )
    })
  }

  return (
    <TypedQuestion entry={entry} onAnswer={(line) => onChange(answered(line))}>
      {answersOf()}
    </TypedQuestion>
  )
}
