import type { ReactElement } from 'react'
import { View } from 'react-native'
import IconButton from './IconButton'
import Text from './Text'

interface StepperProps {
  label: string
  fewerLabel: string
  moreLabel: string
  value: number
  min?: number
  max: number
  onChange: (value: number) => void
}

export default function Stepper({ label, fewerLabel, moreLabel, value, min = 1, max, onChange }: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="border-line-strong bg-surface flex-row items-center rounded-full border">
      <IconButton
        repeats
        icon="remove"
        color="brand"
        label={fewerLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" aria-live="polite" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        repeats
        icon="add"
        color="brand"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
