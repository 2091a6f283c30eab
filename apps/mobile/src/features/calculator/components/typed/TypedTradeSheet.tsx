import {
  answerEntry,
  hasBothSides,
  hasQuestions,
  isEmptyTrade,
  itemIdsIn,
  MAX_LINES,
  moveEntry,
  namesAge,
  otherSide,
  readTypedTrade,
  SIDES,
  typedSidesOf,
  type TradeSides,
  type TypedTrade,
} from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { create } from 'zustand'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import RunningVerdict from '@/features/calculator/components/verdict/RunningVerdict'
import { useDraft } from '@/features/calculator/draft'
import { priceTrade } from '@/features/calculator/pricedTrade'
import { useReading } from '@/features/calculator/reading'
import { replaceDraft } from '@/features/calculator/replaceDraft'
import TradeQuestion from './TradeQuestion'
import TypedEntries from './TypedEntries'
import TypedExamples from './TypedExamples'
import TypedForm from './TypedForm'

/** Outside the sheet, so that closing it loses no words. */
const useTypedText = create(() => ({ text: '' }))

interface TypedTradeSheetProps {
  onClose: () => void
}

function TypedTradeForm({ onClose }: TypedTradeSheetProps): ReactElement {
  const { t } = useTranslation()
  const reading = useReading()
  const { text } = useTypedText()
  const [answered, setAnswered] = useState<TypedTrade | null>(null)
  const read = text.trim() ? readTypedTrade(text, reading.catalogue) : null
  const typed = answered ?? (typeof read === 'string' ? null : read)
  const sides = typed && !hasQuestions(typed) ? typedSidesOf(typed) : null
  const isTooBig = !!sides && SIDES.some((side) => sides[side].length > MAX_LINES)

  const type = (changed: string): void => {
    useTypedText.setState({ text: changed })
    setAnswered(null)
  }

  const fillIn = (whole: string): void => {
    type(whole)
    Keyboard.dismiss()
  }

  const confirm = (confirmed: TradeSides): void => {
    replaceDraft(confirmed)
    const petIds = itemIdsIn(confirmed).filter((id) => reading.catalogue.byId.get(id)?.category === 'pet')
    useDraft.setState({ agedIds: namesAge(text) ? petIds : [] })
    type('')
    onClose()
  }

  return (
    <TypedForm
      label={t('calculator.typed.field')}
      placeholder={t('calculator.typed.placeholder')}
      hint={typed ? undefined : t('calculator.typed.hint')}
      error={typeof read === 'string' ? t(`calculator.typed.refusals.${read}`) : undefined}
      text={text}
      onType={type}
      question={typed && !sides && <TradeQuestion typed={typed} onChange={setAnswered} onRetype={fillIn} />}
      confirm={{
        label: t('calculator.typed.confirm'),
        run: sides && !isEmptyTrade(sides) && !isTooBig ? () => confirm(sides) : undefined,
      }}
    >
      {!text && <TypedExamples onChoose={fillIn} />}
      {sides && hasBothSides(sides) && <RunningVerdict trade={priceTrade(sides, reading)} />}
      {isTooBig && <Notice message={t('calculator.typed.tooBig')} />}
      {typed &&
        SIDES.map((side) => (
          <Section key={side} title={t(`trade.sides.${side}`)}>
            <TypedEntries
              entries={typed[side]}
              onChange={(...change) => setAnswered(answerEntry(typed, side, ...change))}
              move={{
                label: t('trade.side.moveTo', { side: t(`trade.sides.${otherSide(side)}`) }),
                run: (...moved) => setAnswered(moveEntry(typed, side, ...moved)),
              }}
            />
          </Section>
        ))}
    </TypedForm>
  )
}

export default function TypedTradeSheet(props: TypedTradeSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('calculator.typed.title')} onClose={props.onClose} scrolls={false}>
      <TypedTradeForm {...props} />
    </Sheet>
  )
}
