import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Pill from './Pill'

interface PillGroupProps<Value extends string> {
  label: string
  options: readonly Value[]
  value: Value | null
  labelOf: (value: Value) => string
  onChange: (value: Value) => void
  /** Shares out the width, as tabs do. */
  fills?: boolean
  className?: string
}

/** One choice among pills: tabs, filters and options. */
export default function PillGroup<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
  fills,
  className,
}: PillGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={cn('flex-row flex-wrap gap-x-1.5', className)}>
      {options.map((option) => (
        <Pill
          key={option}
          role="radio"
          label={labelOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
          className={cn(fills && 'grow')}
        />
      ))}
    </View>
  )
}
