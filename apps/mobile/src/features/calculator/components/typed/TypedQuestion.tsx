import { lineOf, lineTextOf, lineValueOf, type QuestionEntry, type QuestionReason, type TradeLine } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import Chip from '@/components/Chip'
import Notice from '@/components/Notice'
import { useReading } from '@/features/calculator/reading'
import { kindText, shownItem, valueText } from '@/features/items'
import { ItemPicker } from '@/features/picker'
import { cn } from '@/lib/cn'
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp'

/** Where another item could be the answer. */
const SEARCHABLE: QuestionReason[] = ['unknown', 'ambiguous', 'vague', 'notAPet', 'noSides']

export interface Answer {
  label: string
  run: () => void
}

interface TypedQuestionProps {
  entry: QuestionEntry
  /** Null leaves the words out. */
  onAnswer: (line: TradeLine | null) => void
  /** Answers to show in place of the entry's own options. */
  answers?: Answer[]
}

export default function TypedQuestion({ entry, onAnswer, answers }: TypedQuestionProps): ReactElement {
  const { t } = useTranslation()
  const { catalogue, valueSet } = useReading()
  // Above a keyboard there is room for one row of answers.
  const isKeyboardUp = useIsKeyboardUp()
  const [isPicking, setIsPicking] = useState(false)
  const { reason, text, options, form, qty } = entry
  // Unread words are often mere talk, so no change is made to look like the answer.
  const isUnread = reason === 'unread'

  const labelOf = (line: TradeLine): string => {
    if (reason === 'maybe') return t('calculator.typed.yes')
    if (reason === 'howMany' && options.every((other) => other === line || other.qty !== line.qty)) return String(line.qty)
    const item = shownItem(line.itemId, catalogue)
    const others = options.filter(({ itemId }) => itemId !== line.itemId)
    const sharesName = others.some(({ itemId }) => shownItem(itemId, catalogue).name === item.name)
    const value = others.length > 0 && valueText(lineValueOf(line, catalogue, valueSet))
    return [lineTextOf(line, catalogue), sharesName && kindText(item), value].filter(Boolean).join(' · ')
  }
  const offered = answers ?? options.map((line) => ({ label: labelOf(line), run: () => onAnswer(line) }))

  return (
    <Notice
      tone="warn"
      icon="help-circle-outline"
      message={t(`calculator.typed.questions.${reason}`, { text: text.replace(/\s+/g, ' ').replace(/^(.{120}).+/, '$1…') })}
    >
      <ScrollView
        horizontal={isKeyboardUp}
        keyboardShouldPersistTaps="handled"
        className="-my-1"
        contentContainerClassName={cn('flex-row gap-x-1.5', !isKeyboardUp && 'flex-wrap')}
      >
        {isUnread && <Chip icon="checkmark" label={t('calculator.typed.leave.unread')} onPress={() => onAnswer(null)} />}
        {offered.map(({ label, run }, at) => (
          <Chip isOn={!isUnread} key={at} label={label} onPress={run} className="max-w-full" />
        ))}
        {SEARCHABLE.includes(reason) && (
          <Chip icon="search-outline" label={t('calculator.typed.find')} onPress={() => setIsPicking(true)} />
        )}
        {!isUnread && reason !== 'whichWay' && (
          <Chip
            icon="close"
            label={t(`calculator.typed.leave.${reason === 'noSides' ? reason : 'out'}`)}
            onPress={() => onAnswer(null)}
          />
        )}
      </ScrollView>
      {isPicking && (
        <ItemPicker
          title={t('calculator.typed.find')}
          firstForm={form}
          onClose={() => setIsPicking(false)}
          onPick={(item, chosen) => {
            setIsPicking(false)
            onAnswer(lineOf(item.id, chosen, qty))
          }}
        />
      )}
    </Notice>
  )
}
