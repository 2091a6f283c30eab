import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Icon, { type IconName } from './Icon'
import Pressable from './Pressable'
import Text from './Text'

interface MenuRowProps {
  icon: IconName
  label: string
  hint?: string
  /** Shown before the chevron: a badge or a count. */
  aside?: ReactNode
  isDestructive?: boolean
  onPress: () => void
}

export default function MenuRow({ icon, label, hint, aside, isDestructive, onPress }: MenuRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-13 flex-row items-center gap-3 py-1.5">
      <Icon name={icon} size={22} color={isDestructive ? 'lose' : 'ink'} />
      <View className="flex-1">
        <Text className={cn(isDestructive && 'text-lose')}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {aside}
      <Icon name="chevron-forward" size={18} color="subtle" />
    </Pressable>
  )
}
