import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Icon, { type IconName } from './Icon'
import Text from './Text'

interface MenuRowProps {
  icon: IconName
  label: string
  hint?: string
  /** Shown before the chevron: a badge or a count. */
  aside?: ReactNode
  onPress: () => void
}

export default function MenuRow({ icon, label, hint, aside, onPress }: MenuRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-13 flex-row items-center gap-3 py-1.5 active:opacity-60">
      <View className="bg-tint size-9 items-center justify-center rounded-full">
        <Icon name={icon} color="brand" />
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {aside}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  )
}
