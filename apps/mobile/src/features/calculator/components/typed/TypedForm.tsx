import { getStringAsync } from 'expo-clipboard'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'
import Button from '@/components/Button'
import TextField, { type TextFieldProps } from '@/components/TextField'
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp'
import { toast } from '@/lib/toasts'

interface TypedFormProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'hint' | 'error'> {
  text: string
  onType: (text: string) => void
  /** The open question. It stays in view, however long the text and with the keyboard up. */
  question: ReactNode
  /** Without `run`, the button is off. */
  confirm: { label: string; run?: () => void }
  /** The preview. */
  children: ReactNode
}

/** The body of a sheet in which a trade or a list is typed or pasted. */
export default function TypedForm({ text, onType, question, confirm, children, ...field }: TypedFormProps): ReactElement {
  const { t } = useTranslation()
  const isKeyboardUp = useIsKeyboardUp()

  const paste = async (): Promise<void> => {
    const copied = await getStringAsync().catch(() => '')
    if (!copied) return toast.info(t('calculator.typed.nothingToPaste'))
    onType(copied)
    Keyboard.dismiss()
  }

  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="flex-1" contentContainerClassName="gap-4 px-4 pb-4">
        <TextField
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={onType}
          className="max-h-36"
          {...field}
        />
        {children}
      </ScrollView>
      <View className="border-line max-h-[65%] gap-2 border-t px-4 py-3">
        {question && <ScrollView keyboardShouldPersistTaps="handled">{question}</ScrollView>}
        {!(question && isKeyboardUp) && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              icon={text ? undefined : 'clipboard-outline'}
              label={t(text ? 'calculator.typed.erase' : 'calculator.typed.paste')}
              onPress={text ? () => onType('') : paste}
              className="grow"
            />
            <Button
              label={question ? t('calculator.typed.answerFirst') : confirm.label}
              disabled={!!question || !confirm.run}
              onPress={confirm.run}
              className="max-w-full grow-2"
            />
          </View>
        )}
      </View>
    </>
  )
}
