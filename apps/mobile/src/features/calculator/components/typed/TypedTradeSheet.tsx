import {
  answerEntry,
  hasBothSides,
  hasQuestions,
  isEmptyTrade,
  readTypedTrade,
  typedSidesOf,
  type TradeSides,
  type TypedTrade,
} from '@pet-trade/core'
import { getStringAsync } from 'expo-clipboard'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'
import { create } from 'zustand'
import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import TextField from '@/components/TextField'
import RunningVerdict from '@/features/calculator/components/verdict/RunningVerdict'
import { priceTrade } from '@/features/calculator/pricedTrade'
import { useReading } from '@/features/calculator/reading'
import { replaceDraft } from '@/features/calculator/replaceDraft'
import { toast } from '@/lib/toasts'
import TypedExamples from './TypedExamples'
import TypedPreview from './TypedPreview'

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
  const read = useMemo(() => (text.trim() ? readTypedTrade(text, reading.catalogue) : null), [text, reading.catalogue])
  const typed = answered ?? (typeof read === 'string' ? null : read)
  const isAsking = typed !== null && hasQuestions(typed)
  const sides = typed && !isAsking ? typedSidesOf(typed) : null

  const type = (changed: string): void => {
    useTypedText.setState({ text: changed })
    setAnswered(null)
  }

  const fillIn = (whole: string): void => {
    type(whole)
    Keyboard.dismiss()
  }

  const paste = async (): Promise<void> => {
    const copied = await getStringAsync().catch(() => '')
    if (copied) fillIn(copied)
    else toast.info(t('calculator.typed.nothingToPaste'))
  }

  const confirm = (confirmed: TradeSides): void => {
    replaceDraft(confirmed)
    type('')
    onClose()
  }

  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
        <TextField
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          label={t('calculator.typed.field')}
          placeholder={t('calculator.typed.placeholder')}
          hint={typed ? undefined : t('calculator.typed.hint')}
          error={typeof read === 'string' ? t(`calculator.typed.refusals.${read}`) : undefined}
          value={text}
          onChangeText={type}
        />
        {!text && <TypedExamples onChoose={fillIn} />}
        {sides && hasBothSides(sides) && <RunningVerdict trade={priceTrade(sides, reading)} />}
        {typed && (
          <TypedPreview typed={typed} reading={reading} onAnswer={(...answer) => setAnswered(answerEntry(typed, ...answer))} />
        )}
      </ScrollView>
      <View className="border-line flex-row flex-wrap gap-2 border-t px-4 py-3">
        {text ? (
          <Button variant="secondary" label={t('calculator.typed.erase')} onPress={() => type('')} className="grow" />
        ) : (
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('calculator.typed.paste')}
            onPress={paste}
            className="grow"
          />
        )}
        <Button
          label={t(isAsking ? 'calculator.typed.answerFirst' : 'calculator.typed.confirm')}
          disabled={!sides || isEmptyTrade(sides)}
          onPress={() => sides && confirm(sides)}
          className="max-w-full grow-2"
        />
      </View>
    </>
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
