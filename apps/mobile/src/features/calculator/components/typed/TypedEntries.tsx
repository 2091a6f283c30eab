import { isQuestion, lineOf, lineValueOf, formOf, type TradeLine, type TypedEntry, type UnderstoodEntry } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { useReading } from '@/features/calculator/reading'
import { figureText } from '@/features/calculator/verdictText'
import { lineText } from '@/features/items'
import { ItemPicker } from '@/features/picker'
import { LineTile, SlotEditor } from '@/features/sides'

function Understood({ entry: { line, text }, onPress }: { entry: UnderstoodEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  const reading = useReading()
  const name = lineText(line, reading.catalogue)
  const units = lineValueOf(line, reading.catalogue, reading.valueSet)
  const value = units === undefined ? t('item.notListed') : figureText(units, reading)
  return (
    <Pressable
      aria-label={t('calculator.typed.change', { name, value })}
      onPress={onPress}
      className="flex-row flex-wrap items-center gap-x-3 py-1"
    >
      <LineTile line={line} size={44} />
      <View className="w-[7rem] grow">
        <Text variant="label">{name}</Text>
        {text ? <Text variant="caption">{t('calculator.typed.typedAs', { text })}</Text> : null}
      </View>
      <Text variant="figure" className="text-base">
        {value}
      </Text>
      <Icon name="create-outline" size={18} color="muted" />
    </Pressable>
  )
}

function Waiting({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3">
      <View className="bg-warn-soft size-[44px] items-center justify-center rounded-xl">
        <Icon name="help-circle-outline" size={22} color="warn" />
      </View>
      <Text variant="meta" className="flex-1">
        {t('calculator.typed.waiting', { text })}
      </Text>
    </View>
  )
}

interface TypedEntriesProps {
  entries: TypedEntry[]
  /** Null removes the entry. */
  onChange: (index: number, line: TradeLine | null) => void
  move?: { label: string; run: (index: number, line: TradeLine) => void }
}

/** A side or a list as it was understood, beside the words that it came from. A tap opens a line to change it. */
export default function TypedEntries({ entries, onChange, move }: TypedEntriesProps): ReactElement {
  const { t } = useTranslation()
  const { valueSet } = useReading()
  const [opened, setOpened] = useState(-1)
  const [isPicking, setIsPicking] = useState(false)
  const edited = entries[opened]
  const line = edited?.kind === 'line' ? edited.line : null

  const open = (index: number): void => {
    Keyboard.dismiss()
    setOpened(index)
  }

  return (
    <>
      {entries.map((entry, at) =>
        !isQuestion(entry) ? (
          <Understood key={at} entry={entry} onPress={() => open(at)} />
        ) : entry.text && !entry.clue ? (
          <Waiting key={at} text={entry.text} />
        ) : null
      )}
      {line && (
        <SlotEditor
          lines={[line]}
          opened={line}
          valueSet={valueSet}
          maxQuantity={Infinity}
          onEdit={(edit) => onChange(opened, edit([line])[0] ?? null)}
          onClose={() => setOpened(-1)}
          move={
            move && {
              label: move.label,
              run: () => {
                setOpened(-1)
                move.run(opened, line)
              },
            }
          }
        >
          <Button
            variant="secondary"
            icon="search-outline"
            label={t('calculator.typed.otherItem')}
            onPress={() => setIsPicking(true)}
          />
        </SlotEditor>
      )}
      {line && isPicking && (
        <ItemPicker
          title={t('calculator.typed.otherItem')}
          firstForm={formOf(line)}
          onClose={() => setIsPicking(false)}
          onPick={(item, form) => {
            setIsPicking(false)
            onChange(opened, lineOf(item.id, form, line.qty))
          }}
        />
      )}
    </>
  )
}
