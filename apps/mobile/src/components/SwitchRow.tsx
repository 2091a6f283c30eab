import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Switch } from 'react-native-paper'
import { usePalette } from '@/styles/palette'
import { coveredProps } from './pile'
import Pressable from './Pressable'
import Text from './Text'

interface SwitchRowProps {
  label: string
  hint?: string
  aside?: ReactNode
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so that its target is large. */
export default function SwitchRow({ label, hint, aside, isOn, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette()
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 py-1"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {aside}
      <View pointerEvents="none" {...coveredProps(true)}>
        <Switch value={isOn} trackColor={{ true: palette['brand-soft'], false: palette.subtle }} />
      </View>
    </Pressable>
  )
}
