import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn } from '@/lib/cn'
import { usePalette } from '@/styles/palette'
import Icon from './Icon'
import IconButton from './IconButton'

interface SearchFieldProps extends TextInputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  ref?: Ref<TextInput>
}

export default function SearchField({ label, className, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      className={cn('bg-sunken web:outline-fill web:focus-within:outline-2 flex-row items-center rounded-xl pl-3', className)}
    >
      <Icon name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().subtle}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="text-ink font-body web:outline-none min-h-11 min-w-0 flex-1 px-2 text-[1rem]"
        {...input}
      />
      {input.value ? (
        <IconButton icon="close-circle" color="muted" label={t('common.clearSearch')} onPress={() => input.onChangeText('')} />
      ) : null}
    </View>
  )
}
