import type { ReactElement, Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn } from '@/lib/cn'
import { usePalette } from '@/styles/palette'
import Text from './Text'

export interface TextFieldProps extends TextInputProps {
  label: string
  hint?: string
  error?: string
  /** Shows a count. Longer text is kept, for the form to refuse, where `maxLength` would cut a paste silently. */
  limit?: number
  ref?: Ref<TextInput>
}

export default function TextField({ label, hint, error, limit, className, ...input }: TextFieldProps): ReactElement {
  const palette = usePalette()
  const length = input.value?.length ?? 0
  return (
    <View className="gap-1">
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {limit ? <Text variant="caption" className={cn(length > limit && 'text-lose')}>{`${length}/${limit}`}</Text> : null}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.subtle}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'bg-sunken text-ink font-body min-h-12 rounded-lg border px-3 py-2 text-[1rem]',
          error ? 'border-lose web:outline-lose' : 'border-line-strong focus:border-fill web:outline-fill',
          input.multiline && 'web:resize-none min-h-24',
          className
        )}
        {...input}
      />
      {error ? (
        <Text role="alert" variant="meta" className="text-lose">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </View>
  )
}
