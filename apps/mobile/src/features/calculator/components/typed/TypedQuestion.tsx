import { lineKeyOf, lineOf, lineTextOf, type QuestionEntry, type TradeLine } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Notice from '@/components/Notice'
import Chip from '@/components/Chip'
import { useCatalogue } from '@/features/items'
import { ItemPicker } from '@/features/picker'

/** Where another item could be the answer. */
const SEARCHABLE: QuestionEntry['reason'][] = ['unknown', 'ambiguous', 'vague', 'noSides']

interface TypedQuestionProps {
  entry: QuestionEntry
  /** Null leaves the words out. */
  onAnswer: (line: TradeLine | null) => void
}

export default function TypedQuestion({ entry, onAnswer }: TypedQuestionProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [isPicking, setIsPicking] = useState(false)
  const { reason, text, options, form, qty } = entry

  return (
    <Notice tone="warn" icon="help-circle-outline" message={t(`calculator.typed.questions.${reason}`, { text })}>
      <View className="-my-1 flex-row flex-wrap gap-x-1.5">
        {options.map((line) => (
          <Chip
            isOn
            key={lineKeyOf(line) + line.qty}
            label={lineTextOf(line, catalogue)}
            onPress={() => onAnswer(line)}
            className="max-w-full"
          />
        ))}
        {SEARCHABLE.includes(reason) && (
          <Chip icon="search-outline" label={t('calculator.typed.find')} onPress={() => setIsPicking(true)} />
        )}
        <Chip
          icon="close"
          label={t(reason === 'noSides' ? 'calculator.typed.leaveEmpty' : 'calculator.typed.leaveOut')}
          onPress={() => onAnswer(null)}
        />
      </View>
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
