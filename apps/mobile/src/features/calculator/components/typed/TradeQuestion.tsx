import { answerEntry, changesFor, isQuestion, moveEntry, SIDES, type TradeLine, type TypedTrade } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { lineText, useCatalogue } from '@/features/items'
import TypedQuestion, { type Answer } from './TypedQuestion'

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
  const { give, get } = answered(null)
  const [kept, swapped] = [
    { give, get },
    { give: get, get: give },
  ]
  const nameOf = (line: TradeLine): { name: string } => ({ name: lineText(line, catalogue) })
  const leadsTo = (label: string, trade: TypedTrade): Answer => ({ label, run: () => onChange(trade) })

  const answersOf = (): Answer[] | undefined => {
    const line = entry.options[0]!
    switch (entry.reason) {
      case 'otherTrade':
        return [{ label: t('calculator.typed.useOther'), run: () => onRetype(entry.text) }]
      case 'whichSide':
        return SIDES.map((to) =>
          leadsTo(t(`trade.sides.${to}`), to === side ? answered(line) : moveEntry(typed, side, index, line))
        )
      case 'whichWay':
        return [kept, swapped].map((way) => {
          const [first] = way.give
          return leadsTo(
            t('calculator.typed.iGive', first?.kind === 'line' ? nameOf(first.line) : { name: t('calculator.typed.nothing') }),
            way
          )
        })
      case 'unread':
        return [
          ...changesFor(kept, entry.clue!, catalogue).map((change) =>
            leadsTo(
              t(change.to ? 'calculator.typed.makeIt' : 'calculator.typed.takeOut', nameOf(change.to ?? change.from)),
              answerEntry(kept, change.side, change.index, change.to)
            )
          ),
          leadsTo(t('calculator.swap'), swapped),
        ]
      default:
        return undefined
    }
  }

  return <TypedQuestion entry={entry} answers={answersOf()} onAnswer={(line) => onChange(answered(line))} />
}
