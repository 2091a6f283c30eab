import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Chip from './Chip'

export interface ChoiceProps<Value extends string> {
  label: string
  options: readonly Value[]
  value: Value | null
  labelOf: (value: Value) => string
  onChange: (value: Value) => void
  className?: string
}

interface ChipGroupProps<Value extends string> extends ChoiceProps<Value> {
  /** Shares out the width, with at most four in a row. */
  fills?: boolean
}

/** One choice among chips: a filter or an option. */
export default function ChipGroup<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
  fills,
  className,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={cn('flex-row flex-wrap gap-x-1.5', className)}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
          className={cn(fills && 'min-w-[22%] grow')}
        />
      ))}
    </View>
  )
}
