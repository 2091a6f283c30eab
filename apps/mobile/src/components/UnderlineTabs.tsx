import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { cn } from '@/lib/cn'
import type { ChoiceProps } from './ChipGroup'
import Pressable from './Pressable'
import Text from './Text'

/** Switches between lists. The tabs share out the width, and scroll sideways when they need more. */
export default function UnderlineTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, labelOf, onChange, className } = props
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={cn(
              'min-h-11 min-w-11 grow items-center justify-center border-b-2 px-2',
              option === value ? 'border-brand' : 'border-transparent'
            )}
          >
            <Text className={option === value ? 'text-brand font-strong' : 'text-muted'}>{labelOf(option)}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  )
}
